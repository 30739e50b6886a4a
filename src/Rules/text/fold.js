import removeAccents from "remove-accents";
import { toAsciiDigits } from "./digits";

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const FOLDABLE_CHARACTERS =
    /[\ud800-\udbff][\udc00-\udfff]|[A-Z\u0080-\uffff]/g;

// Combining accents and Hebrew and Arabic vowel points. Indic and Thai vowel
// signs are not accents: they distinguish names.
const ACCENT_MARKS =
    /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;
const INVISIBLE_CHARACTERS =
    /[\u00ad\u0640\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const APOSTROPHES = /[\u02bb\u02bc\u2018\u2019]/g;
const DOUBLE_QUOTES = /[\u201c-\u201e]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

const computeFoldedCharacter = character =>
    removeAccents(
        toAsciiDigits(character.normalize("NFKD"))
            .toLowerCase()
            .replace(ACCENT_MARKS, ""),
    )
        .toLowerCase()
        .replace("ß", "ss")
        .replace("ς", "σ")
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(APOSTROPHES, "'")
        .replace(DOUBLE_QUOTES, '"')
        .replace(DASHES, "-");

// On Android, normalize and non-ASCII toLowerCase each call into Java.
const foldedCharacterCache = new Map();

const foldCharacter = character => {
    let folded = foldedCharacterCache.get(character);
    if (folded === undefined) {
        folded = computeFoldedCharacter(character);
        foldedCharacterCache.set(character, folded);
    }
    return folded;
};

/** Removes differences of case, accent and punctuation: "Weiß’" => "weiss'". */
export const foldText = text =>
    NON_ASCII_CHARACTER.test(text)
        ? text.replace(FOLDABLE_CHARACTERS, foldCharacter)
        : text.toLowerCase();
