import { appendNotes } from "../contacts/combineContacts";
import { getDetailKey } from "../contacts/detailIdentity";
import { ADDRESS_KIND } from "../contacts/detailKinds";
import { isFormerDeviceKey } from "../contacts/deviceKeys";
import {
    countFreeLinks,
    linkDeviceContact,
    listIdentifyingDetails,
    updateMatch,
} from "./matching";

const haveCommonAddress = (left, right) => {
    const getKey = address => getDetailKey(ADDRESS_KIND, address);
    return left.addresses
        .map(getKey)
        .some(key => right.addresses.map(getKey).includes(key));
};

// For the device: one to one, and to unlinked contacts only.
const LINK_MODE = {
    isEligible: (candidate, record, { matchCount }) =>
        matchCount < countFreeLinks(candidate),

    applyRecord: (match, record, options) => {
        // It was imported on another phone, and may have been edited since.
        if (match.importKeys.some(isFormerDeviceKey)) {
            return {
                contact: linkDeviceContact(match, record),
                conflicts: [],
                isChanged: false,
            };
        }
        // The device import asks no questions, so differences go to the notes.
        const { contact, conflicts, isChanged } = updateMatch(
            match,
            record.contact,
            options,
        );
        const notes = appendNotes(
            contact.notes,
            conflicts.map(({ label, otherText }) => `${label}: ${otherText}`),
        );
        return {
            contact: linkDeviceContact({ ...contact, notes }, record),
            conflicts: [],
            isChanged: isChanged || notes !== contact.notes,
        };
    },
};

// For CSV rows.
const UPDATE_MODE = {
    // A name alone is too weak to change a contact, but it can skip an exact copy.
    isEligible: (candidate, record, { matchCount, options }) => {
        if (
            listIdentifyingDetails(candidate).length > 0 ||
            haveCommonAddress(candidate, record.contact)
        ) {
            return true;
        }
        if (matchCount > 0) {
            return false;
        }
        const { isChanged, conflicts } = updateMatch(
            candidate,
            record.contact,
            options,
        );
        return !isChanged && conflicts.length === 0;
    },

    applyRecord: (match, record, options) => {
        const { contact, conflicts, isChanged } = updateMatch(
            match,
            record.contact,
            options,
        );
        // A row with a declined value is not marked imported, so it can be offered again.
        const isWhollyImported = conflicts.every(({ id }) =>
            options.prefersOther(id),
        );
        const importKeys = isWhollyImported
            ? [...new Set([...contact.importKeys, record.key])]
            : contact.importKeys;
        return { contact: { ...contact, importKeys }, conflicts, isChanged };
    },
};

/**
 * By a source's `matchMode`:
 * - isEligible(candidate, record, { matchCount, options }), where `matchCount`
 *   is the number of earlier records that matched `candidate`;
 * - applyRecord(match, record, options): { contact, conflicts, isChanged }.
 * `options` are those of combineContacts.
 */
export const MATCH_MODES = { link: LINK_MODE, update: UPDATE_MODE };

/** Identifies one conflict of one record across the preview and the import. */
export const getConflictKey = (record, conflictId) =>
    `${record.key}/${conflictId}`;
