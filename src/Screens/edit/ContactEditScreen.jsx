import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import { useContactToEdit } from "../../Hooks/useContacts";
import { useDefinitions } from "../../Hooks/useFields";
import ContactForm from "./ContactForm";

/** Edits the contact `contactId`, or adds one if that is missing. */
const ContactEditScreen = ({ navigation, route }) => {
    const contactId = route.params?.contactId;
    const contactQuery = useContactToEdit(contactId);
    const definitionsQuery = useDefinitions();

    return contactQuery.data === undefined || !definitionsQuery.data ? (
        <ScreenFrame title="Contact" onBack={navigation.goBack}>
            <QueryFallback queries={[contactQuery, definitionsQuery]} />
        </ScreenFrame>
    ) : (
        <ContactForm contactId={contactId} storedContact={contactQuery.data} />
    );
};

export default ContactEditScreen;
