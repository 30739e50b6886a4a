import { appendToGroup } from "../../Utils/arrays";
import { listAliases } from "../contacts/aliasKeys";
import { combineContacts } from "../contacts/combineContacts";
import { getDisplayName } from "../contacts/contact";
import {
    getDetailKey,
    isIdentifying,
    isSameDetail,
} from "../contacts/detailIdentity";
import { EMAIL_KIND, PHONE_KIND } from "../contacts/detailKinds";
import { isDeviceKey, isFormerDeviceKey } from "../contacts/deviceKeys";
import { foldText } from "../text/fold";

export const getMatchName = displayName =>
    foldText(displayName).replace(/\s+/g, " ");

/** The phones and emails that can identify `contact`, as [{ kind, detail }]. */
export const listIdentifyingDetails = contact =>
    [PHONE_KIND, EMAIL_KIND].flatMap(kind =>
        contact[kind.collection]
            .filter(detail => isIdentifying(kind, detail))
            .map(detail => ({ kind, detail })),
    );

/** For each name: one identifier per phone and email, or else the name alone. */
const listIdentifiers = contact => {
    const details = listIdentifyingDetails(contact);
    return [getDisplayName(contact), ...listAliases(contact)]
        .map(getMatchName)
        .flatMap(name =>
            details.length === 0
                ? { key: name, contact }
                : details.map(({ kind, detail }) => ({
                      key: `${name}\n${kind.collection}\n${getDetailKey(kind, detail)}`,
                      kind,
                      detail,
                      contact,
                  })),
        );
};

/** Finds contacts by name plus a phone or email; by name where neither has any. */
export const createContactMatcher = () => {
    const identifiersByKey = new Map();
    return {
        addContact: contact =>
            listIdentifiers(contact).forEach(identifier =>
                appendToGroup(identifiersByKey, identifier.key, identifier),
            ),
        findMatch: (contact, isEligible) => {
            for (const { key, kind, detail } of listIdentifiers(contact)) {
                const match = identifiersByKey
                    .get(key)
                    ?.find(
                        other =>
                            (!kind ||
                                isSameDetail(kind, detail, other.detail)) &&
                            isEligible(other.contact),
                    );
                if (match) {
                    return match.contact;
                }
            }
            return undefined;
        },
    };
};

/**
 * Adds a record's `contact` to its `match` in the book. Returns { contact,
 * conflicts, isChanged }. The names already match, so the book's spelling stays.
 */
export const updateMatch = (match, contact, options) => {
    const { firstName, lastName } = match;
    const result = combineContacts(
        match,
        { ...contact, firstName, lastName },
        options,
    );
    return {
        ...result,
        isChanged: JSON.stringify(result.contact) !== JSON.stringify(match),
    };
};

/** How many device contacts may still be linked to `contact`. */
export const countFreeLinks = ({ importKeys }) =>
    importKeys.filter(isFormerDeviceKey).length ||
    (importKeys.some(isDeviceKey) ? 0 : 1);

/** Records that `match` is the device contact of `record`. */
export const linkDeviceContact = (match, record) => {
    const formerKey = match.importKeys.find(isFormerDeviceKey);
    return {
        ...match,
        deviceContactId:
            match.deviceContactId ?? record.contact.deviceContactId,
        importKeys: [
            ...match.importKeys.filter(key => key !== formerKey),
            record.key,
        ],
    };
};
