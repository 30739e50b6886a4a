import { create } from "zustand";

/** `suspendedDrafts` holds the forms that the lock closed, by contact id. */
export const useDraftStore = create(() => ({ suspendedDrafts: {} }));

/** A null `draft` forgets the contact's suspended form. */
export const setSuspendedDraft = (contactId, draft) =>
    useDraftStore.setState(state => {
        const suspendedDrafts = {
            ...state.suspendedDrafts,
            [contactId]: draft,
        };
        if (draft === null) {
            delete suspendedDrafts[contactId];
        }
        return { suspendedDrafts };
    });
