import { useState } from "react";
import Column from "../../Components/Column";
import EmptyState from "../../Components/EmptyState";
import FloatingButton from "../../Components/FloatingButton";
import IconButton from "../../Components/IconButton";
import Pill from "../../Components/Pill";
import QueryFallback from "../../Components/QueryFallback";
import RowList from "../../Components/RowList";
import ScreenFrame from "../../Components/ScreenFrame";
import StripedRow from "../../Components/StripedRow";
import ThemedText from "../../Components/ThemedText";
import {
    useDeleteGroup,
    useGroups,
    useMemberCounts,
} from "../../Hooks/useGroups";
import { formatCount } from "../../Rules/text/format";
import { askToDelete } from "../../stores/dialogStore";
import { setSuspendedDraft } from "../../stores/draftStore";
import GroupDialog from "../common/GroupDialog";

const GroupsScreen = ({ navigation }) => {
    const groupsQuery = useGroups();
    const countsQuery = useMemberCounts();
    const deleteGroup = useDeleteGroup();
    const [editedGroup, setEditedGroup] = useState(null);

    const handleAdd = () => setEditedGroup({});

    const handleDelete = async ({ id, name }) => {
        if (
            await askToDelete(
                `Delete “${name}”?`,
                "Its contacts stay in your address book.",
            )
        ) {
            deleteGroup.run(id, () => setSuspendedDraft(id, null));
        }
    };

    const renderGroup = ({ item: group }) => {
        const memberText = formatCount(
            countsQuery.data[group.id] ?? 0,
            "member",
        );
        return (
            <StripedRow
                label={`${group.name}, ${memberText}`}
                controls={
                    <>
                        <IconButton
                            label={`Rename ${group.name}`}
                            icon="edit-2"
                            onPress={() => setEditedGroup(group)}
                        />
                        <IconButton
                            label={`Delete ${group.name}`}
                            icon="trash-2"
                            onPress={() => handleDelete(group)}
                        />
                    </>
                }
                onPress={() =>
                    navigation.navigate("MemberPicker", { groupId: group.id })
                }
            >
                <Column isFlexible>
                    <ThemedText variant="title">{group.name}</ThemedText>
                    <Pill>{memberText}</Pill>
                </Column>
            </StripedRow>
        );
    };

    const renderContent = () => {
        if (!groupsQuery.data || !countsQuery.data) {
            return <QueryFallback queries={[groupsQuery, countsQuery]} />;
        }
        return groupsQuery.data.length === 0 ? (
            <EmptyState
                icon="users"
                title="No groups yet"
                message="Group clients, suppliers or guests, then list or export one group at a time."
                actions={[
                    { label: "Add group", icon: "plus", onPress: handleAdd },
                ]}
            />
        ) : (
            <>
                <RowList data={groupsQuery.data} renderItem={renderGroup} />
                <FloatingButton label="Add group" onPress={handleAdd} />
            </>
        );
    };

    return (
        <ScreenFrame title="Groups" onBack={navigation.goBack}>
            {renderContent()}
            {editedGroup && (
                <GroupDialog
                    group={editedGroup}
                    onClose={() => setEditedGroup(null)}
                />
            )}
        </ScreenFrame>
    );
};

export default GroupsScreen;
