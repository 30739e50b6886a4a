import ChipSelect from "../../Components/ChipSelect";
import Dialog from "../../Components/Dialog";
import { useDefinitions } from "../../Hooks/useFields";
import {
    SELECTABLE_PARTS,
    sendToField,
    sendToPart,
} from "../../Rules/csv/destinations";
import {
    FIELD_TYPE_OPTIONS,
    toFieldOptions,
} from "../../Rules/fields/fieldTypes";

const PART_OPTIONS = Object.entries(SELECTABLE_PARTS).map(([value, label]) => ({
    value,
    label,
}));

/** `onSelect` receives `column` with its new destination. */
const DestinationDialog = ({ column, onSelect, onCancel }) => {
    const { data: definitions = [] } = useDefinitions();
    const { definition, newDefinition } = column;
    return (
        <Dialog title={column.header} onCancel={onCancel}>
            <ChipSelect
                label="A new field of type"
                options={FIELD_TYPE_OPTIONS}
                value={definition?.isNew && definition.type}
                onChange={type =>
                    onSelect(sendToField(column, { ...newDefinition, type }))
                }
            />
            {definitions.length > 0 && (
                <ChipSelect
                    label="One of your fields"
                    options={toFieldOptions(definitions)}
                    value={definition?.id}
                    onChange={id =>
                        onSelect(
                            sendToField(
                                column,
                                definitions.find(other => other.id === id),
                            ),
                        )
                    }
                />
            )}
            <ChipSelect
                label="A part of the contact"
                options={PART_OPTIONS}
                value={column.part}
                onChange={part => onSelect(sendToPart(column, part))}
            />
        </Dialog>
    );
};

export default DestinationDialog;
