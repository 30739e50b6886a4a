import { useState } from "react";
import ChipSelect from "../../Components/ChipSelect";
import Dialog from "../../Components/Dialog";
import ErrorText from "../../Components/ErrorText";
import { useGroups, useUpdateMembers } from "../../Hooks/useGroups";
import { formatCount } from "../../Rules/text/format";
import GroupSelect from "../common/GroupSelect";

const DIRECTION_OPTIONS = [
    { value: true, label: "Add to group" },
    { value: false, label: "Remove from group" },
];

const MembershipDialog = ({ contactIds, onCancel, onDone }) => {
    const { data: groups = [] } = useGroups();
    const [isAdding, setIsAdding] = useState(true);
    const [chosenGroupId, setChosenGroupId] = useState(null);
    const updateMembers = useUpdateMembers({ isErrorInline: true });
    const groupId = chosenGroupId ?? groups[0]?.id;

    const handleApply = () =>
        updateMembers.run(
            isAdding
                ? { groupId, addedIds: contactIds }
                : { groupId, removedIds: contactIds },
            onDone,
        );

    return (
        <Dialog
            title={`Change ${formatCount(contactIds.length, "contact")}`}
            confirmLabel="Apply"
            isBusy={updateMembers.isPending}
            onCancel={onCancel}
            onConfirm={groupId && handleApply}
        >
            <ChipSelect
                label="Change"
                options={DIRECTION_OPTIONS}
                value={isAdding}
                onChange={setIsAdding}
            />
            <GroupSelect
                label="Group"
                groupId={groupId}
                onChange={setChosenGroupId}
            />
            <ErrorText message={updateMembers.errorMessage} />
        </Dialog>
    );
};

export default MembershipDialog;
