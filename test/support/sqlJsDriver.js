import initSqlJs from "sql.js";
import { runBatch, runQuery } from "../../dev/database/sqlJsCommands";

/** A storage driver on real SQLite in memory, optionally from `fileBytes`. */
export const createSqlJsDriver = fileBytes => {
    let database;
    return {
        open: async () => {
            const { Database } = await initSqlJs();
            database ??= new Database(fileBytes);
        },
        query: async (sql, params) => runQuery(database, sql, params),
        batch: async statements => runBatch(database, statements),
        close: () => database.close(),
        exportFile: () => database.export(),
    };
};
