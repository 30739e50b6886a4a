import { usePreviewStore } from "../previewStore";

window.openedLinks = [];

const openLink = async url => {
    if (usePreviewStore.getState().refusesLinks) {
        return false;
    }
    window.openedLinks.push(url);
    usePreviewStore.setState({ openedLinks: [...window.openedLinks] });
    return true;
};

export const links = {
    open: openLink,
    openSettings: () => openLink("app-settings:"),
};

export const installToken = {
    read: async () => localStorage.getItem("installToken"),
    write: async token => localStorage.setItem("installToken", token),
};

export const clock = { now: () => Date.now() };

export const random = {
    getBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
};

/** A hidden tab stands for the app in the background. */
export const appState = {
    subscribe: listener => {
        const handleChange = () =>
            listener(
                document.visibilityState === "hidden" ? "background" : "active",
            );
        document.addEventListener("visibilitychange", handleChange);
        return () =>
            document.removeEventListener("visibilitychange", handleChange);
    },
};
