import { MAX_NOTES_LENGTH } from "../../Config/limits";
import { appendToGroup } from "../../Utils/arrays";
import { UserFacingError } from "../../Utils/errors";
import { FIELD_TYPES } from "../fields/fieldTypes";
import { formatInteger } from "../text/format";
import { exceedsLength } from "../text/length";
import { compareNumbers } from "../values/number";
import { getDetailKey, isNationalFormOf, isSameDetail } from "./detailIdentity";
import { DETAIL_KINDS } from "./detailKinds";

// `context` is { definitionsById, prefersOther(conflictId), conflicts }. Where
// both sides hold different values, { id, label, baseText, otherText } is
// appended to `conflicts`.

const containsLines = (text, lines) =>
    lines === "" || `\n${text}\n`.includes(`\n${lines}\n`);

/** Appends each of `texts` that `notes` does not already hold as whole lines. */
export const appendNotes = (notes, texts) => {
    let result = notes;
    for (const text of texts) {
        if (containsLines(text, result)) {
            result = text;
        } else if (!containsLines(result, text)) {
            result = `${result}\n${text}`;
        }
        if (exceedsLength(result, MAX_NOTES_LENGTH)) {
            throw new UserFacingError(
                `The notes would be longer than ${formatInteger(MAX_NOTES_LENGTH)} characters.`,
            );
        }
    }
    return result;
};

const shouldTakeOther = (conflict, context) => {
    const { id, baseText, otherText } = conflict;
    if (otherText === "" || otherText === baseText) {
        return false;
    }
    if (baseText === "") {
        return true;
    }
    context.conflicts.push(conflict);
    return context.prefersOther(id);
};

const combineValues = (base, other, ownerText, context) => {
    const values = { ...base.values };
    for (const [definitionId, otherValue] of Object.entries(other.values)) {
        const definition = context.definitionsById.get(definitionId);
        const baseValue = values[definitionId];
        if (baseValue === undefined || !definition) {
            values[definitionId] = otherValue;
            continue;
        }
        const { name, type } = definition;
        const conflict = {
            id: `${definitionId}:${ownerText}`,
            label: ownerText === "" ? name : `${name} of ${ownerText}`,
            baseText: FIELD_TYPES[type].format(baseValue),
            otherText: FIELD_TYPES[type].format(otherValue),
        };
        const isSameNumber =
            type === "number" && compareNumbers(baseValue, otherValue) === 0;
        if (!isSameNumber && shouldTakeOther(conflict, context)) {
            values[definitionId] = otherValue;
        }
    }
    return values;
};

const combineDetail = (kind, base, other, context) => {
    const detail = {
        ...base,
        label: base.label || other.label,
        values: combineValues(base, other, kind.formatValue(base), context),
    };
    if (
        kind.collection === "phones" &&
        isNationalFormOf(base.number, other.number)
    ) {
        detail.number = other.number;
    }
    if (
        other.label !== "" &&
        other.label.toLowerCase() !== detail.label.toLowerCase()
    ) {
        context.onLabelLost?.(kind, other);
    }
    return detail;
};

/** Appends `otherDetails` to `baseDetails`, folding each repeat into its match. */
export const combineDetails = (kind, baseDetails, otherDetails, context) => {
    if (baseDetails.length + otherDetails.length < 2) {
        return baseDetails.concat(otherDetails);
    }
    const details = [...baseDetails];
    const indexesByKey = new Map();
    details.forEach((detail, index) =>
        appendToGroup(indexesByKey, getDetailKey(kind, detail), index),
    );
    for (const other of otherDetails) {
        const key = getDetailKey(kind, other);
        const matchIndex = indexesByKey
            .get(key)
            ?.find(index => isSameDetail(kind, details[index], other));
        if (matchIndex === undefined) {
            appendToGroup(indexesByKey, key, details.length);
            details.push(other);
        } else {
            details[matchIndex] = combineDetail(
                kind,
                details[matchIndex],
                other,
                context,
            );
        }
    }
    return details;
};

const getPersonName = ({ firstName, lastName }) =>
    `${firstName} ${lastName}`.trim();

/**
 * Adds everything in `other` to `base`. Returns { contact, conflicts }.
 * `options` is the `context` above, without `conflicts`.
 */
export const combineContacts = (base, other, options) => {
    const context = { ...options, conflicts: [] };
    const chooseSide = (id, label, getText) =>
        shouldTakeOther(
            { id, label, baseText: getText(base), otherText: getText(other) },
            context,
        )
            ? other
            : base;

    // One choice for both parts, since sources split a name differently.
    const { firstName, lastName } = chooseSide("name", "Name", getPersonName);
    const { company } = chooseSide("company", "Company", side => side.company);
    const contact = {
        ...base,
        firstName,
        lastName,
        company,
        notes: appendNotes(base.notes, [other.notes]),
        isFavorite: base.isFavorite || other.isFavorite,
        values: combineValues(base, other, "", context),
        groupIds: [...new Set([...base.groupIds, ...other.groupIds])],
    };
    for (const kind of DETAIL_KINDS) {
        const { collection } = kind;
        contact[collection] = combineDetails(
            kind,
            base[collection],
            other[collection],
            context,
        );
    }
    return { contact, conflicts: context.conflicts };
};
