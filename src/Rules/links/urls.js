import { toWellFormed } from "../text/clean";
import { extractDigits } from "../text/digits";
import { parseLink } from "../values/link";

const encodeComponent = text => encodeURIComponent(toWellFormed(text));

const toDialString = number => {
    const isInternational = /^[( ]*\+/.test(number);
    // In "+44 (0)20…" the trunk prefix is for domestic callers only.
    return isInternational
        ? `+${extractDigits(number.replace("(0)", ""))}`
        : extractDigits(number);
};

const encodeEmailAddress = address =>
    encodeComponent(address).replace("%40", "@");

export const buildCallUrl = number => `tel:${toDialString(number)}`;

export const buildTextMessageUrl = (numbers, platform) => {
    const recipients = numbers.map(toDialString).join(",");
    // iOS reads only the first recipient of a plain sms: URL.
    return platform === "ios" && numbers.length > 1
        ? `sms:/open?addresses=${recipients}`
        : `sms:${recipients}`;
};

export const buildMailUrl = address => `mailto:${encodeEmailAddress(address)}`;

export const buildBccMailUrl = addresses =>
    `mailto:?bcc=${addresses.map(encodeEmailAddress).join(",")}`;

/** A draft's URL is this, followed by each part of its body, encoded. */
export const MAIL_BODY_URL_PREFIX = "mailto:?body=";

export const encodeMailBody = text =>
    encodeComponent(text.replace(/\r?\n/g, "\r\n"));

export const buildMapUrl = (addressLine, platform) =>
    (platform === "ios" ? "maps://?daddr=" : "geo:0,0?q=") +
    encodeComponent(addressLine);

/** Returns null unless `text`, which an import may have kept, is http(s). */
export const buildWebUrl = text => {
    const { value } = parseLink(text);
    // Android matches schemes case-sensitively.
    return value?.replace(/^https?/i, scheme => scheme.toLowerCase()) ?? null;
};
