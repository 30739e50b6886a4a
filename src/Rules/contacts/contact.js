import { MAX_NOTES_LENGTH } from "../../Config/limits";
import { DETAIL_KINDS } from "./detailKinds";

export const NAME_COLUMNS = [
    { name: "firstName", label: "First name", inputType: "name" },
    { name: "lastName", label: "Last name", inputType: "name" },
    { name: "company", label: "Company", inputType: "name" },
];

export const NOTES_COLUMN = {
    name: "notes",
    label: "Notes",
    isMultiline: true,
    maxLength: MAX_NOTES_LENGTH,
};

/**
 * A "whole contact": the one shape that every source produces and every output
 * reads. `values`, here and on each detail, maps a field definition id to its
 * non-blank value. The writer assigns any `id` or timestamp that is null.
 */
export const createContact = overrides => ({
    id: null,
    firstName: "",
    lastName: "",
    company: "",
    notes: "",
    deviceContactId: null,
    isFavorite: false,
    createdAt: null,
    updatedAt: null,
    values: {},
    phones: [],
    emails: [],
    addresses: [],
    websites: [],
    groupIds: [],
    importKeys: [],
    ...overrides,
});

export const createDetail = (kind, overrides) => {
    const detail = { id: null, label: "", values: {} };
    for (const column of kind.columns) {
        detail[column.name] = "";
    }
    return Object.assign(detail, overrides);
};

export const getDisplayName = ({ firstName, lastName, company }) =>
    `${firstName} ${lastName}`.trim() || company;

/** The company, unless it already serves as the display name. */
export const getDisplayCompany = ({ firstName, lastName, company }) =>
    firstName || lastName ? company : "";

/** Up to two capitals; empty if the name has no letter. */
export const getInitials = ({ firstName, lastName, company }) =>
    (firstName || lastName ? [firstName, lastName] : [company])
        .map(name => /\p{L}/u.exec(name)?.[0].toUpperCase())
        .join("");

/** Everything that can hold custom values: the contact and its details. */
export const listValueOwners = contact =>
    [contact].concat(...DETAIL_KINDS.map(kind => contact[kind.collection]));

/** Copies `contact` with `mapOwner(owner)` applied to it and to each detail. */
export const mapValueOwners = (contact, mapOwner) => {
    const result = { ...mapOwner(contact) };
    for (const { collection } of DETAIL_KINDS) {
        result[collection] = contact[collection].map(mapOwner);
    }
    return result;
};

/** Copies a contact or detail with one custom value set; "" removes it. */
export const setFieldValue = (owner, definitionId, value) => {
    const values = { ...owner.values, [definitionId]: value };
    if (value === "") {
        delete values[definitionId];
    }
    return { ...owner, values };
};

export const setMembership = (contact, groupId, isMember) => {
    const otherGroupIds = contact.groupIds.filter(id => id !== groupId);
    return {
        ...contact,
        groupIds: isMember ? [...otherGroupIds, groupId].sort() : otherGroupIds,
    };
};
