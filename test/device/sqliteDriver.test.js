import { nativeSqlite } from "./native/sqlite";

import { createSqlStorage } from "../../src/Database/sqlStorage";
import { createSqliteDriver } from "../../src/Device/sqliteDriver";
import { describeStorageContract } from "../contract/storageContract";

let databaseCount = 0;
const createDriver = () => createSqliteDriver(`test${databaseCount++}.db`);

afterEach(() =>
    Object.assign(nativeSqlite, { canOpen: true, diskFullPattern: null }),
);

describeStorageContract("phone driver", () => createSqlStorage(createDriver()));

test("the stand-in runs SQLite 3.11", async () => {
    const driver = createDriver();
    await driver.open();
    const [{ version }] = await driver.query(
        "SELECT sqlite_version() AS version",
        [],
    );
    expect(version).toMatch(/^3\.11\./);
});

test("a failed open rejects", async () => {
    nativeSqlite.canOpen = false;
    await expect(createDriver().open()).rejects.toThrow("Could not open");
});

test("a failed query rejects with an Error", async () => {
    const driver = createDriver();
    await driver.open();
    await expect(driver.query("SELECT * FROM missing", [])).rejects.toEqual(
        new Error("no such table: missing"),
    );
});

test("no statement commits after SQLite rolls a batch back by itself", async () => {
    const driver = createDriver();
    const runBatch = sqlTexts =>
        driver.batch(sqlTexts.map(sql => ({ sql, params: [] })));
    await driver.open();
    await runBatch(["CREATE TABLE numbers (value)"]);
    nativeSqlite.diskFullPattern = /\(2\)/;

    const batch = runBatch(
        [1, 2, 3].map(value => `INSERT INTO numbers VALUES (${value})`),
    );

    await expect(batch).rejects.toThrow();
    expect(await driver.query("SELECT * FROM numbers", [])).toEqual([]);
});
