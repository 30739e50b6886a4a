import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import { useContactIndex } from "../../Hooks/useContactIndex";
import { useGroups, useMemberIds } from "../../Hooks/useGroups";
import MemberPicker from "./MemberPicker";

const MemberPickerScreen = ({ navigation, route }) => {
    const { groupId } = route.params;
    const group = useGroups().data?.find(({ id }) => id === groupId);
    const membersQuery = useMemberIds(groupId);
    const index = useContactIndex();

    return group && membersQuery.data && index.isComplete ? (
        <MemberPicker
            group={group}
            memberIds={membersQuery.data}
            entries={index.entries}
        />
    ) : (
        <ScreenFrame title={group?.name} onBack={navigation.goBack}>
            <QueryFallback queries={[membersQuery, index]} />
        </ScreenFrame>
    );
};

export default MemberPickerScreen;
