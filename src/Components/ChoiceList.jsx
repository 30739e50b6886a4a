import ChoiceCard from "./ChoiceCard";
import Column from "./Column";
import LabeledInput from "./LabeledInput";

/** A single choice among `options`: [{ value, label, description, icon }]. */
const ChoiceList = ({ label, options, value, onChange }) => (
    <LabeledInput label={label}>
        <Column gap="gap" role="radiogroup" aria-label={label}>
            {options.map(({ value: optionValue, ...cardProps }) => (
                <ChoiceCard
                    key={optionValue}
                    isSelected={optionValue === value}
                    onPress={() => onChange(optionValue)}
                    {...cardProps}
                />
            ))}
        </Column>
    </LabeledInput>
);

export default ChoiceList;
