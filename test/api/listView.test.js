import {
    readDistinctValues,
    summarizeContacts,
} from "../../src/Api/listSummary";
import { readListView } from "../../src/Api/listView";
import { createCondition } from "../../src/Rules/list/conditions";
import { suggestValues } from "../../src/Rules/list/suggestions";
import { getSectionLetter } from "../../src/Rules/text/sortKey";
import { sortInSlices } from "../../src/Utils/scheduling";
import { addField } from "../support/actions";
import { insertContacts } from "../support/examples";
import { createTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    services = await createTestServices();
});

/** Adds contacts A, B, C… with these values of a new field; null is blank. */
const insertValues = async (field, values) => {
    const definition = await addField(services, "Field", field);
    await insertContacts(
        services,
        values.map((value, index) => ({
            firstName: "ABCDEFGHIJ"[index],
            values: value ? { [definition.id]: value } : {},
        })),
    );
    return definition;
};

const readView = criteria =>
    readListView(services, { today: "2027-12-30", ...criteria });

const joinNames = view => view.entries.map(entry => entry.name).join("");

const TEXTS = [{ type: "none" }, ["Yes", "yés please", null, "YES"]];
const NUMBERS = [{ type: "number" }, ["10", "9.50", null, "-2"]];
const DATES = [
    { type: "date" },
    ["2028-01-09", "2027-12-29", null, "2027-12-30", "2028-01-10"],
];
const BIRTHDAYS = [
    { type: "date", repeatsYearly: true },
    ["1990-01-05", "1990-12-29", "1604-12-31"],
];

test.each([
    ["is", ["yes"], TEXTS, "AD"],
    ["contains", ["yes"], TEXTS, "ABD"],
    ["isBlank", [], TEXTS, "C"],
    ["isFilled", [], NUMBERS, "ABD"],
    ["is", ["9.5"], NUMBERS, "B"],
    ["between", ["10", "9.5"], NUMBERS, "AB"],
    ["before", ["2027-12-30"], DATES, "B"],
    ["after", ["2028-01-09"], DATES, "E"],
    ["withinNextDays", ["10"], DATES, "AD"],
    ["withinNextDays", ["10"], BIRTHDAYS, "AC"],
    ["before", ["1990-06-01"], BIRTHDAYS, "A"],
])(
    "the condition %s %j selects the right contacts",
    async (operator, operands, book, expected) => {
        const condition = createCondition(
            await insertValues(...book),
            operator,
            operands,
        );
        expect(joinNames(await readView({ conditions: [condition] }))).toBe(
            expected,
        );
    },
);

test("conditions combine", async () => {
    const definition = await insertValues(...DATES);
    const conditions = [
        createCondition(definition, "after", ["2027-12-29"]),
        createCondition(definition, "before", ["2028-01-10"]),
    ];
    expect(joinNames(await readView({ conditions }))).toBe("AD");
});

test.each([
    ["text", TEXTS, false, "ADBC"],
    ["numbers", NUMBERS, false, "DBAC"],
    ["numbers in reverse", NUMBERS, true, "ABDC"],
    [
        "twenty-digit numbers",
        [{ type: "number" }, ["10000000000000000002", "10000000000000000001"]],
        false,
        "BA",
    ],
    ["dates", DATES, false, "BDAEC"],
])(
    "%s sort by type, with blanks last",
    async (name, book, isReversed, expected) => {
        const { id } = await insertValues(...book);
        expect(
            joinNames(await readView({ sort: { key: id, isReversed } })),
        ).toBe(expected);
    },
);

test("a row shows the value that it is sorted by", async () => {
    const { id } = await insertValues(...DATES);
    const view = await readView({ sort: { key: id, isReversed: false } });
    expect(view.getNote(view.entries[0])).toBe("Field: 29 December 2027");
});

test("sorted by last name, the headings follow the last name", async () => {
    await insertContacts(services, [
        { firstName: "Ana", lastName: "Vale" },
        { firstName: "Ben" },
        { firstName: "Cy", lastName: "Ota" },
    ]);
    const { entries } = await readView({
        sort: { key: "lastName", isReversed: false },
    });
    expect(entries.map(entry => getSectionLetter(entry.sortKey))).toEqual([
        "O",
        "V",
        "–",
    ]);
});

test("recently added puts the newest first", async () => {
    await insertContacts(services, [{ firstName: "A" }]);
    services.clock.advance(1000);
    await insertContacts(services, [{ firstName: "B" }]);
    expect(
        joinNames(
            await readView({ sort: { key: "createdAt", isReversed: false } }),
        ),
    ).toBe("BA");
});

test("a sliced sort equals a stable sort", async () => {
    const items = Array.from({ length: 9001 }, (_, index) => ({
        index,
        key: (index * 7919) % 101,
    }));
    const compareKeys = (left, right) => left.key - right.key;
    expect(await sortInSlices(items, compareKeys)).toEqual(
        [...items].sort(compareKeys),
    );
});

describe("the summary", () => {
    const summarizeAll = async () =>
        summarizeContacts(services, await services.contactIndex.getEntries());

    test.each([
        [["0.1", "0.2"], "0.3"],
        [["950.50", "-50", null], "900.50"],
        [["99999999999999999999", "1"], "100000000000000000000"],
        [["007", ".5", "2."], "9.5"],
    ])("adds %j to exactly %s", async (values, sum) => {
        await insertValues({ type: "number" }, values);
        expect((await summarizeAll()).sums).toMatchObject([{ sum }]);
    });

    test("counts text values ignoring case, and counts blanks", async () => {
        await insertValues({ type: "none" }, ["yes", "Yes", "Yes", "No", null]);
        expect((await summarizeAll()).breakdowns).toMatchObject([
            {
                distinctValues: [
                    { value: "Yes", count: 3 },
                    { value: "No", count: 1 },
                ],
                blankCount: 1,
            },
        ]);
    });

    test("has no bars for a field with many distinct values", async () => {
        await insertValues({ type: "none" }, [..."abcdefghi"]);
        expect((await summarizeAll()).breakdowns).toEqual([]);
    });
});

test("typing suggests the values in use, most frequent first", async () => {
    const { id } = await insertValues({ type: "none" }, [
        "Maybe",
        "Yes",
        "Yes",
        "No",
    ]);
    expect(suggestValues(await readDistinctValues(services, id), "y")).toEqual([
        "Yes",
        "Maybe",
    ]);
});
