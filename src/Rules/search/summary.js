import { MAX_SEARCH_TEXT_LENGTH } from "../../Config/limits";
import { UserFacingError } from "../../Utils/errors";
import {
    getDisplayCompany,
    getDisplayName,
    listValueOwners,
} from "../contacts/contact";
import { extractDigits } from "../text/digits";
import { foldText } from "../text/fold";
import { formatInteger } from "../text/format";
import { exceedsLength } from "../text/length";
import { buildSortKey } from "../text/sortKey";
import { computeMasks } from "./characterMasks";

// Sorts before any character of a name, so "Ann" precedes "Ann Lee".
const KEY_SEPARATOR = "\u0001";

/** In a searchText, the phone digits follow the last occurrence of this. */
export const PHONE_SEPARATOR = "\t";

// Query words contain no whitespace, so none can match across two fields.
const buildSearchText = (contact, definitionsById) => {
    const texts = [
        contact.firstName,
        contact.lastName,
        contact.company,
        ...contact.emails.map(email => email.address),
    ];
    for (const { values } of listValueOwners(contact)) {
        for (const definitionId of Object.keys(values).sort()) {
            if (definitionsById.get(definitionId)?.type === "none") {
                texts.push(values[definitionId]);
            }
        }
    }
    const phoneDigits = contact.phones.map(phone =>
        extractDigits(phone.number),
    );
    return (
        foldText(texts.filter(Boolean).join(" ")) +
        PHONE_SEPARATOR +
        phoneDigits.join(" ")
    );
};

/** The derived row that the contact list shows, sorts and filters. */
export const buildSummaryRow = (contact, definitionsById) => {
    const name = getDisplayName(contact);
    const searchText = buildSearchText(contact, definitionsById);
    if (exceedsLength(searchText, MAX_SEARCH_TEXT_LENGTH)) {
        throw new UserFacingError(
            `One contact can hold at most ${formatInteger(MAX_SEARCH_TEXT_LENGTH)} characters of names, phones, emails and text fields.`,
        );
    }
    const { letterMask, otherMask } = computeMasks(searchText);
    return {
        id: buildSortKey(name) + KEY_SEPARATOR + contact.id,
        contactId: contact.id,
        name,
        company: getDisplayCompany(contact),
        phone: contact.phones[0]?.number ?? "",
        searchText,
        letterMask,
        otherMask,
        isFavorite: contact.isFavorite,
    };
};

/** An "entry" is a summary row in memory; its `id` is the contact's id. */
export const toIndexEntry = row => ({
    id: row.contactId,
    letterMask: row.letterMask,
    otherMask: row.otherMask,
    searchText: row.searchText,
    sortKey: row.id.slice(0, row.id.lastIndexOf(KEY_SEPARATOR)),
    name: row.name,
    company: row.company,
    phone: row.phone,
    isFavorite: row.isFavorite,
});
