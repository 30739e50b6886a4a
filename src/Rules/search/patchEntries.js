import { findPartitionIndex } from "../../Utils/arrays";
import { compareBySortKey } from "../text/sortKey";

/**
 * Returns the sorted `entries` without `removedEntries` and with
 * `savedEntries`. Idempotent, so a patch may follow a load that includes it.
 * For at most a few thousand edits: each one adds an argument to `concat`.
 */
export const patchEntries = (entries, removedEntries, savedEntries) => {
    const edits = [
        ...removedEntries.map(entry => ({ entry, isSaved: false })),
        ...savedEntries.map(entry => ({ entry, isSaved: true })),
    ].sort((left, right) => compareBySortKey(left.entry, right.entry));

    const slices = [];
    let readIndex = 0;
    const copyUntil = endIndex => {
        slices.push(entries.slice(readIndex, endIndex));
        readIndex = Math.max(readIndex, endIndex);
    };
    for (const { entry, isSaved } of edits) {
        copyUntil(
            findPartitionIndex(
                entries,
                other => compareBySortKey(other, entry) < 0,
            ),
        );
        const nextEntry = entries[readIndex];
        if (nextEntry && compareBySortKey(nextEntry, entry) === 0) {
            readIndex++;
        }
        if (isSaved) {
            slices.push([entry]);
        }
    }
    copyUntil(entries.length);
    return [].concat(...slices);
};
