import SQLite from "react-native-sqlite-storage";

// The library's promise mode resolves a failed open, so its callbacks are
// wrapped here. Its errors are plain objects.
const callAsync = start =>
    new Promise((resolve, reject) => {
        start(resolve, error => reject(new Error(error.message)));
    });

/**
 * Each statement is sent from the success callback of the one before. The
 * native side runs a whole `sqlBatch` even after SQLite has rolled back, which
 * would commit the remaining statements one by one.
 */
const executeInOrder = (tx, statements, index = 0) => {
    if (index < statements.length) {
        const { sql, params } = statements[index];
        tx.executeSql(sql, params, () =>
            executeInOrder(tx, statements, index + 1),
        );
    }
};

/** The storage driver. It never closes: a closed database hangs every call. */
export const createSqliteDriver = fileName => {
    let database;
    return {
        open: async () => {
            // On iOS the "default" location is excluded from iCloud backups.
            const options = { name: fileName, location: "default" };
            database ??= await callAsync((onSuccess, onError) =>
                SQLite.openDatabase(options, onSuccess, onError),
            );
        },
        query: async (sql, params) => {
            const { rows } = await callAsync((onSuccess, onError) =>
                database.executeSql(sql, params, onSuccess, onError),
            );
            return rows.raw();
        },
        batch: statements =>
            callAsync((onSuccess, onError) =>
                database.transaction(
                    tx => executeInOrder(tx, statements),
                    onError,
                    onSuccess,
                ),
            ),
    };
};
