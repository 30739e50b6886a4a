import fc from "fast-check";
import { pickImportFile } from "../../src/Api/importSources";
import { UserFacingError } from "../../src/Utils/errors";
import {
    backUpToText,
    importFile,
    listNames,
    parseFile,
} from "../support/actions";
import { checkProperty } from "../support/arbitraries";
import { expectConsistentBook } from "../support/bookState";
import { createTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    services = await createTestServices();
});

test("a file over 100 MB is refused before it is read", async () => {
    services.files.pickedFile = {
        name: "big.csv",
        size: 100 * 1024 * 1024 + 1,
    };
    services.files.readBytes = jest.fn();
    await expect(pickImportFile(services)).rejects.toThrow("100 MB");
    expect(services.files.readBytes).not.toHaveBeenCalled();
});

test.each([
    ["an empty file", "\n\n", "empty"],
    ["a workbook", "PK\u0003\u0004\u0014\0", "Save the sheet as CSV"],
    [
        "a picture",
        Buffer.from("89504e470d0a1a0a0000000d", "hex"),
        "not a vCard or CSV",
    ],
    ["too many rows", `Name\n${"a\n".repeat(100_001)}`, "100,000 contacts"],
    ["too many columns", `Name${",x".repeat(500)}\nAna`, "500 columns"],
])("%s is refused with its cause", (name, content, message) =>
    expect(importFile(services, content)).rejects.toThrow(message),
);

test("a backup is pointed to Restore", async () => {
    await expect(
        importFile(services, await backUpToText(services)),
    ).rejects.toThrow("Restore");
});

describe("a Windows-1252 file", () => {
    const BYTES = Buffer.from("Name\nZoë Ota", "latin1");

    test("is reported as garbled, with the affected value", async () => {
        expect(await parseFile(services, BYTES)).toMatchObject({
            isGarbled: true,
            encodingSample: "Zo\ufffd Ota",
        });
    });

    test("is read in the chosen encoding", async () => {
        await importFile(services, BYTES, { encoding: "windows-1252" });
        expect(await listNames(services)).toEqual(["Zoë Ota"]);
    });
});

const VCARD_TEXT = [
    "BEGIN:VCARD",
    "VERSION:2.1",
    "N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Vale;Zo=C3=\r\n=AB",
    'item1.TEL;TYPE="cell,voice":555 0143',
    "item1.X-ABLabel:Boat",
    "ADR;HOME:;;1 Elm Road;Leeds",
    "BDAY:1987-03-01",
    "CATEGORIES:Golf",
    "END:VCARD\r\n",
].join("\r\n");
const CSV_TEXT =
    'Name,Phone 1 - Label,Phone 1 - Value,Phone: Hours,Due,Fee,Groups\n"Vale, Zoë",Work,555 0143 ::: 555 0144,a; b,13/04/2027 14:30,"1,5",Golf\n';
const INSERTIONS = [
    ..."\"';:,=\\\r\n\t \0é😀9",
    "=\r\n",
    ":::",
    "BEGIN:VCARD\n",
    "END:VCARD\n",
    "__proto__",
    "constructor:",
    "",
];

test.each([
    ["vCard", VCARD_TEXT.repeat(2)],
    ["CSV", CSV_TEXT.repeat(2)],
])(
    "mangled %s text is imported consistently or refused with a cause",
    (name, text) => {
        const edit = fc.record({
            index: fc.nat(text.length),
            deleteCount: fc.nat(8),
            insertion: fc.constantFrom(...INSERTIONS),
        });
        const applyEdit = (current, { index, deleteCount, insertion }) =>
            current.slice(0, index) +
            insertion +
            current.slice(index + deleteCount);

        return checkProperty(
            fc.asyncProperty(fc.array(edit, { minLength: 1 }), async edits => {
                const target = await createTestServices();
                const result = await importFile(
                    target,
                    edits.reduce(applyEdit, text),
                ).catch(error => expect(error).toBeInstanceOf(UserFacingError));
                expect(String(result?.failures)).not.toContain(
                    "could not be read",
                );
                await expectConsistentBook(target);
            }),
            300,
        );
    },
);
