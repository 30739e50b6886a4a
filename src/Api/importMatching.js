import { ALIAS_KEY_PREFIX, isAliasKey } from "../Rules/contacts/aliasKeys";
import { getDisplayName } from "../Rules/contacts/contact";
import { createContactMatcher, getMatchName } from "../Rules/import/matching";
import { getConflictKey, MATCH_MODES } from "../Rules/import/matchModes";
import { indexById } from "../Utils/arrays";
import { getUserMessage } from "../Utils/errors";
import {
    filterInSlices,
    forEachInSlices,
    mapInSlices,
} from "../Utils/scheduling";
import { listDefinitions } from "./fields";
import { readContactPages, readRowPages } from "./reader";

const readAliasedContactIds = async storage => {
    const contactIds = new Set();
    for await (const keys of readRowPages(storage, "importKeys", {
        after: ALIAS_KEY_PREFIX,
    })) {
        const aliasKeys = keys.filter(key => isAliasKey(key.id));
        aliasKeys.forEach(key => contactIds.add(key.contactId));
        if (aliasKeys.length < keys.length) {
            break;
        }
    }
    return contactIds;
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
    const aliasedIds = await readAliasedContactIds(storage);
    const candidates = await filterInSlices(
        entries,
        entry =>
            names.has(getMatchName(entry.name)) || aliasedIds.has(entry.id),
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
 * Dry-runs the import of each record that is someone already in the book.
 * Resolves with { records, conflicts, failures }; such a record gains `matchId`
 * and `isChanged`.
 */
export const matchRecords = async (services, source, newRecords) => {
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
    const dryRunStates = new Map();
    const getMatchCount = ({ id }) => dryRunStates.get(id)?.matchCount ?? 0;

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
            const current = dryRunStates.get(match.id)?.contact ?? match;
            const { contact, conflicts, isChanged } = mode.applyRecord(
                current,
                record,
                options,
            );
            dryRunStates.set(match.id, {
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
