import { randomBytes } from "node:crypto";
import { readFileSync } from "node:fs";
import { NativeModules, Platform } from "react-native";

// React Native's preset replaces these modules; the adapters need the real ones.
jest.unmock("react-native/Libraries/Linking/Linking");
jest.unmock("react-native/Libraries/AppState/AppState");

const isAndroid = Platform.OS === "android";

export const nativeLinking = {
    openedUrls: [],
    hasHandler: true,
    isFailing: false,
};

const isSchemeDeclared = url => {
    const [scheme] = url.split(":");
    return isAndroid
        ? readFileSync(
              "android/app/src/main/AndroidManifest.xml",
              "utf8",
          ).includes(`android:scheme="${scheme}"`)
        : readFileSync("ios/Kithfolio/Info.plist", "utf8").includes(
              `<string>${scheme}</string>`,
          );
};

const openUrl = async url => {
    if (nativeLinking.isFailing) {
        throw new Error(`Unable to open URL: ${url}`);
    }
    nativeLinking.openedUrls.push(url);
};

const EVENT_EMITTER_METHODS = {
    addListener: () => {},
    removeListeners: () => {},
};

NativeModules[isAndroid ? "IntentAndroid" : "LinkingManager"] = {
    ...EVENT_EMITTER_METHODS,
    canOpenURL: async url => {
        if (!isAndroid && !isSchemeDeclared(url)) {
            throw new Error("Add the scheme to LSApplicationQueriesSchemes");
        }
        return isSchemeDeclared(url) && nativeLinking.hasHandler;
    },
    openURL: openUrl,
    openSettings: () => openUrl("settings"),
};

NativeModules.AppState = {
    ...EVENT_EMITTER_METHODS,
    getConstants: () => ({ initialAppState: "active" }),
    getCurrentAppState: () => {},
};

NativeModules.RNGetRandomValues = {
    getRandomBase64: jest.fn(byteCount =>
        randomBytes(byteCount).toString("base64"),
    ),
};
// Hermes has no crypto object, so the library's polyfill must supply it.
Object.defineProperty(globalThis, "crypto", {
    value: undefined,
    writable: true,
});
globalThis.nativeCallSyncHook = () => {};
