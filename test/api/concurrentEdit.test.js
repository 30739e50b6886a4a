// The book changes while the contact form is open, and then the form is saved.
import { undoLastChange } from "../../src/Api/changes";
import { deleteContacts, saveContact } from "../../src/Api/contacts";
import { mergeDuplicates } from "../../src/Api/duplicates";
import { deleteDefinition, listDefinitions } from "../../src/Api/fields";
import { readContact } from "../../src/Api/reader";
import { importFile, readBook } from "../support/actions";
import { expectConsistentBook } from "../support/bookState";
import { createTestServices } from "../support/testServices";

let services;
let contactIds;
beforeEach(async () => {
    services = await createTestServices();
    const { addedIds } = await importFile(
        services,
        "Name,Phone,Email,Reply,Groups\nAna,555 0141,,Yes,Party\nBen,,ben@example.org,,",
    );
    contactIds = [...addedIds];
});
afterEach(() => expectConsistentBook(services));

/** Returns a function that saves the form with the given edits. */
const openForm = async (contactId = contactIds[0]) => {
    const original = await readContact(services.storage, contactId);
    return edits =>
        saveContact(services, {
            original,
            draft: { ...original, company: "Acme", ...edits },
        });
};

test("what an import added is kept", async () => {
    const saveForm = await openForm();
    await importFile(
        services,
        "Name,Phone,Website,Fee,Groups\nAna,555 0141,example.org,500,Golf",
    );
    await saveForm();
    expect((await readBook(services))[0]).toMatchObject({
        company: "Acme",
        values: { Fee: "500" },
        websites: [{ url: "https://example.org" }],
        groupNames: ["Golf", "Party"],
    });
});

test("what the user removed in the form is removed", async () => {
    const saveForm = await openForm();
    const { contact } = await saveForm({
        values: {},
        phones: [],
        groupIds: [],
    });
    expect([contact.values, contact.phones, contact.groupIds]).toEqual([
        {},
        [],
        [],
    ]);
});

test("a value that Undo restored is kept", async () => {
    await deleteDefinition(services, (await listDefinitions(services))[0].id);
    const saveForm = await openForm();
    await undoLastChange(services);
    await saveForm();
    expect((await readBook(services))[0].values).toEqual({ Reply: "Yes" });
});

test("a detail that Undo gave back to another contact stays there", async () => {
    await mergeDuplicates(services, { contactIds });
    const saveForm = await openForm();
    await undoLastChange(services);
    await saveForm();
    expect(await readBook(services)).toMatchObject([
        { emails: [] },
        { emails: [{ address: "ben@example.org" }] },
    ]);
});

test("a contact that was merged away takes no detail from the survivor", async () => {
    const saveForm = await openForm(contactIds[1]);
    await mergeDuplicates(services, { contactIds });
    await saveForm();
    expect(
        (await readBook(services)).map(contact => contact.emails.length),
    ).toEqual([1, 1]);
});

test("a contact that was deleted is saved again whole", async () => {
    const saveForm = await openForm();
    await deleteContacts(services, contactIds);
    await saveForm();
    expect(await readBook(services)).toMatchObject([
        { company: "Acme", phones: [{ number: "555 0141" }] },
    ]);
});
