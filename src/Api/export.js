import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { LARGE_EMAIL_BODY_BYTES } from "../Config/limits";
import { getDisplayName } from "../Rules/contacts/contact";
import { buildFileName, EXPORT_FORMATS } from "../Rules/export/formats";
import { EXPORT_SCOPES } from "../Rules/export/scopes";
import { encodeMailBody, MAIL_BODY_URL_PREFIX } from "../Rules/links/urls";
import { foldText } from "../Rules/text/fold";
import { formatSharedCard } from "../Rules/vcard/writeCard";
import { mapInSlices } from "../Utils/scheduling";
import { listDefinitions } from "./fields";
import { listGroups } from "./groups";
import { readGroupEntries } from "./listView";
import { readContactPages, readRowPages } from "./reader";

// A "selection" is { scope, groupId }, or { scope, contactIds } in their order.

const MAX_FILE_STEM_LENGTH = 60;

/** Splits the selected contacts into `coveredIds` and the entries with no data. */
export const readExportCoverage = async (
    services,
    { scope, groupId, contactIds },
) => {
    const entries = await readGroupEntries(services, groupId);
    const selectedIds = contactIds ?? entries.map(entry => entry.id);
    const { kind } = EXPORT_SCOPES[scope];
    if (!kind) {
        return { coveredIds: selectedIds, uncoveredEntries: [] };
    }
    const uncoveredIds = new Set(selectedIds);
    for await (const rows of readRowPages(services.storage, kind.collection, {
        fields: ["contactId"],
    })) {
        rows.forEach(row => uncoveredIds.delete(row.contactId));
    }
    return {
        coveredIds: selectedIds.filter(id => !uncoveredIds.has(id)),
        uncoveredEntries: entries.filter(entry => uncoveredIds.has(entry.id)),
    };
};

async function* generateText(
    services,
    { format, kind, contactIds },
    onProgress,
) {
    const { header, formatContact } = format.createFormatter({
        kind,
        definitions: await listDefinitions(services),
        groups: await listGroups(services),
    });
    yield header;
    let formattedCount = 0;
    for await (const contacts of readContactPages(
        services.storage,
        contactIds,
    )) {
        yield (
            await mapInSlices(contacts, contact => formatContact(contact))
        ).join("");
        formattedCount += contacts.length;
        onProgress?.(formattedCount / contactIds.length);
    }
}

/** Writes an iterable of `texts` to a new file in the cache. */
export const writeCacheFile = async ({ files }, name, texts) => {
    const file = await files.create(name);
    for await (const text of texts) {
        await files.append(file, text);
    }
    return file;
};

const buildMailDraft = async texts => {
    let url = MAIL_BODY_URL_PREFIX;
    let byteCount = 0;
    for await (const text of texts) {
        url += encodeMailBody(text);
        if (byteCount <= LARGE_EMAIL_BODY_BYTES) {
            byteCount += utf8fromStringLoose(text).length;
        }
    }
    return { url, isLarge: byteCount > LARGE_EMAIL_BODY_BYTES };
};

/**
 * Resolves with { file, mimeType } to share, { url, isLarge } for a mail draft,
 * or null if there is nothing to export. Opens nothing itself.
 */
export const buildExport = async (
    services,
    { formatName, ...selection },
    onProgress,
) => {
    const { coveredIds } = await readExportCoverage(services, selection);
    if (coveredIds.length === 0) {
        return null;
    }
    const format = EXPORT_FORMATS[formatName];
    const { kind } = EXPORT_SCOPES[selection.scope];
    const texts = generateText(
        services,
        { format, kind, contactIds: coveredIds },
        onProgress,
    );
    if (!format.extension) {
        return buildMailDraft(texts);
    }
    const name = buildFileName(
        "addressbook-export",
        services.clock.now(),
        format.extension,
    );
    return {
        file: await writeCacheFile(services, name, texts),
        mimeType: format.mimeType,
    };
};

/** Resolves with { file, mimeType }: one contact's names and details. */
export const buildContactCard = async (services, contact) => {
    const { extension, mimeType } = EXPORT_FORMATS.vcard;
    const words = foldText(getDisplayName(contact)).match(/[a-z\d]+/g) ?? [
        "contact",
    ];
    const name = `${words.join("-").slice(0, MAX_FILE_STEM_LENGTH)}.${extension}`;
    return {
        file: await writeCacheFile(services, name, [formatSharedCard(contact)]),
        mimeType,
    };
};
