import { compareValues } from "../../Utils/arrays";
import {
    forEachInSlices,
    mapInSlices,
    sortInSlices,
} from "../../Utils/scheduling";
import { filterByTarget } from "../fields/fieldTypes";
import { buildSortKey } from "../text/sortKey";
import { compareNumbers } from "../values/number";

export const DEFAULT_SORT = { key: "firstName", isReversed: false };

const COLUMN_SORT_OPTIONS = [
    { key: "firstName", label: "First name", type: "none" },
    { key: "lastName", label: "Last name", type: "none" },
    { key: "company", label: "Company", type: "none" },
    {
        key: "createdAt",
        label: "Recently added",
        type: "datetime",
        isDescending: true,
    },
];

/** A sort option's `key` is a contact column, or the id of its `definition`. */
export const listSortOptions = definitions => [
    ...COLUMN_SORT_OPTIONS,
    ...filterByTarget(definitions, "contact").map(definition => ({
        key: definition.id,
        label: definition.name,
        type: definition.type,
        definition,
    })),
];

export const findSortOption = (definitions, { key }) =>
    listSortOptions(definitions).find(option => option.key === key);

export const isDefaultSort = ({ key, isReversed }) =>
    key === DEFAULT_SORT.key && !isReversed;

/**
 * Sorts by `getValue(entry)`, a value of the field type `type`. Ties keep their
 * order and blanks go last. Entries sorted by text carry that text's `sortKey`,
 * from which the list takes its letter headings.
 */
export const sortEntries = async (
    entries,
    { type, isDescending, getValue },
) => {
    const isText = type === "none";
    const filledItems = [];
    const blankItems = [];
    await forEachInSlices(entries, entry => {
        const value = getValue(entry);
        if (value) {
            filledItems.push({
                entry,
                key: isText ? buildSortKey(value) : value,
            });
        } else {
            blankItems.push({ entry, key: "" });
        }
    });

    const compareKeys = type === "number" ? compareNumbers : compareValues;
    const direction = isDescending ? -1 : 1;
    const sortedItems = await sortInSlices(
        filledItems,
        (left, right) => direction * compareKeys(left.key, right.key),
    );
    return mapInSlices(sortedItems.concat(blankItems), ({ entry, key }) =>
        isText ? { ...entry, sortKey: key } : entry,
    );
};
