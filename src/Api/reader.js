import {
    CHILD_COLLECTIONS,
    fromContactRows,
} from "../Rules/contacts/contactRows";
import { splitIntoChunks } from "../Utils/arrays";

// In this module `source` is the storage service, or a transaction's `tx`
// where all pages must come from one snapshot.

const ROW_PAGE_SIZE = 2500;
const CONTACT_PAGE_SIZE = 500;

/** Yields non-empty pages of rows. `options` are those of storage.list. */
export async function* readRowPages(source, collection, options = {}) {
    const limit = options.limit ?? ROW_PAGE_SIZE;
    let after = options.after;
    let rows;
    do {
        rows = await source.list(collection, { ...options, after, limit });
        if (rows.length > 0) {
            after = rows[rows.length - 1].id;
            yield rows;
        }
    } while (rows.length === limit);
}

/** Like storage.list, in pages, so that no single read blocks the screen. */
export const readAllRows = async (source, collection, options) => {
    const allRows = [];
    for await (const rows of readRowPages(source, collection, options)) {
        allRows.push(...rows);
    }
    return allRows;
};

/** Whole contacts in the order of `contactIds`; missing ids are skipped. */
export const readContacts = async (source, contactIds) => {
    const readCollection = async (collection, where) => [
        collection,
        await source.list(collection, { where }),
    ];
    const rowsByCollection = await Promise.all([
        readCollection("contacts", { id: contactIds }),
        ...CHILD_COLLECTIONS.map(collection =>
            readCollection(collection, { contactId: contactIds }),
        ),
    ]);
    const contactsById = fromContactRows(Object.fromEntries(rowsByCollection));
    return contactIds.map(id => contactsById.get(id)).filter(Boolean);
};

export const readContact = async (source, contactId) => {
    const [contact] = await readContacts(source, [contactId]);
    return contact ?? null;
};

/** Yields pages of whole contacts, in the order of `contactIds`. */
export async function* readContactPages(source, contactIds) {
    for (const pageIds of splitIntoChunks(contactIds, CONTACT_PAGE_SIZE)) {
        yield await readContacts(source, pageIds);
    }
}
