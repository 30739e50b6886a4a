import { compareValues } from "../../Utils/arrays";
import { foldText } from "./fold";

const LETTER_PREFIX = "1";
const SYMBOL_PREFIX = "2";
const STARTS_WITH_LETTER = /^(?:[a-z]|\p{L})/u;

// SQLite compares UTF-8 bytes and JavaScript compares UTF-16 code units. The
// two orders agree on every string without surrogates.
const SURROGATES = /[\ud800-\udfff]/g;

/** A key whose code unit order is alphabetical, with non-letters last. */
export const buildSortKey = text => {
    const folded = foldText(text).replace(SURROGATES, "\ufffd");
    const prefix = STARTS_WITH_LETTER.test(folded)
        ? LETTER_PREFIX
        : SYMBOL_PREFIX;
    return prefix + folded;
};

/** The list heading: a capital initial, "#", or a dash for an empty key. */
export const getSectionLetter = sortKey => {
    if (sortKey === "") {
        return "–";
    }
    return sortKey[0] === LETTER_PREFIX ? sortKey[1].toUpperCase() : "#";
};

/** Comparator for objects with a `sortKey`; `id` breaks ties. */
export const compareBySortKey = (left, right) =>
    compareValues(left.sortKey, right.sortKey) ||
    compareValues(left.id, right.id);

export const sortByName = items =>
    items
        .map(item => ({ item, id: item.id, sortKey: buildSortKey(item.name) }))
        .sort(compareBySortKey)
        .map(({ item }) => item);
