import { ROW_RECORD_COLLECTIONS } from "../Rules/backup/backupFormat";
import {
    createAlteredError,
    createBackupReader,
} from "../Rules/backup/backupReader";
import { isValidRecord } from "../Rules/backup/backupSchema";
import { assertContactCount } from "../Rules/contacts/contactCount";
import {
    CONTACT_COLLECTIONS,
    toContactRows,
} from "../Rules/contacts/contactRows";
import { appendToGroup } from "../Utils/arrays";
import { forEachInSlices } from "../Utils/scheduling";
import { LAST_BACKUP_KEY } from "./backup";
import { replaceBook } from "./changes";
import { INSTALL_TOKEN_KEY, reconcileInstallation } from "./installation";

const READ_SLICE_BYTES = 128 * 1024;

// Every collection but "settings", which holds the password and the lockout.
const REPLACED_COLLECTIONS = [
    ...CONTACT_COLLECTIONS,
    ...Object.values(ROW_RECORD_COLLECTIONS),
    "metadata",
];

/** Passes each slice's records to `onRecords`. Resolves with the checksum. */
const readBackup = async ({ files }, file, { onRecords, onProgress }) => {
    const reader = createBackupReader();
    for (let offset = 0; offset < file.size; offset += READ_SLICE_BYTES) {
        await onRecords(
            reader.readBytes(
                await files.readBytes(file, offset, READ_SLICE_BYTES),
            ),
        );
        onProgress?.(offset / file.size);
    }
    return reader.finish();
};

/**
 * Lets the user pick a backup and checks all of it. Resolves with null if they
 * cancel, or with { file, checksum, createdAt, counts }, by record type.
 */
export const pickBackup = async (services, input, onProgress) => {
    const file = await services.files.pick();
    if (!file) {
        return null;
    }
    const counts = { contact: 0, group: 0, field: 0 };
    let createdAt;
    const checkRecord = record => {
        if (!isValidRecord(record)) {
            throw createAlteredError();
        }
        createdAt ??= record.value.createdAt;
        counts[record.type] = (counts[record.type] ?? 0) + 1;
    };
    const checksum = await readBackup(services, file, {
        onRecords: records => forEachInSlices(records, checkRecord),
        onProgress,
    });
    assertContactCount(counts.contact);
    return { file, checksum, createdAt, counts };
};

/** Returns { collection: rows }, and adds fields and groups to `lookups`. */
const recordToRows = ({ type, value }, lookups) => {
    if (type === "contact") {
        return toContactRows(value, lookups);
    }
    if (type === "header") {
        const rows = [
            { id: LAST_BACKUP_KEY, value: value.createdAt },
            { id: INSTALL_TOKEN_KEY, value: value.installToken },
        ];
        return { metadata: rows.filter(row => row.value !== null) };
    }
    if (type === "field") {
        lookups.definitionsById.set(value.id, value);
    } else if (type === "group") {
        lookups.groupsById.set(value.id, value);
    }
    return { [ROW_RECORD_COLLECTIONS[type]]: [value] };
};

const saveRecords = async (tx, records, lookups) => {
    const rowsByCollection = new Map();
    await forEachInSlices(records, record => {
        for (const [collection, rows] of Object.entries(
            recordToRows(record, lookups),
        )) {
            rows.forEach(row =>
                appendToGroup(rowsByCollection, collection, row),
            );
        }
    });
    for (const [collection, rows] of rowsByCollection) {
        await tx.save(collection, rows);
    }
};

/** Replaces the book with a backup from pickBackup: all of it, or nothing. */
export const restoreBackup = async (services, backup, onProgress) => {
    const writeRows = async tx => {
        const lookups = { definitionsById: new Map(), groupsById: new Map() };
        const checksum = await readBackup(services, backup.file, {
            onRecords: records => saveRecords(tx, records, lookups),
            onProgress,
        });
        if (checksum !== backup.checksum) {
            throw createAlteredError();
        }
    };
    await services.enqueueJob(() =>
        replaceBook(services, REPLACED_COLLECTIONS, writeRows),
    );
    // The restore is committed. If this step fails, the next launch repeats it.
    await reconcileInstallation(services).catch(() => {});
};
