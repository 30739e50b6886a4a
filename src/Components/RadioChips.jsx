import Chip from "./Chip";

/** One chip for each of `options`, which is [{ value, label }]. */
const RadioChips = ({ options, value, onChange }) =>
    options.map(option => (
        <Chip
            key={option.value}
            text={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
        />
    ));

export default RadioChips;
