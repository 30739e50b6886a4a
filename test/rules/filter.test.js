import fc from "fast-check";
import { listRailSections } from "../../src/Rules/list/sections";
import { createEntryFilter } from "../../src/Rules/search/entryFilter";
import {
    extendEntry,
    findMatchedLine,
} from "../../src/Rules/search/extendedSearch";
import { buildSummaryRow, toIndexEntry } from "../../src/Rules/search/summary";
import {
    compareBySortKey,
    getSectionLetter,
} from "../../src/Rules/text/sortKey";
import { checkProperty, createText } from "../support/arbitraries";
import { buildContact } from "../support/examples";
import { createReferenceFilter } from "../support/referenceFilter";

const DEFINITIONS = new Map([
    ["text", { type: "none" }],
    ["link", { type: "link" }],
]);

const toEntry = overrides =>
    toIndexEntry(
        buildSummaryRow(buildContact({ id: "c", ...overrides }), DEFINITIONS),
    );

const isMatch = (overrides, query) =>
    createEntryFilter([toEntry(overrides)])(query).length === 1;

const sortNames = names =>
    names.map(firstName => toEntry({ firstName })).sort(compareBySortKey);

const LONDON_PHONE = { phones: [{ number: "+44 20 7946 0018" }] };

test.each([
    ["Íñigo", "inigo"],
    ["Cœur", "coeur"],
    ["Søren", "soren"],
    ["Łucja", "lucja"],
    ["Weiß", "weiss"],
    ["Işıl", "isil"],
    ["İpek", "ipek"],
    ["Đặng", "dang"],
    ["Jose\u0301", "josé"],
    ["ΟΔΥΣΣΕΑΣ", "οδυσσέας"],
    ["Пётр", "петр"],
    ["مُحَمَّد", "محمد"],
    ["O’Dara", "o'dara"],
    ["O'Dara", "o’dara"],
    ["Ruiz", "ruI"],
])("%s is found by %s", (firstName, query) => {
    expect(isMatch({ firstName }, query)).toBe(true);
});

test.each([
    [{ lastName: "Quillon" }, "quillon mara"],
    [{ company: "Acme" }, "mara acm"],
    [{ emails: [{ address: "mq@example.org" }] }, "q@ex"],
    [{ values: { text: "Vegan" } }, "vegan"],
    [{ websites: [{ url: "x", values: { text: "Staging" } }] }, "staging"],
    [LONDON_PHONE, "2079460"],
    [LONDON_PHONE, "020 7946"],
    [LONDON_PHONE, "+44 (20) 79"],
    [LONDON_PHONE, "٧٩٤٦"],
])("%j matches %s", (contact, query) => {
    expect(isMatch(contact, query)).toBe(true);
});

test.each([
    [LONDON_PHONE, "Иван"],
    [LONDON_PHONE, "."],
    [LONDON_PHONE, "("],
    [LONDON_PHONE, "\\"],
    [LONDON_PHONE, "%"],
    [LONDON_PHONE, "020"],
    [{ lastName: "Quillon" }, "raqu"],
    [{ notes: "vegan" }, "vegan"],
    [{ values: { link: "https://example.org" } }, "example"],
    [{ emails: [{ address: "a12@example.org" }] }, "1-2"],
])("%j does not match %s", (contact, query) => {
    expect(isMatch(contact, query)).toBe(false);
});

test("any sequence of keys gives the results of a plain scan", () => {
    const digits = createText([..."0015"], 7);
    const letters = createText([..."abéж( 5"], 5);
    const contact = fc.record({
        firstName: letters,
        company: letters,
        phones: fc.array(fc.record({ number: digits }), { maxLength: 2 }),
    });
    const key = fc.constantFrom(
        ..."abeж( -0015",
        "0015",
        "Backspace",
        "Backspace",
        "Clear",
    );

    checkProperty(
        fc.property(
            fc.array(contact, { minLength: 8 }),
            fc.array(key, { minLength: 20 }),
            (overridesList, keys) => {
                const contacts = overridesList.map((overrides, id) =>
                    buildContact({ id: String(id), ...overrides }),
                );
                const filterEntries = createEntryFilter(contacts.map(toEntry));
                const scanContacts = createReferenceFilter(contacts);
                let query = "";
                for (const pressed of keys) {
                    query =
                        { Backspace: query.slice(0, -1), Clear: "" }[pressed] ??
                        query + pressed;
                    expect(filterEntries(query).map(entry => entry.id)).toEqual(
                        scanContacts(query),
                    );
                }
            },
        ),
    );
});

test("names sort alphabetically, with non-letters last under #", () => {
    const entries = sortNames(["Zed", "Émile", "Ezra", "adam", "3M"]);
    expect(
        entries.map(
            entry => `${getSectionLetter(entry.sortKey)} ${entry.name}`,
        ),
    ).toEqual(["A adam", "E Émile", "E Ezra", "Z Zed", "# 3M"]);
});

describe("the rail", () => {
    const LATIN = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
    const CYRILLIC = [..."БВГДЖЗЛПФЦШЯ"];
    const listLetters = names =>
        listRailSections(sortNames(names)).map(section => section.letter);

    test("shows the book's own alphabet", () => {
        expect(listLetters(CYRILLIC)).toEqual(CYRILLIC);
    });

    test("shows one dot for other scripts when they do not fit", () => {
        expect(listLetters([...LATIN, ...CYRILLIC, "3M"])).toEqual([
            ...LATIN,
            "•",
            "#",
        ]);
    });
});

test("an extended entry matches words from its notes and its name together", () => {
    const filterEntries = createEntryFilter([extendEntry(toEntry(), "Quay 7")]);
    expect(filterEntries("quay 7 mara")).toHaveLength(1);
});

test("the matched line of a note starts near the match", () => {
    const entry = extendEntry(
        toEntry(),
        "First line\none two three four five six Wärehouse",
    );
    expect(findMatchedLine(entry, "wareh")).toBe(
        "…three four five six Wärehouse",
    );
});
