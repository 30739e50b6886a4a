import fc from "fast-check";
import Papa from "papaparse";
import {
    encodeNumberCell,
    encodeTextCell,
    removeGuard,
} from "../../src/Rules/csv/cellEncoding";
import { listDateReadings } from "../../src/Rules/csv/dateCells";
import { listNumberReadings } from "../../src/Rules/csv/numberCells";
import { createCsvFormatter } from "../../src/Rules/export/csvFormat";
import { anyText, checkProperty } from "../support/arbitraries";
import { buildContact } from "../support/examples";

test.each([
    "+12025550143",
    "01234",
    "123456789012",
    "3/4",
    "2027-03-01",
    "1.50",
    "(12)",
    "1e5",
    "12:30",
    "50%",
    "MAR1",
    "3 March",
    "TRUE",
    "false",
])("text %s gets a tab inside quotes", text =>
    expect(encodeTextCell(text)).toBe(`"\t${text}"`),
);

test.each(["=1+1", "@home", "-2+3 guests", "+cmd", "'quoted", "＝1"])(
    "text %s gets an apostrophe",
    text => expect(encodeTextCell(text)).toBe(`'${text}`),
);

test.each([
    "(202) 555-0143",
    "202-555-0143",
    "12",
    "12.5",
    "Mara",
    "May",
    "Trueman",
    "12 Elm Road",
    "",
])("text %j is written as it is", text =>
    expect(encodeTextCell(text)).toBe(text),
);

test.each([
    ["a,b", '"a,b"'],
    ["a;b", '"a;b"'],
    ["a\tb", '"a\tb"'],
    ["a\nb", '"a\nb"'],
    ['a"b', '"a""b"'],
])("text %j is quoted", (text, cell) =>
    expect(encodeTextCell(text)).toBe(cell),
);

test.each([
    ["-12.5", "-12.5"],
    ["0.50", "0.50"],
    ["007", '"\t007"'],
    ["12345678901234567890", '"\t12345678901234567890"'],
    ["0.12345678901234567", '"\t0.12345678901234567"'],
])("the Number %s is written as %j", (number, cell) =>
    expect(encodeNumberCell(number)).toBe(cell),
);

test("any exported text is read back by papaparse once its guard is off", () => {
    const text = fc.oneof(anyText, fc.string({ unit: "grapheme" }));
    checkProperty(
        fc.property(text, text, text, (firstName, value, notes) => {
            const definitions = [
                { id: "f", target: "contact", type: "none", name: "Field" },
            ];
            const { header, formatContact } = createCsvFormatter({
                definitions,
                groups: [],
            });
            const csv =
                header +
                formatContact(
                    buildContact({ firstName, notes, values: { f: value } }),
                );
            const [row] = Papa.parse(csv, {
                header: true,
                delimiter: ",",
                newline: "\r\n",
                transform: removeGuard,
            }).data;
            expect(row).toMatchObject({
                "First name": firstName,
                Field: value,
                Notes: notes,
            });
        }),
        1000,
    );
});

test("no exported text cell starts like a formula", () => {
    checkProperty(
        fc.property(anyText, text =>
            expect(encodeTextCell(text)).not.toMatch(/^"? *[=+\-@]/),
        ),
        1000,
    );
});

test.each([
    ["2027-04-03", ["2027-04-03"]],
    ["2027/4/3", ["2027-04-03"]],
    ["13.04.2027", ["2027-04-13"]],
    ["4/13/27", ["2027-04-13"]],
    ["04/04/2027", ["2027-04-04"]],
    ["03/04/2027", ["2027-04-03", "2027-03-04"]],
    ["3 April 2027", ["2027-04-03"]],
    ["03-Apr-27", ["2027-04-03"]],
    ["Saturday, April 3rd, 2027", ["2027-04-03"]],
    ["--02-29", ["1604-02-29"]],
    ["2027-02-30", []],
    ["202-555-0143", []],
])("the date cell %s reads as %j", (text, days) => {
    expect(listDateReadings(text).map(reading => reading.day)).toEqual(days);
});

test.each([
    ["950,50", ["950.50"]],
    ["1.234,56", ["1234.56"]],
    ["$1,234.56", ["1234.56"]],
    ["1\u00a0234,5 €", ["1234.5"]],
    ["12,34,567", ["1234567"]],
    ["(12.50)", ["-12.50"]],
    ["0,125", ["0.125"]],
    ["1,234", ["1234", "1.234"]],
    ["12a", []],
    ["1.2.3", []],
])("the number cell %s reads as %j", (text, values) => {
    expect(listNumberReadings(text).map(reading => reading.value)).toEqual(
        values,
    );
});
