import { create } from "zustand";

const parameters = new URLSearchParams(location.search);

/** The simulated phone's state. It starts from the page's query parameters. */
export const usePreviewStore = create(() => ({
    deviceCount: Number(parameters.get("device") ?? 40),
    permission: parameters.get("permission") ?? "granted",
    bookSize: Number(parameters.get("book")),
    bookSeed: Number(parameters.get("seed")) || undefined,
    refusesLinks: parameters.get("links") === "refuse",
    openedLinks: [],
}));
