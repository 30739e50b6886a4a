import { deleteContacts, saveContact } from "../../src/Api/contacts";
import { mergeDuplicates } from "../../src/Api/duplicates";
import { listDefinitions } from "../../src/Api/fields";
import { runImport } from "../../src/Api/importRun";
import {
    addField,
    backUpToText,
    importDevice,
    listNames,
    planDeviceImport,
    readBook,
    restoreFromText,
} from "../support/actions";
import { insertContacts } from "../support/examples";
import { createMemoryInstallToken } from "../support/standIns";
import { createTestServices } from "../support/testServices";

const buildRecord = (recordID, givenName, number) => ({
    recordID,
    givenName,
    phoneNumbers: number ? [{ label: "mobile", number }] : [],
});
const buildPhones = (...numbers) => ({
    phoneNumbers: numbers.map(number => ({ number })),
});
const MARA = buildRecord("12", "Mara", "+44 20 7946 0018");
const LONG_LINE = "x".repeat(1001);

let services;
beforeEach(async () => {
    services = await createTestServices();
});

test.each([
    ["only a phone", buildPhones("555 0143"), { firstName: "555 0143" }],
    [
        "only an email",
        { emailAddresses: [{ email: "a@example.org" }] },
        { firstName: "a@example.org" },
    ],
    [
        "nothing but nulls",
        { givenName: null, company: null, phoneNumbers: [{ number: null }] },
        { firstName: "Unnamed", phones: [] },
    ],
    [
        "Android's surname only",
        { givenName: "Vale", familyName: "Vale", displayName: "Vale" },
        { firstName: "", lastName: "Vale" },
    ],
    [
        "Android's company only",
        { givenName: "Acme", company: "Acme", displayName: "Acme" },
        { firstName: "", company: "Acme" },
    ],
    [
        "Android's given name only",
        { givenName: "Mara", displayName: "Mara" },
        { firstName: "Mara" },
    ],
    [
        "equal given and family names",
        { givenName: "Ali", familyName: "Ali", displayName: "Ali Ali" },
        { firstName: "Ali", lastName: "Ali" },
    ],
    [
        "a prefix and a surname",
        { prefix: "Mrs", familyName: "Patel" },
        { firstName: "Mrs", notes: "" },
    ],
    [
        "a suffix",
        { givenName: "Bob", suffix: "plumber" },
        { firstName: "Bob", notes: "Full name: Bob plumber" },
    ],
    ["a star", { givenName: "Mara", isStarred: true }, { isFavorite: true }],
    [
        "two numbers typed as one",
        buildPhones("9876543210/9876543211"),
        { phones: [], notes: "Phone: 9876543210/9876543211" },
    ],
    [
        "a middle name",
        { givenName: "Mara", middleName: "J." },
        { firstName: "Mara J." },
    ],
    [
        "a PO box",
        { postalAddresses: [{ pobox: "Box 4", street: "1 Elm Road" }] },
        { addresses: [{ street: "Box 4\n1 Elm Road" }] },
    ],
    [
        "a formatted address only",
        { postalAddresses: [{ formattedAddress: "1 Elm Road, Leeds" }] },
        { addresses: [{ street: "1 Elm Road, Leeds" }] },
    ],
    [
        "one number in two formats",
        buildPhones("(202) 555-0143", "202.555.0143"),
        { phones: [{ number: "(202) 555-0143" }] },
    ],
    [
        "one number with and without its country code",
        buildPhones("020 7946 0018", "+44 20 7946 0018"),
        { phones: [{ number: "+44 20 7946 0018" }] },
    ],
    [
        "two numbers that end alike",
        buildPhones("+44 20 7946 0018", "+33 20 7946 0018"),
        { phones: [{}, {}] },
    ],
    [
        "two extensions of one number",
        buildPhones("555 0143 x1", "555 0143 x2"),
        { phones: [{ label: "x1" }, { label: "x2" }] },
    ],
    [
        "undialable numbers",
        buildPhones("*123#", "1-800-FLOWERS"),
        { phones: [], notes: "Phone: *123#\nPhone: 1-800-FLOWERS" },
    ],
    [
        "a line over the limit",
        { company: LONG_LINE },
        { company: "", notes: `Company: ${LONG_LINE}` },
    ],
    [
        "an invalid email",
        { emailAddresses: [{ email: "mara at work" }] },
        { emails: [{ address: "mara at work" }] },
    ],
    [
        "an invalid website",
        { urlAddresses: [{ url: "my site" }] },
        { websites: [{ url: "my site" }] },
    ],
    [
        "a birthday, title and note",
        {
            birthday: { year: 1987, month: 3, day: 1 },
            jobTitle: "Chef",
            note: "Hi",
        },
        {
            values: { Birthday: "1987-03-01", "Job title": "Chef" },
            notes: "Hi",
        },
    ],
    [
        "a birthday with no year",
        { birthday: { month: 2, day: 29 } },
        { values: { Birthday: "1604-02-29" } },
    ],
])("a record with %s is imported", async (name, record, expected) => {
    await importDevice(services, [{ recordID: "1", ...record }]);
    expect(await readBook(services)).toMatchObject([expected]);
});

test("a standard field is created only when a contact has a value for it", async () => {
    await importDevice(services, [{ ...MARA, birthday: { month: 3, day: 1 } }]);
    expect(await listDefinitions(services)).toMatchObject([
        { name: "Birthday", type: "date", repeatsYearly: true },
    ]);
});

