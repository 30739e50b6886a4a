import { create } from "zustand";

/**
 * `suspendedDrafts` holds the unsaved work of screens that the lock closed, by
 * the id of what was being edited: { title, routeName, routeParams, state }.
 */
export const useDraftStore = create(() => ({ suspendedDrafts: {} }));

export const getSuspendedState = id =>
    useDraftStore.getState().suspendedDrafts[id]?.state;

/** A null `draft` forgets the suspended work. */
export const setSuspendedDraft = (id, draft) =>
    useDraftStore.setState(state => {
        const suspendedDrafts = { ...state.suspendedDrafts, [id]: draft };
        if (draft === null) {
            delete suspendedDrafts[id];
        }
        return { suspendedDrafts };
    });
