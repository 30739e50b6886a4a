import {
    countMembers,
    createGroup,
    deleteGroup,
    hasFavorites,
    listGroups,
    readMemberIds,
    renameGroup,
    updateMembers,
} from "../Api/groups";
import { ALL_CONTACTS_NAME, FAVORITES_ID } from "../Rules/groups/groups";
import { queryKeys } from "./queryKeys";
import { useAction } from "./useAction";
import { useBookQuery } from "./useBookQuery";

export const useGroups = () => useBookQuery(queryKeys.groups(), listGroups);

export const useMemberCounts = () =>
    useBookQuery(queryKeys.memberCounts(), countMembers);

export const useMemberIds = groupId =>
    useBookQuery(queryKeys.memberIds(groupId), ({ storage }) =>
        readMemberIds(storage, groupId),
    );

/**
 * The group chips: `options` is [{ value, label }], and `value` is `groupId`,
 * or null ("All") if that group no longer exists.
 */
export const useGroupOptions = groupId => {
    const { data: groups = [], isSuccess } = useGroups();
    const favorites = useBookQuery(queryKeys.hasFavorites(), hasFavorites);
    const options = [
        { value: null, label: ALL_CONTACTS_NAME },
        ...(favorites.data
            ? [{ value: FAVORITES_ID, label: "Favourites" }]
            : []),
        ...groups.map(group => ({ value: group.id, label: group.name })),
    ];
    const exists = options.some(option => option.value === groupId);
    return {
        options,
        value: exists ? groupId : null,
        isDeleted: !exists && isSuccess && favorites.isSuccess,
    };
};

/** Creates the group, or renames it if it has an `id`. */
export const useSaveGroup = () =>
    useAction(
        (services, group) =>
            group.id
                ? renameGroup(services, group)
                : createGroup(services, group.name),
        { isErrorInline: true },
    );

export const useDeleteGroup = () => useAction(deleteGroup);

export const useUpdateMembers = options => useAction(updateMembers, options);
