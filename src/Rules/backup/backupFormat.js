// A backup is JSON Lines: a header, one record per line, and a checksum line.
// docs/file-formats.md describes it.

const BACKUP_FORMAT = "kithfolio-backup";
export const BACKUP_VERSION = 1;

/** The record types that are stored rows as they are, with their collections. */
export const ROW_RECORD_COLLECTIONS = {
    field: "fieldDefinitions",
    group: "groups",
    deletedDeviceContact: "deletedDeviceContacts",
    distinctPair: "distinctPairs",
};

export const isBackupText = text =>
    text.trimStart().startsWith(`{"format":"${BACKUP_FORMAT}"`);

export const formatLine = object => `${JSON.stringify(object)}\n`;

export const formatHeaderLine = ({ createdAt, installToken }) =>
    formatLine({
        format: BACKUP_FORMAT,
        version: BACKUP_VERSION,
        createdAt,
        installToken,
    });
