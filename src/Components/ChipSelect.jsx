import Chip from "./Chip";
import LabeledInput from "./LabeledInput";
import Row from "./Row";

/** A single choice among `options`, which is [{ value, label }]. */
const ChipSelect = ({ label, options, value, onChange }) => (
    <LabeledInput label={label}>
        <Row wraps role="radiogroup" aria-label={label}>
            {options.map(option => (
                <Chip
                    key={option.value}
                    text={option.label}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    </LabeledInput>
);

export default ChipSelect;
