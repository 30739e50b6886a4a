import { create } from "zustand";

/** `request` is the open question or notice: { dialogProps, resolve }. */
export const useDialogStore = create(() => ({ request: null }));

export const closeDialog = (isConfirmed = false) => {
    const { request } = useDialogStore.getState();
    useDialogStore.setState({ request: null });
    request?.resolve(isConfirmed);
};

/** Shows a Dialog with `dialogProps`. Resolves with whether it was confirmed. */
export const askConfirmation = dialogProps => {
    closeDialog();
    return new Promise(resolve =>
        useDialogStore.setState({ request: { dialogProps, resolve } }),
    );
};

export const askToDelete = (title, message) =>
    askConfirmation({
        title,
        message,
        confirmLabel: "Delete",
        isDestructive: true,
    });

export const askToDiscard = () =>
    askConfirmation({
        title: "Discard changes?",
        message: "What you changed has not been saved.",
        cancelLabel: "Keep editing",
        confirmLabel: "Discard",
        isDestructive: true,
    });

export const showNotice = (title, message) =>
    askConfirmation({ title, message, cancelLabel: null, confirmLabel: "OK" });
