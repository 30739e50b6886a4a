import { useState } from "react";
import Checkbox from "../../Components/Checkbox";
import ChipSelect from "../../Components/ChipSelect";
import Dialog from "../../Components/Dialog";
import TextField from "../../Components/TextField";
import ThemedText from "../../Components/ThemedText";
import { useSaveDefinition, useValueCount } from "../../Hooks/useFields";
import { FIELD_TYPE_OPTIONS, FIELD_TYPES } from "../../Rules/fields/fieldTypes";

const NEW_DEFINITION = { name: "", type: "none", repeatsYearly: false };

/** Edits `definition`, or adds a field if it holds only a `target`. */
const FieldDialog = ({ definition, onClose }) => {
    const [draft, setDraft] = useState({ ...NEW_DEFINITION, ...definition });
    const { data: valueCount } = useValueCount(definition.id);
    const saveDefinition = useSaveDefinition();
    const fieldType = FIELD_TYPES[draft.type];

    const updateDraft = updates => {
        setDraft({ ...draft, ...updates });
        saveDefinition.clearError();
    };
    const handleSave = () => saveDefinition.run(draft, onClose);

    return (
        <Dialog
            title={definition.id ? "Edit field" : `New ${draft.target} field`}
            confirmLabel="Save"
            onCancel={onClose}
            onConfirm={handleSave}
        >
            <TextField
                label="Field name"
                value={draft.name}
                error={saveDefinition.errorMessage}
                autoFocus
                onChangeText={name => updateDraft({ name })}
            />
            {(!definition.id || valueCount === 0) && (
                <ChipSelect
                    label="Type"
                    options={FIELD_TYPE_OPTIONS}
                    value={draft.type}
                    onChange={type => updateDraft({ type })}
                />
            )}
            <ThemedText variant="small" color="muted">
                {valueCount > 0
                    ? `The type is ${fieldType.name}. It cannot change while the field holds values.`
                    : fieldType.description}
            </ThemedText>
            {draft.type === "date" && (
                <Checkbox
                    label="Repeats every year"
                    isChecked={draft.repeatsYearly}
                    onChange={repeatsYearly => updateDraft({ repeatsYearly })}
                />
            )}
        </Dialog>
    );
};

export default FieldDialog;
