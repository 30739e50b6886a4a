import {
    formatCalendarDay,
    formatInstant,
    isCalendarDay,
    isInstant,
} from "../values/date";
import { parseLink } from "../values/link";
import { parseNumber } from "../values/number";

const formatVerbatim = value => value;

/**
 * The five custom field types, by FieldDefinition.type.
 * - parse(text, decimalSeparator): { value } to store, or { error };
 * - format(value): the stored value as the user reads it;
 * - inputType: the keyboard, absent where the date scroller is the input.
 */
export const FIELD_TYPES = {
    none: {
        name: "None",
        description: "Free text, which the filter also searches.",
        icon: "type",
        inputType: "text",
        parse: value => ({ value }),
        format: formatVerbatim,
    },
    date: {
        name: "Date",
        description: "A calendar day. It appears in the Agenda.",
        icon: "calendar",
        isDate: true,
        parse: value =>
            isCalendarDay(value) ? { value } : { error: "Choose a date." },
        format: formatCalendarDay,
    },
    datetime: {
        name: "Date/Time",
        description: "A day and a time. It appears in the Agenda.",
        icon: "clock",
        isDate: true,
        parse: value =>
            isInstant(value) ? { value } : { error: "Choose a date and time." },
        format: formatInstant,
    },
    link: {
        name: "Link",
        description: "A web address that opens in the browser.",
        icon: "link",
        inputType: "url",
        parse: parseLink,
        format: formatVerbatim,
    },
    number: {
        name: "Number",
        description: "An amount or a count. The Summary totals it.",
        icon: "hash",
        inputType: "number",
        parse: parseNumber,
        format: formatVerbatim,
    },
};

/** The display name of each FieldDefinition.target, in tab and column order. */
export const FIELD_TARGET_NAMES = {
    contact: "Contact",
    address: "Address",
    phone: "Phone",
    email: "Email",
    website: "Website",
};

const FIELD_TARGETS = Object.keys(FIELD_TARGET_NAMES);

export const filterByTarget = (definitions, target) =>
    definitions.filter(definition => definition.target === target);

/** Orders definitions by target, then as the user arranged them. */
export const sortDefinitions = definitions =>
    [...definitions].sort(
        (left, right) =>
            FIELD_TARGETS.indexOf(left.target) -
                FIELD_TARGETS.indexOf(right.target) ||
            left.sortOrder - right.sortOrder,
    );

/** "Renewal" for a contact's field, "Phone: Extension" for a detail's. */
export const getQualifiedName = ({ target, name }) =>
    target === "contact" ? name : `${FIELD_TARGET_NAMES[target]}: ${name}`;

export const FIELD_TYPE_OPTIONS = Object.entries(FIELD_TYPES).map(
    ([value, { name }]) => ({ value, label: name }),
);

export const toFieldOptions = definitions =>
    definitions.map(definition => ({
        value: definition.id,
        label: getQualifiedName(definition),
    }));
