import fc from "fast-check";
import {
    findDuplicates,
    markDistinct,
    mergeDuplicates,
} from "../../src/Api/duplicates";
import { listDefinitions } from "../../src/Api/fields";
import { listGroups } from "../../src/Api/groups";
import { readContact, readContacts } from "../../src/Api/reader";
import {
    getDisplayName,
    listValueOwners,
} from "../../src/Rules/contacts/contact";
import { describeContact } from "../../src/Rules/contacts/describeContact";
import { DETAIL_KINDS } from "../../src/Rules/contacts/detailKinds";
import { listMergeConflicts } from "../../src/Rules/duplicates/mergeContacts";
import { FIELD_TYPES } from "../../src/Rules/fields/fieldTypes";
import { listGroupNames } from "../../src/Rules/groups/groups";
import {
    exportText,
    importDevice,
    importFile,
    listNames,
} from "../support/actions";
import { anyContact, checkProperty, insertBook } from "../support/arbitraries";
import { expectConsistentBook } from "../support/bookState";
import { insertContacts } from "../support/examples";
import { createTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    services = await createTestServices();
});

const withPhone = (firstName, number, label = "") => ({
    firstName,
    phones: [{ number, label }],
});
const withEmail = (firstName, address) => ({
    firstName,
    emails: [{ address }],
});
const insertForIds = async contacts =>
    (await insertContacts(services, contacts)).map(contact => contact.id);

test.each([
    [
        [withEmail("Ana", "A@example.org"), withEmail("Ben", "a@example.org")],
        ["Same email"],
        false,
    ],
    [
        [
            withPhone("Ana", "+44 20 7946 0018"),
            withPhone("Ben", "(020) 7946-0018"),
        ],
        ["Same phone"],
        false,
    ],
    [
        [
            withPhone("Ana", "+44 (0)20 7946 0018"),
            withPhone("Ben", "0044 2079460018"),
        ],
        ["Same phone"],
        false,
    ],
    [
        [withPhone("Ana", "1 202 555 0143"), withPhone("Ana", "202 555 0143")],
        ["Same name", "Same phone"],
        false,
    ],
    [
        [{ firstName: "José Ruiz" }, { firstName: "Ruiz,", lastName: "Jose" }],
        ["Same name"],
        true,
    ],
])("%j is a pair because of %j", async (contacts, reasons, isWeak) => {
    await insertContacts(services, contacts);
    expect(await findDuplicates(services)).toMatchObject([{ reasons, isWeak }]);
});

test.each([
    [
        "numbers in two countries",
        [
            withPhone("Ana", "+44 20 7946 0018"),
            withPhone("Ben", "+33 20 7946 0018"),
        ],
    ],
    [
        "two extensions",
        [
            withPhone("Ana", "555 0143", "x1"),
            withPhone("Ben", "555 0143", "Work ext. 2"),
        ],
    ],
    ["placeholder emails", [withEmail("Ana", "N/A"), withEmail("Ben", "N/A")]],
    ["unnamed contacts", [{ firstName: "Unnamed" }, { firstName: "Unnamed" }]],
])("%s are not a pair", async (name, contacts) => {
    await insertContacts(services, contacts);
    expect(await findDuplicates(services)).toEqual([]);
});

test("a switchboard is weak evidence and yields a linear number of pairs", async () => {
    await insertContacts(
        services,
        Array.from({ length: 50 }, (_, index) =>
            withPhone(`Clerk ${index}`, "555 0143"),
        ),
    );
    expect(await findDuplicates(services)).toMatchObject(
        Array(49).fill({
            isWeak: true,
            reasons: ["Same phone, shared by 50 contacts"],
        }),
    );
});

test('"Not the same" is remembered', async () => {
    await markDistinct(services, await insertForIds([{}, {}]));
    expect(await findDuplicates(services)).toEqual([]);
});

test('"Not the same" passes to the survivor of a merge', async () => {
    const [first, second, third] = await insertForIds([{}, {}, {}]);
    await markDistinct(services, [second, third]);
    await mergeDuplicates(services, { contactIds: [first, second] });
    expect(await findDuplicates(services)).toEqual([]);
});

test("the value that loses a merge goes to the notes, after both notes", async () => {
    const contactIds = await insertForIds([
        { company: "Acme", notes: "One" },
        { company: "Apex", notes: "Two" },
    ]);
    expect(
        await mergeDuplicates(services, {
            contactIds,
            otherChoiceIds: ["company"],
        }),
    ).toMatchObject({
        company: "Apex",
        notes: "One\nTwo\nCompany: Acme",
    });
});

test("no later import brings either merged contact back", async () => {
    const records = [{ recordID: "1", givenName: "Mara" }];
    const fromFile = await importFile(services, "Name\nMara Vale");
    const fromDevice = await importDevice(services, records);
    const earlierExport = await exportText(services, { formatName: "vcard" });
    await mergeDuplicates(services, {
        contactIds: [...fromFile.addedIds, ...fromDevice.addedIds],
    });

    await importFile(services, "Name\nMara Vale");
    await importDevice(services, records);
    await importFile(services, earlierExport);

    expect(await listNames(services)).toEqual(["Mara Vale"]);
});

test("a merge loses no value, whatever the user chooses", () => {
    const listTexts = (contact, { definitions, groups }) => [
        getDisplayName(contact),
        contact.company,
        contact.notes,
        ...listGroupNames(contact, groups),
        ...DETAIL_KINDS.flatMap(kind =>
            // A national number may be kept in its international form.
            contact[kind.collection].flatMap(detail => [
                detail.label,
                kind.formatValue(detail).replace(/^0/, ""),
            ]),
        ),
        ...listValueOwners(contact).flatMap(({ values }) =>
            definitions
                .filter(({ id }) => id in values)
                .map(
                    ({ id, type }) =>
                        `: ${FIELD_TYPES[type].format(values[id])}`,
                ),
        ),
    ];

    return checkProperty(
        fc.asyncProperty(
            anyContact,
            anyContact,
            fc.infiniteStream(fc.boolean()),
            async (first, second, choices) => {
                const book = await createTestServices();
                const { contactIds } = await insertBook(book, [first, second]);
                const schema = {
                    definitions: await listDefinitions(book),
                    groups: await listGroups(book),
                };
                const originals = await readContacts(book.storage, contactIds);
                const otherChoiceIds = listMergeConflicts(
                    ...originals,
                    schema.definitions,
                )
                    .filter(() => choices.next().value)
                    .map(conflict => conflict.id);

                await mergeDuplicates(book, { contactIds, otherChoiceIds });

                const merged = await readContact(book.storage, contactIds[0]);
                const mergedText = [
                    getDisplayName(merged),
                    ...describeContact(merged, schema),
                ].join("\n");
                originals
                    .flatMap(contact => listTexts(contact, schema))
                    .forEach(text => expect(mergedText).toContain(text));
                await expectConsistentBook(book);
            },
        ),
    );
});
