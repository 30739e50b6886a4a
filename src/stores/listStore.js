import { create } from "zustand";
import { DEFAULT_SORT } from "../Rules/list/sortOrder";

const NO_FILTERS = {
    filterText: "",
    isSearchExtended: false,
    groupId: null,
    conditions: [],
};

const areConditionsEqual = (left, right) =>
    JSON.stringify(left) === JSON.stringify(right);

export const useListStore = create((set, get) => ({
    ...NO_FILTERS,
    sort: DEFAULT_SORT,

    setFilterText: filterText =>
        set({
            filterText,
            isSearchExtended:
                get().isSearchExtended && filterText.trim() !== "",
        }),
    extendSearch: () => set({ isSearchExtended: true }),
    selectGroup: groupId => set({ groupId }),
    setSort: sort => set({ sort }),
    addCondition: condition => {
        get().removeCondition(condition);
        set({ conditions: [...get().conditions, condition] });
    },
    removeCondition: condition =>
        set({
            conditions: get().conditions.filter(
                other => !areConditionsEqual(other, condition),
            ),
        }),
    clearFilters: () => set(NO_FILTERS),
    resetList: () => set({ ...NO_FILTERS, sort: DEFAULT_SORT }),
}));
