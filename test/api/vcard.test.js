import fc from "fast-check";
import ICAL from "ical.js";
import { buildContactCard } from "../../src/Api/export";
import { DETAIL_KINDS } from "../../src/Rules/contacts/detailKinds";
import {
    exportText,
    importFile,
    listNames,
    planFileImport,
    readBook,
} from "../support/actions";
import { anyContact, checkProperty, insertBook } from "../support/arbitraries";
import { buildContact } from "../support/examples";
import { createTestServices } from "../support/testServices";

const buildCard = (lines, version = "3.0") =>
    ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD", ""].join(
        "\r\n",
    );

let services;
beforeEach(async () => {
    services = await createTestServices();
});

test.each([
    [
        "name parts",
        "3.0",
        ["N:Vale;Mara;J.;Dr.;"],
        { firstName: "Mara J.", lastName: "Vale" },
    ],
    [
        "only a formatted name",
        "4.0",
        ["FN:Mara J. Vale"],
        { firstName: "Mara J.", lastName: "Vale" },
    ],
    [
        "a company as its name",
        "3.0",
        ["N:;;;;", "FN:Acme", "ORG:Acme;"],
        { firstName: "", company: "Acme" },
    ],
    [
        "padding after a soft break",
        "2.1",
        ["NOTE;QUOTED-PRINTABLE:=C3=  ", "=AB"],
        { notes: "ë" },
    ],
    [
        "a line break in an omitted property",
        "4.0",
        ["X-CUSTOM:one\rtwo", "FN:Ana"],
        { notes: "" },
    ],
    ["only a department", "3.0", ["FN:Ana", "ORG:;Sales"], { company: "" }],
    ["a prefix and a surname", "3.0", ["N:Patel;;;Mrs;"], { firstName: "Mrs" }],
    ["a folded line", "3.0", ["NOTE:one", "  two"], { notes: "one two" }],
    [
        "escapes and bare commas",
        "3.0",
        ['NOTE:a\\;b\\, c, \\"d\\"\\ne\\\\n'],
        { notes: 'a;b, c, "d"\ne\\n' },
    ],
    [
        "a backslash before a separator",
        "3.0",
        ["N:Vale\\\\;Mara"],
        { firstName: "Mara", lastName: "Vale\\" },
    ],
    [
        "a backslash in version 2.1",
        "2.1",
        ["NOTE:C:\\new"],
        { notes: "C:\\new" },
    ],
    [
        "an escaped colon",
        "3.0",
        ["URL:http\\://example.org"],
        { websites: [{ url: "http://example.org" }] },
    ],
    [
        "bare types",
        "2.1",
        ["TEL;CELL;PREF:1", "TEL;WORK;FAX:2"],
        { phones: [{ label: "Mobile" }, { label: "Work fax" }] },
    ],
    [
        "a tel URI",
        "4.0",
        ['TEL;VALUE=uri;TYPE="work,voice":tel:+1-202-555-0143;ext=12'],
        { phones: [{ number: "+1-202-555-0143", label: "Work ext=12" }] },
    ],
    [
        "Apple's labels",
        "3.0",
        [
            "item1.TEL:1",
            "item1.X-ABLabel:Boat",
            "item2.TEL:2",
            "item2.X-ABLabel:_$!<HomeFAX>!$_",
        ],
        { phones: [{ label: "Boat" }, { label: "Home fax" }] },
    ],
    [
        "a soft break inside a character",
        "2.1",
        ["N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:;Zo=C3=", "=AB"],
        { firstName: "Zoë" },
    ],
    [
        "a soft break before a space",
        "2.1",
        ["NOTE;QUOTED-PRINTABLE:one=", " two=0D=0A=", "PS: three"],
        { notes: "one two\nPS: three" },
    ],
    [
        "a soft break that ends a value",
        "2.1",
        ["ORG;ENCODING=QUOTED-PRINTABLE:Acme=", "", "TEL:1"],
        { company: "Acme", phones: [{ number: "1" }] },
    ],
    [
        "quoted-printable in another charset",
        "2.1",
        ["N;CHARSET=windows-1251;ENCODING=QUOTED-PRINTABLE:;=DF=ED"],
        { firstName: "Ян" },
    ],
    [
        "an unindented photo",
        "2.1",
        ["PHOTO;ENCODING=BASE64;JPEG:", "AAAA", "BBBB==", "", "TEL:1"],
        { notes: "", phones: [{ number: "1" }] },
    ],
    [
        "a raw line break in a note",
        "3.0",
        ["NOTE:one", "and two"],
        { notes: "one\nand two" },
    ],
    [
        "every address part",
        "3.0",
        ["ADR:Box 4;Flat 2;1 Elm Road;Leeds;WY;LS1;UK"],
        {
            addresses: [
                {
                    street: "Box 4\nFlat 2\n1 Elm Road",
                    city: "Leeds",
                    region: "WY",
                    postalCode: "LS1",
                    country: "UK",
                },
            ],
        },
    ],
    [
        "only an address label",
        "3.0",
        ["LABEL:1 Elm Road\\nLeeds"],
        { addresses: [{ street: "1 Elm Road\nLeeds" }] },
    ],
    [
        "a compact birthday",
        "2.1",
        ["BDAY:19870301"],
        { values: { Birthday: "1987-03-01" } },
    ],
    [
        "a birthday with no year",
        "4.0",
        ["BDAY:--0301"],
        { values: { Birthday: "1604-03-01" } },
    ],
    [
        "Apple's omitted year",
        "3.0",
        ["BDAY;X-APPLE-OMIT-YEAR=1900:1900-03-01"],
        { values: { Birthday: "1604-03-01" } },
    ],
    [
        "a birthday in words",
        "4.0",
        ["BDAY;VALUE=text:circa 1980"],
        { notes: "Birthday: circa 1980" },
    ],
    [
        "categories",
        "3.0",
        ["CATEGORIES:Golf\\, indoor,myContacts,starred,All"],
        { groupNames: ["Golf, indoor"], isFavorite: true, notes: "Group: All" },
    ],
])("a card with %s is imported", async (name, version, lines, expected) => {
    await importFile(services, buildCard(lines, version));
    expect(await readBook(services)).toMatchObject([expected]);
});

