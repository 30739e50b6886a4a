import { useState } from "react";
import ChipSelect from "../../Components/ChipSelect";
import Dialog from "../../Components/Dialog";
import { useSetFieldOnContacts } from "../../Hooks/useContacts";
import { useDefinitions } from "../../Hooks/useFields";
import { filterByTarget } from "../../Rules/fields/fieldTypes";
import { formatCount } from "../../Rules/text/format";
import { getDecimalSeparator } from "../../Rules/values/number";
import FieldInput from "../common/FieldInput";

const SetFieldDialog = ({ contactIds, onCancel, onDone }) => {
    const definitions = filterByTarget(useDefinitions().data ?? [], "contact");
    const [input, setInput] = useState({ definitionId: null, text: "" });
    const setField = useSetFieldOnContacts();
    const definition =
        definitions.find(({ id }) => id === input.definitionId) ??
        definitions[0];
    const isClearing = input.text.trim() === "";

    if (!definition) {
        return (
            <Dialog
                title="No contact fields yet"
                message="Add one under Options, Custom fields. Then you can fill it in for many contacts at once."
                cancelLabel="OK"
                onCancel={onCancel}
            />
        );
    }

    const updateInput = (definitionId, text) => {
        setInput({ definitionId, text });
        setField.clearError();
    };

    const handleApply = () =>
        setField.run(
            {
                contactIds,
                definitionId: definition.id,
                text: input.text,
                decimalSeparator: getDecimalSeparator(),
            },
            onDone,
        );

    return (
        <Dialog
            title={`Change ${formatCount(contactIds.length, "contact")}`}
            message="Enter a value to set, or leave it empty to clear the field."
            confirmLabel={isClearing ? "Clear field" : "Set field"}
            isDestructive={isClearing}
            isBusy={setField.isPending}
            onCancel={onCancel}
            onConfirm={handleApply}
        >
            <ChipSelect
                label="Field"
                options={definitions.map(({ id, name }) => ({
                    value: id,
                    label: name,
                }))}
                value={definition.id}
                onChange={definitionId => updateInput(definitionId, "")}
            />
            <FieldInput
                key={definition.id}
                definition={definition}
                label="Value"
                value={input.text}
                error={setField.errorMessage}
                onChange={text => updateInput(definition.id, text)}
            />
        </Dialog>
    );
};

export default SetFieldDialog;
