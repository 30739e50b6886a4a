import { extractDigits } from "../text/digits";
import { foldText } from "../text/fold";

const PHONE_LIKE_TEXT = /^[\d+()\-./\s]+$/;
const MIN_DIGITS_WITH_TRUNK_PREFIX = 5;

const getPhoneDigits = foldedText => {
    if (!PHONE_LIKE_TEXT.test(foldedText)) {
        return "";
    }
    const digits = extractDigits(foldedText);
    // "020 7946" must find "+44 20 7946". A number that contains the digits
    // with the zero also contains them without it.
    return digits.length >= MIN_DIGITS_WITH_TRUNK_PREFIX && digits[0] === "0"
        ? digits.slice(1)
        : digits;
};

/**
 * A contact matches when its search text has all `words`, or when
 * `phoneDigits` is not empty and one of its phones has those digits.
 */
export const parseQuery = text => {
    const foldedText = foldText(text);
    return {
        words: foldedText.split(/\s+/).filter(Boolean),
        phoneDigits: getPhoneDigits(foldedText),
    };
};

/** Whether every contact that matches `query` provably matches `broader`. */
export const isNarrowingOf = (query, broader) => {
    if (broader.words.length === 0) {
        return true;
    }
    const areWordsNarrower = broader.words.every(broaderWord =>
        query.words.some(word => word.includes(broaderWord)),
    );
    const areDigitsNarrower =
        query.phoneDigits === "" ||
        (broader.phoneDigits !== "" &&
            query.phoneDigits.includes(broader.phoneDigits));
    return areWordsNarrower && areDigitsNarrower;
};