const TWO_CARDS = buildCard(["FN:Ana", " bel"]) + buildCard(["FN:Zoë"]);

test.each([
    ["doubled line ends", TWO_CARDS.replaceAll("\r\n", "\r\r\n")],
    ["CR line ends", TWO_CARDS.replaceAll("\r\n", "\r")],
    [
        "lower-case names",
        TWO_CARDS.replace(/[A-Z]{2,}/g, name => name.toLowerCase()),
    ],
    [
        "no line break between cards",
        TWO_CARDS.replace("END:VCARD\r\n", "END:VCARD"),
    ],
    ["UTF-16", Buffer.from(`\ufeff${TWO_CARDS}`, "utf16le")],
    [
        "a declared 8-bit charset",
        Buffer.from(
            TWO_CARDS.replace("FN:Z", "FN;CHARSET=Windows-1252:Z"),
            "latin1",
        ),
    ],
])("a file with %s reads like a clean one", async (name, content) => {
    await importFile(services, content);
    expect(await listNames(services)).toEqual(["Anabel", "Zoë"]);
});

describe("quoted-printable text with no charset", () => {
    const CARD = buildCard(["FN;ENCODING=QUOTED-PRINTABLE:Zo=EB"], "2.1");

    test("is reported as garbled", async () => {
        expect((await planFileImport(services, CARD)).isGarbled).toBe(true);
    });

    test("is read in the chosen encoding", async () => {
        await importFile(services, CARD, { encoding: "windows-1252" });
        expect(await listNames(services)).toEqual(["Zoë"]);
    });
});

