import EmptyState from "../../Components/EmptyState";
import { useListStore } from "../../stores/listStore";
import ExtendSearchButton from "./ExtendSearchButton";

const NoMatches = () => {
    const clearFilters = useListStore(state => state.clearFilters);
    return (
        <EmptyState
            icon="search"
            title="No matches"
            message="Try fewer letters, or another group or filter."
            actions={[
                {
                    label: "Show everyone",
                    variant: "tinted",
                    onPress: clearFilters,
                },
            ]}
        >
            <ExtendSearchButton />
        </EmptyState>
    );
};

export default NoMatches;
