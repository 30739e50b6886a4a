import { FIELD_TYPES, getQualifiedName } from "../fields/fieldTypes";
import { UNQUALIFIED_SLOT } from "./headers";

// A "column" is { index, header, sample, profile, newDefinition } plus its
// destination: a `part`, with `slot` and `label` for a part of a detail and with
// `definition` for the part "field". `notation` is the user's answer where its
// dates or numbers can be read two ways.

/** The parts that the user can send a column to. */
export const SELECTABLE_PARTS = {
    fullName: "Full name",
    firstName: "First name",
    middleName: "Middle name",
    lastName: "Last name",
    company: "Company",
    "phones.number": "Phone",
    "emails.address": "Email",
    "websites.url": "Website",
    "addresses.street": "Street",
    "addresses.city": "City",
    "addresses.region": "Region",
    "addresses.postalCode": "Postal code",
    "addresses.country": "Country",
    notes: "Notes",
    groups: "Groups",
    ignore: "Do not import",
};

const PART_NAMES = {
    ...SELECTABLE_PARTS,
    "phones.label": "Phone label",
    "emails.label": "Email label",
    "websites.label": "Website label",
    "addresses.label": "Address label",
    "addresses.formatted": "Address",
    birthYear: "Birthday (year)",
    birthMonth: "Birthday (month)",
    birthDay: "Birthday (day)",
};

export const sendToPart = (column, part) => ({
    ...column,
    part,
    definition: undefined,
    label: "",
    slot: part.startsWith("addresses.")
        ? (column.slot ?? UNQUALIFIED_SLOT)
        : undefined,
});

export const sendToField = (column, definition) => ({
    ...column,
    part: "field",
    definition,
    notation: undefined,
});

export const describeDestination = ({ part, label, definition }) => {
    if (part !== "field") {
        return label ? `${PART_NAMES[part]} (${label})` : PART_NAMES[part];
    }
    const typeName =
        definition.type === "none" ? "text" : FIELD_TYPES[definition.type].name;
    const prefix = definition.isNew ? `New ${typeName} field` : "Field";
    return `${prefix}: ${getQualifiedName(definition)}`;
};

const getNotationProfile = ({ part, definition, profile }) => {
    if (part !== "field") {
        return undefined;
    }
    return FIELD_TYPES[definition.type].isDate
        ? profile.date
        : profile[definition.type];
};

export const getNotation = column =>
    column.notation ?? getNotationProfile(column)?.notation;

const DATE_NOTATIONS = [
    { value: "dmy", label: "Day first" },
    { value: "mdy", label: "Month first" },
];
const NUMBER_NOTATIONS = [
    { value: ".", label: "Decimal point" },
    { value: ",", label: "Decimal comma" },
];

/** { text, options } if the column's own values do not settle how to read it. */
export const getNotationQuestion = column => {
    const profile = getNotationProfile(column);
    if (!profile?.ambiguousText || profile.notation) {
        return undefined;
    }
    return {
        text: `“${profile.ambiguousText}” in ${column.header} can be read two ways. Which does this file use?`,
        options:
            column.definition.type === "number"
                ? NUMBER_NOTATIONS
                : DATE_NOTATIONS,
    };
};
