import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import TextButton from "../../Components/TextButton";
import ThemedText from "../../Components/ThemedText";
import { useContact, useDeleteContacts } from "../../Hooks/useContacts";
import { useShareContact } from "../../Hooks/useExport";
import { useDefinitions } from "../../Hooks/useFields";
import { getDisplayName } from "../../Rules/contacts/contact";
import { DETAIL_KINDS } from "../../Rules/contacts/detailKinds";
import { askToDelete } from "../../stores/dialogStore";
import ActionTiles from "./ActionTiles";
import DetailSection from "./DetailSection";
import FieldValues from "./FieldValues";
import HeroCard from "./HeroCard";

const ContactDetailScreen = ({ navigation, route }) => {
    const { contactId } = route.params;
    const contactQuery = useContact(contactId);
    const definitionsQuery = useDefinitions();
    const deleteContacts = useDeleteContacts();
    const shareContact = useShareContact();
    const contact = contactQuery.data;
    const definitions = definitionsQuery.data;

    if (!contact || !definitions) {
        return (
            <ScreenFrame title="Contact" onBack={navigation.goBack}>
                {contact === null ? (
                    <EmptyState
                        icon="user-x"
                        title="This contact was deleted"
                    />
                ) : (
                    <QueryFallback queries={[contactQuery, definitionsQuery]} />
                )}
            </ScreenFrame>
        );
    }

    const handleEdit = () => navigation.navigate("ContactEdit", { contactId });

    const handleDelete = async () => {
        const message = `${getDisplayName(contact)} will be removed from Kithfolio. The phone's own contacts are not changed.`;
        if (await askToDelete("Delete contact?", message)) {
            deleteContacts.run([contactId], () => navigation.popToTop());
        }
    };

    return (
        <ScreenFrame
            title="Contact"
            actions={[
                {
                    label: "Share",
                    icon: "share-2",
                    onPress: () => shareContact.run(contact),
                },
                { label: "Edit", icon: "edit-2", onPress: handleEdit },
            ]}
            onBack={navigation.goBack}
        >
            <ScrollBody>
                <HeroCard contact={contact} />
                <ActionTiles contact={contact} />
                {Object.keys(contact.values).length > 0 && (
                    <Card title="Custom fields" icon="tag">
                        <FieldValues
                            definitions={definitions}
                            values={contact.values}
                        />
                    </Card>
                )}
                {DETAIL_KINDS.map(kind => (
                    <DetailSection
                        key={kind.collection}
                        kind={kind}
                        details={contact[kind.collection]}
                        definitions={definitions}
                    />
                ))}
                {contact.notes !== "" && (
                    <Card title="Notes" icon="file-text">
                        <ThemedText selectable>{contact.notes}</ThemedText>
                    </Card>
                )}
                <TextButton
                    label="Delete"
                    icon="trash-2"
                    color="danger"
                    isCentered
                    onPress={handleDelete}
                />
            </ScrollBody>
        </ScreenFrame>
    );
};

export default ContactDetailScreen;
