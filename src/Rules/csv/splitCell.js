import { extractDigits } from "../text/digits";

const GOOGLE_SEPARATOR = / ?::: ?/;
const SEPARATORS_BY_PART = {
    "emails.address": /\n|[;,] ?(?=[^\s@,;<]+@)/,
    "websites.url": /\n|[;,] /,
    groups: /[;,\n]/,
};

const PHONE_SEPARATORS = [/[;,/\n]| or /, / (?=\+)/, / +/];
const MIN_PHONE_DIGIT_COUNT = 7;

/** Splits only where every part is long enough to be a number of its own. */
const splitPhones = text => {
    const isPhone = part =>
        extractDigits(part).length >= MIN_PHONE_DIGIT_COUNT &&
        !part.endsWith("#");
    const phones = PHONE_SEPARATORS.map(separator =>
        text.split(separator),
    ).find(parts => parts.length > 1 && parts.every(isPhone));
    // A program that took a phone for a number may have appended ".0".
    return phones ?? [text.replace(/^(\d+)\.0$/, "$1")];
};

/** Splits a cell of Kithfolio's all-data export, keeping its empty slots. */
export const splitJoinedCell = text => text.split(/;(?: |$)/);

/** The values in one cell of `column`. */
export const splitCell = ({ column, text }) => {
    if (column.isJoined) {
        return splitJoinedCell(text);
    }
    if (GOOGLE_SEPARATOR.test(text)) {
        return text.split(GOOGLE_SEPARATOR);
    }
    const values =
        column.part === "phones.number"
            ? splitPhones(text)
            : text.split(SEPARATORS_BY_PART[column.part]);
    return values.map(value => value.trim());
};
