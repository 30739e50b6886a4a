import { useState } from "react";
import Suggestions from "../../Components/Suggestions";
import TextField from "../../Components/TextField";
import { useDistinctValues } from "../../Hooks/useFields";
import { FIELD_TYPES } from "../../Rules/fields/fieldTypes";
import { suggestValues } from "../../Rules/list/suggestions";
import DateInput from "./DateInput";

/** The input that suits a custom field's type. Text suggests the values in use. */
const FieldInput = ({
    definition,
    label = definition.name,
    value = "",
    onChange,
    ...props
}) => {
    const { id, type, repeatsYearly } = definition;
    const [wasFocused, setWasFocused] = useState(false);
    const { data: distinctValues = [] } = useDistinctValues(
        id,
        wasFocused && type === "none",
    );

    if (FIELD_TYPES[type].isDate) {
        return (
            <DateInput
                label={label}
                type={type}
                value={value}
                isYearOptional={repeatsYearly}
                onChange={onChange}
                {...props}
            />
        );
    }
    return (
        <TextField
            label={label}
            inputType={FIELD_TYPES[type].inputType}
            value={value}
            onChangeText={onChange}
            onFocus={() => setWasFocused(true)}
            {...props}
        >
            {wasFocused && (
                <Suggestions
                    values={suggestValues(distinctValues, value)}
                    currentValue={value}
                    onSelect={onChange}
                />
            )}
        </TextField>
    );
};

export default FieldInput;
