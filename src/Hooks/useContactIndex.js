import { useMemo } from "react";
import { useStore } from "zustand";
import { createEntryFilter } from "../Rules/search/entryFilter";
import { useServices } from "./useServices";

/** Every contact's entry. Until `isComplete`, `entries` is the first page only. */
export const useContactIndex = () => {
    const { contactIndex } = useServices();
    const { entries, status } = useStore(contactIndex.store);
    return {
        entries,
        isComplete: status === "complete",
        isError: status === "failed",
        refetch: contactIndex.load,
    };
};

export const useFilteredEntries = (entries, filterText) => {
    const filterEntries = useMemo(() => createEntryFilter(entries), [entries]);
    return useMemo(
        () => filterEntries(filterText),
        [filterEntries, filterText],
    );
};
