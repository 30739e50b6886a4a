import TextButton from "../../Components/TextButton";
import { useListStore } from "../../stores/listStore";

const ExtendSearchButton = () => {
    const canExtend = useListStore(
        state => state.filterText.trim() !== "" && !state.isSearchExtended,
    );
    const extendSearch = useListStore(state => state.extendSearch);
    return (
        canExtend && (
            <TextButton
                label="Search notes and addresses too"
                icon="search"
                isCentered
                onPress={extendSearch}
            />
        )
    );
};

export default ExtendSearchButton;
