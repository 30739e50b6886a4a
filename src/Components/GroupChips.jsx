import ChipScroller from "./ChipScroller";
import RadioChips from "./RadioChips";

/** The row of group filters. Hidden while "All" is the only option. */
const GroupChips = ({ options, value, onChange }) =>
    options.length > 1 && (
        <ChipScroller hasGutter role="radiogroup" aria-label="Group">
            <RadioChips options={options} value={value} onChange={onChange} />
        </ChipScroller>
    );

export default GroupChips;
