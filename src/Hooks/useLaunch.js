import { useEffect, useState } from "react";
import { launchApp } from "../Api/launch";
import { useSessionStore } from "../stores/sessionStore";
import { useServices } from "./useServices";

/** Opens the book once. Returns { isReady, error }. */
export const useLaunch = () => {
    const services = useServices();
    const [state, setState] = useState({ isReady: false, error: null });

    useEffect(() => {
        launchApp(services).then(
            lockStatus => {
                const isUnlocked = !lockStatus.hasPassword;
                useSessionStore.setState({
                    ...lockStatus,
                    isUnlocked,
                    isCovered: false,
                });
                setState({ isReady: true, error: null });
            },
            error => setState({ isReady: false, error }),
        );
    }, [services]);

    return state;
};
