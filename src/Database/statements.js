import { assertColumns, COLLECTION_COLUMNS } from "../Services/collections";
import { splitIntoChunks } from "../Utils/arrays";

// Builders of { sql, params }. Identifiers are checked against the collection
// definitions and values are always bound, so no user text becomes SQL.

// SQLite before 3.32 binds at most 999 variables; one is reserved for `after`.
const MAX_VARIABLE_COUNT = 998;

const toSqlValue = value =>
    typeof value === "boolean" ? Number(value) : (value ?? null);

/** Splits `where` into disjoint filters that each fit the variable limit. */
const splitWhere = where => {
    const valueLists = Object.entries(where).filter(([, value]) =>
        Array.isArray(value),
    );
    const scalarCount = Object.keys(where).length - valueLists.length;
    let filters = [where];
    for (const [column, values] of valueLists) {
        const chunks = splitIntoChunks(
            [...new Set(values)],
            Math.floor((MAX_VARIABLE_COUNT - scalarCount) / valueLists.length),
        );
        filters = filters.flatMap(filter =>
            chunks.map(chunk => ({ ...filter, [column]: chunk })),
        );
    }
    return filters;
};

const repeatWithCommas = (text, count) => Array(count).fill(text).join(",");

const buildWhereClause = (where, after) => {
    const conditions = [];
    const params = [];
    for (const [column, value] of Object.entries(where)) {
        if (value === null) {
            conditions.push(`${column} IS NULL`);
        } else {
            const values = Array.isArray(value) ? value : [value];
            conditions.push(
                `${column} IN (${repeatWithCommas("?", values.length)})`,
            );
            params.push(...values.map(toSqlValue));
        }
    }
    if (after !== undefined) {
        conditions.push("id > ?");
        params.push(after);
    }
    const clause =
        conditions.length > 0 ? ` WHERE ${conditions.join(" AND ")}` : "";
    return { clause, params };
};

export const buildSelects = (
    collection,
    { where = {}, fields, after, limit },
) => {
    assertColumns(collection, [...Object.keys(where), ...(fields ?? [])]);
    const columns = fields
        ? [...new Set(["id", ...fields])]
        : COLLECTION_COLUMNS[collection];
    const limitClause = limit === undefined ? "" : ` LIMIT ${Number(limit)}`;
    return splitWhere(where).map(filter => {
        const { clause, params } = buildWhereClause(filter, after);
        return {
            sql: `SELECT ${columns.join(",")} FROM "${collection}"${clause} ORDER BY id${limitClause}`,
            params,
        };
    });
};

export const buildInserts = (collection, rows, tableName = collection) => {
    assertColumns(collection);
    const columns = COLLECTION_COLUMNS[collection];
    const rowPlaceholder = `(${repeatWithCommas("?", columns.length)})`;
    const rowsPerStatement = Math.floor(MAX_VARIABLE_COUNT / columns.length);
    return splitIntoChunks(rows, rowsPerStatement).map(chunk => {
        const params = [];
        for (const row of chunk) {
            for (const column of columns) {
                params.push(toSqlValue(row[column]));
            }
        }
        return {
            sql: `INSERT OR REPLACE INTO "${tableName}" (${columns.join(",")}) VALUES ${repeatWithCommas(rowPlaceholder, chunk.length)}`,
            params,
        };
    });
};

export const buildDeletes = (collection, where = {}) => {
    assertColumns(collection, Object.keys(where));
    if (Object.keys(where).length === 0) {
        throw new Error(`delete("${collection}") needs a non-empty where`);
    }
    return splitWhere(where).map(filter => {
        const { clause, params } = buildWhereClause(filter);
        return { sql: `DELETE FROM "${collection}"${clause}`, params };
    });
};
