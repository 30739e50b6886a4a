import { PermissionsAndroid, Platform } from "react-native";
import Contacts from "react-native-contacts";

// Contacts.requestPermission never settles on Android.
const androidPermission = {
    requestPermission: async () => {
        const { PERMISSIONS, RESULTS } = PermissionsAndroid;
        const result = await PermissionsAndroid.request(
            PERMISSIONS.READ_CONTACTS,
        );
        return result === RESULTS.NEVER_ASK_AGAIN ? "blocked" : result;
    },
    checkPermission: async () => {
        const { READ_CONTACTS } = PermissionsAndroid.PERMISSIONS;
        return (await PermissionsAndroid.check(READ_CONTACTS))
            ? "granted"
            : "denied";
    },
};

// iOS prompts only once, so its "denied" can change only in the settings.
const IOS_PERMISSIONS = {
    authorized: "granted",
    limited: "limited",
    denied: "blocked",
};

const requestIosPermission = async () =>
    IOS_PERMISSIONS[await Contacts.requestPermission()] ?? "denied";

// Contacts.checkPermission never settles under limited access on iOS 18.
const iosPermission = {
    requestPermission: requestIosPermission,
    checkPermission: requestIosPermission,
};

const permission =
    Platform.OS === "android" ? androidPermission : iosPermission;

export const deviceContacts = {
    ...permission,
    getAll: async () => {
        // Fetching without permission crashes Android, beyond any catch.
        const status = await permission.checkPermission();
        if (status !== "granted" && status !== "limited") {
            throw new Error(`Contacts permission is "${status}"`);
        }
        return Contacts.getAllWithoutPhotos();
    },
};
