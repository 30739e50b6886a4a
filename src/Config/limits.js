export const MAX_CONTACT_COUNT = 100_000;
export const MAX_IMPORT_FILE_BYTES = 100 * 1024 * 1024;
export const MAX_CSV_COLUMN_COUNT = 500;
export const MAX_IMPORTED_GROUP_COUNT = 500;
export const MAX_RECIPIENT_COUNT = 1_000;
export const LARGE_EMAIL_BODY_BYTES = 100 * 1024;

// Text limits, in Unicode code points.
export const MAX_LINE_LENGTH = 1_000;
export const MAX_NOTES_LENGTH = 100_000;
export const MAX_NAME_LENGTH = 40;
// Keeps a summary row below the 2 MB that Android can read back.
export const MAX_SEARCH_TEXT_LENGTH = 400_000;

export const MIN_PASSWORD_LENGTH = 4;
export const MAX_FAILED_ATTEMPTS = 5;
export const LOCKOUT_MS = 30_000;
export const BACKGROUND_LOCK_TIMEOUT_MS = 60_000;

export const BACKUP_REMINDER_DAYS = 30;
