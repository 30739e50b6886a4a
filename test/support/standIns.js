// Stand-ins for the services in src/Services/interfaces.js. Properties beyond
// the interface let a test control and inspect them.

export const createFakeClock = (timestamp = "2027-01-15T10:00:00.000Z") => {
    let currentTime = Date.parse(timestamp);
    return {
        now: () => currentTime,
        advance: milliseconds => {
            currentTime += milliseconds;
        },
    };
};

export const createRecordingLinks = () => {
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

export const createMemoryFiles = () => {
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
            const bytes = new Uint8Array(Buffer.from(content));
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

export const createFakeAppState = () => {
    const listeners = new Set();
    return {
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        emit: state => listeners.forEach(listener => listener(state)),
    };
};
