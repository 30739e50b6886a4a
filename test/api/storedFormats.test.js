// The fixtures were written by format 1 and are never regenerated.
import { readFileSync } from "node:fs";
import { findDuplicates } from "../../src/Api/duplicates";
import { verifyPassword } from "../../src/Api/lock";
import { createSqlStorage } from "../../src/Database/sqlStorage";
import expected from "../fixtures/format-1/expected.json";
import {
    importDevice,
    importFile,
    readBook,
    restoreFromText,
} from "../support/actions";
import { expectConsistentBook } from "../support/bookState";
import { createSqlJsDriver } from "../support/sqlJsDriver";
import { createTestServices } from "../support/testServices";

const readFixture = name => readFileSync(`test/fixtures/format-1/${name}`);

const createInstallation = async databaseBytes => {
    const services = await createTestServices({
        storage: createSqlStorage(createSqlJsDriver(databaseBytes)),
    });
    await services.installToken.write(expected.installToken);
    return services;
};

const openDatabase = () => createInstallation(readFixture("database.sqlite"));

const restoreBackup = async () => {
    const services = await createInstallation();
    await restoreFromText(services, readFixture("backup.jsonl"));
    return services;
};

describe.each([
    ["database", openDatabase],
    ["backup", restoreBackup],
])("a format 1 %s", (name, openBook) => {
    test("holds every contact whole", async () => {
        expect(await readBook(await openBook())).toMatchObject(
            expected.contacts,
        );
    });

    test("has summaries that equal a rebuild", async () => {
        await expectConsistentBook(await openBook());
    });

    test('remembers "Not the same"', async () => {
        expect(await findDuplicates(await openBook())).toEqual([]);
    });

    test("remembers what was imported and what was deleted", async () => {
        const services = await openBook();
        await importDevice(services, expected.deviceRecords, {
            skipsDeleted: true,
        });
        for (const text of expected.importedFiles) {
            await importFile(services, text);
        }
        expect(await readBook(services)).toHaveLength(expected.contacts.length);
    });
});

test("a format 1 database keeps its password", async () => {
    const services = await openDatabase();
    expect(
        await verifyPassword(services, { password: expected.password }),
    ).toMatchObject({
        isAccepted: true,
        status: { hasPassword: true },
    });
});
