import { TextDecoder } from "@exodus/bytes/encoding.js";
import { sha256 } from "js-sha256";
import { UserFacingError } from "../../Utils/errors";
import { BACKUP_VERSION, isBackupText } from "./backupFormat";

const FOREIGN_MESSAGE =
    "This is not a Kithfolio backup. For a vCard or CSV file, use Import.";
const NEWER_MESSAGE =
    "This backup was made by a newer version of Kithfolio. Update the app to restore it.";
const TRUNCATED_MESSAGE =
    "This backup is cut off: its end is missing. Copy the file again.";

export const createAlteredError = () =>
    new UserFacingError(
        "This backup was altered or damaged after it was saved.",
    );

const parseJsonObject = line => {
    try {
        return JSON.parse(line) ?? {};
    } catch {
        return undefined;
    }
};

/**
 * An incremental reader. `readBytes(bytes)` returns the records, as { type,
 * value }, that the bytes complete. `finish()` returns the file's checksum.
 * Both throw for a foreign, newer, truncated or altered file.
 */
export const createBackupReader = () => {
    const decoder = new TextDecoder();
    const hash = sha256.create();
    let partialLine = "";
    let hasStarted = false;
    let hasHeader = false;
    let statedChecksum;

    const readLine = line => {
        const object = parseJsonObject(line);
        if (!object || statedChecksum !== undefined) {
            throw createAlteredError();
        }
        if (object.sha256 !== undefined) {
            statedChecksum = object.sha256;
            return [];
        }
        hash.update(`${line}\n`);
        if (hasHeader) {
            const [type] = Object.keys(object);
            return [{ type, value: object[type] }];
        }
        if (object.version > BACKUP_VERSION) {
            throw new UserFacingError(NEWER_MESSAGE);
        }
        hasHeader = true;
        return [{ type: "header", value: object }];
    };

    const readBytes = bytes => {
        const text = decoder.decode(bytes, { stream: true });
        if (!hasStarted && !isBackupText(text)) {
            throw new UserFacingError(FOREIGN_MESSAGE);
        }
        hasStarted = true;
        // Mail and sync programs may rewrite line ends; that alters no data.
        const lines = (partialLine + text).split(/[\r\n]/);
        partialLine = lines.pop();
        return lines
            .map(line => line.trim())
            .filter(Boolean)
            .flatMap(readLine);
    };

    const finish = () => {
        if (!hasStarted) {
            throw new UserFacingError(FOREIGN_MESSAGE);
        }
        if (
            statedChecksum === undefined &&
            !parseJsonObject(partialLine)?.sha256
        ) {
            throw new UserFacingError(TRUNCATED_MESSAGE);
        }
        if (partialLine.trim() !== "") {
            readLine(partialLine);
        }
        if (statedChecksum !== hash.hex()) {
            throw createAlteredError();
        }
        return statedChecksum;
    };

    return { readBytes, finish };
};
