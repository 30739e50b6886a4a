import LabeledInput from "./LabeledInput";
import RadioChips from "./RadioChips";
import Row from "./Row";

/** A single choice among `options`, which is [{ value, label }]. */
const ChipSelect = ({ label, options, value, onChange }) => (
    <LabeledInput label={label}>
        <Row wraps role="radiogroup" aria-label={label}>
            <RadioChips options={options} value={value} onChange={onChange} />
        </Row>
    </LabeledInput>
);

export default ChipSelect;
