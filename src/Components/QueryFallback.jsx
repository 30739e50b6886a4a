import { View } from "react-native";
import { createStylesHook } from "../Config/theme";
import EmptyState from "./EmptyState";
import Spinner from "./Spinner";

/** What a screen shows until all of its `queries` have data. */
const QueryFallback = ({ queries }) => {
    const styles = useStyles();
    const failedQueries = queries.filter(query => query.isError);
    const handleRetry = () => failedQueries.forEach(query => query.refetch());

    return failedQueries.length > 0 ? (
        <EmptyState
            icon="alert-triangle"
            title="This could not be loaded"
            message="Nothing in your address book was changed."
            actions={[{ label: "Try again", onPress: handleRetry }]}
        />
    ) : (
        <View style={styles.loading}>
            <Spinner size="large" />
        </View>
    );
};

export default QueryFallback;

const useStyles = createStylesHook(() => ({
    loading: { flex: 1, justifyContent: "center" },
}));
