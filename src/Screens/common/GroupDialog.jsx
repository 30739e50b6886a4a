import { useState } from "react";
import Dialog from "../../Components/Dialog";
import TextField from "../../Components/TextField";
import { useSaveGroup } from "../../Hooks/useGroups";

/** Renames `group`, or adds a group if it has no `id`. */
const GroupDialog = ({ group = {}, onSaved, onClose }) => {
    const [name, setName] = useState(group.name ?? "");
    const saveGroup = useSaveGroup();

    const handleChangeName = text => {
        setName(text);
        saveGroup.clearError();
    };

    const handleSave = () =>
        saveGroup.run({ id: group.id, name }, savedGroup => {
            onSaved?.(savedGroup);
            onClose();
        });

    return (
        <Dialog
            title={group.id ? "Rename group" : "New group"}
            confirmLabel="Save"
            onCancel={onClose}
            onConfirm={handleSave}
        >
            <TextField
                label="Group name"
                value={name}
                error={saveGroup.errorMessage}
                autoFocus
                onChangeText={handleChangeName}
                onSubmitEditing={handleSave}
            />
        </Dialog>
    );
};

export default GroupDialog;
