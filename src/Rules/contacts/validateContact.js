import { MAX_LINE_LENGTH } from "../../Config/limits";
import { FIELD_TYPES, filterByTarget } from "../fields/fieldTypes";
import { cleanLine, cleanText } from "../text/clean";
import { getLengthError } from "../text/length";
import { getDisplayName, NAME_COLUMNS, NOTES_COLUMN } from "./contact";
import { DETAIL_KINDS, LABEL_COLUMN } from "./detailKinds";

const CONTACT_COLUMNS = [...NAME_COLUMNS, NOTES_COLUMN];

/** Identifies a form input: `name` is a column or a field definition id. */
export const getInputKey = (owner, name) => `${owner.id}.${name}`;

const cleanColumns = (owner, columns, { errors }) => {
    const cleaned = { ...owner };
    for (const { name, isMultiline, maxLength = MAX_LINE_LENGTH } of columns) {
        cleaned[name] = isMultiline
            ? cleanText(owner[name])
            : cleanLine(owner[name]);
        const error = getLengthError(cleaned[name], maxLength);
        if (error) {
            errors[getInputKey(owner, name)] = error;
        }
    }
    return cleaned;
};

/** Validates non-blank `text` for a field. Returns { value } or { error }. */
export const parseFieldValue = (definition, text, decimalSeparator) => {
    const result = FIELD_TYPES[definition.type].parse(text, decimalSeparator);
    const error = getLengthError(result.value ?? text, MAX_LINE_LENGTH);
    return error ? { error } : result;
};

const parseValues = (owner, target, context) => {
    const values = {};
    for (const definition of filterByTarget(context.definitions, target)) {
        const text = cleanLine(owner.values[definition.id] ?? "");
        if (text === "") {
            continue;
        }
        const { value = text, error } = parseFieldValue(
            definition,
            text,
            context.decimalSeparator,
        );
        values[definition.id] = value;
        if (error) {
            context.errors[getInputKey(owner, definition.id)] = error;
        }
    }
    return values;
};

// An import keeps emails and websites that fail the check.
const isValueUnchanged = (kind, detail, storedContact) =>
    storedContact?.[kind.collection].some(
        stored =>
            stored.id === detail.id &&
            kind.formatValue(stored) === kind.formatValue(detail),
    );

/** Returns the normalized detail, or null for an empty one. */
const parseDetail = (kind, draftDetail, context) => {
    const columns = [LABEL_COLUMN, ...kind.columns];
    const detail = cleanColumns(draftDetail, columns, context);
    detail.values = parseValues(draftDetail, kind.target, context);
    const valueKey = getInputKey(detail, kind.columns[0].name);

    if (kind.formatValue(detail) === "") {
        if (Object.keys(detail.values).length > 0) {
            context.errors[valueKey] =
                `Enter the ${kind.target}, or remove this entry.`;
        }
        return null;
    }
    if (isValueUnchanged(kind, detail, context.storedContact)) {
        return detail;
    }
    const { value = detail, error } = kind.parse(detail);
    if (error) {
        context.errors[valueKey] = error;
    }
    // Parsing can lengthen a column, so the limits are checked on its result.
    return cleanColumns(value, columns, context);
};

/**
 * Validates and normalizes the whole contact `draft`, whose ids are all set.
 * Returns { contact } or { errors }, a map from getInputKey() to a message.
 */
export const validateContact = (
    draft,
    { definitions, storedContact, decimalSeparator },
) => {
    const errors = {};
    const context = { definitions, storedContact, decimalSeparator, errors };
    const contact = cleanColumns(draft, CONTACT_COLUMNS, context);
    if (getDisplayName(contact) === "") {
        errors[getInputKey(draft, "firstName")] =
            "Enter a first name, a last name or a company.";
    }
    contact.values = parseValues(draft, "contact", context);
    for (const kind of DETAIL_KINDS) {
        contact[kind.collection] = draft[kind.collection]
            .map(detail => parseDetail(kind, detail, context))
            .filter(Boolean);
    }
    return Object.keys(errors).length > 0 ? { errors } : { contact };
};
