import { useQueryClient } from "@tanstack/react-query";
import {
    buildBackup,
    dismissBackupReminder,
    readBackupStatus,
    saveBackup,
} from "../Api/backup";
import { pickBackup, restoreBackup } from "../Api/restore";
import { showNotice } from "../stores/dialogStore";
import { useListStore } from "../stores/listStore";
import { queryKeys } from "./queryKeys";
import { useAction } from "./useAction";
import { useBookQuery } from "./useBookQuery";
import { WRITE_FAILURE } from "./useExport";
import { READ_FAILURE_MESSAGE } from "./useFileImport";

const BACKUP_FAILURE = { ...WRITE_FAILURE, title: "The backup was not saved" };

export const useBackupStatus = () =>
    useBookQuery(queryKeys.backupStatus(), readBackupStatus);

/** Like useAction, for writes to the backup status, which is not in the book. */
const useStatusAction = (action, options) => {
    const queryClient = useQueryClient();
    return useAction(async (services, input) => {
        const result = await action(services, input);
        await queryClient.invalidateQueries({
            queryKey: queryKeys.backupStatus(),
        });
        return result;
    }, options);
};

export const useDismissBackupReminder = () =>
    useStatusAction(dismissBackupReminder);

export const useBackUp = () => {
    const build = useAction(buildBackup, { failure: BACKUP_FAILURE });
    const save = useStatusAction(saveBackup, { failure: BACKUP_FAILURE });

    const reportResult = isSaved => {
        if (isSaved) {
            showNotice(
                "Backup saved",
                "The file is not encrypted. Keep it somewhere safe, away from this phone.",
            );
        }
    };

    return {
        run: () =>
            !save.isPending &&
            build.run(null, backup => save.run(backup, reportResult)),
        progress: build.isPending ? build.progress : undefined,
    };
};

export const usePickBackup = () =>
    useAction(pickBackup, {
        isErrorInline: true,
        failure: { message: READ_FAILURE_MESSAGE },
    });

export const useRestoreBackup = () =>
    useAction(async (services, backup, onProgress) => {
        await restoreBackup(services, backup, onProgress);
        useListStore.getState().resetList();
    });
