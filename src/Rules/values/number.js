import Big from "big.js";
import { toAsciiDigits } from "../text/digits";

const DECIMAL_TEXT = /^-?(?:\d+(?:\.\d*)?|\.\d+)$/;

/** The decimal separator of the phone's locale. */
export const getDecimalSeparator = () => new Intl.NumberFormat().format(1.5)[1];

/**
 * Returns { value } or { error }. The value stays text, so that no digit is
 * lost; only `decimalSeparator` is rewritten, as a point.
 */
export const parseNumber = (text, decimalSeparator = ".") => {
    const value = toAsciiDigits(text)
        .replace("\u2212", "-")
        .replace(decimalSeparator, ".");
    return DECIMAL_TEXT.test(value)
        ? { value }
        : { error: `Enter a number like 12 or -3${decimalSeparator}5.` };
};

/** Exact comparator for stored numbers, which may exceed double precision. */
export const compareNumbers = (left, right) =>
    left === right ? 0 : Number(left) - Number(right) || Big(left).cmp(right);
