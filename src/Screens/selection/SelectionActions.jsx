import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Column from "../../Components/Column";
import Icon from "../../Components/Icon";
import Row from "../../Components/Row";
import Spinner from "../../Components/Spinner";
import TextButton from "../../Components/TextButton";
import ThemedText from "../../Components/ThemedText";
import Touchable from "../../Components/Touchable";
import { createStylesHook, SPACE } from "../../Config/theme";
import { useDeleteContacts } from "../../Hooks/useContacts";
import { MESSAGE_CHANNELS } from "../../Rules/contacts/recipients";
import { formatCount } from "../../Rules/text/format";
import { askToDelete } from "../../stores/dialogStore";
import MembershipDialog from "./MembershipDialog";
import SetFieldDialog from "./SetFieldDialog";
import { useMessageMany } from "./useMessageMany";

const SelectionActions = ({ selection }) => {
    const { selectedIds, listSelectedIds, endSelection } = selection;
    const { navigate } = useNavigation();
    // { Component, contactIds } while a dialog is open.
    const [dialog, setDialog] = useState(null);
    const deleteContacts = useDeleteContacts();
    const startMessage = useMessageMany();
    const styles = useStyles();

    const handleDelete = async contactIds => {
        const title = `Delete ${formatCount(contactIds.length, "contact")}?`;
        if (
            await askToDelete(
                title,
                "Their details and custom values are deleted too.",
            )
        ) {
            deleteContacts.run(contactIds, endSelection);
        }
    };

    const actions = [
        {
            label: "Group",
            icon: "users",
            run: contactIds =>
                setDialog({ Component: MembershipDialog, contactIds }),
        },
        {
            label: "Field",
            icon: "edit-3",
            run: contactIds =>
                setDialog({ Component: SetFieldDialog, contactIds }),
        },
        {
            label: "Email",
            icon: "mail",
            run: contactIds => startMessage(MESSAGE_CHANNELS.email, contactIds),
        },
        {
            label: "Text",
            icon: "message-square",
            run: contactIds => startMessage(MESSAGE_CHANNELS.text, contactIds),
        },
        {
            label: "Export",
            icon: "share",
            run: contactIds => navigate("Export", { contactIds }),
        },
        {
            label: "Delete",
            icon: "trash-2",
            color: "danger",
            run: handleDelete,
        },
    ];

    return (
        <Column>
            <Row style={styles.row}>
                <TextButton
                    label="Select all"
                    icon="check-square"
                    disabled={!selection.canSelectAll}
                    onPress={selection.selectAll}
                />
                {deleteContacts.isPending && <Spinner />}
            </Row>
            <Row wraps style={styles.row}>
                {actions.map(({ label, icon, color = "link", run }) => (
                    <Touchable
                        key={label}
                        label={label}
                        disabled={
                            selectedIds.size === 0 || deleteContacts.isPending
                        }
                        style={styles.action}
                        onPress={() => run(listSelectedIds())}
                    >
                        <Icon name={icon} color={color} />
                        <ThemedText variant="caption" color={color}>
                            {label}
                        </ThemedText>
                    </Touchable>
                ))}
            </Row>
            {dialog && (
                <dialog.Component
                    contactIds={dialog.contactIds}
                    onCancel={() => setDialog(null)}
                    onDone={endSelection}
                />
            )}
        </Column>
    );
};

export default SelectionActions;

const useStyles = createStylesHook(() => ({
    row: { justifyContent: "space-between", columnGap: 0 },
    action: { alignItems: "center", gap: SPACE.hair },
}));
