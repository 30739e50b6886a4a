import { foldText } from "../text/fold";

const DIALABLE_PREFIX = /^[\d+()\-./ ]*/;
const DIAL_PAUSE = /^[,;#pw][ ,;#*]*\d[\d ,;#*pw-]*$/;
const NAMED_EXTENSION = /^[,;( ]*((?:x|ext|extn|extension)[.:=# ]*\d+)\)?$/;

/**
 * Splits `text` into a `number` of digits and "+ ( ) - space", and an
 * `extension` such as "ext. 12" or ",,8812#" ("" if there is none).
 * Returns null if `text` cannot be stored without changing what it dials.
 */
export const parsePhone = text => {
    const folded = foldText(text).trim();
    const [dialable] = DIALABLE_PREFIX.exec(folded);
    const rest = folded.slice(dialable.length);
    const extension =
        rest === "" || DIAL_PAUSE.test(rest)
            ? rest
            : NAMED_EXTENSION.exec(rest)?.[1];
    if (!/\d/.test(dialable) || extension === undefined) {
        return null;
    }
    return {
        number: dialable.replace(/[./]/g, "-").replace(/\($/, "").trim(),
        extension,
    };
};
