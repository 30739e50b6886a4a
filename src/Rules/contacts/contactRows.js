import { buildSummaryRow } from "../search/summary";
import { createContact, listValueOwners } from "./contact";
import { DETAIL_KINDS } from "./detailKinds";

/** The collections whose rows belong to a contact through `contactId`. */
export const CHILD_COLLECTIONS = [
    ...DETAIL_KINDS.map(kind => kind.collection),
    "fieldValues",
    "groupMembers",
    "importKeys",
];

/** The collections that toContactRows fills. */
export const CONTACT_COLLECTIONS = [
    "contacts",
    ...CHILD_COLLECTIONS,
    "summaries",
];

const copyValueColumns = (kind, source, target) => {
    for (const { name } of kind.columns) {
        target[name] = source[name];
    }
    return target;
};

export const buildMemberRow = (contactId, groupId) => ({
    id: `${contactId}:${groupId}`,
    groupId,
    contactId,
});

const buildValueRows = (contact, definitionsById) => {
    const rows = [];
    for (const owner of listValueOwners(contact)) {
        for (const definitionId of Object.keys(owner.values)) {
            if (definitionsById.has(definitionId)) {
                rows.push({
                    id: `${owner.id}:${definitionId}`,
                    definitionId,
                    ownerId: owner.id,
                    contactId: contact.id,
                    value: owner.values[definitionId],
                });
            }
        }
    }
    return rows;
};

/**
 * Splits a whole contact into { collection: rows }. Values and memberships
 * whose field or group is not in the given Maps are omitted, so a draft or an
 * import that outlives a deletion writes no orphan row.
 */
export const toContactRows = (contact, { definitionsById, groupsById }) => {
    const contactId = contact.id;
    const rows = {
        contacts: [
            {
                id: contactId,
                firstName: contact.firstName,
                lastName: contact.lastName,
                company: contact.company,
                notes: contact.notes,
                deviceContactId: contact.deviceContactId,
                isFavorite: contact.isFavorite,
                createdAt: contact.createdAt,
                updatedAt: contact.updatedAt,
            },
        ],
        fieldValues: buildValueRows(contact, definitionsById),
        groupMembers: contact.groupIds
            .filter(groupId => groupsById.has(groupId))
            .map(groupId => buildMemberRow(contactId, groupId)),
        importKeys: contact.importKeys.map(id => ({ id, contactId })),
        summaries: [buildSummaryRow(contact, definitionsById)],
    };
    for (const kind of DETAIL_KINDS) {
        rows[kind.collection] = contact[kind.collection].map(
            (detail, sortOrder) =>
                copyValueColumns(kind, detail, {
                    id: detail.id,
                    contactId,
                    label: detail.label,
                    sortOrder,
                }),
        );
    }
    return rows;
};

/**
 * Joins { collection: rows } into a Map from id to whole contact.
 * Rows without an owner are ignored.
 */
export const fromContactRows = rows => {
    const contactsById = new Map(
        rows.contacts.map(row => [row.id, createContact(row)]),
    );
    const ownersById = new Map(contactsById);
    for (const kind of DETAIL_KINDS) {
        const orderedRows = [...rows[kind.collection]].sort(
            (left, right) => left.sortOrder - right.sortOrder,
        );
        for (const row of orderedRows) {
            const detail = copyValueColumns(kind, row, {
                id: row.id,
                label: row.label,
                values: {},
            });
            contactsById.get(row.contactId)?.[kind.collection].push(detail);
            ownersById.set(row.id, detail);
        }
    }
    for (const { ownerId, definitionId, value } of rows.fieldValues) {
        const owner = ownersById.get(ownerId);
        if (owner) {
            owner.values[definitionId] = value;
        }
    }
    for (const { contactId, groupId } of rows.groupMembers) {
        contactsById.get(contactId)?.groupIds.push(groupId);
    }
    for (const { contactId, id } of rows.importKeys) {
        contactsById.get(contactId)?.importKeys.push(id);
    }
    return contactsById;
};
