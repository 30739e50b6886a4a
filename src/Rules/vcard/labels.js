import { capitalize } from "../text/format";

// Types that describe a protocol or a preference, not what the detail is for.
const TECHNICAL_TYPES = [
    "pref",
    "voice",
    "internet",
    "postal",
    "parcel",
    "dom",
    "intl",
    "text",
    "msg",
];
const STANDARD_TYPES = ["home", "work", "cell", "fax", "pager"];
const APPLE_BUILT_IN_LABEL = /^_\$!<(.*)>!\$_$/;

/** ["WORK", "FAX", "PREF"] => "Work fax" */
export const typesToLabel = types =>
    capitalize(
        types
            .map(type =>
                /^x-/i.test(type) ? type.slice(2) : type.toLowerCase(),
            )
            .filter(type => !TECHNICAL_TYPES.includes(type))
            .map(type => (type === "cell" ? "mobile" : type))
            .join(" "),
    );

/** The inverse of typesToLabel, or null for a label of the user's own. */
export const labelToTypes = label => {
    const types = label
        .toLowerCase()
        .replace("mobile", "cell")
        .split(" ")
        .filter(Boolean);
    return types.every(type => STANDARD_TYPES.includes(type))
        ? types.map(type => type.toUpperCase())
        : null;
};

/** "_$!<HomePage>!$_" => "Home page". A label of the user's own is unchanged. */
export const parseAppleLabel = text =>
    APPLE_BUILT_IN_LABEL.exec(text)?.[1].replace(
        /([a-z])([A-Z]+)/g,
        (match, lower, upper) => `${lower} ${upper.toLowerCase()}`,
    ) ?? text;
