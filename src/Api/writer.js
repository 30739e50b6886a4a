import { recordRows } from "../Rules/changes/rowChange";
import { mapValueOwners } from "../Rules/contacts/contact";
import {
    CONTACT_COLLECTIONS,
    toContactRows,
} from "../Rules/contacts/contactRows";
import { toTimestamp } from "../Rules/values/date";
import { indexById } from "../Utils/arrays";
import { UserFacingError } from "../Utils/errors";

/**
 * Creates the one writer of the book for a transaction. It only records
 * differences in `change`, so its caller may keep reading from `tx`.
 *
 * Each `write…(stored, updated)` takes the record as it is stored (null to
 * insert) and as it should be (null to delete).
 */
export const createWriter = async ({ clock, createId }, tx) => {
    const [definitions, groups] = await Promise.all([
        tx.list("fieldDefinitions"),
        tx.list("groups"),
    ]);
    const definitionsById = indexById(definitions);
    const groupsById = indexById(groups);
    const storedLookups = {
        definitionsById: indexById(definitions),
        groupsById: indexById(groups),
    };
    const timestamp = toTimestamp(clock.now());
    const change = new Map();

    const writeRows = (collection, storedRows, updatedRows) =>
        recordRows(change, collection, storedRows, updatedRows);

    const createRowWriter = (collection, rowsById) => (stored, updated) => {
        writeRows(collection, stored ? [stored] : [], updated ? [updated] : []);
        if (updated) {
            rowsById.set(updated.id, updated);
        } else {
            rowsById.delete(stored.id);
        }
        return updated;
    };

    const createRowGetter = (name, rowsById) => id => {
        if (!rowsById.has(id)) {
            throw new UserFacingError(`This ${name} no longer exists.`);
        }
        return rowsById.get(id);
    };

    const assignId = owner => (owner.id ? owner : { ...owner, id: createId() });

    const assignIdsAndTimestamps = contact => {
        const result = mapValueOwners(contact, assignId);
        result.createdAt ??= timestamp;
        result.updatedAt = timestamp;
        return result;
    };

    /** Returns `updated` with its ids and timestamps. */
    const writeContact = (stored, updated) => {
        const contact = updated && assignIdsAndTimestamps(updated);
        const storedRows = stored && toContactRows(stored, storedLookups);
        const updatedRows =
            contact && toContactRows(contact, { definitionsById, groupsById });
        for (const collection of CONTACT_COLLECTIONS) {
            writeRows(
                collection,
                storedRows?.[collection] ?? [],
                updatedRows?.[collection] ?? [],
            );
        }
        return contact;
    };

    return {
        change,
        timestamp,
        // Both Maps include this transaction's writes.
        definitionsById,
        groupsById,
        getDefinition: createRowGetter("field", definitionsById),
        getGroup: createRowGetter("group", groupsById),
        writeContact,
        writeDefinition: createRowWriter("fieldDefinitions", definitionsById),
        writeGroup: createRowWriter("groups", groupsById),
        // For rows that no summary depends on.
        writeRows,
    };
};
