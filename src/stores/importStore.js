import { create } from "zustand";

/**
 * `job` is null, { progress } while an import runs, then { result } or
 * { errorMessage }. It lives here so that an import outlives its screen.
 */
export const useImportStore = create(() => ({ job: null }));

export const isImportRunning = job => job?.progress !== undefined;

export const clearFinishedImport = () =>
    useImportStore.setState(({ job }) => ({
        job: isImportRunning(job) ? job : null,
    }));
