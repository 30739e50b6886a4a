import {
    countFieldValues,
    createDefinition,
    deleteDefinition,
    listDefinitions,
    reorderDefinitions,
    updateDefinition,
} from "../Api/fields";
import { readDistinctValues } from "../Api/listSummary";
import { queryKeys } from "./queryKeys";
import { useAction } from "./useAction";
import { useBookQuery } from "./useBookQuery";

export const useDefinitions = () =>
    useBookQuery(queryKeys.definitions(), listDefinitions);

export const useDistinctValues = (definitionId, enabled) =>
    useBookQuery(
        queryKeys.distinctValues(definitionId),
        services => readDistinctValues(services, definitionId),
        { enabled },
    );

export const useValueCount = definitionId =>
    useBookQuery(queryKeys.valueCount(definitionId), services =>
        definitionId ? countFieldValues(services, definitionId) : 0,
    );

export const useCountValues = () => useAction(countFieldValues);

/** Creates the definition, or updates it if it has an `id`. */
export const useSaveDefinition = () =>
    useAction(
        (services, definition) =>
            definition.id
                ? updateDefinition(services, definition)
                : createDefinition(services, definition),
        { isErrorInline: true },
    );

export const useReorderDefinitions = () => useAction(reorderDefinitions);

export const useDeleteDefinition = () => useAction(deleteDefinition);
