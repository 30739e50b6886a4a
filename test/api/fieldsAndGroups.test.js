import {
    countFieldValues,
    deleteDefinition,
    listDefinitions,
    updateDefinition,
} from "../../src/Api/fields";
import {
    countMembers,
    createGroup,
    listGroups,
    renameGroup,
    updateMembers,
} from "../../src/Api/groups";
import { addField } from "../support/actions";
import { insertContacts } from "../support/examples";
import { createTestServices } from "../support/testServices";

let services;
beforeEach(async () => {
    services = await createTestServices();
});

describe.each([
    ["field", addField],
    ["group", createGroup],
])("a %s name", (kind, create) => {
    test("is trimmed", async () =>
        expect((await create(services, " Party ")).name).toBe("Party"));

    test("may have 40 code points", async () =>
        expect((await create(services, "😀".repeat(40))).name).toHaveLength(
            80,
        ));

    test("may not have 41", () =>
        expect(create(services, "x".repeat(41))).rejects.toThrow("at most 40"));

    test("may not be blank", () =>
        expect(create(services, " ")).rejects.toThrow("Enter a name"));

    test("is unique ignoring case", async () => {
        await create(services, "Été");
        await expect(create(services, "éTÉ")).rejects.toThrow("already in use");
    });
});

describe("fields", () => {
    test("two targets may share a name", async () => {
        await addField(services, "Note");
        await addField(services, "Note", { target: "phone" });
        expect(await listDefinitions(services)).toHaveLength(2);
    });

    test("the type of a field without values may change", async () => {
        const { id } = await addField(services, "Seats");
        expect(
            (await updateDefinition(services, { id, type: "number" })).type,
        ).toBe("number");
    });

    test("the type of a field with values may not change", async () => {
        const { id } = await addField(services, "Seats");
        await insertContacts(services, [{ values: { [id]: "two" } }]);
        await expect(
            updateDefinition(services, { id, type: "number" }),
        ).rejects.toThrow("cannot change");
    });

    test("the value count is per owner, not per contact", async () => {
        const { id } = await addField(services, "Hours", { target: "phone" });
        const values = { [id]: "9-5" };
        await insertContacts(services, [
            {
                phones: [
                    { number: "1", values },
                    { number: "2", values },
                    { number: "3" },
                ],
            },
        ]);
        expect(await countFieldValues(services, id)).toBe(2);
    });

    test("a deleted field's values leave the search text", async () => {
        const { id } = await addField(services, "Diet");
        await insertContacts(services, [{ values: { [id]: "vegan" } }]);
        await deleteDefinition(services, id);
        const [entry] = await services.contactIndex.getEntries();
        expect(entry.searchText).not.toContain("vegan");
    });
});

describe("groups", () => {
    test('none may be called "All"', () =>
        expect(createGroup(services, "all")).rejects.toThrow("already in use"));

    test("a rename may change only the case", async () => {
        const { id } = await createGroup(services, "party");
        expect((await renameGroup(services, { id, name: "Party" })).name).toBe(
            "Party",
        );
    });

    test("they sort like contacts", async () => {
        for (const name of ["3M", "Zed", "Émile", "adam"]) {
            await createGroup(services, name);
        }
        expect((await listGroups(services)).map(group => group.name)).toEqual([
            "adam",
            "Émile",
            "Zed",
            "3M",
        ]);
    });

    test("adding a member twice, or a deleted contact, adds nothing", async () => {
        const { id: groupId } = await createGroup(services, "Party");
        const [contact] = await insertContacts(services, [
            { groupIds: [groupId] },
        ]);
        await updateMembers(services, {
            groupId,
            addedIds: [contact.id, "deleted"],
        });
        expect(await countMembers(services)).toEqual({ [groupId]: 1 });
    });
});
