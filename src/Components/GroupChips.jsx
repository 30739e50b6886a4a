import Chip from "./Chip";
import ChipScroller from "./ChipScroller";

/** The row of group filters. Hidden while "All" is the only option. */
const GroupChips = ({ options, value, onChange }) =>
    options.length > 1 && (
        <ChipScroller hasGutter role="radiogroup" aria-label="Group">
            {options.map(option => (
                <Chip
                    key={option.value}
                    text={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </ChipScroller>
    );

export default GroupChips;
