import {
    assertColumns,
    COLLECTION_COLUMNS,
} from "../../src/Services/collections";
import { compareValues } from "../../src/Utils/arrays";
import { createTaskQueue } from "../../src/Utils/scheduling";

const pickColumns = (row, columns) =>
    Object.fromEntries(columns.map(column => [column, row[column] ?? null]));

const selectRows = (table, where) => {
    const filters = Object.entries(where).map(([column, value]) => ({
        column,
        values: new Set([value].flat()),
    }));
    return [...table.values()].filter(row =>
        filters.every(({ column, values }) => values.has(row[column])),
    );
};

/** The storage service on Maps, written independently of the SQL version. */
export const createMemoryStorage = () => {
    const tables = Object.fromEntries(
        Object.keys(COLLECTION_COLUMNS).map(name => [name, new Map()]),
    );
    const enqueueTransaction = createTaskQueue();

    const listRows = async (collection, options = {}) => {
        const { where = {}, fields, after, limit } = options;
        assertColumns(collection, [...Object.keys(where), ...(fields ?? [])]);
        const columns = fields
            ? ["id", ...fields]
            : COLLECTION_COLUMNS[collection];
        return selectRows(tables[collection], where)
            .filter(row => after === undefined || row.id > after)
            .sort((left, right) => compareValues(left.id, right.id))
            .slice(0, limit)
            .map(row => pickColumns(row, columns));
    };

    const getRow = async (collection, id) =>
        (await listRows(collection, { where: { id } }))[0] ?? null;

    const createTransactionHandle = (pendingWrites, replacedCollections) => {
        const assertNoWrite = collection => {
            if (pendingWrites.length > 0) {
                throw new Error(`Read of "${collection}" after a write`);
            }
        };
        return {
            get: async (collection, id) => {
                assertNoWrite(collection);
                return getRow(collection, id);
            },
            list: async (collection, options) => {
                assertNoWrite(collection);
                return listRows(collection, options);
            },
            save: async (collection, rows) => {
                assertColumns(collection);
                if (replacedCollections?.includes(collection) === false) {
                    throw new Error(`"${collection}" is not listed in replace`);
                }
                const copies = rows.map(row =>
                    pickColumns(row, COLLECTION_COLUMNS[collection]),
                );
                pendingWrites.push(() =>
                    copies.forEach(row => tables[collection].set(row.id, row)),
                );
            },
            delete: async (collection, where = {}) => {
                assertColumns(collection, Object.keys(where));
                if (replacedCollections) {
                    throw new Error("delete is not allowed with replace");
                }
                if (Object.keys(where).length === 0) {
                    throw new Error("delete needs a non-empty where");
                }
                const table = tables[collection];
                pendingWrites.push(() =>
                    selectRows(table, where).forEach(row =>
                        table.delete(row.id),
                    ),
                );
            },
        };
    };

    const runTransaction = (callback, { replace } = {}) =>
        enqueueTransaction(async () => {
            const pendingWrites = [];
            const result = await callback(
                createTransactionHandle(pendingWrites, replace),
            );
            replace?.forEach(collection => tables[collection].clear());
            pendingWrites.forEach(applyWrite => applyWrite());
            return result;
        });

    return {
        open: async () => {},
        transaction: runTransaction,
        list: listRows,
        get: getRow,
        delete: (...args) => runTransaction(tx => tx.delete(...args)),
        save: (...args) => runTransaction(tx => tx.save(...args)),
    };
};
