import * as fs from "@dr.pogodin/react-native-fs";
import { fromBase64 } from "@exodus/bytes/base64.js";
import {
    errorCodes,
    keepLocalCopy,
    pick,
    saveDocuments,
} from "@react-native-documents/picker";
import Share from "react-native-share";

// react-native-share can share only from the cache directory.
const DIRECTORY = `${fs.CachesDirectoryPath}/kithfolio`;
// A fixed name, because the picker returns its copy's path percent-encoded.
const PICKED_FILE_NAME = "picked";

const toFileUrl = ({ path }) => `file://${encodeURI(path)}`;

const deleteIfPresent = async path => {
    if (await fs.exists(path)) {
        await fs.unlink(path);
    }
};

/** The picker reports cancellation as an error; this resolves with no results. */
const ignoreCancellation = error => {
    if (error.code !== errorCodes.OPERATION_CANCELED) {
        throw error;
    }
    return [];
};

/** Copies a picked document into DIRECTORY, where clearCache finds it. */
const copyToCache = async uri => {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: PICKED_FILE_NAME }],
        destination: "cachesDirectory",
    });
    if (copy.status !== "success") {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    const path = `${DIRECTORY}/${PICKED_FILE_NAME}`;
    await fs.mkdir(DIRECTORY);
    await deleteIfPresent(path);
    await fs.moveFile(decodeURI(copy.localUri), path);
    return path;
};

export const files = {
    create: async name => {
        const path = `${DIRECTORY}/${name}`;
        await fs.mkdir(DIRECTORY);
        // Android's write mode does not always truncate an existing file.
        await deleteIfPresent(path);
        await fs.writeFile(path, "", "utf8");
        return { name, path };
    },

    append: ({ path }, text) => fs.appendFile(path, text, "utf8"),

    share: async (file, mimeType) => {
        await Share.open({
            url: toFileUrl(file),
            type: mimeType,
            failOnCancel: false,
            // Android calendars view these files but are not share targets.
            ...(mimeType === "text/calendar" && { showAppsToView: true }),
        });
    },

    saveAs: async (file, mimeType) => {
        const [result] = await saveDocuments({
            sourceUris: [toFileUrl(file)],
            fileName: file.name,
            mimeType,
            copy: true,
        }).catch(ignoreCancellation);
        // Android resolves even when the write failed.
        if (result?.error) {
            throw new Error(`saveDocuments failed: ${result.error}`);
        }
        return result !== undefined;
    },

    pick: async (maxSize = Infinity) => {
        // Every type is allowed: providers disagree on those of .vcf and .csv.
        const [document] = await pick().catch(ignoreCancellation);
        if (!document) {
            return null;
        }
        const name = document.name ?? "Chosen file";
        if (document.size > maxSize) {
            return { name, size: document.size };
        }
        // A provider may report no size, so the copy is measured.
        const path = await copyToCache(document.uri);
        const { size } = await fs.stat(path);
        return { name, path, size };
    },

    readBytes: async ({ path }, offset, length) =>
        fromBase64(await fs.read(path, length, offset, "base64")),

    clearCache: () => deleteIfPresent(DIRECTORY),
};
