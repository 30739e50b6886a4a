import { foldText } from "../text/fold";

const DIALABLE_PREFIX = /^[\d+()\-./ ]*/;
const EXTENSION =
    /^(?:[,;#]|x|p|w|;?ext(?:ension|n)?[.:=]?)[ ,;#*]*\d[\d ,;#*pw-]*$/;

/**
 * Splits `text` into a `number` of digits and "+ ( ) - space", and an
 * `extension` such as "ext. 12" or ",,8812#" ("" if there is none).
 * Returns null if `text` cannot be stored without changing what it dials.
 */
export const parsePhone = text => {
    const folded = foldText(text).trim();
    const [dialable] = DIALABLE_PREFIX.exec(folded);
    const extension = folded.slice(dialable.length);
    if (!/\d/.test(dialable) || (extension && !EXTENSION.test(extension))) {
        return null;
    }
    return { number: dialable.replace(/[./]/g, "-").trim(), extension };
};
