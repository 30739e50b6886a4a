import { listDefinitions } from "../../src/Api/fields";
import {
    getNotationQuestion,
    sendToPart,
} from "../../src/Rules/csv/destinations";
import {
    addField,
    importFile,
    listNames,
    parseFile,
    readBook,
} from "../support/actions";
import { createTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    services = await createTestServices();
});

const CLEAN_FILE =
    "Name,Phone,Renewal,Value\nAna Ruiz,555 0143,2027-04-13,950.50\nZoë Ota,555 0144,2027-03-04,12\n";
const CLEAN_CONTACTS = [
    {
        firstName: "Ana",
        lastName: "Ruiz",
        notes: "",
        phones: [{ number: "555 0143" }],
        values: { Renewal: "2027-04-13", Value: "950.50" },
    },
    {
        firstName: "Zoë",
        lastName: "Ota",
        notes: "",
        phones: [{ number: "555 0144" }],
        values: { Renewal: "2027-03-04", Value: "12" },
    },
];
const SEMICOLON_FILE = CLEAN_FILE.replaceAll(",", ";");

describe.each([
    ["semicolons", SEMICOLON_FILE],
    ["tabs", CLEAN_FILE.replaceAll(",", "\t")],
    ["a sep= line", `sep=;\r\n${SEMICOLON_FILE}`],
    ["a title", `Clients, by name, 2027\n\n${SEMICOLON_FILE}`],
    ["a padded title", `Clients,,,\nPrinted,2027-01-01,,\n${CLEAN_FILE}`],
    ["empty rows", CLEAN_FILE.replaceAll("\n", "\n,,,\n\n")],
    ["mixed line ends", CLEAN_FILE.replace("\n", "\r").replace("\n", "\r\n")],
    ["other letter case", CLEAN_FILE.replace("Name,Phone", " NAME , phone")],
    ["decimal commas", SEMICOLON_FILE.replace("950.50", "950,50")],
    [
        "day-first dates",
        CLEAN_FILE.replace(/(\d{4})-(\d\d)-(\d\d)/g, "$3/$2/$1"),
    ],
    [
        "month-first dates",
        CLEAN_FILE.replace(/(\d{4})-(\d\d)-(\d\d)/g, "$2/$3/$1"),
    ],
    [
        "a repeated header",
        CLEAN_FILE.replace("Zoë", "Name,Phone,Renewal,Value\nZoë"),
    ],
    ["a row of totals", `${CLEAN_FILE}Total,,,962.50`],
    ["full-width digits", CLEAN_FILE.replace("950.50", "９５０．５０")],
    ["a byte-order mark", `\ufeff${CLEAN_FILE}`],
    ["UTF-16", Buffer.from(`\ufeff${CLEAN_FILE}`, "utf16le")],
])("a file with %s", (name, content) => {
    test("reads like the clean file", async () => {
        await importFile(services, content);
        expect(await readBook(services)).toMatchObject(CLEAN_CONTACTS);
    });

    test("adds nothing after the clean file", async () => {
        await importFile(services, CLEAN_FILE);
        expect((await importFile(services, content)).skippedCount).toBe(2);
    });
});

const buildFile = row =>
    `${Object.keys(row).join(",")}\n${Object.values(row)
        .map(cell => `"${cell}"`)
        .join(",")}`;

