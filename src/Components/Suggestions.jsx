import Chip from "./Chip";
import ChipScroller from "./ChipScroller";

const Suggestions = ({ values, currentValue, onSelect }) =>
    values.length > 0 && (
        <ChipScroller>
            {values.map(value => (
                <Chip
                    key={value}
                    role="button"
                    text={value}
                    isSelected={value === currentValue}
                    onPress={() => onSelect(value)}
                />
            ))}
        </ChipScroller>
    );

export default Suggestions;
