import { useCallback, useEffect, useState } from "react";
import { planImport } from "../Api/importPlan";
import { hasContactsAccess, readDeviceSource } from "../Api/importSources";
import { useServices } from "./useServices";
import { useTask } from "./useTask";

/** Asks once, and checks again without asking on each return from the settings. */
const useContactsPermission = () => {
    const { deviceContacts, appState } = useServices();
    // An object, so that a repeated "limited" reloads the shared contacts.
    const [answer, setAnswer] = useState(null);

    useEffect(() => {
        deviceContacts.requestPermission().then(
            permission => setAnswer({ permission }),
            () => setAnswer({ permission: "denied" }),
        );
    }, [deviceContacts]);

    const canChange = answer !== null && answer.permission !== "granted";
    useEffect(() => {
        const handleAppState = async state => {
            if (state === "active") {
                setAnswer({
                    permission: await deviceContacts.checkPermission(),
                });
            }
        };
        return canChange ? appState.subscribe(handleAppState) : undefined;
    }, [canChange, appState, deviceContacts]);

    return answer;
};

/** Returns { permission, isDenied, planning }; `planning.data` is the plan. */
export const useDeviceImport = () => {
    const services = useServices();
    const answer = useContactsPermission();
    const planning = useTask(
        useCallback(
            async onProgress =>
                hasContactsAccess(answer?.permission)
                    ? planImport(
                          services,
                          await readDeviceSource(services),
                          onProgress,
                      )
                    : undefined,
            [services, answer],
        ),
    );
    return {
        permission: answer?.permission,
        isDenied: answer !== null && !hasContactsAccess(answer.permission),
        planning,
    };
};
