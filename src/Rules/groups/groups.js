import { parseUniqueName } from "../text/uniqueName";

/** Stands in for a group id where the favorites are selected. null is "All". */
export const FAVORITES_ID = "favorites";

export const ALL_CONTACTS_NAME = "All";

/** Returns { value } or { error }. */
export const parseGroupName = (text, otherGroups) =>
    parseUniqueName(text, [
        ALL_CONTACTS_NAME,
        ...otherGroups.map(group => group.name),
    ]);

/** The names of the contact's groups, in the order of `groups`. */
export const listGroupNames = (contact, groups) =>
    groups
        .filter(group => contact.groupIds.includes(group.id))
        .map(group => group.name);
