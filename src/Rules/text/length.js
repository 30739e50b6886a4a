import { formatInteger } from "./format";

export const countCodePoints = text => Array.from(text).length;

export const exceedsLength = (text, maxCodePoints) =>
    text.length > maxCodePoints &&
    (text.length > maxCodePoints * 2 || countCodePoints(text) > maxCodePoints);

/** Returns the message for `text` over the limit, or undefined. */
export const getLengthError = (text, maxCodePoints) =>
    exceedsLength(text, maxCodePoints)
        ? `Use at most ${formatInteger(maxCodePoints)} characters.`
        : undefined;
