import { buildMemberRow } from "../Rules/contacts/contactRows";
import { FAVORITES_ID, parseGroupName } from "../Rules/groups/groups";
import { formatCount } from "../Rules/text/format";
import { sortByName } from "../Rules/text/sortKey";
import { splitIntoChunks } from "../Utils/arrays";
import { getValueOrThrow } from "../Utils/errors";
import { commitChange } from "./changes";
import { readAllRows, readRowPages } from "./reader";

const MEMBER_PAGE_SIZE = 900;

export const listGroups = async ({ storage }) =>
    sortByName(await storage.list("groups"));

export const hasFavorites = async ({ storage }) => {
    const rows = await storage.list("contacts", {
        where: { isFavorite: true },
        fields: [],
        limit: 1,
    });
    return rows.length > 0;
};

/** The Set of contact ids in a group; `groupId` may be FAVORITES_ID. */
export const readMemberIds = async (source, groupId) => {
    if (groupId === FAVORITES_ID) {
        const contacts = await readAllRows(source, "contacts", {
            where: { isFavorite: true },
            fields: [],
        });
        return new Set(contacts.map(contact => contact.id));
    }
    const members = await readAllRows(source, "groupMembers", {
        where: { groupId },
        fields: ["contactId"],
    });
    return new Set(members.map(member => member.contactId));
};

/** Resolves with { groupId: memberCount }; an empty group is absent. */
export const countMembers = async ({ storage }) => {
    const counts = {};
    const pages = readRowPages(storage, "groupMembers", {
        fields: ["groupId"],
    });
    for await (const members of pages) {
        for (const { groupId } of members) {
            counts[groupId] = (counts[groupId] ?? 0) + 1;
        }
    }
    return counts;
};

const validateGroup = (writer, group) => {
    const otherGroups = [...writer.groupsById.values()].filter(
        other => other.id !== group.id,
    );
    const name = getValueOrThrow(parseGroupName(group.name, otherGroups));
    return { ...group, name };
};

/** Adds a group inside a commitChange. Returns it. */
export const insertGroup = (services, writer, name) =>
    writer.writeGroup(
        null,
        validateGroup(writer, {
            id: services.createId(),
            name,
            createdAt: writer.timestamp,
        }),
    );

export const createGroup = (services, name) =>
    commitChange(services, (tx, writer) => insertGroup(services, writer, name));

export const renameGroup = (services, { id, name }) =>
    commitChange(services, (tx, writer) => {
        const stored = writer.getGroup(id);
        return writer.writeGroup(
            stored,
            validateGroup(writer, { ...stored, name }),
        );
    });

export const deleteGroup = (services, groupId) =>
    commitChange(
        services,
        async (tx, writer) => {
            const group = writer.groupsById.get(groupId);
            if (!group) {
                return;
            }
            const pages = readRowPages(tx, "groupMembers", {
                where: { groupId },
            });
            for await (const members of pages) {
                writer.writeRows("groupMembers", members, []);
            }
            writer.writeGroup(group, null);
        },
        () => "Group deleted",
    );

/** Returns the number of contacts whose membership changed. */
export const writeMemberships = async (
    tx,
    writer,
    { groupId, ids, isMember },
) => {
    const group = writer.getGroup(groupId);
    let changedCount = 0;
    for (const pageIds of splitIntoChunks(ids, MEMBER_PAGE_SIZE)) {
        const contacts = await tx.list("contacts", {
            where: { id: pageIds },
            fields: [],
        });
        const memberRows = contacts.map(({ id }) =>
            buildMemberRow(id, group.id),
        );
        const storedRows = await tx.list("groupMembers", {
            where: { id: memberRows.map(row => row.id) },
        });
        const updatedRows = isMember ? memberRows : [];
        writer.writeRows("groupMembers", storedRows, updatedRows);
        changedCount += Math.abs(updatedRows.length - storedRows.length);
    }
    return changedCount;
};

/** Adds and removes members. Resolves with the number of contacts changed. */
export const updateMembers = (
    services,
    { groupId, addedIds = [], removedIds = [] },
) =>
    commitChange(
        services,
        async (tx, writer) => {
            const addedCount = await writeMemberships(tx, writer, {
                groupId,
                ids: addedIds,
                isMember: true,
            });
            const removedCount = await writeMemberships(tx, writer, {
                groupId,
                ids: removedIds,
                isMember: false,
            });
            return addedCount + removedCount;
        },
        changedCount =>
            `Group changed for ${formatCount(changedCount, "contact")}`,
    );
