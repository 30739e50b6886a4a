import { DEFAULT_SORT, findSortOption } from "../Rules/list/sortOrder";
import { useListStore } from "../stores/listStore";
import { useDefinitions } from "./useFields";
import { useGroupOptions } from "./useGroups";
import { useToday } from "./useToday";

/** The list's group, conditions and sort, less any that name deleted things. */
export const useListCriteria = () => {
    const conditions = useListStore(state => state.conditions);
    const sort = useListStore(state => state.sort);
    const { value: groupId } = useGroupOptions(
        useListStore(state => state.groupId),
    );
    const { data: definitions = [] } = useDefinitions();
    const today = useToday();

    return {
        groupId,
        conditions: conditions.filter(condition =>
            definitions.some(
                ({ id, type }) =>
                    id === condition.definitionId && type === condition.type,
            ),
        ),
        sort: findSortOption(definitions, sort) ? sort : DEFAULT_SORT,
        today,
    };
};
