import { foldText } from "../text/fold";

const CURRENCY_SYMBOL = /[$€£¥₹]/;
const UNSIGNED_NUMBER_PATTERNS = {
    ".": /^(\d*|[1-9]\d{0,2}(?:,\d\d)*(?:[, ']\d{3})+)(?:\.(\d+))?$/,
    ",": /^(\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(\d+))?$/,
};

export const findCurrencySymbol = text => CURRENCY_SYMBOL.exec(text)?.[0];

/**
 * Every valid way to read `text` as a number: [{ notation, value }], where
 * `notation` is the decimal mark. "1,234" has two readings.
 */
export const listNumberReadings = text => {
    const signedText = foldText(text)
        .replace(CURRENCY_SYMBOL, "")
        .trim()
        .replace(/^\((.+)\)$/, "-$1");
    const sign = signedText.startsWith("-") ? "-" : "";
    const digits = signedText.slice(sign.length).trim();
    if (/^\d*$/.test(digits)) {
        return digits === "" ? [] : [{ value: sign + digits }];
    }

    const readings = [];
    for (const [notation, pattern] of Object.entries(
        UNSIGNED_NUMBER_PATTERNS,
    )) {
        const [, integer, fraction] = pattern.exec(digits) ?? [];
        if (integer !== undefined) {
            const decimals = fraction === undefined ? "" : `.${fraction}`;
            readings.push({
                notation,
                value: sign + integer.replace(/\D/g, "") + decimals,
            });
        }
    }
    const areReadingsEqual =
        readings.length === 2 && readings[0].value === readings[1].value;
    return areReadingsEqual ? [{ value: readings[0].value }] : readings;
};
