import { saveContact } from "../../src/Api/contacts";
import { deleteDefinition, listDefinitions } from "../../src/Api/fields";
import { createGroup } from "../../src/Api/groups";
import { runImport } from "../../src/Api/importRun";
import {
    exportText,
    importFile,
    listNames,
    planFileImport,
    readBook,
} from "../support/actions";
import { createTestServices } from "../support/testServices";

const FIRST_FILE = "Name,Phone,Reply\nAna Ruiz,+44 20 7946 0018,Yes\nSam,,";
const CHANGED_FILE =
    "Name,Phone,Email,Company,Reply\nANA RUIZ,020 7946 0018,a@example.org,Acme,No";

let services;
beforeEach(async () => {
    services = await createTestServices();
    await importFile(services, FIRST_FILE);
});

test("a row with a known name and phone adds details and fills blanks", async () => {
    expect(await importFile(services, CHANGED_FILE)).toMatchObject({
        importedCount: 0,
        updatedCount: 1,
    });
    expect((await readBook(services))[0]).toMatchObject({
        firstName: "Ana",
        company: "Acme",
        phones: [{ number: "+44 20 7946 0018" }],
        emails: [{ address: "a@example.org" }],
        values: { Reply: "Yes" },
    });
});

test("the plan lists the values that differ", async () => {
    expect(
        (await planFileImport(services, CHANGED_FILE)).conflicts,
    ).toMatchObject([
        {
            contactName: "Ana Ruiz",
            label: "Reply",
            baseText: "Yes",
            otherText: "No",
        },
    ]);
});

test("a differing value is replaced when the user chooses so", async () => {
    const plan = await planFileImport(services, CHANGED_FILE);
    await runImport(services, {
        plan,
        replacedKeys: new Set([plan.conflicts[0].key]),
    });
    expect((await readBook(services))[0].values.Reply).toBe("No");
});

test("a value that was kept is offered again by the same file", async () => {
    await importFile(services, CHANGED_FILE);
    expect(
        (await planFileImport(services, CHANGED_FILE)).conflicts,
    ).toHaveLength(1);
});

test.each([
    ["a name without the phone", "Ana Ruiz,555 0143"],
    ["a phone without the name", "Ben Ota,+44 20 7946 0018"],
])("%s is someone else", async (name, row) => {
    expect(
        (await importFile(services, `Name,Phone\n${row}`)).importedCount,
    ).toBe(1);
});

test("new, updated and already imported rows all join the chosen group", async () => {
    const { id: groupId } = await createGroup(services, "Party");
    await importFile(
        services,
        "Name,Phone\nAna Ruiz,020 7946 0018\nBen,\nSam,",
        { groupId },
    );
    expect(
        (await readBook(services)).map(contact => contact.groupNames),
    ).toEqual([["Party"], ["Party"], ["Party"]]);
});

test("the book's own export adds nothing to it", async () => {
    await importFile(services, await exportText(services));
    expect(await listNames(services)).toEqual(["Ana Ruiz", "Sam"]);
});

test("a placeholder email does not make two people one", async () => {
    await importFile(services, "Name,Phone,Email\nJo,555 0141,N/A");
    expect(
        (await importFile(services, "Name,Phone,Email\nJo,555 0999,N/A"))
            .importedCount,
    ).toBe(1);
});

test("a name and an address identify someone with no phone or email", async () => {
    await importFile(services, "Name,Address\nJo,1 Elm Road");
    expect(
        (await importFile(services, "Name,Address,Reply\nJo,1 Elm Road,No"))
            .updatedCount,
    ).toBe(1);
});

test("notes that were extended in the file are not doubled", async () => {
    await importFile(
        services,
        'Name,Phone,Notes\nAna Ruiz,020 7946 0018,"1\n2"',
    );
    await importFile(
        services,
        'Name,Phone,Notes\nAna Ruiz,020 7946 0018,"1\n2\n3"',
    );
    expect((await readBook(services))[0].notes).toBe("1\n2\n3");
});

test("the same file fills a field that was deleted, and restores nothing else", async () => {
    const [ana] = await readBook(services);
    await saveContact(services, { draft: { ...ana, phones: [] } });
    await deleteDefinition(services, (await listDefinitions(services))[0].id);
    expect(await importFile(services, FIRST_FILE)).toMatchObject({
        updatedCount: 1,
        skippedCount: 1,
    });
    expect((await readBook(services))[0]).toMatchObject({
        phones: [],
        values: { Reply: "Yes" },
    });
});
