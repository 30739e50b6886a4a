import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import EmptyState from "../../Components/EmptyState";
import { useListStore } from "../../stores/listStore";

const EmptyBook = () => {
    const { navigate } = useNavigation();
    const clearFilters = useListStore(state => state.clearFilters);

    // A filter that outlived the last contact would hide the next one.
    useEffect(() => {
        clearFilters();
    }, [clearFilters]);

    return (
        <EmptyState
            icon="book-open"
            title="No contacts yet"
            message="Bring in the people you already know, or add someone new. Everything stays on this phone."
            actions={[
                {
                    label: "Import from device",
                    icon: "smartphone",
                    onPress: () => navigate("Import"),
                },
                {
                    label: "Import from file",
                    icon: "file-text",
                    onPress: () => navigate("FileImport"),
                },
                {
                    label: "Add contact",
                    icon: "plus",
                    onPress: () => navigate("ContactEdit"),
                },
            ]}
        />
    );
};

export default EmptyBook;
