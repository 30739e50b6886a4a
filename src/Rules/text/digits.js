const NON_ASCII_CHARACTERS = /[\u0080-\uffff]/g;
const DECIMAL_DIGIT = /\p{Nd}/u;

// Unicode encodes the digits of each script as one run from zero to nine.
const getDigitValue = digit => {
    let zeroCode = digit.charCodeAt(0);
    while (DECIMAL_DIGIT.test(String.fromCharCode(zeroCode - 1))) {
        zeroCode--;
    }
    return digit.charCodeAt(0) - zeroCode;
};

/** Rewrites the digits of any script as 0-9. */
export const toAsciiDigits = text =>
    text.replace(NON_ASCII_CHARACTERS, character =>
        DECIMAL_DIGIT.test(character) ? getDigitValue(character) : character,
    );

export const extractDigits = text => text.replace(/\D+/g, "");
