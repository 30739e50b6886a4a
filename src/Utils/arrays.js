export const splitIntoChunks = (items, chunkSize) => {
    const chunks = [];
    for (let start = 0; start < items.length; start += chunkSize) {
        chunks.push(items.slice(start, start + chunkSize));
    }
    return chunks;
};

/** Returns a Map from `getKey(item)` to its items. Hermes has no Map.groupBy. */
export const groupItems = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) {
            group.push(item);
        } else {
            groups.set(key, [item]);
        }
    }
    return groups;
};

/** Ascending comparator for two strings (by code unit) or two numbers. */
export const compareValues = (left, right) => {
    if (left === right) {
        return 0;
    }
    return left < right ? -1 : 1;
};

/**
 * Binary search: the first index at which `isBefore(item)` is false.
 * `isBefore` must be true for a prefix of `items` and false for the rest.
 */
export const findPartitionIndex = (items, isBefore) => {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (isBefore(items[middle])) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
};
