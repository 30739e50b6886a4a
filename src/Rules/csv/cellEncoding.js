import { extractDigits } from "../text/digits";

// A "guard" is one leading character that keeps a cell text in a spreadsheet:
// an invisible tab where the cell would become a number or a date, and an
// apostrophe where it would become a formula.

// Anchored, because Hermes runs an anchored loop much faster than a search.
const NEEDS_NO_QUOTES = /^[^",;\t\r\n]*$/;
// Shortcuts: one test settles each of the two most common kinds of cell.
const INTERNATIONAL_PHONE_NUMBER = /^\+\d[\d() -]*$/;
const PLAIN_TEXT =
    /^(?![TtFf]...?[Ee]$)[A-Za-z\u00c0-\ud7ff][^",;\t\r\n]*[A-Za-z\u00c0-\ud7ff]$/;
const FORMULA_OR_GUARD_START = /^(?:[\t\r\n']| *[=+\-@＝＋－＠])/;

const MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*";
const CONVERTIBLE_TEXT = new RegExp(
    `^(?:${[
        String.raw`(?=\D*\d)[\d+()\-./ ]+`,
        String.raw`[$€£]? ?\d[\d.,:/\- ]*(?:[%$€£]|[ap]m|e[+-]?\d+)?`,
        String.raw`\d+[ ./-]?${MONTH}[\d ,./-]*`,
        String.raw`${MONTH}[ ./-]?\d[\d ,./-]*`,
        "true|false",
    ].join("|")})$`,
    "i",
);
// Convertible by its characters, but shown unchanged by a spreadsheet.
const SHORT_PLAIN_NUMBER = /^(?=.{1,11}$)(?:0|[1-9]\d*)(?:\.\d*[1-9])?$/;
const GROUPED_PHONE_NUMBER =
    /^(?:\(\d+\) ?\d[\d -]*|\d{3,}[ -]\d{3,}[ -]\d{4,})$/;

const LEADING_ZERO_OR_LONG_INTEGER = /^-?(?:0\d|\d{12})/;
const SPREADSHEET_PRECISION = 15;

const quoteCell = text =>
    NEEDS_NO_QUOTES.test(text) ? text : `"${text.replaceAll('"', '""')}"`;

const addGuard = text => {
    if (CONVERTIBLE_TEXT.test(text)) {
        const isSafe =
            SHORT_PLAIN_NUMBER.test(text) || GROUPED_PHONE_NUMBER.test(text);
        return isSafe ? text : `\t${text}`;
    }
    return FORMULA_OR_GUARD_START.test(text) ? `'${text}` : text;
};

/** Removes one guard. An apostrophe that guards nothing is part of the text. */
export const removeGuard = cell =>
    cell[0] === "\t" ||
    (cell[0] === "'" && FORMULA_OR_GUARD_START.test(cell.slice(1)))
        ? cell.slice(1)
        : cell;

export const encodeTextCell = text => {
    if (text[0] === "+" && INTERNATIONAL_PHONE_NUMBER.test(text)) {
        return `"\t${text}"`;
    }
    return text === "" || PLAIN_TEXT.test(text)
        ? text
        : quoteCell(addGuard(text));
};

/** A Number field stays a number, unless a spreadsheet would drop digits. */
export const encodeNumberCell = number =>
    LEADING_ZERO_OR_LONG_INTEGER.test(number) ||
    (number.length > SPREADSHEET_PRECISION &&
        extractDigits(number).length > SPREADSHEET_PRECISION)
        ? quoteCell(`\t${number}`)
        : number;

export const joinRow = encodedCells => `${encodedCells.join(",")}\r\n`;
