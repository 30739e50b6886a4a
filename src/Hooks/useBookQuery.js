import { useQuery } from "@tanstack/react-query";
import { useServices } from "./useServices";

/** Stops a superseded read at its next page, so that long reads do not pile up. */
const makeAbortable = (services, signal) => ({
    ...services,
    storage: {
        ...services.storage,
        list: async (collection, options) => {
            if (signal.aborted) {
                throw new Error(`Read of "${collection}" was aborted`);
            }
            return services.storage.list(collection, options);
        },
    },
});

/** Reads with `read(services)`, and again after every change to the book. */
export const useBookQuery = (queryKey, read, queryOptions) => {
    const services = useServices();
    return useQuery({
        queryKey,
        queryFn: ({ signal }) => read(makeAbortable(services, signal)),
        ...queryOptions,
    });
};
