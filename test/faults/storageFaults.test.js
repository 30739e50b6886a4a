import fc from "fast-check";
import { createAppServices } from "../../src/Api/appServices";
import { undoLastChange } from "../../src/Api/changes";
import { deleteContacts } from "../../src/Api/contacts";
import { reconcileInstallation } from "../../src/Api/installation";
import { migrateDatabase, MIGRATIONS } from "../../src/Database/migrations";
import { createSqlStorage } from "../../src/Database/sqlStorage";
import {
    backUpToText,
    importDevice,
    readBook,
    restoreFromText,
} from "../support/actions";
import { anyContact, insertBook } from "../support/arbitraries";
import { dumpBook, expectConsistentBook } from "../support/bookState";
import { createSqlJsDriver } from "../support/sqlJsDriver";
import { createTestServices } from "../support/testServices";
import { ALL_ACTIONS, anyInput } from "./userActions";

const BOOK = fc.sample(anyContact, { seed: 7, numRuns: 4 });
const [INPUT] = fc.sample(anyInput, { seed: 7, numRuns: 1 });
const FAILING_STATEMENT = { sql: "SELECT * FROM injectedFault", params: [] };

/**
 * A driver whose write statement number `index` fails once `injectFault` is
 * called. In "kill" mode every later call fails too, as if the app had died.
 */
const createFaultyDriver = () => {
    const healthyDriver = createSqlJsDriver();
    const fault = { remainingCount: Infinity, hasFired: false };
    const assertAlive = () => {
        if (fault.hasFired && fault.mode === "kill") {
            throw new Error("injectedFault: the process is dead");
        }
    };
    return {
        healthyDriver,
        fault,
        injectFault: (index, mode) =>
            Object.assign(fault, { remainingCount: index, mode }),
        open: healthyDriver.open,
        query: async (sql, params) => {
            assertAlive();
            return healthyDriver.query(sql, params);
        },
        batch: async statements => {
            assertAlive();
            const isHit =
                !fault.hasFired && fault.remainingCount < statements.length;
            const executed = isHit
                ? [
                      ...statements.slice(0, fault.remainingCount),
                      FAILING_STATEMENT,
                  ]
                : statements;
            fault.hasFired ||= isHit;
            fault.remainingCount -= statements.length;
            await healthyDriver.batch(executed);
        },
    };
};

/**
 * For each write of an action: builds the book, lets `prepare` return the
 * action, fails that write, reopens the database and calls `verify`.
 */
const failEachWrite = async (mode, prepare, verify) => {
    for (let index = 0; ; index++) {
        const driver = createFaultyDriver();
        const services = await createTestServices({
            storage: createSqlStorage(driver),
        });
        await reconcileInstallation(services);
        const runAction = await prepare(
            services,
            { ...INPUT, ...(await insertBook(services, BOOK)) },
            driver,
        );
        const bookBefore = await dumpBook(services.storage);

        driver.injectFault(index, mode);
        const [outcome] = await Promise.allSettled([runAction()]);
        if (!driver.fault.hasFired) {
            expect([outcome.status, index > 0]).toEqual(["fulfilled", true]);
            return;
        }
        expect(outcome.reason.message).toContain("injectedFault");
        if (mode === "fail") {
            await expectConsistentBook(services);
        }

        const reopened = createAppServices({
            ...services,
            storage: createSqlStorage(driver.healthyDriver),
        });
        await reopened.storage.open();
        await expectConsistentBook(reopened);
        await verify(reopened, { bookBefore, driver: driver.healthyDriver });
    }
};

const expectUnchangedBook = async (services, { bookBefore }) =>
    expect(await dumpBook(services.storage)).toEqual(bookBefore);

const listTables = async driver =>
    (await driver.query("SELECT name FROM sqlite_master", []))
        .map(row => row.name)
        .join(" ");

describe.each(["fail", "kill"])("with a %s at each write", mode => {
    test.each([
        "addContact",
        "editContact",
        "deleteContacts",
        "merge",
        "setField",
        "addToGroup",
        "deleteContactField",
        "deleteGroup",
    ])("%s changes nothing", actionName =>
        failEachWrite(
            mode,
            (services, input) => () => ALL_ACTIONS[actionName](services, input),
            expectUnchangedBook,
        ),
    );

    test("Undo changes nothing", () => {
        const prepareUndo = async (services, { contactIds }) => {
            await deleteContacts(services, contactIds);
            return () => undoLastChange(services);
        };
        return failEachWrite(mode, prepareUndo, expectUnchangedBook);
    });

    test("a restore changes nothing and leaves no staging table", () => {
        const prepareRestore = async (services, { contactIds }) => {
            const text = await backUpToText(services);
            await deleteContacts(services, contactIds.slice(2));
            return () => restoreFromText(services, text);
        };
        return failEachWrite(
            mode,
            prepareRestore,
            async (services, context) => {
                await expectUnchangedBook(services, context);
                expect(await listTables(context.driver)).not.toContain(
                    "staging",
                );
            },
        );
    });

    test("a migration changes nothing", () => {
        const nextMigration = [
            "CREATE TABLE added (id)",
            "DELETE FROM phones",
            "DROP TABLE emails",
        ];
        const prepareMigration = (services, input, driver) => () =>
            migrateDatabase(driver, [...MIGRATIONS, nextMigration]);
        return failEachWrite(mode, prepareMigration, expectUnchangedBook);
    });

    test("the first migration leaves an empty database", async () => {
        for (let index = 0; index <= MIGRATIONS[0].length; index++) {
            const driver = createFaultyDriver();
            driver.injectFault(index, mode);
            await expect(createSqlStorage(driver).open()).rejects.toThrow(
                "injectedFault",
            );
            expect(await listTables(driver.healthyDriver)).toBe("");
        }
    });

    test("an import keeps whole contacts, and the next one finishes it", () => {
        const records = Array.from({ length: 510 }, (_, index) => ({
            recordID: String(index),
            givenName: `Guest ${index}`,
            phoneNumbers: [{ number: String(5_550_000 + index) }],
        }));
        return failEachWrite(
            mode,
            services => () => importDevice(services, records),
            async services => {
                await importDevice(services, records);
                const imported = (await readBook(services)).filter(
                    contact => contact.deviceContactId,
                );
                expect(imported.map(contact => contact.phones.length)).toEqual(
                    records.map(() => 1),
                );
            },
        );
    });
});
