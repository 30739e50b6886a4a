export const splitIntoChunks = (items, chunkSize) => {
    const chunks = [];
    for (let start = 0; start < items.length; start += chunkSize) {
        chunks.push(items.slice(start, start + chunkSize));
    }
    return chunks;
};

/** Adds `item` to the array that the Map `groups` holds under `key`. */
export const appendToGroup = (groups, key, item) => {
    const group = groups.get(key);
    if (group) {
        group.push(item);
    } else {
        groups.set(key, [item]);
    }
};

/** Returns a Map from `getKey(item)` to its items. Hermes has no Map.groupBy. */
export const groupItems = (items, getKey) => {
    const groups = new Map();
    for (const item of items) {
        appendToGroup(groups, getKey(item), item);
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
 * From `startIndex` on, it must be true for a prefix and false for the rest.
 */
export const findPartitionIndex = (items, isBefore, startIndex = 0) => {
    let low = startIndex;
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

export const indexById = items => {
    const itemsById = new Map();
    items.forEach(item => itemsById.set(item.id, item));
    return itemsById;
};
