import path from "node:path";
import { NativeModules, Platform } from "react-native";

// Stands in for react-native-fs, react-native-share and the document picker.

const isAndroid = Platform.OS === "android";
const CANCELLATION = { code: "OPERATION_CANCELED" };

export const nativeFiles = {};

export const resetNativeFiles = () =>
    Object.assign(nativeFiles, {
        contentsByPath: new Map(),
        directories: new Set(),
        // The user's choice in the picker: { name, size, content }, or null.
        document: null,
        isCanceled: false,
        isProviderFailing: false,
        shared: null,
        savedText: null,
    });
resetNativeFiles();

const toPath = url => decodeURI(url.replace("file://", ""));

const readContent = filePath => {
    if (!nativeFiles.contentsByPath.has(filePath)) {
        throw new Error(`ENOENT: ${filePath}`);
    }
    return nativeFiles.contentsByPath.get(filePath);
};

const writeContent = (filePath, content) => {
    if (!nativeFiles.directories.has(path.posix.dirname(filePath))) {
        throw new Error(`ENOENT: parent of ${filePath}`);
    }
    nativeFiles.contentsByPath.set(filePath, content);
};

const hasEntry = entryPath =>
    nativeFiles.contentsByPath.has(entryPath) ||
    nativeFiles.directories.has(entryPath);

NativeModules.ReactNativeFs = {
    getConstants: () => ({
        CachesDirectoryPath: "/app data/cache",
        DocumentDirectoryPath: "/app data/files",
    }),
    addListener: () => {},
    removeListeners: () => {},
    exists: async entryPath => hasEntry(entryPath),
    mkdir: async directory => nativeFiles.directories.add(directory),
    stat: async filePath => ({ size: readContent(filePath).length }),
    readFile: async filePath => readContent(filePath).toString("base64"),
    read: async (filePath, length, position) =>
        readContent(filePath)
            .subarray(position, position + length)
            .toString("base64"),
    writeFile: async (filePath, base64) =>
        writeContent(filePath, Buffer.from(base64, "base64")),
    appendFile: async (filePath, base64) =>
        writeContent(
            filePath,
            Buffer.concat([
                readContent(filePath),
                Buffer.from(base64, "base64"),
            ]),
        ),
    moveFile: async (from, to) => {
        if (!isAndroid && hasEntry(to)) {
            throw new Error(`${to} already exists`);
        }
        writeContent(to, readContent(from));
        nativeFiles.contentsByPath.delete(from);
    },
    unlink: async entryPath => {
        if (!hasEntry(entryPath)) {
            throw new Error(`ENOENT: ${entryPath}`);
        }
        nativeFiles.directories.delete(entryPath);
        [...nativeFiles.contentsByPath.keys()]
            .filter(filePath => `${filePath}/`.startsWith(`${entryPath}/`))
            .forEach(filePath => nativeFiles.contentsByPath.delete(filePath));
    },
};

NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: async ({ url, urls = [url], type, showAppsToView }) => {
        if (!urls[0].startsWith("file:///app%20data/cache/")) {
            throw new Error("Failed to find configured root");
        }
        nativeFiles.shared = {
            // Android reads this option only together with `url`.
            showAppsToView: (url || !isAndroid) && showAppsToView,
            type,
            text: readContent(toPath(urls[0])).toString(),
        };
        return { success: !nativeFiles.isCanceled, message: "" };
    },
};

const throwIfCanceled = () => {
    if (nativeFiles.isCanceled) {
        throw CANCELLATION;
    }
};

let androidSaveOptions;

NativeModules.RNDocumentPicker = {
    pick: async () => {
        throwIfCanceled();
        const { name, size } = nativeFiles.document;
        return [
            {
                uri: "content://document/1",
                name,
                size,
                type: null,
                nativeType: null,
            },
        ];
    },
    keepLocalCopy: async ({ files: [{ fileName }] }) => {
        if (nativeFiles.isProviderFailing) {
            return [{ status: "error", copyError: "provider is offline" }];
        }
        const copyPath = `/app data/cache/6f1c/${fileName}`;
        nativeFiles.contentsByPath.set(
            copyPath,
            Buffer.from(nativeFiles.document.content),
        );
        return [
            { status: "success", localUri: `file://${encodeURI(copyPath)}` },
        ];
    },
    saveDocument: async options => {
        throwIfCanceled();
        androidSaveOptions = options;
        return { uri: "content://document/2" };
    },
    writeDocuments: async options => {
        throwIfCanceled();
        if (nativeFiles.isProviderFailing) {
            return [{ error: "no space left" }];
        }
        const sourcePath = toPath(
            (isAndroid ? androidSaveOptions : options).sourceUris[0],
        );
        nativeFiles.savedText = readContent(sourcePath).toString();
        if (!isAndroid && !options.copy) {
            nativeFiles.contentsByPath.delete(sourcePath);
        }
        return [{ error: null }];
    },
};
