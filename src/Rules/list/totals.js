import Big from "big.js";
import { compareValues } from "../../Utils/arrays";
import { forEachInSlices, sortInSlices } from "../../Utils/scheduling";
import { foldText } from "../text/fold";
import { formatInteger } from "../text/format";

/** The exact sum of `value` in `rows`, with as many decimals as any term has. */
export const sumValues = async rows => {
    let sum = Big(0);
    let decimalCount = 0;
    await forEachInSlices(rows, ({ value }) => {
        sum = sum.plus(value);
        decimalCount = Math.max(decimalCount, value.split(".")[1]?.length ?? 0);
    });
    return sum.toFixed(decimalCount);
};

export const formatSum = sum => sum.replace(/\d+/, formatInteger);

/**
 * Counts the contacts per distinct text in the field value `rows`, ignoring
 * case and accents as the "is" condition does. Returns [{ value, key, count }],
 * most frequent first, with each text in its most frequent spelling.
 */
export const countDistinctValues = async rows => {
    const spellingCounts = new Map();
    const countedPairs = new Set();
    const tallies = new Map();
    await forEachInSlices(rows, ({ value, contactId }) => {
        const key = foldText(value);
        const tally = tallies.get(key) ?? { value, key, count: 0 };
        tallies.set(key, tally);

        spellingCounts.set(value, (spellingCounts.get(value) ?? 0) + 1);
        if (spellingCounts.get(value) > spellingCounts.get(tally.value)) {
            tally.value = value;
        }
        // Two details of one contact can hold the same text.
        if (!countedPairs.has(contactId + key)) {
            countedPairs.add(contactId + key);
            tally.count++;
        }
    });
    return sortInSlices(
        [...tallies.values()],
        (left, right) =>
            right.count - left.count || compareValues(left.key, right.key),
    );
};
