const CODE_OF_A = "a".charCodeAt(0);
const CODE_OF_ZERO = "0".charCodeAt(0);
const LETTER_COUNT = 26;
const DIGIT_COUNT = 10;
const SHARED_BIT_COUNT = 18;

/**
 * Which characters the folded `text` contains. `letterMask` has one bit for each
 * of a-z. `otherMask` has one for each digit; other characters share the rest.
 */
export const computeMasks = text => {
    let letterMask = 0;
    let otherMask = 0;
    for (let index = 0; index < text.length; index++) {
        const code = text.charCodeAt(index);
        if (code >= CODE_OF_A && code < CODE_OF_A + LETTER_COUNT) {
            letterMask |= 1 << (code - CODE_OF_A);
        } else if (code >= CODE_OF_ZERO && code < CODE_OF_ZERO + DIGIT_COUNT) {
            otherMask |= 1 << (code - CODE_OF_ZERO);
        } else {
            otherMask |= 1 << (DIGIT_COUNT + (code % SHARED_BIT_COUNT));
        }
    }
    return { letterMask, otherMask };
};

/** Whether the masks alone tell which entries contain `text`. */
export const hasOwnBit = text => /^[a-z\d]$/.test(text);

/** Drops entries that lack a character of `text`, without reading their strings. */
export const filterByMasks = (entries, text) => {
    const { letterMask, otherMask } = computeMasks(text);
    return entries.filter(
        entry =>
            (entry.letterMask & letterMask) === letterMask &&
            (entry.otherMask & otherMask) === otherMask,
    );
};
