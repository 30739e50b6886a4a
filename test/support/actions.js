// Whole user actions, composed from Api functions as the screens compose them.
import { buildBackup, saveBackup } from "../../src/Api/backup";
import { buildExport } from "../../src/Api/export";
import { createDefinition, listDefinitions } from "../../src/Api/fields";
import { listGroups } from "../../src/Api/groups";
import { planImport } from "../../src/Api/importPlan";
import { runImport } from "../../src/Api/importRun";
import {
    createFileSource,
    parseImportFile,
    readDeviceSource,
} from "../../src/Api/importSources";
import { readContacts } from "../../src/Api/reader";
import { pickBackup, restoreBackup } from "../../src/Api/restore";
import { mapValueOwners } from "../../src/Rules/contacts/contact";
import { listGroupNames } from "../../src/Rules/groups/groups";
import { toBytes } from "./standIns";

export const addField = (services, name, overrides) =>
    createDefinition(services, {
        target: "contact",
        type: "none",
        name,
        ...overrides,
    });

export const planDeviceImport = async (services, records) => {
    services.deviceContacts.getAll = async () => records;
    return planImport(services, await readDeviceSource(services));
};

export const importDevice = async (services, records, request) =>
    runImport(services, {
        plan: await planDeviceImport(services, records),
        ...request,
    });

/** `content` is a string or bytes. */
export const parseFile = (services, content, readOptions) =>
    parseImportFile(services, {
        bytes: toBytes(content),
        ...readOptions,
    });

/** `mapColumn(column)` stands for the user's changes on the mapping screen. */
export const planFileImport = async (
    services,
    content,
    { mapColumn, ...readOptions } = {},
) => {
    const parsedFile = await parseFile(services, content, readOptions);
    const columns = mapColumn && parsedFile.columns.map(mapColumn);
    return planImport(
        services,
        createFileSource(services, parsedFile, columns),
    );
};

export const importFile = async (
    services,
    content,
    { groupId, ...options } = {},
) =>
    runImport(services, {
        plan: await planFileImport(services, content, options),
        groupId,
    });

export const exportText = async (services, request) => {
    const output = await buildExport(services, {
        scope: "all",
        formatName: "csv",
        ...request,
    });
    return output.file
        ? services.files.cachedTexts.get(output.file.name)
        : new URL(output.url).searchParams.get("body");
};

export const backUpToText = async services => {
    await saveBackup(services, await buildBackup(services));
    return services.files.savedFiles.pop()?.text;
};

export const restoreFromText = async (services, text) => {
    services.files.setPickedFile("backup.jsonl", text);
    await restoreBackup(services, await pickBackup(services));
};

export const listNames = async ({ contactIndex }) =>
    (await contactIndex.getEntries()).map(entry => entry.name);

/** Every contact in list order, with `values` by field name and `groupNames`. */
export const readBook = async services => {
    const definitions = await listDefinitions(services);
    const groups = await listGroups(services);
    const nameValues = owner => ({
        ...owner,
        values: Object.fromEntries(
            definitions
                .filter(({ id }) => id in owner.values)
                .map(({ id, name }) => [name, owner.values[id]]),
        ),
    });
    const entries = await services.contactIndex.getEntries();
    const contacts = await readContacts(
        services.storage,
        entries.map(entry => entry.id),
    );
    return contacts.map(contact => ({
        ...mapValueOwners(contact, nameValues),
        groupNames: listGroupNames(contact, groups),
    }));
};
