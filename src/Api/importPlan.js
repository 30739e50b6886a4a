import { getDisplayName } from "../Rules/contacts/contact";
import { createContactMatcher, getMatchName } from "../Rules/import/matching";
import { getConflictKey, MATCH_MODES } from "../Rules/import/matchModes";
import { readSource } from "../Rules/import/readSource";
import { indexById, splitIntoChunks } from "../Utils/arrays";
import { getUserMessage } from "../Utils/errors";
import {
    filterInSlices,
    forEachInSlices,
    mapInSlices,
} from "../Utils/scheduling";
import { listDefinitions } from "./fields";
import { readAllRows, readContactPages } from "./reader";

const KEY_PAGE_SIZE = 900;

/** Splits `records` into those not imported yet and the ids of the others. */
const separateKnownRecords = async ({ storage, contactIndex }, records) => {
    const hasUids = records.some(record => record.uid);
    // The UID in a vCard that this book exported is the contact's id.
    const ownIds = new Set(
        hasUids ? (await contactIndex.getEntries()).map(entry => entry.id) : [],
    );
    const newRecords = [];
    const knownContactIds = [];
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
                knownContactIds.push(contactId);
            } else {
                newRecords.push(record);
            }
        }
    }
    return { newRecords, knownContactIds };
};

/** A matcher over the book's contacts that are named like one of `records`. */
const loadMatcher = async ({ storage, contactIndex }, records) => {
    const entries = await contactIndex.getEntries();
    if (entries.length === 0) {
        return null;
    }
    const names = new Set(
        await mapInSlices(records, ({ contact }) =>
            getMatchName(getDisplayName(contact)),
        ),
    );
    const candidates = await filterInSlices(entries, entry =>
        names.has(getMatchName(entry.name)),
    );
    const matcher = createContactMatcher();
    for await (const contacts of readContactPages(
        storage,
        candidates.map(entry => entry.id),
    )) {
        contacts.forEach(matcher.addContact);
    }
    return matcher;
};

/**
 * Rehearses the import of each record that is someone already in the book.
 * Resolves with { records, conflicts, failures }; such a record gains `matchId`
 * and `isChanged`.
 */
const matchRecords = async (services, source, newRecords) => {
    const mode = MATCH_MODES[source.matchMode];
    const matcher = mode && (await loadMatcher(services, newRecords));
    if (!matcher) {
        return { records: newRecords, conflicts: [], failures: [] };
    }
    const definitionsById = indexById([
        ...(await listDefinitions(services)),
        ...source.definitions,
    ]);
    const options = { definitionsById, prefersOther: () => false };
    const result = { records: [], conflicts: [], failures: [] };
    // By contact id: { contact, matchCount } after the records so far.
    const rehearsals = new Map();
    const getMatchCount = ({ id }) => rehearsals.get(id)?.matchCount ?? 0;

    await forEachInSlices(newRecords, record => {
        const match = matcher.findMatch(record.contact, candidate =>
            mode.isEligible(candidate, record, {
                matchCount: getMatchCount(candidate),
                options,
            }),
        );
        if (!match) {
            result.records.push(record);
            return;
        }
        const contactName = getDisplayName(match);
        try {
            const current = rehearsals.get(match.id)?.contact ?? match;
            const { contact, conflicts, isChanged } = mode.applyRecord(
                current,
                record,
                options,
            );
            rehearsals.set(match.id, {
                contact,
                matchCount: getMatchCount(match) + 1,
            });
            result.records.push({
                ...record,
                matchId: match.id,
                isChanged: isChanged || conflicts.length > 0,
            });
            conflicts.forEach(conflict =>
                result.conflicts.push({
                    ...conflict,
                    contactName,
                    key: getConflictKey(record, conflict.id),
                }),
            );
        } catch (error) {
            result.failures.push(
                `${contactName}: ${getUserMessage(error, "It could not be updated.")}`,
            );
        }
    });
    return result;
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
    const { newRecords, knownContactIds } = await separateKnownRecords(
        services,
        records,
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
        records: matched.records,
        conflicts: matched.conflicts,
        failures: failures.concat(matched.failures),
        knownContactIds,
        deletedKeys: new Set(deletedRecords.map(record => record.key)),
    };
};
