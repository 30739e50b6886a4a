import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { summarizeContacts } from "../Api/listSummary";
import { readExtendedEntries, readListView } from "../Api/listView";
import { isDefaultSort } from "../Rules/list/sortOrder";
import { findMatchedLine } from "../Rules/search/extendedSearch";
import { useListStore } from "../stores/listStore";
import { queryKeys } from "./queryKeys";
import { useBookQuery } from "./useBookQuery";
import { useContactIndex, useFilteredEntries } from "./useContactIndex";
import { useListCriteria } from "./useListCriteria";

const NO_ENTRIES = [];

const readExtendedView = async (services, criteria) => {
    const view = await readListView(services, criteria);
    return criteria.isSearchExtended
        ? {
              ...view,
              extendedEntries: await readExtendedEntries(
                  services,
                  view.entries,
              ),
          }
        : view;
};

/** The list before its text filter. The default view is the index itself. */
const useListView = criteria => {
    const index = useContactIndex();
    const isDefaultView =
        criteria.groupId === null &&
        criteria.conditions.length === 0 &&
        isDefaultSort(criteria.sort) &&
        !criteria.isSearchExtended;
    const query = useBookQuery(
        queryKeys.listView(criteria),
        services =>
            isDefaultView ? null : readExtendedView(services, criteria),
        { placeholderData: keepPreviousData },
    );
    const indexView = { entries: index.entries, isAlphabetical: true };

    if (isDefaultView) {
        return { ...indexView, isComplete: index.isComplete, source: index };
    }
    return {
        ...(query.data ?? indexView),
        isComplete: query.isSuccess && !query.isFetching,
        source: query,
    };
};

/**
 * What the contact list shows. Until `isComplete`, `entries` may be partial or
 * left from the previous criteria. `source` is the query behind it, and `key`
 * changes with the filter text and the criteria.
 */
export const useListedContacts = () => {
    const filterText = useListStore(state => state.filterText);
    const isSearchExtended = useListStore(state => state.isSearchExtended);
    const criteria = useListCriteria();
    const view = useListView({ ...criteria, isSearchExtended });

    const matches = useFilteredEntries(view.entries, filterText);
    const extendedMatches = useFilteredEntries(
        view.extendedEntries ?? NO_ENTRIES,
        filterText,
    );
    const entries = useMemo(() => {
        if (extendedMatches.length === 0) {
            return matches;
        }
        const matchedIds = new Set(matches.map(entry => entry.id));
        return matches.concat(
            extendedMatches.filter(entry => !matchedIds.has(entry.id)),
        );
    }, [matches, extendedMatches]);

    return {
        entries,
        key: JSON.stringify([filterText, criteria]),
        isComplete: view.isComplete,
        isAlphabetical: view.isAlphabetical,
        source: view.source,
        getNote: entry =>
            entry.extendedText === undefined
                ? view.getNote?.(entry)
                : findMatchedLine(entry, filterText),
    };
};

export const useListSummary = ({ entries, key, isComplete }) =>
    useBookQuery(
        queryKeys.listSummary([key, isComplete, entries.length]),
        services => summarizeContacts(services, entries),
        { enabled: isComplete },
    );
