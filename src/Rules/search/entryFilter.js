import { filterByMasks, hasOwnBit } from "./characterMasks";
import { isNarrowingOf, parseQuery } from "./query";
import { PHONE_SEPARATOR } from "./summary";

const hasPhoneDigits = (searchText, digits) =>
    searchText.includes(digits) &&
    searchText.includes(digits, searchText.lastIndexOf(PHONE_SEPARATOR));

const hasAllWords = (searchText, words) =>
    words.every(word => searchText.includes(word));

const selectMatches = (entries, query) => {
    const { phoneDigits } = query;
    // The longest word rejects the most entries.
    const words = [...query.words].sort(
        (left, right) => right.length - left.length,
    );
    const isBareDigits = words.length === 1 && words[0] === phoneDigits;
    if (phoneDigits !== "" && !isBareDigits) {
        return entries.filter(
            ({ searchText }) =>
                hasPhoneDigits(searchText, phoneDigits) ||
                (searchText.includes(words[0]) &&
                    hasAllWords(searchText, words)),
        );
    }
    let matches = entries;
    for (const word of words) {
        matches = matches.filter(entry => entry.searchText.includes(word));
    }
    return matches;
};

/** For a first key or a paste, which has no earlier result to narrow. */
const scanAllEntries = (entries, query) => {
    const text = query.words.join("");
    const candidates = filterByMasks(entries, query.phoneDigits || text);
    return hasOwnBit(text) ? candidates : selectMatches(candidates, query);
};

/**
 * Returns `filterEntries(text)`, which keeps the order of `entries`. It holds
 * a stack of ever narrower results: a typed character scans only the previous
 * matches, and a backspace returns a stored result.
 */
export const createEntryFilter = entries => {
    const results = [{ query: parseQuery(""), matches: entries }];
    return text => {
        const query = parseQuery(text);
        while (!isNarrowingOf(query, results[results.length - 1].query)) {
            results.pop();
        }
        const broader = results[results.length - 1];
        const isEquivalent = isNarrowingOf(broader.query, query);
        if (isEquivalent) {
            return broader.matches;
        }
        const matches =
            broader.matches === entries
                ? scanAllEntries(entries, query)
                : selectMatches(broader.matches, query);
        results.push({ query, matches });
        return matches;
    };
};
