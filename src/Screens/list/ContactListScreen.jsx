import { useCallback } from "react";
import ContactList from "../../Components/ContactList";
import FloatingButton from "../../Components/FloatingButton";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import { useContactIndex } from "../../Hooks/useContactIndex";
import { useListedContacts } from "../../Hooks/useListedContacts";
import { useListStore } from "../../stores/listStore";
import SelectionActions from "../selection/SelectionActions";
import { useListSelection } from "../selection/useListSelection";
import EmptyBook from "./EmptyBook";
import ExtendSearchButton from "./ExtendSearchButton";
import ListBanners from "./ListBanners";
import ListControls from "./ListControls";
import NoMatches from "./NoMatches";

// Each label is also the name of the route that it opens.
const HEADER_LINKS = [
    { label: "Agenda", icon: "calendar" },
    { label: "Groups", icon: "users" },
    { label: "Export", icon: "share" },
    { label: "Options", icon: "settings" },
];

const ContactListScreen = ({ navigation }) => {
    const index = useContactIndex();
    const listed = useListedContacts();
    const isFiltered = useListStore(state => state.filterText !== "");
    const selection = useListSelection(listed);
    const { selectedIds, toggleId } = selection;

    const handleOpen = useCallback(
        contactId => navigation.navigate("ContactDetail", { contactId }),
        [navigation],
    );

    const frameProps = selectedIds
        ? {
              ...selection.titleBarProps,
              footer: <SelectionActions selection={selection} />,
          }
        : {
              title: "Kithfolio",
              actions: HEADER_LINKS.map(link => ({
                  ...link,
                  onPress: () => navigation.navigate(link.label),
              })),
          };

    const renderRows = () => {
        if (
            listed.source.isError ||
            (listed.entries.length === 0 && !listed.isComplete)
        ) {
            return <QueryFallback queries={[listed.source]} />;
        }
        if (listed.entries.length === 0) {
            return <NoMatches />;
        }
        return (
            <ContactList
                entries={listed.entries}
                isAlphabetical={listed.isAlphabetical}
                isFiltered={isFiltered}
                scrollResetKey={listed.key}
                isSelected={selectedIds && (id => selectedIds.has(id))}
                footer={<ExtendSearchButton />}
                getNote={listed.getNote}
                onPress={selectedIds ? toggleId : handleOpen}
                onLongPress={toggleId}
            />
        );
    };

    return (
        <ScreenFrame {...frameProps}>
            <ListBanners />
            {index.entries.length > 0 && (
                <>
                    <ListControls
                        count={
                            listed.isComplete
                                ? listed.entries.length
                                : undefined
                        }
                    />
                    {renderRows()}
                    {!selectedIds && (
                        <FloatingButton
                            label="Add contact"
                            onPress={() => navigation.navigate("ContactEdit")}
                        />
                    )}
                </>
            )}
            {index.entries.length === 0 &&
                (index.isComplete ? (
                    <EmptyBook />
                ) : (
                    <QueryFallback queries={[index]} />
                ))}
        </ScreenFrame>
    );
};

export default ContactListScreen;
