import { useSyncExternalStore } from "react";
import { toCalendarDay } from "../Rules/values/date";
import { useServices } from "./useServices";

/** The local calendar day, refreshed when the app returns to the foreground. */
export const useToday = () => {
    const { appState, clock } = useServices();
    return useSyncExternalStore(appState.subscribe, () =>
        toCalendarDay(clock.now()),
    );
};
