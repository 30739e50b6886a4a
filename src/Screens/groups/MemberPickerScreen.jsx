import EmptyState from "../../Components/EmptyState";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import { useContactIndex } from "../../Hooks/useContactIndex";
import { useGroups, useMemberIds } from "../../Hooks/useGroups";
import MemberPicker from "./MemberPicker";

const MemberPickerScreen = ({ navigation, route }) => {
    const { groupId } = route.params;
    const groupsQuery = useGroups();
    const group = groupsQuery.data?.find(({ id }) => id === groupId);
    const membersQuery = useMemberIds(groupId);
    const index = useContactIndex();

    return group && membersQuery.data && index.isComplete ? (
        <MemberPicker
            group={group}
            memberIds={membersQuery.data}
            entries={index.entries}
        />
    ) : (
        <ScreenFrame title={group?.name ?? "Group"} onBack={navigation.goBack}>
            {groupsQuery.data && !group ? (
                <EmptyState icon="users" title="This group no longer exists" />
            ) : (
                <QueryFallback queries={[groupsQuery, membersQuery, index]} />
            )}
        </ScreenFrame>
    );
};

export default MemberPickerScreen;
