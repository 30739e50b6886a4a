import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { askToDiscard } from "../stores/dialogStore";

/**
 * Asks before a screen with unsaved changes is left, by any means.
 * After a save, `leaveScreen(navigate)` lifts the guard and then navigates.
 */
export const useDiscardGuard = hasChanges => {
    const navigation = useNavigation();
    const [exit, setExit] = useState(null);
    const leaveScreen = navigate => setExit(current => current ?? { navigate });

    usePreventRemove(hasChanges && !exit, async ({ data }) => {
        if (await askToDiscard()) {
            leaveScreen(() => navigation.dispatch(data.action));
        }
    });
    useEffect(() => {
        exit?.navigate();
    }, [exit]);

    return {
        isLeaving: exit !== null,
        leaveScreen,
    };
};
