import { legacyHookDecode, normalizeEncoding } from "@exodus/bytes/encoding.js";
import { UserFacingError } from "../../Utils/errors";
import { isBackupText } from "../backup/backupFormat";
import { findDeclaredCharset, isVcardText } from "../vcard/vcardSource";

export const ENCODING_OPTIONS = [
    { value: "windows-1252", label: "Western (Windows)" },
    { value: "macintosh", label: "Western (Mac)" },
    { value: "windows-1250", label: "Central European" },
    { value: "windows-1251", label: "Cyrillic" },
    { value: "windows-1253", label: "Greek" },
    { value: "windows-1254", label: "Turkish" },
    { value: "windows-1255", label: "Hebrew" },
    { value: "windows-1256", label: "Arabic" },
    { value: "windows-1257", label: "Baltic" },
    { value: "shift_jis", label: "Japanese" },
    { value: "gbk", label: "Simplified Chinese" },
    { value: "big5", label: "Traditional Chinese" },
    { value: "euc-kr", label: "Korean" },
    { value: "utf-16le", label: "UTF-16" },
    { value: "utf-8", label: "UTF-8" },
];

const SIGNATURE_LENGTH = 200;

// Bytes that are not UTF-8 decode as U+FFFD, and unmarked UTF-16 shows as NULs.
export const isGarbled = text =>
    text.includes("\ufffd") || /\0.\0/.test(text.slice(0, SIGNATURE_LENGTH));

const BINARY_CONTENT = /^%PDF|\0\0\0|^\ufffd{2}.{0,8}\0/;
const ZIP_SIGNATURE = "PK\u0003\u0004";

const assertTextFile = start => {
    if (start.startsWith(ZIP_SIGNATURE)) {
        throw new UserFacingError(
            "This is a workbook or a ZIP archive. Save the sheet as CSV, or unpack the archive, and import that.",
        );
    }
    if (isBackupText(start)) {
        throw new UserFacingError(
            "This is a Kithfolio backup. Open it with Restore, in Options.",
        );
    }
    if (BINARY_CONTENT.test(start)) {
        throw new UserFacingError("This is not a vCard or CSV file.");
    }
};

/**
 * Decodes a file in `chosenEncoding`, else in the encoding that it states, else
 * as UTF-8. Returns { text, encoding }.
 */
export const decodeFile = (bytes, chosenEncoding) => {
    const encoding = chosenEncoding ?? "utf-8";
    const text = legacyHookDecode(bytes, encoding);
    assertTextFile(text.slice(0, SIGNATURE_LENGTH));
    const declaredEncoding =
        !chosenEncoding &&
        isVcardText(text) &&
        isGarbled(text) &&
        normalizeEncoding(findDeclaredCharset(text) ?? "");
    return declaredEncoding
        ? decodeFile(bytes, declaredEncoding)
        : { text, encoding };
};

const SAMPLE_RADIUS = 30;
const VALUE_BOUNDARY = /[\r\n\t",;:]/;

/** The value with the first non-ASCII character, to judge an encoding by. */
export const findEncodingSample = text => {
    const index = text.search(/[\u0080-\uffff]/);
    if (index < 0) {
        return "";
    }
    const before = text.slice(Math.max(0, index - SAMPLE_RADIUS), index);
    const after = text.slice(index, index + SAMPLE_RADIUS);
    return before.split(VALUE_BOUNDARY).pop() + after.split(VALUE_BOUNDARY)[0];
};
