import { create } from "zustand";

/** `hasPassword` and `lockedUntil` mirror the stored settings. */
export const useSessionStore = create(() => ({
    isUnlocked: false,
    isCovered: false,
    hasPassword: false,
    lockedUntil: null,
}));
