import { QueryClient } from "@tanstack/react-query";

/**
 * Local data goes stale only when the app changes it, so queries refetch on
 * each change and never otherwise. Unobserved results are dropped at once: a
 * screen never opens on old data, and large results do not pile up.
 */
export const createQueryClient = ({ changeStore }) => {
    const localOptions = { networkMode: "always", retry: false, gcTime: 0 };
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: {
                ...localOptions,
                staleTime: Infinity,
                structuralSharing: false,
            },
            mutations: localOptions,
        },
    });
    changeStore.subscribe(async (state, previousState) => {
        if (state.revision !== previousState.revision) {
            // Invalidation alone would keep a first fetch that is under way.
            await queryClient.cancelQueries();
            await queryClient.invalidateQueries();
        }
    });
    return queryClient;
};
