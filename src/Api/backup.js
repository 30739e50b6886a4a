import { addDays } from "date-fns/addDays";
import { sha256 } from "js-sha256";
import { BACKUP_REMINDER_DAYS } from "../Config/limits";
import {
    formatHeaderLine,
    formatLine,
    ROW_RECORD_COLLECTIONS,
} from "../Rules/backup/backupFormat";
import { buildFileName } from "../Rules/export/formats";
import { toTimestamp } from "../Rules/values/date";
import { mapInSlices } from "../Utils/scheduling";
import { FIRST_CHANGE_KEY } from "./changes";
import { writeCacheFile } from "./export";
import { INSTALL_TOKEN_KEY } from "./installation";
import { readAllRows, readContactPages, readRowPages } from "./reader";

export const LAST_BACKUP_KEY = "lastBackupAt";
const REMINDER_DISMISSED_KEY = "backupReminderDismissedAt";
// A specific type would make Android's save dialog append its extension.
const BACKUP_MIME_TYPE = "application/octet-stream";

async function* generateBackupText(storage, createdAt, onProgress) {
    const hash = sha256.create();
    const hashLine = line => {
        hash.update(line);
        return line;
    };
    const formatRecords = async (type, values) =>
        (
            await mapInSlices(values, value =>
                hashLine(formatLine({ [type]: value })),
            )
        ).join("");

    const token = await storage.get("metadata", INSTALL_TOKEN_KEY);
    yield hashLine(
        formatHeaderLine({ createdAt, installToken: token?.value ?? null }),
    );
    for (const [type, collection] of Object.entries(ROW_RECORD_COLLECTIONS)) {
        for await (const rows of readRowPages(storage, collection)) {
            yield await formatRecords(type, rows);
        }
    }
    // From the contacts themselves: a backup must not depend on derived rows.
    const contactIds = (
        await readAllRows(storage, "contacts", { fields: [] })
    ).map(row => row.id);
    let writtenCount = 0;
    for await (const contacts of readContactPages(storage, contactIds)) {
        yield await formatRecords("contact", contacts);
        writtenCount += contacts.length;
        onProgress?.(writtenCount / contactIds.length);
    }
    yield formatLine({ sha256: hash.hex() });
}

/** Writes a snapshot of the book to the cache, for saveBackup. */
export const buildBackup = (services, input, onProgress) =>
    // The queue keeps every change out until the last page is read.
    services.enqueueChange(async () => {
        const now = services.clock.now();
        const createdAt = toTimestamp(now);
        const file = await writeCacheFile(
            services,
            buildFileName("kithfolio-backup", now, "jsonl"),
            generateBackupText(services.storage, createdAt, onProgress),
        );
        return {
            file,
            createdAt,
            revision: services.changeStore.getState().revision,
        };
    });

/** Asks where to save the backup. Resolves with whether it was saved. */
export const saveBackup = async ({ files, storage, changeStore }, backup) => {
    const isSaved = await files.saveAs(backup.file, BACKUP_MIME_TYPE);
    if (isSaved) {
        await storage.transaction(async tx => {
            await tx.save("metadata", [
                { id: LAST_BACKUP_KEY, value: backup.createdAt },
            ]);
            if (changeStore.getState().revision === backup.revision) {
                await tx.delete("metadata", { id: FIRST_CHANGE_KEY });
            } else {
                await tx.save("metadata", [
                    { id: FIRST_CHANGE_KEY, value: backup.createdAt },
                ]);
            }
        });
    }
    return isSaved;
};

export const readBackupStatus = async ({ storage, clock }) => {
    const rows = await storage.list("metadata");
    const metadata = Object.fromEntries(
        rows.map(({ id, value }) => [id, value]),
    );
    const isLongAgo = timestamp =>
        addDays(timestamp, BACKUP_REMINDER_DAYS) <= clock.now();
    const firstChangeAt = metadata[FIRST_CHANGE_KEY];
    return {
        lastBackupAt: metadata[LAST_BACKUP_KEY],
        isReminderDue:
            firstChangeAt !== undefined &&
            isLongAgo(firstChangeAt) &&
            isLongAgo(metadata[REMINDER_DISMISSED_KEY] ?? firstChangeAt),
    };
};

export const dismissBackupReminder = ({ storage, clock }) =>
    storage.save("metadata", [
        { id: REMINDER_DISMISSED_KEY, value: toTimestamp(clock.now()) },
    ]);
