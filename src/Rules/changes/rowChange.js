// A "change" is a Map from collection name to that collection's difference:
// - savedRows, deletedIds: the writes that apply it;
// - previousRows, insertedIds: the writes that revert it.

const areRowsEqual = (left, right) =>
    Object.keys(left).every(column => left[column] === right[column]);

const getDifference = (change, collection) => {
    if (!change.has(collection)) {
        change.set(collection, {
            savedRows: [],
            deletedIds: [],
            previousRows: [],
            insertedIds: [],
        });
    }
    return change.get(collection);
};

/** Adds to `change` the writes that turn `oldRows` into `newRows`. */
export const recordRows = (change, collection, oldRows, newRows) => {
    const unmatchedRows = new Map();
    oldRows.forEach(row => unmatchedRows.set(row.id, row));
    for (const row of newRows) {
        const oldRow = unmatchedRows.get(row.id);
        unmatchedRows.delete(row.id);
        if (oldRow && areRowsEqual(oldRow, row)) {
            continue;
        }
        const difference = getDifference(change, collection);
        difference.savedRows.push(row);
        if (oldRow) {
            difference.previousRows.push(oldRow);
        } else {
            difference.insertedIds.push(row.id);
        }
    }
    unmatchedRows.forEach(row => {
        const difference = getDifference(change, collection);
        difference.deletedIds.push(row.id);
        difference.previousRows.push(row);
    });
};

export const invertChange = change =>
    new Map(
        Array.from(change, ([collection, difference]) => [
            collection,
            {
                savedRows: difference.previousRows,
                deletedIds: difference.insertedIds,
                previousRows: difference.savedRows,
                insertedIds: difference.deletedIds,
            },
        ]),
    );
