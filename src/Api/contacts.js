import {
    createContact,
    listValueOwners,
    mapValueOwners,
    setFieldValue,
} from "../Rules/contacts/contact";
import { listDeviceContactIds } from "../Rules/contacts/deviceKeys";
import { rebaseDraft } from "../Rules/contacts/rebaseDraft";
import {
    parseFieldValue,
    validateContact,
} from "../Rules/contacts/validateContact";
import { cleanLine } from "../Rules/text/clean";
import { formatCount } from "../Rules/text/format";
import { getValueOrThrow } from "../Utils/errors";
import { commitChange } from "./changes";
import { readAllRows, readContact, readContactPages } from "./reader";

/** A detail id that the contact does not own now may belong to another one. */
const clearForeignIds = (contact, storedContact) => {
    const ownIds = listValueOwners(
        storedContact ?? createContact({ id: contact.id }),
    ).map(owner => owner.id);
    return mapValueOwners(contact, owner =>
        ownIds.includes(owner.id) ? owner : { ...owner, id: null },
    );
};

/**
 * Saves the edits that turned the form's `original` into `draft`.
 * Resolves with { contact } or { errors }.
 */
export const saveContact = (services, { original, draft, decimalSeparator }) =>
    commitChange(services, async (tx, writer) => {
        const storedContact = await readContact(tx, draft.id);
        const editedContact = storedContact
            ? rebaseDraft(original ?? storedContact, draft, storedContact)
            : { ...draft, deviceContactId: null, importKeys: [] };
        const { contact, errors } = validateContact(editedContact, {
            definitions: [...writer.definitionsById.values()],
            storedContact,
            decimalSeparator,
        });
        return errors
            ? { errors }
            : {
                  contact: writer.writeContact(
                      storedContact,
                      clearForeignIds(contact, storedContact),
                  ),
              };
    });

export const setFavorite = (services, { contactId, isFavorite }) =>
    commitChange(services, async (tx, writer) => {
        const contact = await readContact(tx, contactId);
        if (contact) {
            writer.writeContact(contact, { ...contact, isFavorite });
        }
    });

const deleteDistinctPairs = async (tx, writer, contactIds) => {
    const deletedIds = new Set(contactIds);
    const pairs = await readAllRows(tx, "distinctPairs");
    const obsoletePairs = pairs.filter(
        pair =>
            deletedIds.has(pair.contactId) ||
            deletedIds.has(pair.otherContactId),
    );
    writer.writeRows("distinctPairs", obsoletePairs, []);
};

/** Resolves with the number of contacts deleted. */
export const deleteContacts = (services, contactIds) =>
    commitChange(
        services,
        async (tx, writer) => {
            let deletedCount = 0;
            for await (const contacts of readContactPages(tx, contactIds)) {
                contacts.forEach(contact => writer.writeContact(contact, null));
                const deviceIds = contacts.flatMap(listDeviceContactIds);
                writer.writeRows(
                    "deletedDeviceContacts",
                    [],
                    deviceIds.map(id => ({ id })),
                );
                deletedCount += contacts.length;
            }
            await deleteDistinctPairs(tx, writer, contactIds);
            return deletedCount;
        },
        deletedCount => `${formatCount(deletedCount, "contact")} deleted`,
    );

/**
 * Sets a contact-level field on many contacts; blank `text` clears it.
 * Resolves with the number of contacts changed.
 */
export const setFieldOnContacts = (
    services,
    { contactIds, definitionId, text, decimalSeparator },
) =>
    commitChange(
        services,
        async (tx, writer) => {
            const definition = writer.getDefinition(definitionId);
            const line = cleanLine(text);
            const value =
                line &&
                getValueOrThrow(
                    parseFieldValue(definition, line, decimalSeparator),
                );
            let changedCount = 0;
            for await (const contacts of readContactPages(tx, contactIds)) {
                for (const contact of contacts) {
                    if ((contact.values[definitionId] ?? "") !== value) {
                        writer.writeContact(
                            contact,
                            setFieldValue(contact, definitionId, value),
                        );
                        changedCount++;
                    }
                }
            }
            return changedCount;
        },
        changedCount => `${formatCount(changedCount, "contact")} changed`,
    );