test("a Birthday field of another type is left alone", async () => {
    await addField(services, "Birthday", { type: "number" });
    await importDevice(services, [{ ...MARA, birthday: { month: 3, day: 1 } }]);
    expect((await readBook(services))[0].values).toEqual({
        "Birthday 2": "1604-03-01",
    });
});

test("two identical device contacts with different ids are both imported", async () => {
    await importDevice(services, [MARA]);
    await importDevice(services, [MARA, { ...MARA, recordID: "13" }]);
    expect(await listNames(services)).toEqual(["Mara", "Mara"]);
});

test("one plan run twice at once imports each contact once", async () => {
    const plan = await planDeviceImport(services, [MARA]);
    await Promise.all([
        runImport(services, { plan }),
        runImport(services, { plan }),
    ]);
    expect(await listNames(services)).toEqual(["Mara"]);
});

test("a record past the notes limit is reported and the rest go in", async () => {
    const result = await importDevice(services, [
        { recordID: "1", note: "x".repeat(100_001) },
        MARA,
    ]);
    expect(result).toMatchObject({
        importedCount: 1,
        failures: [expect.stringMatching(/^Contact 1: .*100,000/)],
    });
});

test("a contact typed by hand is linked and gains the device's details", async () => {
    await insertContacts(services, [
        { company: "Acme", phones: [{ number: "020 7946 0018" }] },
    ]);
    await importDevice(services, [
        {
            ...MARA,
            company: "Apex",
            emailAddresses: [{ email: "a@example.org" }],
        },
    ]);
    expect(await readBook(services)).toMatchObject([
        {
            deviceContactId: "12",
            company: "Acme",
            notes: "Company: Apex",
            emails: [{ address: "a@example.org" }],
        },
    ]);
});

describe("a contact deleted here but still on the device", () => {
    beforeEach(async () => {
        const { addedIds } = await importDevice(services, [MARA]);
        await deleteContacts(services, [...addedIds]);
    });

    test("is remembered by its id only", async () => {
        expect(await services.storage.list("deletedDeviceContacts")).toEqual([
            { id: "12" },
        ]);
    });

    test("can be left out", async () => {
        expect(
            await importDevice(services, [MARA], { skipsDeleted: true }),
        ).toMatchObject({ importedCount: 0, leftOutCount: 1 });
    });

    test("is no longer counted as deleted once imported again", async () => {
        await importDevice(services, [MARA]);
        expect(await services.storage.list("deletedDeviceContacts")).toEqual(
            [],
        );
    });
});

describe.each([
    [
        "a restore",
        async () => {
            const newPhone = await createTestServices();
            await restoreFromText(newPhone, await backUpToText(services));
            return newPhone;
        },
    ],
    [
        "a transfer",
        () =>
            createTestServices({
                storage: services.storage,
                installToken: createMemoryInstallToken(),
            }),
    ],
])("on a new phone, after %s", (name, moveToNewPhone) => {
    test("a reused id is a new contact, and a known contact is not doubled", async () => {
        await importDevice(services, [MARA]);
        const newPhone = await moveToNewPhone();
        const result = await importDevice(newPhone, [
            buildRecord("12", "Teo", "555 0143"),
            buildRecord("40", "Mara", "020 7946 0018"),
        ]);
        expect(result).toMatchObject({ importedCount: 1, skippedCount: 1 });
        expect(await readBook(newPhone)).toMatchObject([
            { firstName: "Mara", deviceContactId: "40" },
            { firstName: "Teo", deviceContactId: "12" },
        ]);
    });

    test("neither of two merged contacts comes back", async () => {
        const records = [
            MARA,
            { ...MARA, recordID: "13", givenName: "M. Vale" },
        ];
        const { addedIds } = await importDevice(services, records);
        await mergeDuplicates(services, { contactIds: [...addedIds] });
        expect(
            (await importDevice(await moveToNewPhone(), records)).skippedCount,
        ).toBe(2);
    });

    test("contacts with only a name are linked one to one", async () => {
        await importDevice(services, [buildRecord("1", "Sam")]);
        const result = await importDevice(await moveToNewPhone(), [
            buildRecord("7", "Sam"),
            buildRecord("8", "Sam"),
        ]);
        expect(result).toMatchObject({ importedCount: 1, skippedCount: 1 });
    });

    test("a namesake with another phone is not linked", async () => {
        await importDevice(services, [MARA]);
        const result = await importDevice(await moveToNewPhone(), [
            buildRecord("12", "Mara", "555 0143"),
        ]);
        expect(result.importedCount).toBe(1);
    });

    test("linking again does not bring back a removed value", async () => {
        await importDevice(services, [{ ...MARA, company: "Acme" }]);
        const [mara] = await readBook(services);
        await saveContact(services, { draft: { ...mara, company: "" } });
        const newPhone = await moveToNewPhone();
        await importDevice(newPhone, [{ ...MARA, company: "Acme" }]);
        expect(await readBook(newPhone)).toMatchObject([{ company: "" }]);
    });

    test("the id of a deleted contact does not hide someone else", async () => {
        const { addedIds } = await importDevice(services, [MARA]);
        await deleteContacts(services, [...addedIds]);
        const result = await importDevice(
            await moveToNewPhone(),
            [buildRecord("12", "Teo")],
            { skipsDeleted: true },
        );
        expect(result.importedCount).toBe(1);
    });
});

test("a restore on the same installation keeps the device ids", async () => {
    await importDevice(services, [MARA]);
    await restoreFromText(services, await backUpToText(services));
    expect(await readBook(services)).toMatchObject([{ deviceContactId: "12" }]);
});
