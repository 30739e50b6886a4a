import { createStore } from "zustand/vanilla";
import { patchEntries } from "../Rules/search/patchEntries";
import { toIndexEntry } from "../Rules/search/summary";
import { createTaskQueue } from "../Utils/scheduling";
import { readRowPages } from "./reader";

const FIRST_PAGE_SIZE = 50;
// Above this, one patch would block the screen; a reload works in pages.
const MAX_PATCH_ROW_COUNT = 2000;

/**
 * The in-memory list of every contact's index entry, in alphabetical order.
 * `store` holds { entries, status }: "idle", "loading", "complete" or "failed".
 */
export const createContactIndex = storage => {
    const store = createStore(() => ({ entries: [], status: "idle" }));
    const enqueue = createTaskQueue();

    const readEntries = async () => {
        const firstRows = await storage.list("summaries", {
            limit: FIRST_PAGE_SIZE,
        });
        const entries = firstRows.map(toIndexEntry);
        if (firstRows.length < FIRST_PAGE_SIZE) {
            return entries;
        }
        if (store.getState().status === "loading") {
            store.setState({ entries: [...entries] });
        }
        const after = firstRows[firstRows.length - 1].id;
        for await (const rows of readRowPages(storage, "summaries", {
            after,
        })) {
            rows.forEach(row => entries.push(toIndexEntry(row)));
        }
        return entries;
    };

    /** Never rejects: a read error becomes the "failed" status. */
    const load = () => {
        if (store.getState().status !== "complete") {
            store.setState({ status: "loading" });
        }
        return enqueue(async () => {
            try {
                const entries = await readEntries();
                store.setState({ entries, status: "complete" });
            } catch {
                store.setState({ entries: [], status: "failed" });
            }
        });
    };

    /** Applies a committed difference of the summaries collection. */
    const patch = ({ previousRows, savedRows }) => {
        if (previousRows.length + savedRows.length > MAX_PATCH_ROW_COUNT) {
            return load();
        }
        return enqueue(() =>
            store.setState(({ entries }) => ({
                entries: patchEntries(
                    entries,
                    previousRows.map(toIndexEntry),
                    savedRows.map(toIndexEntry),
                ),
            })),
        );
    };

    /** Resolves with all entries, loading them first if necessary. */
    const getEntries = () => {
        if (["idle", "failed"].includes(store.getState().status)) {
            load();
        }
        return enqueue(() => {
            const { entries, status } = store.getState();
            if (status !== "complete") {
                throw new Error(`Contact index status is "${status}"`);
            }
            return entries;
        });
    };

    return { store, load, patch, getEntries };
};
