import { BOOLEAN_COLUMNS } from "../Services/collections";
import { compareValues } from "../Utils/arrays";
import { createTaskQueue } from "../Utils/scheduling";
import { migrateDatabase } from "./migrations";
import { dropStagingTables, replaceCollections } from "./staging";
import { buildDeletes, buildInserts, buildSelects } from "./statements";

const convertBooleanColumns = rows => {
    for (const column of BOOLEAN_COLUMNS) {
        if (rows.length > 0 && column in rows[0]) {
            for (const row of rows) {
                row[column] = Boolean(row[column]);
            }
        }
    }
    return rows;
};

/**
 * The storage service in SQL. `driver` has three async methods:
 * - `open()`, which does nothing more once it has succeeded;
 * - `query(sql, params)`, which returns an array of row objects;
 * - `batch([{ sql, params }])`, which commits every statement or none.
 */
export const createSqlStorage = driver => {
    const enqueueTransaction = createTaskQueue();

    const listRows = async (collection, options = {}) => {
        const results = await Promise.all(
            buildSelects(collection, options).map(({ sql, params }) =>
                driver.query(sql, params),
            ),
        );
        const rows =
            results.length === 1
                ? results[0]
                : results
                      .flat()
                      .sort((left, right) => compareValues(left.id, right.id))
                      .slice(0, options.limit);
        return convertBooleanColumns(rows);
    };

    const getRow = async (collection, id) => {
        const [row] = await listRows(collection, { where: { id } });
        return row ?? null;
    };

    const createTransactionHandle = ({ saveRows, deleteRows }) => {
        let hasWritten = false;
        const guardRead = read => async (collection, argument) => {
            if (hasWritten) {
                throw new Error(`Read of "${collection}" after a write`);
            }
            return read(collection, argument);
        };
        const trackWrite = write => async (collection, argument) => {
            hasWritten = true;
            await write(collection, argument);
        };
        return {
            get: guardRead(getRow),
            list: guardRead(listRows),
            save: trackWrite(saveRows),
            delete: trackWrite(deleteRows),
        };
    };

    const runBatchTransaction = async callback => {
        const statements = [];
        const result = await callback(
            createTransactionHandle({
                saveRows: (collection, rows) =>
                    statements.push(...buildInserts(collection, rows)),
                deleteRows: (collection, where) =>
                    statements.push(...buildDeletes(collection, where)),
            }),
        );
        if (statements.length > 0) {
            await driver.batch(statements);
        }
        return result;
    };

    const runReplacingTransaction = (callback, collections) =>
        replaceCollections(driver, collections, saveRows =>
            callback(
                createTransactionHandle({
                    saveRows,
                    deleteRows: () => {
                        throw new Error("delete is not allowed with replace");
                    },
                }),
            ),
        );

    const runTransaction = (callback, { replace } = {}) =>
        enqueueTransaction(() =>
            replace
                ? runReplacingTransaction(callback, replace)
                : runBatchTransaction(callback),
        );

    return {
        open: () =>
            enqueueTransaction(async () => {
                await driver.open();
                await migrateDatabase(driver);
                await dropStagingTables(driver);
            }),
        get: getRow,
        list: listRows,
        save: (collection, rows) =>
            runTransaction(tx => tx.save(collection, rows)),
        delete: (collection, where) =>
            runTransaction(tx => tx.delete(collection, where)),
        transaction: runTransaction,
    };
};
