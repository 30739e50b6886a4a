import { readAgenda } from "../Api/agenda";
import { queryKeys } from "./queryKeys";
import { useBookQuery } from "./useBookQuery";

export const useAgenda = criteria =>
    useBookQuery(queryKeys.agenda(criteria), services =>
        readAgenda(services, criteria),
    );