test.each([
    [
        "Google",
        {
            "First Name": "Ana",
            "Organization Title": "Chef",
            Birthday: "--03-01",
            Labels: "Golf ::: * myContacts",
            "Phone 1 - Label": "* Work",
            "Phone 1 - Value": "555 0143 ::: 555 0144",
            "Address 1 - Formatted": "1 Elm Road\nLeeds",
            "Address 1 - Street": "1 Elm Road",
            "Address 1 - City": "Leeds",
        },
        {
            values: { "Job title": "Chef", Birthday: "1604-03-01" },
            groupNames: ["Golf"],
            phones: [
                { label: "Work", number: "555 0143" },
                { label: "Work", number: "555 0144" },
            ],
            addresses: [{ street: "1 Elm Road", city: "Leeds" }],
        },
    ],
    [
        "Outlook",
        {
            "First Name": "Ana",
            "Middle Name": "J.",
            "Business Street": "1 Elm Road",
            "Business Street 2": "Unit 3",
            "Business Country/Region": "UK",
            "Business Fax": "555 0143",
            "E-mail 2 Address": "a@example.org",
            Birthday: "0/0/00",
            Categories: "Golf;VIP",
        },
        {
            firstName: "Ana J.",
            notes: "",
            addresses: [
                { label: "Work", street: "1 Elm Road\nUnit 3", country: "UK" },
            ],
            phones: [{ label: "Work fax" }],
            emails: [{ address: "a@example.org" }],
            groupNames: ["Golf", "VIP"],
        },
    ],
    [
        "Thunderbird",
        {
            "Display Name": "Ana Ruiz",
            "Primary Email": "a@example.org",
            "Mobile Number": "555 0143",
            "Home Address": "1 Elm Road",
            "Home Address 2": "Flat 2",
            "Home ZipCode": "01234",
            "Birth Year": "",
            "Birth Month": "3",
            "Birth Day": "1",
        },
        {
            lastName: "Ruiz",
            phones: [{ label: "Mobile" }],
            addresses: [{ street: "1 Elm Road\nFlat 2", postalCode: "01234" }],
            values: { Birthday: "1604-03-01" },
        },
    ],
    [
        "a sheet with unlisted phone and email headers",
        {
            Name: "Ana",
            "Contact Number": "9876543210",
            "Email ID": "a@example.org",
            "Tax ID": "123-45-6789",
        },
        {
            phones: [{ number: "9876543210" }],
            emails: [{ address: "a@example.org" }],
            values: { "Tax ID": "123-45-6789" },
        },
    ],
    [
        "a sheet with a mailing address",
        { Name: "Ana", "Mailing Address": "1 Elm Road", City: "Leeds" },
        {
            addresses: [
                { label: "Mailing", street: "1 Elm Road", city: "Leeds" },
            ],
        },
    ],
    [
        "a sheet with a Client column",
        { "Client ID": "C-1", Company: "Acme", Client: "Ana Ruiz" },
        { lastName: "Ruiz", company: "Acme" },
    ],
    [
        "a sheet with a name and a Guest column",
        { Guest: "Ben", Name: "Ana" },
        { firstName: "Ana", values: { Guest: "Ben" } },
    ],
    [
        "a sheet with Name and Surname",
        { Name: "Ana María", Surname: "Ruiz" },
        { firstName: "Ana María", lastName: "Ruiz" },
    ],
    [
        "a sheet with two phones in a cell",
        { Name: "Ana", Tel: "202 555 0143, 202 555 0144" },
        { phones: [{ number: "202 555 0143" }, { number: "202 555 0144" }] },
    ],
    [
        "a sheet in another language",
        { Nom: "Ana Ruiz", Courriel: "a@example.org" },
        { lastName: "Ruiz", emails: [{ address: "a@example.org" }] },
    ],
])("the headers of %s map by themselves", async (name, row, expected) => {
    await importFile(services, buildFile(row));
    expect(await readBook(services)).toMatchObject([expected]);
});

test("each other column with data becomes a field of a suggested type", async () => {
    const row = {
        Name: "Ana",
        Due: "1 March 2027",
        Call: "2027-03-01 14:30",
        Page: "www.example.org",
        Fee: "€12.50",
        Code: "0042",
        Empty: "",
    };
    await importFile(services, buildFile(row));
    expect(
        (await listDefinitions(services)).map(
            ({ name, type }) => `${name} ${type}`,
        ),
    ).toEqual([
        "Due date",
        "Call datetime",
        "Page link",
        "Fee number",
        "Code none",
    ]);
});

test("repeated, missing and long headers each keep their column", async () => {
    await importFile(services, `Name,Tag,tag,${"x".repeat(50)}\nAna,a,b,c,d`);
    expect((await readBook(services))[0].values).toEqual({
        Tag: "a",
        "tag 2": "b",
        ["x".repeat(40)]: "c",
        "Column 5": "d",
    });
});

test("a value that does not fit an existing field goes to the notes", async () => {
    await addField(services, "Seats", { type: "number" });
    await importFile(services, "Name,seats\nAna,a few");
    expect(await readBook(services)).toMatchObject([{ notes: "Seats: a few" }]);
});

test("a column can be sent nowhere", async () => {
    const mapColumn = column =>
        column.header === "Secret" ? sendToPart(column, "ignore") : column;
    await importFile(services, "Name,Secret\nAna,x", { mapColumn });
    expect(await listDefinitions(services)).toEqual([]);
});

