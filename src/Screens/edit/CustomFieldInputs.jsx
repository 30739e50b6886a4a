import { useState } from "react";
import TextButton from "../../Components/TextButton";
import { useDefinitions } from "../../Hooks/useFields";
import { setFieldValue } from "../../Rules/contacts/contact";
import { filterByTarget } from "../../Rules/fields/fieldTypes";
import FieldDialog from "../common/FieldDialog";
import FieldInput from "../common/FieldInput";

/** An input for each custom field of `target`, and a way to define another. */
const CustomFieldInputs = ({ target, owner, formErrors, onChange }) => {
    const { data: definitions } = useDefinitions();
    const [isDialogOpen, setIsDialogOpen] = useState(false);

    const handleChange = (definitionId, value) => {
        onChange(setFieldValue(owner, definitionId, value));
        formErrors.clearError(owner, definitionId);
    };

    return (
        <>
            {filterByTarget(definitions, target).map(definition => (
                <FieldInput
                    key={definition.id}
                    definition={definition}
                    value={owner.values[definition.id]}
                    onChange={value => handleChange(definition.id, value)}
                    {...formErrors.getInputProps(owner, definition.id)}
                />
            ))}
            <TextButton
                label={`New ${target} field`}
                icon="tag"
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <FieldDialog
                    definition={{ target }}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
};

export default CustomFieldInputs;
