import fc from "fast-check";
import { undoLastChange } from "../../src/Api/changes";
import {
    deleteContacts,
    saveContact,
    setFavorite,
    setFieldOnContacts,
} from "../../src/Api/contacts";
import { markDistinct, mergeDuplicates } from "../../src/Api/duplicates";
import {
    deleteDefinition,
    reorderDefinitions,
    updateDefinition,
} from "../../src/Api/fields";
import {
    createGroup,
    deleteGroup,
    renameGroup,
    updateMembers,
} from "../../src/Api/groups";
import {
    addField,
    backUpToText,
    importDevice,
    importFile,
    restoreFromText,
} from "../support/actions";
import {
    anyContact,
    nonEmptyLine,
    resolveSchemaIds,
} from "../support/arbitraries";

// Each action takes (services, input). `input` is a value of anyInput, plus the
// schema's `ids` and some of the book's `contactIds`.

export const anyInput = fc.record({
    contact: anyContact,
    text: nonEmptyLine,
    number: fc.nat(3),
});

const saveDraft = (services, { contact, ids }, id) =>
    saveContact(services, {
        draft: {
            ...resolveSchemaIds(contact, ids),
            id: id ?? services.createId(),
        },
    });

export const UNDOABLE_ACTIONS = {
    deleteContacts: (services, { contactIds }) =>
        deleteContacts(services, contactIds),
    deleteContactField: (services, { ids }) =>
        deleteDefinition(services, ids.reply),
    deleteDetailField: (services, { ids }) =>
        deleteDefinition(services, ids.hours),
    deleteGroup: (services, { ids }) => deleteGroup(services, ids.clients),
    setField: (services, { ids, contactIds, text }) =>
        setFieldOnContacts(services, {
            contactIds,
            definitionId: ids.reply,
            text,
        }),
    clearField: (services, { ids, contactIds }) =>
        setFieldOnContacts(services, {
            contactIds,
            definitionId: ids.seats,
            text: "",
        }),
    addToGroup: (services, { ids, contactIds }) =>
        updateMembers(services, { groupId: ids.clients, addedIds: contactIds }),
    removeFromGroup: (services, { ids, contactIds }) =>
        updateMembers(services, {
            groupId: ids.guests,
            removedIds: contactIds,
        }),
    merge: (services, { contactIds }) =>
        mergeDuplicates(services, {
            contactIds: contactIds.slice(0, 2),
            otherChoiceIds: ["name"],
        }),
};

export const ALL_ACTIONS = {
    ...UNDOABLE_ACTIONS,
    undo: undoLastChange,
    addContact: (services, input) => saveDraft(services, input),
    editContact: (services, input) =>
        saveDraft(services, input, input.contactIds[0]),
    setFavorite: (services, { contactIds: [contactId = "none"] }) =>
        setFavorite(services, { contactId, isFavorite: true }),
    markDistinct: (services, { contactIds }) =>
        markDistinct(services, contactIds.slice(0, 2)),
    addField: (services, { text }) => addField(services, text),
    renameField: (services, { ids, text }) =>
        updateDefinition(services, { id: ids.reply, name: text }),
    reorderFields: (services, { ids }) =>
        reorderDefinitions(services, [ids.renewal, ids.reply, ids.seats]),
    addGroup: (services, { text }) => createGroup(services, text),
    renameGroup: (services, { ids, text }) =>
        renameGroup(services, { id: ids.clients, name: text }),
    importDevice: (services, { number, text }) =>
        importDevice(services, [
            {
                recordID: String(number),
                givenName: "Ana",
                jobTitle: text,
                phoneNumbers: [{ number: "555 0143" }],
            },
        ]),
    importCsv: (services, { number }) =>
        importFile(
            services,
            `Name,Phone,reply,Groups\nAna,555 0143,r${number},Golf`,
        ),
    importVcard: (services, { number }) =>
        importFile(
            services,
            `BEGIN:VCARD\nFN:Zoë ${number}\nCATEGORIES:guests\nEND:VCARD`,
        ),
    backUpAndRestore: async services =>
        restoreFromText(services, await backUpToText(services)),
};
