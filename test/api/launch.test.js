import { createAppServices } from "../../src/Api/appServices";
import { deleteContacts } from "../../src/Api/contacts";
import { launchApp } from "../../src/Api/launch";
import { createSqlStorage } from "../../src/Database/sqlStorage";
import { expectConsistentBook } from "../support/bookState";
import { insertContacts } from "../support/examples";
import { createSqlJsDriver } from "../support/sqlJsDriver";
import {
    createSqlTestServices,
    createTestServices,
} from "../support/testServices";

/** Services that have not yet read a stored book of `contactCount` contacts. */
const createRestartedServices = async contactCount => {
    const services = await createSqlTestServices();
    const contacts = await insertContacts(
        services,
        Array.from({ length: contactCount }, (_, index) => ({
            lastName: String(index),
        })),
    );
    return { services: createAppServices(services), contacts };
};

test("launch deletes exported files", async () => {
    const services = await createTestServices();
    await services.files.create("export.csv");
    await launchApp(services);
    expect(services.files.cachedTexts.size).toBe(0);
});

test("the index shows one small page before it is complete", async () => {
    const { services } = await createRestartedServices(300);
    const states = [];
    services.contactIndex.store.subscribe(({ status, entries }) =>
        states.push([status, entries.length]),
    );
    await services.contactIndex.load();
    expect(states).toEqual([
        ["loading", 0],
        ["loading", 50],
        ["complete", 300],
    ]);
});

test("a change made while the index loads is in the index", async () => {
    const { services, contacts } = await createRestartedServices(300);
    await Promise.all([
        services.contactIndex.load(),
        deleteContacts(services, [contacts[0].id]),
    ]);
    await expectConsistentBook(services);
});

test("a change too large to patch reloads the index", async () => {
    const { services, contacts } = await createRestartedServices(2600);
    await services.contactIndex.load();
    await deleteContacts(
        services,
        contacts.slice(3).map(contact => contact.id),
    );
    await expectConsistentBook(services);
});

test("a database from a newer version is refused and left untouched", async () => {
    const driver = createSqlJsDriver();
    await driver.open();
    await driver.batch([{ sql: "PRAGMA user_version = 99", params: [] }]);
    const bytes = Buffer.from(driver.exportFile());
    await expect(createSqlStorage(driver).open()).rejects.toThrow(
        "newer version",
    );
    expect(Buffer.from(driver.exportFile())).toEqual(bytes);
});

test("a corrupt database is refused without any write", async () => {
    const driver = createSqlJsDriver(Buffer.alloc(4096, "not a database"));
    const batch = jest.spyOn(driver, "batch");
    await expect(createSqlStorage(driver).open()).rejects.toThrow(
        "not a database",
    );
    expect(batch).not.toHaveBeenCalled();
});
