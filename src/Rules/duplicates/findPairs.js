import { indexById } from "../../Utils/arrays";
import {
    forEachInSlices,
    mapInSlices,
    sortInSlices,
} from "../../Utils/scheduling";
import { formatInteger } from "../text/format";
import { compareBySortKey } from "../text/sortKey";
import { bucketEmails, bucketNames, bucketPhones } from "./buckets";

// A phone or email under this many names is a switchboard or a shared inbox.
const MIN_NAMES_OF_SHARED_DETAIL = 3;
// A larger bucket pairs only alphabetical neighbors, which keeps the scan linear.
const MAX_FULLY_PAIRED_SIZE = 4;

/** The distinctPairs row of two contacts, the same in either order. */
export const buildPairRow = contactIds => {
    const [contactId, otherContactId] = [...contactIds].sort();
    return { id: `${contactId}:${otherContactId}`, contactId, otherContactId };
};

const addReason = (pairsById, bucketEntries, reason) => {
    const entries = [...bucketEntries].sort(compareBySortKey);
    const partnerCount =
        entries.length <= MAX_FULLY_PAIRED_SIZE ? entries.length : 1;
    entries.forEach((entry, index) => {
        for (const partner of entries.slice(
            index + 1,
            index + 1 + partnerCount,
        )) {
            const { id } = buildPairRow([entry.id, partner.id]);
            const pair = pairsById.get(id) ?? {
                id,
                entries: [entry, partner],
                reasons: [],
            };
            if (!pair.reasons.some(other => other.text === reason.text)) {
                pair.reasons.push(reason);
            }
            pairsById.set(id, pair);
        }
    });
};

const describeDetailReason = (detailName, entries) => {
    const isShared =
        new Set(entries.map(entry => entry.sortKey)).size >=
        MIN_NAMES_OF_SHARED_DETAIL;
    return isShared
        ? {
              text: `Same ${detailName}, shared by ${formatInteger(entries.length)} contacts`,
              isWeak: true,
          }
        : { text: `Same ${detailName}`, isWeak: false };
};

const NAME_REASON = { text: "Same name", isWeak: true };

const isWeakEvidence = reasons =>
    reasons.every(reason => reason.isWeak) &&
    !(reasons.includes(NAME_REASON) && reasons.length > 1);

/**
 * Resolves with [{ id, entries, reasons, isWeak }], strongest first.
 * `distinctIds` is the Set of pair ids that the user marked "Not the same".
 */
export const findDuplicatePairs = async ({
    entries,
    phones,
    emails,
    distinctIds,
}) => {
    const entriesById = indexById(entries);
    const pairsById = new Map();
    const addDetailBuckets = (detailName, buckets) =>
        forEachInSlices(buckets, rows => {
            const owners = [
                ...new Set(rows.map(row => entriesById.get(row.contactId))),
            ].filter(Boolean);
            addReason(
                pairsById,
                owners,
                describeDetailReason(detailName, owners),
            );
        });

    await forEachInSlices(await bucketNames(entries), bucket =>
        addReason(pairsById, bucket, NAME_REASON),
    );
    await addDetailBuckets("phone", await bucketPhones(phones));
    await addDetailBuckets("email", await bucketEmails(emails));

    const pairs = await mapInSlices(
        [...pairsById.values()].filter(pair => !distinctIds.has(pair.id)),
        pair => ({
            ...pair,
            isWeak: isWeakEvidence(pair.reasons),
            reasons: pair.reasons.map(reason => reason.text),
        }),
    );
    return sortInSlices(
        pairs,
        (left, right) =>
            left.isWeak - right.isWeak ||
            right.reasons.length - left.reasons.length ||
            compareBySortKey(left.entries[0], right.entries[0]),
    );
};