test("bad cards are reported by number and the rest go in", async () => {
    const text = `${buildCard(["FN:Ana"])}BEGIN:VCARD\r\nFN:Cut\r\n${buildCard(["no colon"])}${buildCard(["FN:Ben"])}`;
    expect(await importFile(services, text)).toMatchObject({
        importedCount: 2,
        failures: [
            expect.stringMatching(/^Card 2: .*cut off/),
            expect.stringMatching(/^Card 3: /),
        ],
    });
});

test("the same file twice adds nothing, even with repeated bare names", async () => {
    const text = buildCard(["FN:Sam", "TITLE:Chef"]).repeat(2);
    await importFile(services, text);
    await importFile(services, text);
    expect(await listNames(services)).toEqual(["Sam", "Sam"]);
});

test("a short UID from another file does not hide a different person", async () => {
    await importFile(services, buildCard(["UID:1", "FN:Ana"]));
    await importFile(services, buildCard(["UID:1", "FN:Ben"]));
    expect(await listNames(services)).toEqual(["Ana", "Ben"]);
});

test("the plan names what is left behind", async () => {
    const plan = await planFileImport(
        services,
        buildCard([
            "FN:Ana",
            "PHOTO;ENCODING=b:AAAA",
            "NICKNAME:An",
            "REV:2027",
        ]),
    );
    expect(plan.omissions).toEqual(["photos", "nicknames"]);
});

describe("export", () => {
    const exportCards = from => exportText(from, { formatName: "vcard" });

    test("is read by ical.js with its own vCard rules", async () => {
        await importFile(
            services,
            buildCard([
                "N:Vale\\, Jr.;Mara",
                "TEL;TYPE=CELL:1",
                "BDAY:1987-03-01",
                "CATEGORIES:A,B",
            ]),
        );
        const [, properties] = ICAL.parse(await exportCards(services));
        expect(properties).toEqual(
            expect.arrayContaining([
                ["version", {}, "text", "3.0"],
                ["n", {}, "text", ["Vale, Jr.", "Mara", "", "", ""]],
                ["tel", { type: "CELL" }, "phone-number", "1"],
                ["bday", {}, "date", "1987-03-01"],
                ["categories", {}, "text", "A", "B"],
            ]),
        );
    });

    test("imported into the same book adds nothing", async () => {
        await importFile(services, buildCard(["FN:Sam"]));
        expect(
            (await importFile(services, await exportCards(services)))
                .skippedCount,
        ).toBe(1);
    });

    test("of any contact is read back by the import", () => {
        const pickStandardParts = contact => [
            ...["firstName", "lastName", "company", "notes", "groupNames"].map(
                name => contact[name],
            ),
            ...DETAIL_KINDS.map(kind =>
                contact[kind.collection].map(
                    ({ id, values, ...columns }) => columns,
                ),
            ),
        ];
        return checkProperty(
            fc.asyncProperty(anyContact, async contact => {
                const [source, target] = [
                    await createTestServices(),
                    await createTestServices(),
                ];
                // The import folds repeated details, so each kind keeps one.
                const details = DETAIL_KINDS.map(({ collection }) => [
                    collection,
                    contact[collection].slice(0, 1),
                ]);
                await insertBook(source, [
                    {
                        ...contact,
                        notes: contact.notes.repeat(20),
                        ...Object.fromEntries(details),
                    },
                ]);
                await importFile(target, await exportCards(source));
                expect((await readBook(target)).map(pickStandardParts)).toEqual(
                    (await readBook(source)).map(pickStandardParts),
                );
            }),
            100,
        );
    });

    test("of a shared contact holds names and details only", async () => {
        const contact = buildContact({
            notes: "secret",
            values: { f: "secret" },
            groupIds: ["g"],
            phones: [{ number: "1" }],
        });
        const { file } = await buildContactCard(services, contact);
        expect(services.files.cachedTexts.get(file.name)).toBe(
            buildCard(["N:;Mara;;;", "FN:Mara", "TEL:1"]),
        );
    });
});
