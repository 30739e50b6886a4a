import { nativeContacts } from "./native/contacts";

import { Platform } from "react-native";
import { deviceContacts } from "../../src/Device/deviceContacts";

// [native answer, result of a request, result of a check]
const PERMISSION_CASES = Platform.select({
    android: [
        ["granted", "granted", "granted"],
        ["denied", "denied", "denied"],
        ["never_ask_again", "blocked", "denied"],
    ],
    ios: [
        ["authorized", "granted", "granted"],
        ["limited", "limited", "limited"],
        ["denied", "blocked", "blocked"],
        ["undefined", "denied", "denied"],
    ],
});

describe.each(PERMISSION_CASES)(
    "the native answer %s",
    (answer, requested, checked) => {
        beforeEach(() => {
            nativeContacts.answer = answer;
        });

        test(`is requested as ${requested}`, async () => {
            expect(await deviceContacts.requestPermission()).toBe(requested);
        });

        test(`is checked as ${checked}`, async () => {
            expect(await deviceContacts.checkPermission()).toBe(checked);
        });
    },
);

test("getAll returns the records once access is granted", async () => {
    const records = [{ recordID: "1", givenName: "Mara", familyName: null }];
    Object.assign(nativeContacts, { answer: PERMISSION_CASES[0][0], records });
    expect(await deviceContacts.getAll()).toEqual(records);
});

test("getAll without access rejects before it reaches native code", async () => {
    nativeContacts.answer = "denied";
    await expect(deviceContacts.getAll()).rejects.toThrow(
        "Contacts permission",
    );
    expect(nativeContacts.hasCrashed).toBe(false);
});
