import { SPECIAL_CHARACTERS } from "../support/examples";

const buildPhone = (id, overrides) => ({
    id,
    contactId: "c1",
    label: "Work",
    sortOrder: 0,
    number: "0123",
    ...overrides,
});

const buildContactRow = (id, overrides) => ({
    id,
    firstName: "Mara",
    lastName: "",
    company: "",
    notes: "",
    deviceContactId: null,
    isFavorite: false,
    createdAt: "2027-01-01T00:00:00.000Z",
    updatedAt: "2027-01-01T00:00:00.000Z",
    ...overrides,
});

const MANY_IDS = Array.from(
    { length: 2500 },
    (_, index) => `p${10000 + index}`,
);

/** The behavior that every implementation of the storage service shares. */
export const describeStorageContract = (name, createStorage) =>
    describe(`storage contract: ${name}`, () => {
        let storage;
        const listIds = async (options, collection = "phones") =>
            (await storage.list(collection, options)).map(row => row.id);
        const savePhones = (...ids) =>
            storage.save(
                "phones",
                ids.map(id => buildPhone(id)),
            );

        beforeEach(async () => {
            storage = await createStorage();
            await storage.open();
        });

        test("get returns null for a missing id", async () => {
            expect(await storage.get("phones", "missing")).toBeNull();
        });

        test("text, null and boolean values round-trip", async () => {
            const row = buildContactRow("c1", {
                notes: `${SPECIAL_CHARACTERS}\nsecond line`,
                isFavorite: true,
            });
            await storage.save("contacts", [row]);
            expect(await storage.get("contacts", "c1")).toEqual(row);
        });

        test("integers stay numbers and digit strings stay text", async () => {
            const row = buildPhone("a", { sortOrder: 3, number: "007" });
            await storage.save("phones", [row]);
            expect(await storage.get("phones", "a")).toEqual(row);
        });

        test("save replaces the row with the same id", async () => {
            await savePhones("a");
            const row = buildPhone("a", { number: "9" });
            await storage.save("phones", [row]);
            expect(await storage.list("phones")).toEqual([row]);
        });

        test("list returns rows in id order", async () => {
            await savePhones("b", "Ж", "a", "B");
            expect(await listIds()).toEqual(["B", "a", "b", "Ж"]);
        });

        test("after and limit select a page", async () => {
            await savePhones("a", "b", "c", "d");
            expect(await listIds({ after: "a", limit: 2 })).toEqual(["b", "c"]);
        });

        test("fields selects columns in addition to id", async () => {
            await savePhones("a");
            expect(await storage.list("phones", { fields: ["label"] })).toEqual(
                [{ id: "a", label: "Work" }],
            );
        });

        test.each([
            [{ deviceContactId: "12" }, ["a"]],
            [{ deviceContactId: null }, ["c"]],
            [{ deviceContactId: ["12", "13"] }, ["a", "b"]],
            [{ deviceContactId: [] }, []],
            [{ isFavorite: true }, ["b"]],
            [{ id: ["a", "b"], isFavorite: false }, ["a"]],
            [{ firstName: "' OR 1=1 --" }, []],
        ])("where %j selects %j", async (where, expectedIds) => {
            await storage.save("contacts", [
                buildContactRow("a", { deviceContactId: "12" }),
                buildContactRow("b", {
                    deviceContactId: "13",
                    isFavorite: true,
                }),
                buildContactRow("c"),
            ]);
            expect(await listIds({ where }, "contacts")).toEqual(expectedIds);
        });

        test("list accepts more values than SQLite binds at once", async () => {
            await savePhones(...MANY_IDS);
            const where = { id: [...MANY_IDS].reverse(), contactId: "c1" };
            expect(await listIds({ where, after: "p", limit: 2000 })).toEqual(
                MANY_IDS.slice(0, 2000),
            );
        });

        test("delete accepts more values than SQLite binds at once", async () => {
            await savePhones(...MANY_IDS);
            await storage.delete("phones", { id: MANY_IDS.slice(1) });
            expect(await listIds()).toEqual([MANY_IDS[0]]);
        });

        test("delete rejects an empty where", async () => {
            await expect(storage.delete("phones", {})).rejects.toThrow("where");
        });

        test("an unknown collection is rejected", async () => {
            await expect(storage.list("x")).rejects.toThrow(
                "Unknown collection",
            );
        });

        test("an unknown column is rejected", async () => {
            await expect(listIds({ where: { x: 1 } })).rejects.toThrow(
                "Unknown column",
            );
        });

        test("a transaction resolves with its callback's result", async () => {
            expect(await storage.transaction(async () => 7)).toBe(7);
        });

        test("a transaction applies its writes in order", async () => {
            await storage.transaction(async tx => {
                await tx.save("phones", [buildPhone("a")]);
                await tx.delete("phones", { contactId: "c1" });
                await tx.save("phones", [buildPhone("b")]);
            });
            expect(await listIds()).toEqual(["b"]);
        });

        test.each([[{}], [{ replace: ["phones"] }]])(
            "a transaction with options %j that throws writes nothing",
            async options => {
                await savePhones("a");
                const transaction = storage.transaction(async tx => {
                    await tx.save("phones", [buildPhone("b")]);
                    throw new Error("interrupted");
                }, options);
                await expect(transaction).rejects.toThrow("interrupted");
                expect(await listIds()).toEqual(["a"]);
            },
        );

        test("a read after a write in a transaction is an error", async () => {
            const transaction = storage.transaction(async tx => {
                await tx.save("phones", [buildPhone("a")]);
                await tx.list("phones");
            });
            await expect(transaction).rejects.toThrow("after a write");
        });

        test("concurrent transactions run one at a time", async () => {
            await savePhones("a");
            const incrementSortOrder = () =>
                storage.transaction(async tx => {
                    const row = await tx.get("phones", "a");
                    await tx.save("phones", [
                        { ...row, sortOrder: row.sortOrder + 1 },
                    ]);
                });
            await Promise.all([incrementSortOrder(), incrementSortOrder()]);
            expect((await storage.get("phones", "a")).sortOrder).toBe(2);
        });

        test("a replacing transaction leaves exactly the saved rows", async () => {
            await savePhones("a");
            await storage.transaction(
                async tx => {
                    await tx.save("phones", [buildPhone("c")]);
                    await tx.save("phones", [buildPhone("b")]);
                },
                { replace: ["phones"] },
            );
            expect(await storage.list("phones")).toEqual([
                buildPhone("b"),
                buildPhone("c"),
            ]);
        });

        test("a replacing transaction keeps unlisted collections", async () => {
            await savePhones("a");
            await storage.transaction(async () => {}, {
                replace: ["contacts"],
            });
            expect(await listIds()).toEqual(["a"]);
        });
    });
