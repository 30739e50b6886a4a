import fc from "fast-check";
import { undoLastChange } from "../../src/Api/changes";
import { deleteContacts } from "../../src/Api/contacts";
import { markDistinct } from "../../src/Api/duplicates";
import { listDefinitions } from "../../src/Api/fields";
import { createGroup } from "../../src/Api/groups";
import { readContacts } from "../../src/Api/reader";
import { createEntryFilter } from "../../src/Rules/search/entryFilter";
import { UserFacingError } from "../../src/Utils/errors";
import { importDevice, listNames } from "../support/actions";
import { anyBook, checkProperty, insertBook } from "../support/arbitraries";
import { dumpBook, expectConsistentBook } from "../support/bookState";
import { insertContacts } from "../support/examples";
import { createReferenceFilter } from "../support/referenceFilter";
import {
    createSqlTestServices,
    createTestServices,
} from "../support/testServices";
import { ALL_ACTIONS, anyInput, UNDOABLE_ACTIONS } from "./userActions";

test.each(Object.keys(UNDOABLE_ACTIONS))(
    "%s followed by Undo leaves any book as it was",
    actionName =>
        checkProperty(
            fc.asyncProperty(anyBook, anyInput, async (book, input) => {
                const services = await createTestServices();
                const { ids, contactIds } = await insertBook(services, book);
                const { addedIds } = await importDevice(services, [
                    { recordID: "1" },
                ]);
                await markDistinct(services, contactIds.slice(0, 2));
                contactIds.splice(input.number, 0, ...addedIds);
                const expectedBook = await dumpBook(services.storage);

                await UNDOABLE_ACTIONS[actionName](services, {
                    ...input,
                    ids,
                    contactIds,
                });
                await undoLastChange(services);

                expect(await dumpBook(services.storage)).toEqual(expectedBook);
                await expectConsistentBook(services);
            }),
            25,
        ),
);

test("Undo ends at the next change", async () => {
    const services = await createTestServices();
    const [contact] = await insertContacts(services, [{}]);
    await deleteContacts(services, [contact.id]);
    await Promise.all([
        createGroup(services, "Party"),
        undoLastChange(services),
    ]);
    expect(await listNames(services)).toEqual([]);
});

describe("any sequence of actions", () => {
    const anySteps = fc.array(
        fc.tuple(fc.constantFrom(...Object.keys(ALL_ACTIONS)), anyInput),
        { minLength: 12 },
    );
    // With no randomness, both storages are given the same ids.
    const random = { getBytes: byteCount => new Uint8Array(byteCount) };

    const runSteps = async (services, book, steps) => {
        const { ids } = await insertBook(services, book);
        for (const [actionName, input] of steps) {
            const entries = await services.contactIndex.getEntries();
            const contactIds = entries
                .slice(input.number, input.number + 2)
                .map(entry => entry.id);
            await ALL_ACTIONS[actionName](services, {
                ...input,
                ids,
                contactIds,
            }).catch(error => expect(error).toBeInstanceOf(UserFacingError));
        }
        return services;
    };

    test("leaves the same consistent book in memory and in SQLite", () =>
        checkProperty(
            fc.asyncProperty(anyBook, anySteps, async (book, steps) => {
                const inMemory = await runSteps(
                    await createTestServices({ random }),
                    book,
                    steps,
                );
                const inSqlite = await runSteps(
                    await createSqlTestServices({ random }),
                    book,
                    steps,
                );
                expect(await dumpBook(inSqlite.storage)).toEqual(
                    await dumpBook(inMemory.storage),
                );
                await expectConsistentBook(inSqlite);
            }),
            40,
        ));

    test("leaves a filter that equals a plain scan", () =>
        checkProperty(
            fc.asyncProperty(anyBook, anySteps, async (book, steps) => {
                const services = await runSteps(
                    await createTestServices(),
                    book,
                    steps,
                );
                const entries = await services.contactIndex.getEntries();
                const textFields = (await listDefinitions(services)).filter(
                    ({ type }) => type === "none",
                );
                const scanContacts = createReferenceFilter(
                    await readContacts(
                        services.storage,
                        entries.map(entry => entry.id),
                    ),
                    textFields.map(field => field.id),
                );
                const filterEntries = createEntryFilter(entries);
                for (const query of [
                    "ana",
                    "020 7946",
                    ...steps.map(([, { text }]) =>
                        [...text].slice(0, 2).join(""),
                    ),
                ]) {
                    expect(filterEntries(query).map(entry => entry.id)).toEqual(
                        scanContacts(query),
                    );
                }
            }),
            40,
        ));
});
