import { indexById } from "../../Utils/arrays";
import { toAliasKey } from "../contacts/aliasKeys";
import { appendNotes, combineContacts } from "../contacts/combineContacts";
import { getDisplayName } from "../contacts/contact";
import { describeDetail } from "../contacts/describeContact";
import { toUidKey } from "../import/recordKeys";

/**
 * Merges `other` into `survivor`. `other` wins the conflicts
 * whose ids are in `otherChoiceIds`; each loser goes to the notes.
 */
export const mergeContacts = (
    survivor,
    other,
    { definitionsById, otherChoiceIds },
) => {
    const prefersOther = conflictId => otherChoiceIds.includes(conflictId);
    const lostLabelLines = [];
    const { contact, conflicts } = combineContacts(survivor, other, {
        definitionsById,
        prefersOther,
        onLabelLost: (kind, detail) =>
            lostLabelLines.push(describeDetail(kind, detail)),
    });
    const lostValueLines = conflicts.map(
        ({ id, label, baseText, otherText }) =>
            `${label}: ${prefersOther(id) ? baseText : otherText}`,
    );
    const aliasKeys = [survivor, other]
        .filter(side => getDisplayName(side) !== getDisplayName(contact))
        .map(side => toAliasKey(side.id, getDisplayName(side)));
    return {
        ...contact,
        notes: appendNotes(contact.notes, [
            ...lostValueLines,
            ...lostLabelLines,
        ]),
        deviceContactId: survivor.deviceContactId ?? other.deviceContactId,
        // The last key is for a vCard of `other` that was exported earlier.
        importKeys: [
            ...new Set([
                ...survivor.importKeys,
                ...other.importKeys,
                ...aliasKeys,
                toUidKey(other.id),
            ]),
        ],
    };
};

/** The values that the user can choose between. Notes never conflict. */
export const listMergeConflicts = (survivor, other, definitions) =>
    combineContacts(
        survivor,
        { ...other, notes: "" },
        { definitionsById: indexById(definitions), prefersOther: () => false },
    ).conflicts;
