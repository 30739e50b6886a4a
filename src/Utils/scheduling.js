/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. */
export const createTaskQueue = () => {
    let lastTask = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        // The caller handles the rejection; it must not block later tasks.
        lastTask = result.catch(() => {});
        return result;
    };
};

const SLICE_DURATION_MS = 30;
const ITEMS_PER_TIME_CHECK = 32;

// Shared by all loops, so that many short ones in a row also make one slice.
let sliceStartTime = 0;

/** Lets rendering and input run between two slices of a long computation. */
export const yieldToEventLoop = async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
};

const isSliceOver = () =>
    Math.abs(Date.now() - sliceStartTime) > SLICE_DURATION_MS;

/**
 * Calls `callback(item, index)` for each item, yielding between time slices.
 * `onProgress` receives the completed fraction before each yield.
 */
export const forEachInSlices = async (items, callback, onProgress) => {
    let index = 0;
    const runSlice = () => {
        while (index < items.length) {
            callback(items[index], index);
            index++;
            if (index % ITEMS_PER_TIME_CHECK === 0 && isSliceOver()) {
                return;
            }
        }
    };
    runSlice();
    while (index < items.length) {
        onProgress?.(index / items.length);
        await yieldToEventLoop();
        runSlice();
    }
};

export const mapInSlices = async (items, mapItem, onProgress) => {
    const results = [];
    await forEachInSlices(
        items,
        (item, index) => results.push(mapItem(item, index)),
        onProgress,
    );
    return results;
};

export const filterInSlices = async (items, predicate) => {
    const results = [];
    await forEachInSlices(items, item => predicate(item) && results.push(item));
    return results;
};

const MAX_BLOCKING_SORT_LENGTH = 2000;

/** A stable merge sort that yields between slices. Returns a new array. */
export const sortInSlices = async (items, compare) => {
    if (items.length <= MAX_BLOCKING_SORT_LENGTH) {
        return [...items].sort(compare);
    }
    const middle = Math.floor(items.length / 2);
    const left = await sortInSlices(items.slice(0, middle), compare);
    await yieldToEventLoop();
    const right = await sortInSlices(items.slice(middle), compare);

    let leftIndex = 0;
    let rightIndex = 0;
    const takeSmallest = () =>
        rightIndex === right.length ||
        (leftIndex < left.length &&
            compare(left[leftIndex], right[rightIndex]) <= 0)
            ? left[leftIndex++]
            : right[rightIndex++];
    return mapInSlices(items, takeSmallest);
};
