import {
    findDuplicates,
    markDistinct,
    mergeDuplicates,
} from "../Api/duplicates";
import { queryKeys } from "./queryKeys";
import { useAction } from "./useAction";
import { useBookQuery } from "./useBookQuery";

export const useDuplicates = (enabled = true) =>
    useBookQuery(queryKeys.duplicates(), findDuplicates, { enabled });

export const useMarkDistinct = () => useAction(markDistinct);

export const useMergeDuplicates = () => useAction(mergeDuplicates);
