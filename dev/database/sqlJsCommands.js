// The driver's `query` and `batch` on a sql.js Database, synchronously.

export const runQuery = (database, sql, params) => {
    const statement = database.prepare(sql);
    try {
        statement.bind(params);
        const rows = [];
        let columns;
        while (statement.step()) {
            columns ??= statement.getColumnNames();
            const row = {};
            statement.get().forEach((value, index) => {
                row[columns[index]] = value;
            });
            rows.push(row);
        }
        return rows;
    } finally {
        statement.free();
    }
};

export const runBatch = (database, statements) => {
    database.run("BEGIN");
    try {
        for (const { sql, params } of statements) {
            runQuery(database, sql, params);
        }
        database.run("COMMIT");
    } catch (error) {
        database.run("ROLLBACK");
        throw error;
    }
};
