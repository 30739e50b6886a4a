import { buildExport, readExportCoverage } from "../../src/Api/export";
import { createGroup } from "../../src/Api/groups";
import { addField, exportText, importFile, readBook } from "../support/actions";
import { insertContacts, SPECIAL_CHARACTERS } from "../support/examples";
import { createTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    setTimeZone("America/Los_Angeles");
    services = await createTestServices();
});

const insertClient = async () => {
    const notes = await addField(services, "notes");
    const renewal = await addField(services, "Renewal", { type: "date" });
    const call = await addField(services, "Call", { type: "datetime" });
    const fee = await addField(services, "=Fee", { type: "number" });
    const extension = await addField(services, "Extension", {
        target: "phone",
        type: "number",
    });
    const group = await createGroup(services, "Clients, old");
    await insertContacts(services, [
        {
            lastName: "Vale",
            notes: "-met at a fair",
            values: {
                [notes.id]: "VIP",
                [renewal.id]: "2027-03-01",
                [call.id]: "2027-03-01T22:30:00.000Z",
                [fee.id]: "-12.125",
            },
            phones: [
                { label: "Home", number: "+12025550143" },
                {
                    label: "Work",
                    number: "(202) 555-0144",
                    values: { [extension.id]: "12" },
                },
            ],
            addresses: [{ street: "1 Elm Road", city: "Leeds" }],
            groupIds: [group.id],
        },
        { firstName: "Ana" },
    ]);
};

test("all data has one row per contact, with joined values that line up", async () => {
    await insertClient();
    expect((await exportText(services)).split("\r\n")).toEqual([
        "\ufeffFirst name,Last name,Company,Contact: notes,Renewal,Call,'=Fee,Phone: Extension,Addresses,Phones,Emails,Websites,Notes,Groups",
        "Ana,,,,,,,,,,,,,",
        `Mara,Vale,,VIP,2027-03-01,2027-03-01T14:30:00-08:00,-12.125,"; 12","1 Elm Road, Leeds","'+12025550143; (202) 555-0144",,,'-met at a fair,"Clients, old"`,
        "",
    ]);
});

test("all data is read back by the import into an empty book", async () => {
    await insertClient();
    const target = await createTestServices();
    await importFile(target, await exportText(services));
    expect((await readBook(target))[1]).toMatchObject({
        notes: "-met at a fair",
        values: {
            notes: "VIP",
            Renewal: "2027-03-01",
            Call: "2027-03-01T22:30:00.000Z",
            "=Fee": "-12.125",
        },
        phones: [
            { number: "+12025550143" },
            { number: "(202) 555-0144", values: { Extension: "12" } },
        ],
        addresses: [{ street: "1 Elm Road, Leeds" }],
        groupNames: ["Clients, old"],
    });
});

test("a scoped export has one row per detail", async () => {
    await insertClient();
    expect(
        (await exportText(services, { scope: "phones" })).split("\r\n"),
    ).toEqual([
        "\ufeffContact name,Label,Value,Extension",
        'Mara Vale,Home,"\t+12025550143",',
        "Mara Vale,Work,(202) 555-0144,12",
        "",
    ]);
});

test("a scoped email has one block per contact with that detail", async () => {
    await insertClient();
    expect(
        await exportText(services, { scope: "phones", formatName: "email" }),
    ).toBe(
        "Mara Vale\r\nPhone (Home): +12025550143\r\nPhone (Work): (202) 555-0144\r\n  Extension: 12\r\n\r\n",
    );
});

test("coverage names the contacts that a scope leaves out", async () => {
    await insertClient();
    const { uncoveredEntries } = await readExportCoverage(services, {
        scope: "addresses",
    });
    expect(uncoveredEntries).toMatchObject([{ name: "Ana" }]);
});

test("a scope that nobody has is nothing to export", async () => {
    await insertClient();
    expect(
        await buildExport(services, { scope: "websites", formatName: "csv" }),
    ).toBeNull();
});

test.each(["csv", "email", "vcard"])(
    "%s omits an unknown birth year",
    async formatName => {
        const { id } = await addField(services, "Birthday", { type: "date" });
        await insertContacts(services, [
            { id: "c", values: { [id]: "1604-03-01" } },
        ]);
        const text = await exportText(services, { formatName });
        expect(text).toMatch(/--03-01|1 March/);
        expect(text).not.toContain("1604");
    },
);

test.each([
    ["America/Los_Angeles", "addressbook-export-20270115-0200.csv"],
    ["Asia/Tokyo", "addressbook-export-20270115-1900.csv"],
])("in %s the file is named %s", async (timeZone, name) => {
    setTimeZone(timeZone);
    await insertContacts(services, [{}]);
    expect(
        await buildExport(services, { scope: "all", formatName: "csv" }),
    ).toEqual({ file: { name }, mimeType: "text/csv" });
});

test("an email body with special characters arrives whole", async () => {
    await insertContacts(services, [{ firstName: SPECIAL_CHARACTERS }]);
    expect(await exportText(services, { formatName: "email" })).toBe(
        `${SPECIAL_CHARACTERS}\r\n\r\n`,
    );
});

test.each([
    [102_400, false],
    [102_401, true],
])("a body of %i UTF-8 bytes has isLarge %s", async (byteCount, isLarge) => {
    const notes = "é"
        .repeat(50_000)
        .padEnd(byteCount - 50_000 - "Mara\nNotes: \n\n".length, "x");
    await insertContacts(services, [{ notes }]);
    expect(
        (await buildExport(services, { scope: "all", formatName: "email" }))
            .isLarge,
    ).toBe(isLarge);
});
