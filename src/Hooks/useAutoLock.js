import { useEffect } from "react";
import { discardUndo } from "../Api/changes";
import { shouldLockOnReturn } from "../Rules/lock/lock";
import { closeDialog } from "../stores/dialogStore";
import { useSessionStore } from "../stores/sessionStore";
import { useServices } from "./useServices";

/** Covers the app while it is not active, and locks it after a long absence. */
export const useAutoLock = () => {
    const services = useServices();

    useEffect(() => {
        const { appState, clock } = services;
        // A timestamp, because timers stop in the background.
        let backgroundedAt = null;

        return appState.subscribe(state => {
            const { hasPassword } = useSessionStore.getState();
            if (state === "background") {
                backgroundedAt ??= clock.now();
            }
            if (state === "active" && backgroundedAt !== null) {
                if (
                    hasPassword &&
                    shouldLockOnReturn(backgroundedAt, clock.now())
                ) {
                    useSessionStore.setState({ isUnlocked: false });
                    closeDialog();
                    discardUndo(services);
                }
                backgroundedAt = null;
            }
            useSessionStore.setState({
                isCovered: hasPassword && state !== "active",
            });
        });
    }, [services]);
};
