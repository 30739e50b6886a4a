import { useState } from "react";
import Card from "../../Components/Card";
import Chip from "../../Components/Chip";
import Row from "../../Components/Row";
import TextButton from "../../Components/TextButton";
import { useGroups } from "../../Hooks/useGroups";
import { setMembership } from "../../Rules/contacts/contact";
import GroupDialog from "../common/GroupDialog";

const GroupsCard = ({ contact, onChange }) => {
    const { data: groups = [] } = useGroups();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <Card title="Groups" icon="users">
            <Row wraps>
                {groups.map(({ id, name }) => {
                    const isMember = contact.groupIds.includes(id);
                    return (
                        <Chip
                            key={id}
                            role="checkbox"
                            text={name}
                            isSelected={isMember}
                            onPress={() =>
                                onChange(setMembership(contact, id, !isMember))
                            }
                        />
                    );
                })}
                <TextButton
                    label="New group"
                    icon="plus"
                    onPress={() => setIsDialogOpen(true)}
                />
            </Row>
            {isDialogOpen && (
                <GroupDialog
                    onSaved={group =>
                        onChange(setMembership(contact, group.id, true))
                    }
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </Card>
    );
};

export default GroupsCard;
