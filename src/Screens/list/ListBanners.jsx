import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import Banner from "../../Components/Banner";
import TextButton from "../../Components/TextButton";
import { BACKUP_REMINDER_DAYS } from "../../Config/limits";
import { createStylesHook, SPACE } from "../../Config/theme";
import {
    useBackUp,
    useBackupStatus,
    useDismissBackupReminder,
} from "../../Hooks/useBackup";
import { askToDiscard } from "../../stores/dialogStore";
import { setSuspendedDraft, useDraftStore } from "../../stores/draftStore";
import {
    clearFinishedImport,
    isImportRunning,
    useImportStore,
} from "../../stores/importStore";

const formatPercent = fraction => `${Math.round(fraction * 100)}%`;

const ListBanner = ({ actionLabel, onAction, ...bannerProps }) => {
    const styles = useStyles();
    return (
        <Banner style={styles.banner} {...bannerProps}>
            <TextButton label={actionLabel} onPress={onAction} />
        </Banner>
    );
};

const SuspendedDraftBanners = () => {
    const { navigate } = useNavigation();
    const suspendedDrafts = useDraftStore(state => state.suspendedDrafts);

    const handleDismiss = async id => {
        if (await askToDiscard()) {
            setSuspendedDraft(id, null);
        }
    };

    return Object.entries(suspendedDrafts).map(([id, draft]) => (
        <ListBanner
            key={id}
            message={`Your changes to ${draft.title} are not saved yet.`}
            actionLabel="Resume editing"
            dismissLabel="Discard changes"
            onAction={() => navigate(draft.routeName, draft.routeParams)}
            onDismiss={() => handleDismiss(id)}
        />
    ));
};

/** For an import whose screen the user or the lock has closed. */
const ImportBanner = () => {
    const { navigate } = useNavigation();
    const job = useImportStore(state => state.job);
    if (!job) {
        return null;
    }
    const isRunning = isImportRunning(job);
    const outcome = job.result
        ? "Your import is complete."
        : "Your import did not finish.";
    return (
        <ListBanner
            message={
                isRunning
                    ? `Import under way: ${formatPercent(job.progress)}`
                    : outcome
            }
            isWarning={Boolean(job.errorMessage)}
            actionLabel="Details"
            dismissLabel="Dismiss"
            onAction={() => navigate("Import")}
            onDismiss={isRunning ? undefined : clearFinishedImport}
        />
    );
};

const BackupReminder = () => {
    const { data: status } = useBackupStatus();
    const dismissReminder = useDismissBackupReminder();
    const { run, progress } = useBackUp();
    return (
        status?.isReminderDue && (
            <ListBanner
                message={
                    progress === undefined
                        ? `Your changes have had no backup for ${BACKUP_REMINDER_DAYS} days or more.`
                        : `Preparing the backup: ${formatPercent(progress)}`
                }
                actionLabel="Back up"
                dismissLabel="Dismiss reminder"
                onAction={run}
                onDismiss={dismissReminder.run}
            />
        )
    );
};

const ListBanners = () => (
    <>
        <SuspendedDraftBanners />
        <ImportBanner />
        <BackupReminder />
    </>
);

export default memo(ListBanners);

const useStyles = createStylesHook(() => ({ banner: { margin: SPACE.gap } }));
