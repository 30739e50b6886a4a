import {
    deleteContacts,
    saveContact,
    setFavorite,
    setFieldOnContacts,
} from "../../src/Api/contacts";
import { deleteDefinition } from "../../src/Api/fields";
import { createGroup, deleteGroup } from "../../src/Api/groups";
import { readContact } from "../../src/Api/reader";
import { readRecipients } from "../../src/Api/recipients";
import { MESSAGE_CHANNELS } from "../../src/Rules/contacts/recipients";
import { addField, listNames, readBook } from "../support/actions";
import { dumpBook, expectConsistentBook } from "../support/bookState";
import {
    buildContact,
    insertContacts,
    SPECIAL_CHARACTERS,
} from "../support/examples";
import { createSqlTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    services = await createSqlTestServices();
});

const saveDraft = overrides =>
    saveContact(services, { draft: buildContact({ id: "c", ...overrides }) });

describe("saveContact", () => {
    test("stores special characters unchanged", async () => {
        await saveDraft({ firstName: SPECIAL_CHARACTERS });
        expect((await readContact(services.storage, "c")).firstName).toBe(
            SPECIAL_CHARACTERS,
        );
    });

    test("lists a contact with only a company under that company", async () => {
        await saveDraft({ firstName: "", company: "Acme" });
        expect(await listNames(services)).toEqual(["Acme"]);
    });

    test.each([
        ["no name or company", { firstName: " " }, "c.firstName"],
        ["a bad email", { emails: [{ id: "d", address: "a@b" }] }, "d.address"],
        [
            "a bad website",
            { websites: [{ id: "d", url: "not a url" }] },
            "d.url",
        ],
        [
            "a phone with letters",
            { phones: [{ id: "d", number: "1-800-FLOWERS" }] },
            "d.number",
        ],
        ["a line over the limit", { company: "x".repeat(1001) }, "c.company"],
        ["notes over the limit", { notes: "x".repeat(100_001) }, "c.notes"],
    ])("refuses %s and writes nothing", async (name, overrides, inputKey) => {
        const { errors } = await saveDraft(overrides);
        expect(Object.keys(errors)).toEqual([inputKey]);
        expect(await listNames(services)).toEqual([]);
    });

    test("counts the length limit in code points", async () => {
        expect(
            (await saveDraft({ company: "😀".repeat(1000) })).errors,
        ).toBeUndefined();
    });

    test("drops an empty detail", async () => {
        const { contact } = await saveDraft({
            phones: [{ id: "d", label: "Mobile" }],
        });
        expect(contact.phones).toEqual([]);
    });

    test("refuses a detail with a custom value but no main value", async () => {
        const field = await addField(services, "Hours", { target: "phone" });
        const { errors } = await saveDraft({
            phones: [{ id: "d", values: { [field.id]: "9-5" } }],
        });
        expect(errors).toEqual({
            "d.number": "Enter the phone, or remove this entry.",
        });
    });

    test("keeps a phone's id and custom value when the surname changes", async () => {
        const field = await addField(services, "Hours", { target: "phone" });
        const [stored] = await insertContacts(services, [
            { phones: [{ number: "1", values: { [field.id]: "9-5" } }] },
        ]);
        await saveDraft({ ...stored, lastName: "Vale" });
        expect((await readContact(services.storage, stored.id)).phones).toEqual(
            stored.phones,
        );
    });

    test("accepts an invalid imported email that was left untouched", async () => {
        const [stored] = await insertContacts(services, [
            { emails: [{ address: "mara@work" }] },
        ]);
        expect(
            (await saveDraft({ ...stored, lastName: "Vale" })).errors,
        ).toBeUndefined();
    });

    test("moves a renamed contact in the index", async () => {
        const [ana] = await insertContacts(services, [
            { firstName: "Ana" },
            { firstName: "Ben" },
        ]);
        await saveDraft({ ...ana, firstName: "Zed" });
        expect(await listNames(services)).toEqual(["Ben", "Zed"]);
    });

    test("keeps a favorite that was set while the form was open", async () => {
        const [stored] = await insertContacts(services, [{}]);
        await setFavorite(services, { contactId: stored.id, isFavorite: true });
        expect((await saveDraft(stored)).contact.isFavorite).toBe(true);
    });

    test("writes no row for a field or group deleted while the form was open", async () => {
        const field = await addField(services, "Reply");
        const group = await createGroup(services, "Party");
        await deleteDefinition(services, field.id);
        await deleteGroup(services, group.id);
        await saveDraft({
            values: { [field.id]: "Yes" },
            groupIds: [group.id],
        });
        await expectConsistentBook(services);
    });

    test("refuses the contact after the 100,000th", async () => {
        services.contactIndex.store.setState({
            status: "complete",
            entries: Array(100_000),
        });
        await expect(saveDraft()).rejects.toThrow("at most 100,000 contacts");
    });
});

test("deleting a contact deletes its details, values and memberships", async () => {
    const field = await addField(services, "Hours", { target: "phone" });
    const group = await createGroup(services, "Party");
    const emptyBook = await dumpBook(services.storage);
    await saveDraft({
        groupIds: [group.id],
        phones: [{ id: "d", number: "1", values: { [field.id]: "9-5" } }],
    });
    await deleteContacts(services, ["c"]);
    expect(await dumpBook(services.storage)).toEqual(emptyBook);
});

describe("setFieldOnContacts", () => {
    const setSeats = async text => {
        const { id } = await addField(services, "Seats", { type: "number" });
        const contacts = await insertContacts(services, [
            { firstName: "Ana", values: { [id]: "1" } },
            { firstName: "Ben" },
        ]);
        await setFieldOnContacts(services, {
            contactIds: contacts.map(contact => contact.id),
            definitionId: id,
            text,
        });
        return (await readBook(services)).map(contact => contact.values.Seats);
    };

    test("sets the value on each", async () =>
        expect(await setSeats("2")).toEqual(["2", "2"]));

    test("clears the value when blank", async () =>
        expect(await setSeats(" ")).toEqual([undefined, undefined]));

    test("refuses a value of the wrong type", () =>
        expect(setSeats("12a")).rejects.toThrow("Enter a number"));
});

test("a message to more than 1,000 contacts is refused", async () => {
    const input = {
        contactIds: Array(1001).fill("c"),
        channel: MESSAGE_CHANNELS.email,
    };
    await expect(readRecipients(services, input)).rejects.toThrow(
        "at most 1,000",
    );
});
