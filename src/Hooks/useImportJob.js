import { runImport } from "../Api/importRun";
import { isImportRunning, useImportStore } from "../stores/importStore";
import { getUserMessage } from "../Utils/errors";
import { useServices } from "./useServices";

const FAILURE_MESSAGE =
    "The contacts imported so far are kept. Check that the phone has free space, then import again to finish.";

const setJob = job => useImportStore.setState({ job });

/** Returns `startImport(request)`, with the `request` of runImport. */
export const useStartImport = () => {
    const services = useServices();
    return async request => {
        if (isImportRunning(useImportStore.getState().job)) {
            return;
        }
        setJob({ progress: 0 });
        try {
            setJob({
                result: await runImport(services, request, progress =>
                    setJob({ progress }),
                ),
            });
        } catch (error) {
            setJob({ errorMessage: getUserMessage(error, FAILURE_MESSAGE) });
        }
    };
};
