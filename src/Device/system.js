import { AppState } from "react-native";
import "react-native-get-random-values";

export const clock = { now: () => Date.now() };

export const random = {
    getBytes: byteCount =>
        globalThis.crypto.getRandomValues(new Uint8Array(byteCount)),
};

export const appState = {
    subscribe: listener => {
        const subscription = AppState.addEventListener("change", listener);
        return () => subscription.remove();
    },
};
