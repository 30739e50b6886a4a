import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { createDeviceContacts } from "../../dev/standIns/deviceContacts";
import { createMemoryStorage } from "./memoryStorage";

// Stand-ins for the services in src/Services/interfaces.js. Properties beyond
// the interface let a test control and inspect them.

const createFakeClock = (timestamp = "2027-01-15T10:00:00.000Z") => {
    let currentTime = Date.parse(timestamp);
    return {
        now: () => currentTime,
        advance: milliseconds => {
            currentTime += milliseconds;
        },
    };
};

const createRecordingLinks = () => {
    const links = {
        openedUrls: [],
        isRefusing: false,
        open: async url => {
            if (!links.isRefusing) {
                links.openedUrls.push(url);
            }
            return !links.isRefusing;
        },
        openSettings: () => links.open("app-settings:"),
    };
    return links;
};

export const toBytes = content =>
    typeof content === "string"
        ? utf8fromStringLoose(content)
        : new Uint8Array(content);

const createMemoryFiles = () => {
    const copyFile = ({ name }, mimeType) => ({
        name,
        mimeType,
        text: files.cachedTexts.get(name),
    });
    const files = {
        cachedTexts: new Map(),
        sharedFiles: [],
        savedFiles: [],
        isDiskFull: false,
        isSaveCanceled: false,
        pickedFile: null,
        /** Sets the result of `pick`; `content` is a string or bytes. */
        setPickedFile: (name, content) => {
            const bytes = toBytes(content);
            files.pickedFile = { name, size: bytes.length, bytes };
        },
        create: async name => {
            files.cachedTexts.set(name, "");
            return { name };
        },
        append: async ({ name }, text) => {
            if (files.isDiskFull) {
                throw new Error("ENOSPC: no space left on device");
            }
            files.cachedTexts.set(name, files.cachedTexts.get(name) + text);
        },
        share: async (file, mimeType) => {
            files.sharedFiles.push(copyFile(file, mimeType));
        },
        saveAs: async (file, mimeType) => {
            if (!files.isSaveCanceled) {
                files.savedFiles.push(copyFile(file, mimeType));
            }
            return !files.isSaveCanceled;
        },
        pick: async () => files.pickedFile,
        readBytes: async ({ bytes }, offset, length) =>
            bytes.slice(offset, offset + length),
        clearCache: async () => files.cachedTexts.clear(),
    };
    return files;
};

export const createMemoryInstallToken = () => {
    let storedToken = null;
    return {
        read: async () => storedToken,
        write: async token => {
            storedToken = token;
        },
    };
};

const createFakeAppState = () => {
    const listeners = new Set();
    return {
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: state => listeners.forEach(listener => listener(state)),
    };
};

/** What an entry point passes to App, with every service a stand-in. */
export const createPlatformStandIns = overrides => ({
    storage: createMemoryStorage(),
    deviceContacts: createDeviceContacts({
        getRecords: () => [],
        getPermission: () => "granted",
    }),
    links: createRecordingLinks(),
    files: createMemoryFiles(),
    installToken: createMemoryInstallToken(),
    clock: createFakeClock(),
    random: {
        getBytes: byteCount =>
            new Uint8Array(byteCount).map(() => Math.random() * 256),
    },
    appState: createFakeAppState(),
    datePicker: { DateScroller: () => null },
    ...overrides,
});