test("a later text column is not taken for the missing names", async () => {
    await importFile(services, "Email,Reply\na@example.org,Yes");
    expect(await listNames(services)).toEqual(["a@example.org"]);
});

test.each(["Name,Type,Invite by", "Nom,Genre,Par"])(
    "under %s, data that resembles headers is still data",
    async header => {
        await importFile(
            services,
            `${header}\nAna,Family,Post\nBen,Company,Email`,
        );
        expect(await listNames(services)).toEqual(["Ana", "Ben"]);
    },
);

test.each([
    ["9876543210/9876543211", ["9876543210", "9876543211"]],
    ["202-555-0143 202-555-0144", ["202-555-0143", "202-555-0144"]],
    ["+1 202 555 0143 +1 202 555 0144", ["+1 202 555 0143", "+1 202 555 0144"]],
    ["030/12345678", ["030-12345678"]],
    ["2025550143,,88123456#", ["2025550143"]],
    ["2025550143.0", ["2025550143"]],
])("the phone cell %s holds %j", async (Phone, numbers) => {
    await importFile(services, buildFile({ Name: "Ana", Phone }));
    expect(
        (await readBook(services))[0].phones.map(phone => phone.number),
    ).toEqual(numbers);
});

test("Outlook's untouched defaults are suggested as not imported", async () => {
    const { columns } = await parseFile(
        services,
        "First Name,Priority,Sensitivity\nAna,Normal,Normal\nBen,High,Normal",
    );
    expect(columns.map(column => column.part)).toEqual([
        "firstName",
        "field",
        "ignore",
    ]);
});

test("a file with no header keeps its first row", async () => {
    await importFile(services, "Ana Ruiz,a@example.org\nBen Ota,b@example.org");
    expect(await listNames(services)).toEqual(["Ana Ruiz", "Ben Ota"]);
});

test("a time with no zone is local", async () => {
    setTimeZone("Asia/Tokyo");
    await importFile(services, "Name,Call\nAna,2027-03-01 2:30 PM");
    expect((await readBook(services))[0].values.Call).toBe(
        "2027-03-01T05:30:00.000Z",
    );
});

test("a spreadsheet's day number is a date in a Date field", async () => {
    await importFile(services, "Name,Birthday\nAna,31837");
    expect((await readBook(services))[0].values.Birthday).toBe("1987-03-01");
});

test("a two-digit birth year is never in the future", async () => {
    await importFile(services, "Name,Birthday\nAna,13/04/45");
    expect((await readBook(services))[0].values.Birthday).toBe("1945-04-13");
});

describe.each([
    ["03/04/2027", "dmy", "2027-04-03"],
    ["03/04/2027", "mdy", "2027-03-04"],
    ["1.234", ".", "1.234"],
    ["1.234", ",", "1234"],
])("the ambiguous value %s", (cell, notation, value) => {
    const content = `Name;Due\nAna;${cell}`;

    test("is asked about", async () => {
        const { columns } = await parseFile(services, content);
        expect(getNotationQuestion(columns[1]).text).toContain(cell);
    });

    test(`is ${value} when the answer is ${notation}`, async () => {
        await importFile(services, content, {
            mapColumn: column => ({ ...column, notation }),
        });
        expect((await readBook(services))[0].values.Due).toBe(value);
    });
});

test("a row with an open quote is reported by number and the rest go in", async () => {
    const { failures } = await importFile(
        services,
        'Name,Notes\nAna,"two\nlines"\n\nBen,"open\nCy,"fine"\nDi,',
    );
    expect(failures).toEqual([
        expect.stringMatching(/^Row 4: .*quotation mark/),
    ]);
    expect(await listNames(services)).toEqual(["Ana", "Cy", "Di"]);
});

test("rows are read whole across parse windows", async () => {
    const notes = "line\n".repeat(1500).trim();
    const rows = Array.from(
        { length: 100 },
        (_, index) => `Ana ${index},"${notes}"\n`,
    );
    await importFile(services, `Name,Notes\n${rows.join("")}`);
    expect((await readBook(services)).map(contact => contact.notes)).toEqual(
        Array(100).fill(notes),
    );
});

test("the same file of bare names twice adds nothing", async () => {
    await importFile(services, "Name\nSam\nSam");
    await importFile(services, "Name\nSam\nSam");
    expect(await listNames(services)).toEqual(["Sam", "Sam"]);
});
