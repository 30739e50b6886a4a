import { extractDigits } from "../text/digits";
import { foldText } from "../text/fold";
import { ADDRESS_KIND } from "./detailKinds";

const MIN_NATIONAL_DIGIT_COUNT = 7;
const MAX_COUNTRY_CODE_LENGTH = 3;
const INTERNATIONAL_PREFIX = /^[( ]*(?:\+|00)/;
const EXTENSION_IN_LABEL = /(?:^| )(?:[,;#xpw]|;?ext)[a-z.:=,;#* ]*(\d.*)$/i;

/** The digits without trunk and international prefix zeros. */
export const getSignificantDigits = number => {
    const digits = extractDigits(number.replace("(0)", ""));
    return digits.length > MIN_NATIONAL_DIGIT_COUNT
        ? digits.replace(/^00?/, "")
        : digits;
};

export const getExtension = ({ label }) =>
    extractDigits(EXTENSION_IN_LABEL.exec(label)?.[1] ?? "");

/** The significant digits that `number` may have when written nationally. */
export const listNationalForms = number => {
    const digits = getSignificantDigits(number);
    // Without a "+", only North America's "1" is taken for a country code.
    let maxPrefixLength = /^1\d{10}$/.test(digits) ? 1 : 0;
    if (INTERNATIONAL_PREFIX.test(number)) {
        maxPrefixLength = Math.min(
            MAX_COUNTRY_CODE_LENGTH,
            digits.length - MIN_NATIONAL_DIGIT_COUNT,
        );
    }
    const forms = [];
    for (let length = 1; length <= maxPrefixLength; length++) {
        forms.push(digits.slice(length));
    }
    return forms;
};

/** Whether `national` is `international` without its country code. */
export const isNationalFormOf = (national, international) =>
    !INTERNATIONAL_PREFIX.test(national) &&
    listNationalForms(international).includes(getSignificantDigits(national));

const isSameNumber = (left, right) =>
    getSignificantDigits(left) === getSignificantDigits(right) ||
    isNationalFormOf(left, right) ||
    isNationalFormOf(right, left);

const KEY_BUILDERS = {
    phones: phone =>
        `${extractDigits(phone.number).slice(-MIN_NATIONAL_DIGIT_COUNT)}x${getExtension(phone)}`,
    emails: email => email.address.toLowerCase(),
    websites: website => website.url.replace(/\/$/, ""),
    addresses: address =>
        foldText(ADDRESS_KIND.formatValue(address)).replace(/[\s,]+/g, " "),
};

/** Equal details have equal keys. Phones with equal keys may still differ. */
export const getDetailKey = (kind, detail) =>
    KEY_BUILDERS[kind.collection](detail);

/** Whether two details with equal keys are the same detail. */
export const isSameDetail = (kind, left, right) =>
    kind.collection !== "phones" || isSameNumber(left.number, right.number);

/** False for a placeholder such as "N/A" or "0", which many contacts share. */
export const isIdentifying = (kind, detail) =>
    kind.collection === "phones"
        ? /[1-9]/.test(detail.number)
        : /.@./.test(detail.address);
