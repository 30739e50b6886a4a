import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import EmptyState from "../../Components/EmptyState";
import ProgressState from "../../Components/ProgressState";
import ThemedText from "../../Components/ThemedText";
import { useDuplicates } from "../../Hooks/useDuplicates";
import { describeImportResult } from "../../Rules/import/importText";
import { formatCount } from "../../Rules/text/format";
import { clearFinishedImport, isImportRunning } from "../../stores/importStore";
import FailureList from "./FailureList";

const ImportResult = ({ result }) => {
    const navigation = useNavigation();
    const { data: pairs = [] } = useDuplicates(result.importedCount > 0);
    const hasNewDuplicates = pairs.some(pair =>
        pair.entries.some(({ id }) => result.addedIds.has(id)),
    );

    const handleFindDuplicates = () =>
        navigation.reset({
            index: 1,
            routes: [navigation.getState().routes[0], { name: "Duplicates" }],
        });

    return (
        <EmptyState
            icon="check"
            iconColor="success"
            title="Import finished"
            message={describeImportResult(result)}
            actions={[
                { label: "Done", onPress: () => navigation.popToTop() },
                hasNewDuplicates && {
                    label: "Find duplicates",
                    icon: "copy",
                    onPress: handleFindDuplicates,
                },
            ]}
        >
            {result.leftOutCount > 0 && (
                <ThemedText variant="small" color="muted" isCentered>
                    {formatCount(result.leftOutCount, "deleted contact")} left
                    out.
                </ThemedText>
            )}
            <FailureList failures={result.failures} />
        </EmptyState>
    );
};

const ImportJobStatus = ({ job }) => {
    // An outcome that has been shown is not shown again.
    useEffect(() => clearFinishedImport, []);

    if (isImportRunning(job)) {
        return (
            <ProgressState
                icon="download"
                title="Importing…"
                message="You can keep using Kithfolio. If you leave it, the import waits for your return."
                fraction={job.progress}
            />
        );
    }
    return job.result ? (
        <ImportResult result={job.result} />
    ) : (
        <EmptyState
            icon="alert-triangle"
            iconColor="danger"
            title="The import stopped"
            message={job.errorMessage}
            actions={[{ label: "Try again", onPress: clearFinishedImport }]}
        />
    );
};

export default ImportJobStatus;
