import { foldText } from "../text/fold";
import { computeMasks } from "./characterMasks";
import { parseQuery } from "./query";

const EXCERPT_LEAD_WORD_COUNT = 4;
const MAX_EXCERPT_LENGTH = 200;

/** Copies an index entry so that it also matches `extendedText`. */
export const extendEntry = (entry, extendedText) => {
    // Prepended, because the phone digits must stay last.
    const searchText = `${foldText(extendedText)} ${entry.searchText}`;
    return { ...entry, ...computeMasks(searchText), searchText, extendedText };
};

/** The line of an extended entry that matches most words of `queryText`. */
export const findMatchedLine = ({ extendedText }, queryText) => {
    const { words } = parseQuery(queryText);
    const countMatches = text => {
        const foldedText = foldText(text);
        return words.filter(word => foldedText.includes(word)).length;
    };
    const [bestMatch] = extendedText
        .split("\n")
        .map(line => ({ line, matchCount: countMatches(line) }))
        .sort((left, right) => right.matchCount - left.matchCount);

    // A long line starts near its match, so that the match fits in the row.
    const lineWords = bestMatch.line.split(" ");
    const startIndex =
        lineWords.findIndex(word => countMatches(word) > 0) -
        EXCERPT_LEAD_WORD_COUNT;
    const excerpt =
        startIndex > 0
            ? `…${lineWords.slice(startIndex).join(" ")}`
            : bestMatch.line;
    return excerpt.slice(0, MAX_EXCERPT_LENGTH);
};
