import { createContact } from "../Rules/contacts/contact";
import { readSource } from "../Rules/import/readSource";
import { indexById, splitIntoChunks } from "../Utils/arrays";
import { forEachInSlices } from "../Utils/scheduling";
import { matchRecords } from "./importMatching";
import { readAllRows } from "./reader";

const KEY_PAGE_SIZE = 900;

/** Splits `records` into those not imported yet and [{ record, contactId }]. */
const separateKnownRecords = async ({ storage, contactIndex }, records) => {
    const hasUids = records.some(record => record.uid);
    // The UID in a vCard that this book exported is the contact's id.
    const ownIds = new Set(
        hasUids ? (await contactIndex.getEntries()).map(entry => entry.id) : [],
    );
    const newRecords = [];
    const knownRecords = [];
    for (const page of splitIntoChunks(records, KEY_PAGE_SIZE)) {
        const keysById = indexById(
            await storage.list("importKeys", {
                where: { id: page.map(record => record.key) },
            }),
        );
        for (const record of page) {
            const contactId = ownIds.has(record.uid)
                ? record.uid
                : keysById.get(record.key)?.contactId;
            if (contactId) {
                knownRecords.push({ record, contactId });
            } else {
                newRecords.push(record);
            }
        }
    }
    return { newRecords, knownRecords };
};

/**
 * A row that was imported before is skipped, so that it undoes no later edit.
 * It still fills a field that is wholly empty, such as one that was deleted and
 * added again to change its type.
 */
const planBackfill = async ({ storage }, source, knownRecords) => {
    const emptyFieldIds = [];
    for (const { id } of source.matchMode === "update"
        ? source.definitions
        : []) {
        const values = await storage.list("fieldValues", {
            where: { definitionId: id },
            limit: 1,
        });
        if (values.length === 0) {
            emptyFieldIds.push(id);
        }
    }
    const backfillRecords = [];
    const knownContactIds = [];
    await forEachInSlices(knownRecords, ({ record, contactId }) => {
        const values = Object.entries(record.contact.values).filter(([id]) =>
            emptyFieldIds.includes(id),
        );
        if (values.length === 0) {
            knownContactIds.push(contactId);
        } else {
            backfillRecords.push({
                key: record.key,
                contact: createContact({ values: Object.fromEntries(values) }),
                groupNames: [],
                matchId: contactId,
                isChanged: true,
                isBackfill: true,
            });
        }
    });
    return { backfillRecords, knownContactIds };
};

/**
 * Works out what importing `source` would do, without writing. The plan has:
 * - records: those to add or, with a `matchId`, to apply to a contact;
 * - knownContactIds: one contact id per record that was imported before;
 * - deletedKeys: the Set of keys of records that the user deleted here;
 * - conflicts, failures, omissions, overflowCount: for the preview.
 */
export const planImport = async (services, source, onProgress) => {
    const { records, failures, ...findings } = await readSource(
        source,
        onProgress,
    );
    const { newRecords, knownRecords } = await separateKnownRecords(
        services,
        records,
    );
    const { backfillRecords, knownContactIds } = await planBackfill(
        services,
        source,
        knownRecords,
    );
    const matched = await matchRecords(services, source, newRecords);
    const deletedById = indexById(
        await readAllRows(services.storage, "deletedDeviceContacts"),
    );
    const deletedRecords = matched.records.filter(
        ({ contact, matchId }) =>
            !matchId && deletedById.has(contact.deviceContactId),
    );
    return {
        ...findings,
        definitions: source.definitions,
        matchMode: source.matchMode,
        itemCount: source.items.length,
        records: matched.records.concat(backfillRecords),
        conflicts: matched.conflicts,
        failures: failures.concat(matched.failures),
        knownContactIds,
        deletedKeys: new Set(deletedRecords.map(record => record.key)),
    };
};
