import { assertColumns } from "../Services/collections";
import { buildInserts } from "./statements";

const STAGING_PREFIX = "staging_";

const runBatch = (driver, sqlTexts) =>
    driver.batch(sqlTexts.map(sql => ({ sql, params: [] })));

/** Drops the tables that an interrupted replacing transaction left behind. */
export const dropStagingTables = async driver => {
    const tables = await driver.query(
        `SELECT name FROM sqlite_master WHERE type = 'table' AND name GLOB '${STAGING_PREFIX}*'`,
        [],
    );
    if (tables.length > 0) {
        await runBatch(
            driver,
            tables.map(({ name }) => `DROP TABLE "${name}"`),
        );
    }
};

/**
 * Replaces the content of `collections` atomically, however many rows there
 * are. `writeRows(save)` fills staging tables over many batches, and one last
 * batch moves them into the live tables.
 */
export const replaceCollections = async (driver, collections, writeRows) => {
    collections.forEach(collection => assertColumns(collection));
    const saveToStaging = async (collection, rows) => {
        if (!collections.includes(collection)) {
            throw new Error(`"${collection}" is not listed in replace`);
        }
        if (rows.length > 0) {
            await driver.batch(
                buildInserts(collection, rows, STAGING_PREFIX + collection),
            );
        }
    };

    await dropStagingTables(driver);
    try {
        await runBatch(
            driver,
            collections.map(
                name =>
                    `CREATE TABLE ${STAGING_PREFIX}${name} AS SELECT * FROM "${name}" WHERE 0`,
            ),
        );
        const result = await writeRows(saveToStaging);
        await runBatch(
            driver,
            collections.flatMap(name => [
                `DELETE FROM "${name}"`,
                `INSERT OR REPLACE INTO "${name}" SELECT * FROM ${STAGING_PREFIX}${name}`,
                `DROP TABLE ${STAGING_PREFIX}${name}`,
            ]),
        );
        return result;
    } catch (error) {
        // A failed cleanup must not mask `error`; the next launch repeats it.
        await dropStagingTables(driver).catch(() => {});
        throw error;
    }
};
