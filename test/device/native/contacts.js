import { NativeModules, Platform } from "react-native";

const isAndroid = Platform.OS === "android";
const neverSettle = () => new Promise(() => {});

/** `answer` is in the platform's own terms, such as "never_ask_again". */
export const nativeContacts = {
    answer: "denied",
    records: [],
    hasCrashed: false,
};

const hasAccess = () =>
    ["granted", "authorized", "limited"].includes(nativeContacts.answer);

NativeModules.PermissionsAndroid = {
    requestPermission: async () => nativeContacts.answer,
    checkPermission: async () => hasAccess(),
};

NativeModules.Contacts = {
    requestPermission: async () =>
        isAndroid ? neverSettle() : nativeContacts.answer,
    checkPermission: async () =>
        nativeContacts.answer === "limited"
            ? neverSettle()
            : nativeContacts.answer,
    getAllWithoutPhotos: async () => {
        if (hasAccess()) {
            return nativeContacts.records;
        }
        nativeContacts.hasCrashed = isAndroid;
        throw new Error("denied");
    },
};
