import { NativeModules, Platform } from "react-native";
import OldSqlite from "sqlite-3.11";
import { runQuery } from "../../../dev/database/sqlJsCommands";

// Stands in for SQLitePlugin.java and SQLite.m, on SQLite 3.11: the closest
// available build to Android 7's 3.9.

const isAndroid = Platform.OS === "android";
const databasesByName = new Map();

export const nativeSqlite = {
    canOpen: true,
    /** A statement that matches fails as on a full disk: SQLite rolls back. */
    diskFullPattern: null,
};

const bindParams = (sql, params) => {
    if (!isAndroid) {
        // Empty NSData may have a null `bytes` pointer, which binds as NULL.
        return params.map(value => (value === "" ? null : value));
    }
    return /^(?:INSERT|UPDATE|DELETE)/.test(sql)
        ? params
        : params.map(value => String(value ?? ""));
};

const executeStatement = (database, { sql, params }) => {
    try {
        if (nativeSqlite.diskFullPattern?.test(sql)) {
            database.run("ROLLBACK");
            throw new Error("database or disk is full");
        }
        const rows = runQuery(database, sql, bindParams(sql, params));
        return {
            type: "success",
            result: isAndroid && rows.length === 0 ? {} : { rows },
        };
    } catch (error) {
        return { type: "error", result: { message: error.message } };
    }
};

NativeModules.SQLite = {
    open: ({ name }, onSuccess, onError) => {
        databasesByName.set(name, new OldSqlite.Database());
        setImmediate(nativeSqlite.canOpen ? onSuccess : onError);
    },
    // Every statement runs, also after one has failed.
    backgroundExecuteSqlBatch: ({ dbargs, executes }, onSuccess) =>
        setImmediate(() =>
            onSuccess(
                executes.map(statement =>
                    executeStatement(
                        databasesByName.get(dbargs.dbname),
                        statement,
                    ),
                ),
            ),
        ),
};
