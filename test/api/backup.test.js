import fc from "fast-check";
import { dismissBackupReminder, readBackupStatus } from "../../src/Api/backup";
import { deleteContacts } from "../../src/Api/contacts";
import { markDistinct } from "../../src/Api/duplicates";
import { changePassword, verifyPassword } from "../../src/Api/lock";
import { pickBackup, restoreBackup } from "../../src/Api/restore";
import {
    backUpToText,
    importDevice,
    listNames,
    readBook,
    restoreFromText,
} from "../support/actions";
import { anyBook, checkProperty, insertBook } from "../support/arbitraries";
import { dumpBook } from "../support/bookState";
import { insertContacts } from "../support/examples";
import {
    createSqlTestServices,
    createTestServices,
} from "../support/testServices";

const DAY_MS = 24 * 60 * 60 * 1000;

let services;
beforeEach(async () => {
    services = await createTestServices();
    await insertContacts(services, [{ firstName: "Mara" }]);
});

test("any book survives backup and restore exactly", () =>
    checkProperty(
        fc.asyncProperty(anyBook, async book => {
            const phone = await createSqlTestServices();
            const { contactIds } = await insertBook(phone, book);
            const { addedIds } = await importDevice(phone, [
                { recordID: "1" },
                { recordID: "2" },
            ]);
            await deleteContacts(phone, [...addedIds].slice(1));
            await markDistinct(phone, contactIds.slice(0, 2));
            const expectedBook = await dumpBook(phone.storage);

            const text = await backUpToText(phone);
            const emptyPhone = await createSqlTestServices({
                installToken: phone.installToken,
            });
            await restoreFromText(emptyPhone, text);

            expect(await dumpBook(emptyPhone.storage)).toEqual(expectedBook);
        }),
        30,
    ));

test("a record longer than one read is restored whole", async () => {
    const notes = "李😀".repeat(50_000);
    await insertContacts(services, [{ firstName: "Ana", notes }]);
    await restoreFromText(services, await backUpToText(services));
    expect((await readBook(services))[0].notes).toBe(notes);
});

test("a backup holds no password hash", async () => {
    await changePassword(services, { newPassword: "abcd" });
    const [{ passwordHash }] = await services.storage.list("settings");
    expect(await backUpToText(services)).not.toContain(passwordHash);
});

test("a restore keeps the current password", async () => {
    const text = await backUpToText(services);
    await changePassword(services, { newPassword: "abcd" });
    await restoreFromText(services, text);
    expect(
        (await verifyPassword(services, { password: "wrong" })).isAccepted,
    ).toBe(false);
});

test.each([
    ["CRLF line ends", text => text.replaceAll("\n", "\r\n")],
    ["a byte-order mark", text => `\ufeff${text}`],
    ["no final line break", text => text.trimEnd()],
])("a backup with %s is restored", async (name, rewrite) => {
    const target = await createTestServices();
    await restoreFromText(target, rewrite(await backUpToText(services)));
    expect(await listNames(target)).toEqual(["Mara"]);
});

test.each([
    ["cut inside a line", text => text.slice(0, -100), "cut off"],
    ["cut at a line end", text => text.replace(/.*\n$/, ""), "cut off"],
    ["with a changed name", text => text.replace("Mara", "Sara"), "altered"],
    [
        "with a missing line",
        text => text.replace(/\{"contact".*\n/, ""),
        "altered",
    ],
    ["with a damaged line", text => text.replace('"contact":', "#"), "altered"],
    ["with a wrong type", text => text.replace('"Mara"', "7"), "altered"],
    ["with a line after its end", text => text + text, "altered"],
    [
        "from a newer version",
        text => text.replace('"version":1', '"version":2'),
        "newer version",
    ],
    ["that is a CSV file", () => "Name\nAna", "not a Kithfolio backup"],
    ["that is empty", () => "", "not a Kithfolio backup"],
])(
    "a file %s is refused and changes nothing",
    async (name, damage, message) => {
        const text = damage(await backUpToText(services));
        await insertContacts(services, [{ firstName: "Teo" }]);
        await expect(restoreFromText(services, text)).rejects.toThrow(message);
        expect(await listNames(services)).toEqual(["Mara", "Teo"]);
    },
);

test("a file that changes after it was checked is refused", async () => {
    services.files.setPickedFile("backup", await backUpToText(services));
    const backup = await pickBackup(services);
    backup.file.bytes = Buffer.from(
        await backUpToText(await createTestServices()),
    );
    await expect(restoreBackup(services, backup)).rejects.toThrow("altered");
});

describe("backup status", () => {
    const isReminderDueAfter = async dayCount => {
        services.clock.advance(dayCount * DAY_MS);
        return (await readBackupStatus(services)).isReminderDue;
    };

    test("records a saved backup", async () => {
        await backUpToText(services);
        expect((await readBackupStatus(services)).lastBackupAt).toBe(
            "2027-01-15T10:00:00.000Z",
        );
    });

    test("does not record a canceled backup", async () => {
        services.files.isSaveCanceled = true;
        await backUpToText(services);
        expect((await readBackupStatus(services)).lastBackupAt).toBeUndefined();
    });

    test("has no reminder 29 days after a change", async () =>
        expect(await isReminderDueAfter(29)).toBe(false));

    test("has a reminder 30 days after a change", async () =>
        expect(await isReminderDueAfter(30)).toBe(true));

    test("has no reminder when nothing changed since the backup", async () => {
        await backUpToText(services);
        expect(await isReminderDueAfter(365)).toBe(false);
    });

    test("has a dismissed reminder again after another 30 days", async () => {
        services.clock.advance(30 * DAY_MS);
        await dismissBackupReminder(services);
        expect([
            await isReminderDueAfter(29),
            await isReminderDueAfter(1),
        ]).toEqual([false, true]);
    });
});
