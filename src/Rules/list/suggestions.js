import { foldText } from "../text/fold";

const MAX_SUGGESTION_COUNT = 8;

/** The most frequent of `distinctValues` that contain the typed `text`. */
export const suggestValues = (distinctValues, text) => {
    const foldedText = foldText(text.trim());
    const matches = distinctValues.filter(({ key }) =>
        key.includes(foldedText),
    );
    // Once a suggestion is taken, the alternatives stay one tap away.
    const isTaken = matches.length === 1 && matches[0].value === text;
    return (isTaken ? distinctValues : matches)
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(({ value }) => value);
};
