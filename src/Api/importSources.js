import { MAX_IMPORT_FILE_BYTES } from "../Config/limits";
import { createCsvSource } from "../Rules/csv/csvSource";
import { readTable } from "../Rules/csv/readTable";
import { suggestColumns } from "../Rules/csv/suggestColumns";
import { resolveStandardFields } from "../Rules/fields/standardFields";
import { createDeviceSource } from "../Rules/import/deviceSource";
import {
    decodeFile,
    findEncodingSample,
    isGarbled,
} from "../Rules/import/fileText";
import { createVcardSource, isVcardText } from "../Rules/vcard/vcardSource";
import { UserFacingError } from "../Utils/errors";
import { yieldToEventLoop } from "../Utils/scheduling";
import { listDefinitions } from "./fields";
import { reconcileInstallation } from "./installation";

const READ_SLICE_BYTES = 256 * 1024;

export const hasContactsAccess = permission =>
    ["granted", "limited"].includes(permission);

const readStandardFields = async services =>
    resolveStandardFields(await listDefinitions(services), services.createId);

export const readDeviceSource = async services => {
    await reconcileInstallation(services);
    const records = await services.deviceContacts.getAll();
    return createDeviceSource(records, await readStandardFields(services));
};

/** Resolves with the { name, bytes } of the file that the user picks, or null. */
export const pickImportFile = async ({ files }, input, onProgress) => {
    const file = await files.pick(MAX_IMPORT_FILE_BYTES);
    if (!file) {
        return null;
    }
    if (file.size > MAX_IMPORT_FILE_BYTES) {
        throw new UserFacingError(
            `This file is larger than ${MAX_IMPORT_FILE_BYTES / 1024 / 1024} MB, the most that Kithfolio imports at once.`,
        );
    }
    const bytes = new Uint8Array(file.size);
    for (let offset = 0; offset < file.size; offset += READ_SLICE_BYTES) {
        bytes.set(
            await files.readBytes(file, offset, READ_SLICE_BYTES),
            offset,
        );
        onProgress?.(offset / file.size);
    }
    return { name: file.name, bytes };
};

/**
 * Decodes and parses a file's `bytes`. Resolves with { isGarbled,
 * encodingSample } plus `source` for a vCard, or `table` and `columns` for CSV.
 */
export const parseImportFile = async (
    services,
    { bytes, encoding: chosenEncoding, hasHeader },
    onProgress,
) => {
    const { text, encoding } = decodeFile(bytes, chosenEncoding);
    await yieldToEventLoop();
    const textInfo = {
        isGarbled: isGarbled(text),
        encodingSample: findEncodingSample(text),
    };
    if (isVcardText(text)) {
        const fields = await readStandardFields(services);
        return {
            ...textInfo,
            source: createVcardSource(text, { encoding, fields }),
        };
    }
    const table = await readTable(text, { hasHeader }, fraction =>
        onProgress?.(fraction / 2),
    );
    const columns = await suggestColumns(
        table,
        {
            definitions: await listDefinitions(services),
            createId: services.createId,
        },
        fraction => onProgress?.((1 + fraction) / 2),
    );
    return { ...textInfo, table, columns };
};

/** The import source of a parsed file; `columns` overrides the suggested ones. */
export const createFileSource = (
    { clock },
    parsedFile,
    columns = parsedFile.columns,
) =>
    parsedFile.source ??
    createCsvSource(parsedFile.table.rows, {
        columns,
        currentYear: new Date(clock.now()).getFullYear(),
    });
