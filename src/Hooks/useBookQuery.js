import { useQuery } from "@tanstack/react-query";
import { useServices } from "./useServices";

/** Reads with `read(services)`, and again after every change to the book. */
export const useBookQuery = (queryKey, read, queryOptions) => {
    const services = useServices();
    return useQuery({
        queryKey,
        queryFn: () => read(services),
        ...queryOptions,
    });
};
