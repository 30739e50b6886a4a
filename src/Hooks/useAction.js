import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { showNotice } from "../stores/dialogStore";
import { getUserMessage } from "../Utils/errors";
import { useServices } from "./useServices";

const SAVE_FAILURE = {
    title: "Could not save",
    message:
        "Nothing was changed. Check that the phone has free space, then try again.",
};

/**
 * Wraps the Api function `action(services, input, onProgress)`.
 *
 * `run(input, onSuccess)` ignores a call while another is pending, so a double
 * tap acts once. `onSuccess` is skipped if the caller has unmounted, so nothing
 * opens above the lock screen. A failure opens a notice, unless `isErrorInline`
 * says that the caller shows `errorMessage` itself, as a dialog must.
 */
export const useAction = (
    action,
    { failure = SAVE_FAILURE, isErrorInline } = {},
) => {
    const services = useServices();
    const isRunning = useRef(false);
    const [progress, setProgress] = useState(0);
    const mutation = useMutation({
        mutationFn: input => action(services, input, setProgress),
        onError: error => {
            if (!isErrorInline) {
                showNotice(
                    failure.title,
                    getUserMessage(error, failure.message),
                );
            }
        },
        onSettled: () => {
            isRunning.current = false;
        },
    });

    return {
        run: (input, onSuccess) => {
            if (!isRunning.current) {
                isRunning.current = true;
                setProgress(0);
                mutation.mutate(input, {
                    onSuccess: result => onSuccess?.(result),
                });
            }
        },
        isPending: mutation.isPending,
        progress,
        errorMessage: mutation.isError
            ? getUserMessage(mutation.error, failure.message)
            : undefined,
        clearError: () => mutation.isError && mutation.reset(),
    };
};
