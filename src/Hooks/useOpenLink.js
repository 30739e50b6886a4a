import { showNotice } from "../stores/dialogStore";
import { useServices } from "./useServices";

const reportIfRefused = isOpened => {
    if (!isOpened) {
        showNotice("No app can open this.");
    }
};

/** Returns `openLink(url)`. A null `url` is one that must not be opened. */
export const useOpenLink = () => {
    const { links } = useServices();
    return async url =>
        reportIfRefused(url !== null && (await links.open(url)));
};

export const useOpenSettings = () => {
    const { links } = useServices();
    return async () => reportIfRefused(await links.openSettings());
};
