import { ADDRESS_KIND } from "../Rules/contacts/detailKinds";
import { FIELD_TYPES, getQualifiedName } from "../Rules/fields/fieldTypes";
import { createConditionTest } from "../Rules/list/conditions";
import {
    DEFAULT_SORT,
    findSortOption,
    sortEntries,
} from "../Rules/list/sortOrder";
import { extendEntry } from "../Rules/search/extendedSearch";
import { formatInstant } from "../Rules/values/date";
import { appendToGroup } from "../Utils/arrays";
import { filterInSlices, mapInSlices } from "../Utils/scheduling";
import { listDefinitions } from "./fields";
import { readMemberIds } from "./groups";
import { readRowPages } from "./reader";

/** The index entries of one group, or of the whole book if `groupId` is null. */
export const readGroupEntries = async ({ storage, contactIndex }, groupId) => {
    const entries = await contactIndex.getEntries();
    if (!groupId) {
        return entries;
    }
    const memberIds = await readMemberIds(storage, groupId);
    return entries.filter(entry => memberIds.has(entry.id));
};

const readValuesByContact = async (storage, definitionId) => {
    const valuesByContact = new Map();
    const pages = readRowPages(storage, "fieldValues", {
        where: { definitionId },
        fields: ["contactId", "value"],
    });
    for await (const rows of pages) {
        rows.forEach(row =>
            appendToGroup(valuesByContact, row.contactId, row.value),
        );
    }
    return valuesByContact;
};

const readContactColumn = async (storage, column) => {
    const valueByContact = new Map();
    const pages = readRowPages(storage, "contacts", { fields: [column] });
    for await (const rows of pages) {
        rows.forEach(row => valueByContact.set(row.id, row[column]));
    }
    return valueByContact;
};

/** Resolves with a Map from definition id to { definition, getValues(entry) }. */
const readFields = async (storage, definitions) => {
    const fields = new Map();
    for (const definition of definitions) {
        const valuesByContact = await readValuesByContact(
            storage,
            definition.id,
        );
        const getValues = entry => valuesByContact.get(entry.id) ?? [];
        fields.set(definition.id, { definition, getValues });
    }
    return fields;
};

const describeField = ({ definition, getValues }, entry) => {
    const { format } = FIELD_TYPES[definition.type];
    const text = getValues(entry).map(format).join(", ") || "blank";
    return `${getQualifiedName(definition)}: ${text}`;
};

const createSortValueGetter = async (storage, fields, key) => {
    if (fields.has(key)) {
        return entry => fields.get(key).getValues(entry)[0];
    }
    const valueByContact = await readContactColumn(storage, key);
    return entry => valueByContact.get(entry.id);
};

/**
 * The contact list before its text filter: { entries, isAlphabetical, getNote }.
 * `getNote(entry)` gives the values that the row is sorted or filtered by.
 */
export const readListView = async (
    services,
    { groupId, conditions = [], sort = DEFAULT_SORT, today },
) => {
    const { storage } = services;
    const definitions = await listDefinitions(services);
    const usedIds = [sort.key, ...conditions.map(item => item.definitionId)];
    const fields = await readFields(
        storage,
        definitions.filter(definition => usedIds.includes(definition.id)),
    );
    const describers = [...fields.values()].map(
        field => entry => describeField(field, entry),
    );

    let entries = await readGroupEntries(services, groupId);
    // A field can be deleted while a condition or the sort still names it.
    for (const condition of conditions.filter(item =>
        fields.has(item.definitionId),
    )) {
        const { definition, getValues } = fields.get(condition.definitionId);
        const isMatch = createConditionTest(condition, { definition, today });
        entries = await filterInSlices(entries, entry =>
            isMatch(getValues(entry)),
        );
    }

    const {
        key,
        type,
        isDescending = false,
    } = findSortOption(definitions, sort) ?? findSortOption([], DEFAULT_SORT);
    if (key !== DEFAULT_SORT.key) {
        const getValue = await createSortValueGetter(storage, fields, key);
        entries = await sortEntries(entries, {
            type,
            isDescending: isDescending !== sort.isReversed,
            getValue,
        });
        if (key === "createdAt") {
            describers.push(entry => `Added ${formatInstant(getValue(entry))}`);
            // A contact deleted during these reads has no time to show.
            entries = entries.filter(getValue);
        }
    } else if (sort.isReversed) {
        entries = [...entries].reverse();
    }

    return {
        entries,
        isAlphabetical: type === "none",
        getNote: entry =>
            describers.map(describe => describe(entry)).join(" · "),
    };
};

/** Those of `entries` that have notes or addresses, extended to match them. */
export const readExtendedEntries = async ({ storage }, entries) => {
    const textByContact = await readContactColumn(storage, "notes");
    for await (const addresses of readRowPages(storage, "addresses")) {
        for (const address of addresses) {
            const text = textByContact.get(address.contactId) ?? "";
            const line = ADDRESS_KIND.formatValue(address);
            textByContact.set(address.contactId, `${text}\n${line}`);
        }
    }
    return mapInSlices(
        entries.filter(entry => textByContact.get(entry.id)),
        entry => extendEntry(entry, textByContact.get(entry.id)),
    );
};
