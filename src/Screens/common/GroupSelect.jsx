import { useState } from "react";
import ChipSelect from "../../Components/ChipSelect";
import Column from "../../Components/Column";
import TextButton from "../../Components/TextButton";
import { useGroups } from "../../Hooks/useGroups";
import GroupDialog from "./GroupDialog";

const NO_GROUP_OPTION = { value: null, label: "No group" };

/** A choice of one group, existing or new. */
const GroupSelect = ({ label, isOptional, groupId, onChange }) => {
    const { data: groups = [] } = useGroups();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const options = groups.map(({ id, name }) => ({ value: id, label: name }));
    return (
        <Column>
            <ChipSelect
                label={label}
                options={isOptional ? [NO_GROUP_OPTION, ...options] : options}
                value={groupId}
                onChange={onChange}
            />
            <TextButton
                label="New group"
                icon="plus"
                onPress={() => setIsDialogOpen(true)}
            />
            {isDialogOpen && (
                <GroupDialog
                    onSaved={group => onChange(group.id)}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </Column>
    );
};

export default GroupSelect;
