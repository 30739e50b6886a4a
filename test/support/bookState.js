import { readContacts } from "../../src/Api/reader";
import {
    CONTACT_COLLECTIONS,
    toContactRows,
} from "../../src/Rules/contacts/contactRows";
import { toIndexEntry } from "../../src/Rules/search/summary";
import { COLLECTION_COLUMNS } from "../../src/Services/collections";
import { compareValues } from "../../src/Utils/arrays";

const INSTALLATION_COLLECTIONS = ["settings", "metadata"];

/** Every row of the user's data, as { collection: rows }. */
export const dumpBook = async storage => {
    const book = {};
    for (const collection of Object.keys(COLLECTION_COLUMNS)) {
        if (!INSTALLATION_COLLECTIONS.includes(collection)) {
            book[collection] = await storage.list(collection);
        }
    }
    return book;
};

/**
 * Asserts that no row is orphaned, that the summaries equal a rebuild from the
 * contacts, and that the in-memory index equals the summaries.
 */
export const expectConsistentBook = async ({ storage, contactIndex }) => {
    const book = await dumpBook(storage);
    const contactIds = book.contacts.map(contact => contact.id);
    const lookups = {
        definitionsById: new Map(
            book.fieldDefinitions.map(row => [row.id, row]),
        ),
        groupsById: new Map(book.groups.map(row => [row.id, row])),
    };
    const rebuiltRows = (await readContacts(storage, contactIds)).map(contact =>
        toContactRows(contact, lookups),
    );
    for (const collection of CONTACT_COLLECTIONS) {
        const expectedRows = rebuiltRows
            .flatMap(rows => rows[collection])
            .sort((left, right) => compareValues(left.id, right.id));
        expect(book[collection]).toEqual(expectedRows);
    }
    for (const { contactId, otherContactId } of book.distinctPairs) {
        expect(contactIds).toEqual(
            expect.arrayContaining([contactId, otherContactId]),
        );
    }
    expect(await contactIndex.getEntries()).toEqual(
        book.summaries.map(toIndexEntry),
    );
};
