import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { askToDiscard } from "../stores/dialogStore";
import { setSuspendedDraft } from "../stores/draftStore";

const useSuspendOnUnmount = (id, draft) => {
    const latestDraft = useRef(null);
    useEffect(() => {
        latestDraft.current = draft;
    });
    useEffect(() => {
        setSuspendedDraft(id, null);
        return () => setSuspendedDraft(id, latestDraft.current);
    }, [id]);
};

/**
 * Protects a screen's `unsavedDraft`, in draftStore's shape, or null. Leaving
 * asks first, and any other unmount, such as the lock's, suspends the draft.
 * After a save, `leaveScreen(navigate)` lifts the guard and then navigates.
 */
export const useDiscardGuard = (id, unsavedDraft) => {
    const navigation = useNavigation();
    const [exit, setExit] = useState(null);
    const guardedDraft = exit ? null : unsavedDraft;
    const leaveScreen = navigate => setExit(current => current ?? { navigate });

    useSuspendOnUnmount(id, guardedDraft);
    usePreventRemove(guardedDraft !== null, async ({ data }) => {
        if (await askToDiscard()) {
            leaveScreen(() => navigation.dispatch(data.action));
        }
    });
    useEffect(() => {
        exit?.navigate();
    }, [exit]);

    return { isLeaving: exit !== null, leaveScreen };
};
