import ContactList from "../../Components/ContactList";
import EmptyState from "../../Components/EmptyState";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import { useExportCoverage } from "../../Hooks/useExport";
import { EXPORT_SCOPES } from "../../Rules/export/scopes";

/** The selected contacts that a scoped export has no row for. */
const UncoveredContactsScreen = ({ navigation, route }) => {
    const query = useExportCoverage(route.params);
    const { itemName } = EXPORT_SCOPES[route.params.scope];
    const entries = query.data?.uncoveredEntries;
    return (
        <ScreenFrame title={`Without ${itemName}`} onBack={navigation.goBack}>
            {!entries && <QueryFallback queries={[query]} />}
            {entries?.length === 0 && (
                <EmptyState
                    icon="check"
                    iconColor="success"
                    title={`Everyone has ${itemName}`}
                />
            )}
            {entries?.length > 0 && (
                <ContactList
                    entries={entries}
                    onPress={contactId =>
                        navigation.navigate("ContactDetail", { contactId })
                    }
                />
            )}
        </ScreenFrame>
    );
};

export default UncoveredContactsScreen;
