// iOS truncates stored text at a NUL, and no control character is visible.
// eslint-disable-next-line no-control-regex
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ufeff]/g;
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;
const ANY_CHARACTER_TO_CLEAN = /[^ -~\u00a0-\u2027\u202a-\ud7ff]/;

/** Replaces unpaired surrogates, which UTF-8 and URLs cannot encode. */
export const toWellFormed = text =>
    text.replace(SURROGATES, match => (match.length === 2 ? match : "\ufffd"));

/** Returns multi-line `text` as it is stored: trimmed, with LF line breaks. */
export const cleanText = text => {
    if (!ANY_CHARACTER_TO_CLEAN.test(text)) {
        return text.trim();
    }
    return toWellFormed(text)
        .replace(CONTROL_CHARACTERS, "")
        .replace(LINE_BREAKS, "\n")
        .trim();
};

/** Like cleanText, with each run of tabs and line breaks turned into a space. */
export const cleanLine = text =>
    ANY_CHARACTER_TO_CLEAN.test(text)
        ? cleanText(text).replace(/[\t\n]+/g, " ")
        : text.trim();
