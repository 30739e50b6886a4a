import { MAX_LINE_LENGTH, MAX_SEARCH_TEXT_LENGTH } from "../../Config/limits";
import { appendNotes, combineDetails } from "../contacts/combineContacts";
import {
    getDisplayName,
    listValueOwners,
    NAME_COLUMNS,
} from "../contacts/contact";
import { describeDetail } from "../contacts/describeContact";
import { DETAIL_KINDS, PHONE_KIND } from "../contacts/detailKinds";
import { parseFieldValue } from "../contacts/validateContact";
import { parseGroupName } from "../groups/groups";
import { buildSummaryRow } from "../search/summary";
import { cleanLine, cleanText } from "../text/clean";
import { extractDigits } from "../text/digits";
import { exceedsLength } from "../text/length";

export const UNNAMED = "Unnamed";

// Google's built-in labels, as its vCard and CSV exports spell them.
const STARRED_GROUP = /^(?:\* )?starred$/;
const SYSTEM_GROUP = /^(?:(?:\* )?(?:starred|myContacts)|\* My Contacts)$/;

// In this module `overflow` collects the values that fit nowhere else, as lines
// for the notes.

const isTooLong = text => exceedsLength(text, MAX_LINE_LENGTH);

// E.164 allows 15 digits, after an international prefix of up to three.
const MAX_PHONE_DIGIT_COUNT = 18;

const isSeveralNumbers = number =>
    extractDigits(number).length > MAX_PHONE_DIGIT_COUNT;

const normalizeValues = (owner, { definitionsById, overflow }) => {
    const values = {};
    for (const definitionId of Object.keys(owner.values)) {
        const text = cleanLine(owner.values[definitionId]);
        if (text === "") {
            continue;
        }
        const definition = definitionsById.get(definitionId);
        const { value, error } = parseFieldValue(definition, text);
        if (error) {
            overflow.push(`${definition.name}: ${text}`);
        } else {
            values[definitionId] = value;
        }
    }
    return values;
};

/** Returns null for a detail that is empty or went to the notes. */
const normalizeDetail = (kind, rawDetail, context) => {
    const cleaned = {
        id: null,
        label: cleanLine(rawDetail.label),
        values: normalizeValues(rawDetail, context),
    };
    for (const { name, isMultiline } of kind.columns) {
        cleaned[name] = isMultiline
            ? cleanText(rawDetail[name])
            : cleanLine(rawDetail[name]);
    }
    if (kind.formatValue(cleaned) === "") {
        return null;
    }
    // An email or website that fails the check is kept as it came. A phone is
    // not: dialing only its digits would reach someone else.
    const { value: detail = cleaned, error } = kind.parse(cleaned);
    const isUnusable =
        (kind === PHONE_KIND && (error || isSeveralNumbers(detail.number))) ||
        isTooLong(detail.label) ||
        kind.columns.some(({ name }) => isTooLong(detail[name]));
    if (!isUnusable) {
        return detail;
    }
    context.overflow.push(
        describeDetail(kind, cleaned),
        ...Object.entries(cleaned.values).map(
            ([id, value]) =>
                `${context.definitionsById.get(id).name}: ${value}`,
        ),
    );
    return null;
};

const normalizeGroupNames = (rawNames, overflow) => {
    const names = [];
    for (const rawName of rawNames.filter(name => !SYSTEM_GROUP.test(name))) {
        const { value, error } = parseGroupName(rawName, []);
        if (error) {
            overflow.push(`Group: ${cleanLine(rawName)}`);
        } else {
            names.push(value);
        }
    }
    return names;
};

const assertSummaryFits = (contact, definitionsById) => {
    const maxLineCount =
        listValueOwners(contact).length *
        (definitionsById.size + NAME_COLUMNS.length);
    if (maxLineCount * MAX_LINE_LENGTH > MAX_SEARCH_TEXT_LENGTH) {
        buildSummaryRow(contact, definitionsById);
    }
};

/**
 * Makes a source's contact storable without dropping any of its text. Returns
 * { contact, groupNames, overflowCount }. Throws only past a limit.
 */
export const normalizeRecord = (
    { contact: raw, groupNames = [], overflowLines = [] },
    definitionsById,
) => {
    const overflow = [...overflowLines];
    const context = {
        definitionsById,
        overflow,
        conflicts: [],
        prefersOther: () => false,
    };
    const contact = { ...raw };

    for (const { name, label } of NAME_COLUMNS) {
        contact[name] = cleanLine(raw[name]);
        if (isTooLong(contact[name])) {
            overflow.push(`${label}: ${contact[name]}`);
            contact[name] = "";
        }
    }
    contact.values = normalizeValues(raw, context);
    for (const kind of DETAIL_KINDS) {
        const details = raw[kind.collection]
            .map(detail => normalizeDetail(kind, detail, context))
            .filter(Boolean);
        contact[kind.collection] = combineDetails(kind, [], details, context);
    }
    context.conflicts.forEach(({ label, otherText }) =>
        overflow.push(`${label}: ${otherText}`),
    );
    if (getDisplayName(contact) === "") {
        contact.firstName =
            contact.phones[0]?.number ?? contact.emails[0]?.address ?? UNNAMED;
    }
    contact.isFavorite ||= groupNames.some(name => STARRED_GROUP.test(name));
    const validGroupNames = normalizeGroupNames(groupNames, overflow);
    contact.notes = appendNotes("", [cleanText(raw.notes), ...overflow]);
    assertSummaryFits(contact, definitionsById);

    return {
        contact,
        groupNames: validGroupNames,
        overflowCount: overflow.length,
    };
};
