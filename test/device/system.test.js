import { nativeLinking } from "./native/system";

import { readFileSync } from "node:fs";
import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { BACKGROUND_LOCK_TIMEOUT_MS } from "../../src/Config/limits";
import { links } from "../../src/Device/links";
import { appState, clock, random } from "../../src/Device/system";
import {
    buildCallUrl,
    buildMailUrl,
    buildMapUrl,
    buildTextMessageUrl,
    buildWebUrl,
} from "../../src/Rules/links/urls";

describe("links", () => {
    beforeEach(() =>
        Object.assign(nativeLinking, {
            openedUrls: [],
            hasHandler: true,
            isFailing: false,
        }),
    );

    test.each([
        buildCallUrl("555 0143"),
        buildTextMessageUrl(["555 0143"], Platform.OS),
        buildMailUrl("a@example.org"),
        buildMapUrl("1 Elm Road", Platform.OS),
        buildWebUrl("example.org"),
        buildWebUrl("HTTP://example.org"),
    ])("the native project declares the scheme of %s", async url => {
        expect(await links.open(url)).toBe(true);
        expect(nativeLinking.openedUrls).toEqual([url]);
    });

    test("open is false without a handler", async () => {
        nativeLinking.hasHandler = false;
        expect(await links.open("tel:1")).toBe(false);
    });

    test("open is false for an undeclared scheme", async () => {
        expect(await links.open("ftp://example.org")).toBe(false);
    });

    test("open is false when openURL rejects", async () => {
        nativeLinking.isFailing = true;
        expect(await links.open("tel:1")).toBe(false);
    });

    test.each([true, false])(
        "openSettings reports success as %s",
        async isOpened => {
            nativeLinking.isFailing = !isOpened;
            expect(await links.openSettings()).toBe(isOpened);
        },
    );
});

test("appState reports changes until unsubscribed", () => {
    const listener = jest.fn();
    const emitState = state =>
        DeviceEventEmitter.emit("appStateDidChange", { app_state: state });
    const unsubscribe = appState.subscribe(listener);
    emitState("background");
    unsubscribe();
    emitState("active");
    expect(listener.mock.calls).toEqual([["background"]]);
});

test("random bytes come from the native generator", () => {
    const bytes = random.getBytes(16);
    const { value: base64 } =
        NativeModules.RNGetRandomValues.getRandomBase64.mock.results[0];
    expect(Buffer.from(bytes).toString("base64")).toBe(base64);
});

test("the clock is the system time", () => {
    jest.spyOn(Date, "now").mockReturnValueOnce(42);
    expect(clock.now()).toBe(42);
});

test("the iOS scene delegate uses the app's lock timeout", () => {
    expect(readFileSync("ios/Kithfolio/AppDelegate.swift", "utf8")).toContain(
        `lockTimeout: TimeInterval = ${BACKGROUND_LOCK_TIMEOUT_MS / 1000}\n`,
    );
});
