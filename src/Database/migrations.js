import { UserFacingError } from "../Utils/errors";

// Migration N is MIGRATIONS[N - 1]. A released migration is never edited.
// All SQL must run on SQLite 3.9, the version in Android 7.
// The iOS driver may bind "" as NULL; INSERT OR REPLACE then stores the DEFAULT.
export const MIGRATIONS = [
    [
        `CREATE TABLE contacts (
            id TEXT PRIMARY KEY,
            firstName TEXT NOT NULL DEFAULT '',
            lastName TEXT NOT NULL DEFAULT '',
            company TEXT NOT NULL DEFAULT '',
            deviceContactId TEXT,
            isFavorite INTEGER NOT NULL,
            createdAt TEXT NOT NULL,
            updatedAt TEXT NOT NULL,
            notes TEXT NOT NULL DEFAULT ''
        ) WITHOUT ROWID`,
        `CREATE TABLE addresses (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL,
            label TEXT NOT NULL DEFAULT '',
            sortOrder INTEGER NOT NULL,
            street TEXT NOT NULL DEFAULT '',
            city TEXT NOT NULL DEFAULT '',
            region TEXT NOT NULL DEFAULT '',
            postalCode TEXT NOT NULL DEFAULT '',
            country TEXT NOT NULL DEFAULT ''
        ) WITHOUT ROWID`,
        `CREATE TABLE phones (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL,
            label TEXT NOT NULL DEFAULT '',
            sortOrder INTEGER NOT NULL,
            number TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE emails (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL,
            label TEXT NOT NULL DEFAULT '',
            sortOrder INTEGER NOT NULL,
            address TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE websites (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL,
            label TEXT NOT NULL DEFAULT '',
            sortOrder INTEGER NOT NULL,
            url TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE fieldDefinitions (
            id TEXT PRIMARY KEY,
            target TEXT NOT NULL,
            name TEXT NOT NULL,
            type TEXT NOT NULL,
            sortOrder INTEGER NOT NULL,
            repeatsYearly INTEGER NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE fieldValues (
            id TEXT PRIMARY KEY,
            definitionId TEXT NOT NULL,
            ownerId TEXT NOT NULL,
            contactId TEXT NOT NULL,
            value TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE "groups" (
            id TEXT PRIMARY KEY,
            name TEXT NOT NULL,
            createdAt TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE groupMembers (
            id TEXT PRIMARY KEY,
            groupId TEXT NOT NULL,
            contactId TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE settings (
            id TEXT PRIMARY KEY,
            passwordHash TEXT,
            passwordSalt TEXT,
            failedAttempts INTEGER NOT NULL,
            lockedUntil TEXT
        ) WITHOUT ROWID`,
        `CREATE TABLE summaries (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL,
            name TEXT NOT NULL,
            company TEXT NOT NULL DEFAULT '',
            phone TEXT NOT NULL DEFAULT '',
            isFavorite INTEGER NOT NULL,
            letterMask INTEGER NOT NULL,
            otherMask INTEGER NOT NULL,
            searchText TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE importKeys (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE deletedDeviceContacts (
            id TEXT PRIMARY KEY
        ) WITHOUT ROWID`,
        `CREATE TABLE distinctPairs (
            id TEXT PRIMARY KEY,
            contactId TEXT NOT NULL,
            otherContactId TEXT NOT NULL
        ) WITHOUT ROWID`,
        `CREATE TABLE metadata (
            id TEXT PRIMARY KEY,
            value TEXT NOT NULL
        ) WITHOUT ROWID`,
        "CREATE INDEX contactsByFavorite ON contacts (isFavorite, id)",
        "CREATE INDEX addressesByContact ON addresses (contactId)",
        "CREATE INDEX phonesByContact ON phones (contactId)",
        "CREATE INDEX emailsByContact ON emails (contactId)",
        "CREATE INDEX websitesByContact ON websites (contactId)",
        "CREATE INDEX fieldValuesByContact ON fieldValues (contactId)",
        "CREATE INDEX fieldValuesByDefinition ON fieldValues (definitionId, id)",
        "CREATE INDEX groupMembersByContact ON groupMembers (contactId)",
        "CREATE INDEX groupMembersByGroup ON groupMembers (groupId, id)",
        "CREATE INDEX importKeysByContact ON importKeys (contactId)",
    ],
];

/** Applies each pending migration in one batch with its version number. */
export const migrateDatabase = async (driver, migrations = MIGRATIONS) => {
    const [row] = await driver.query("PRAGMA user_version", []);
    const storedVersion = Number(row.user_version);
    if (storedVersion > migrations.length) {
        throw new UserFacingError(
            "Your address book was saved by a newer version of Kithfolio. Update the app to open it.",
        );
    }
    for (let index = storedVersion; index < migrations.length; index++) {
        const statements = [
            ...migrations[index],
            `PRAGMA user_version = ${index + 1}`,
        ];
        await driver.batch(statements.map(sql => ({ sql, params: [] })));
    }
};
