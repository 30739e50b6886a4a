import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import EmptyState from "../../Components/EmptyState";
import ProgressState from "../../Components/ProgressState";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import ThemedText from "../../Components/ThemedText";
import { usePickBackup, useRestoreBackup } from "../../Hooks/useBackup";
import { useContactIndex } from "../../Hooks/useContactIndex";
import { useDefinitions } from "../../Hooks/useFields";
import { useGroups } from "../../Hooks/useGroups";
import { formatCount } from "../../Rules/text/format";
import { formatInstant } from "../../Rules/values/date";
import { showNotice } from "../../stores/dialogStore";
import FilePrompt from "../common/FilePrompt";

const describeCounts = ({ contact, group, field }) =>
    `${formatCount(contact, "contact")}, ${formatCount(group, "group")} and ${formatCount(field, "custom field")}`;

const Comparison = ({ backup }) => {
    const currentCounts = {
        contact: useContactIndex().entries.length,
        group: useGroups().data?.length ?? 0,
        field: useDefinitions().data?.length ?? 0,
    };
    return (
        <ScrollBody>
            <Card title="This backup holds" icon="save">
                <ThemedText>{describeCounts(backup.counts)}</ThemedText>
                <ThemedText variant="small" color="muted">
                    Made on {formatInstant(backup.createdAt)}
                </ThemedText>
            </Card>
            <Card title="It will replace" icon="smartphone">
                <ThemedText>{describeCounts(currentCounts)}</ThemedText>
            </Card>
            <Banner
                isWarning
                message="Everything now in Kithfolio is replaced, and that cannot be undone. Your password stays as it is."
            />
        </ScrollBody>
    );
};

const RestoreScreen = ({ navigation }) => {
    const [backup, setBackup] = useState(null);
    const [isRestored, setIsRestored] = useState(false);
    const pickBackup = usePickBackup();
    const restore = useRestoreBackup();
    const isReviewing = backup !== null && !restore.isPending && !isRestored;

    // The book behind this screen is about to be replaced.
    usePreventRemove(restore.isPending, () =>
        showNotice("Restore in progress", "Wait for it to finish."),
    );

    const handleRestore = () => restore.run(backup, () => setIsRestored(true));

    return (
        <ScreenFrame
            title="Restore"
            footer={
                isReviewing && (
                    <Button
                        label="Restore"
                        variant="danger"
                        onPress={handleRestore}
                    />
                )
            }
            onBack={navigation.goBack}
        >
            {backup === null && (
                <FilePrompt
                    title="Choose a backup"
                    message="You will see what it holds before anything changes."
                    pickAction={pickBackup}
                    onPicked={setBackup}
                />
            )}
            {isReviewing && <Comparison backup={backup} />}
            {restore.isPending && !isRestored && (
                <ProgressState
                    icon="rotate-ccw"
                    title="Restoring…"
                    fraction={restore.progress}
                />
            )}
            {isRestored && (
                <EmptyState
                    icon="check"
                    iconColor="success"
                    title="Backup restored"
                    message={`Kithfolio now holds ${describeCounts(backup.counts)}.`}
                    actions={[
                        { label: "Done", onPress: () => navigation.popToTop() },
                    ]}
                />
            )}
        </ScreenFrame>
    );
};

export default RestoreScreen;
