import { createHash } from "node:crypto";
import { createAppServices } from "../../src/Api/appServices";
import {
    changePassword,
    readLockStatus,
    verifyPassword,
} from "../../src/Api/lock";
import { createSqlStorage } from "../../src/Database/sqlStorage";
import {
    shouldLockOnReturn,
    validateNewPassword,
} from "../../src/Rules/lock/lock";
import { createSqlJsDriver } from "../support/sqlJsDriver";
import { createTestServices } from "../support/testServices";

const PASSWORD = "café";

let driver;
let services;
beforeEach(async () => {
    driver = createSqlJsDriver();
    services = await createTestServices({ storage: createSqlStorage(driver) });
    await changePassword(services, { newPassword: PASSWORD });
});

const isAccepted = async password =>
    (await verifyPassword(services, { password })).isAccepted;

const failAttempts = async attemptCount => {
    for (let attempt = 0; attempt < attemptCount; attempt++) {
        await isAccepted("wrong");
    }
};

test("the password is stored as a salted SHA-256 hash", async () => {
    const [{ passwordHash, passwordSalt }] =
        await services.storage.list("settings");
    expect(passwordSalt).toMatch(/^[\da-f]{32}$/);
    expect(passwordHash).toBe(
        createHash("sha256")
            .update(passwordSalt + PASSWORD)
            .digest("hex"),
    );
});

test("an accent typed as a combining mark is the same password", async () => {
    expect(await isAccepted(PASSWORD.normalize("NFD"))).toBe(true);
});

test("a right entry restarts the count", async () => {
    await failAttempts(4);
    await isAccepted(PASSWORD);
    await failAttempts(4);
    expect(await isAccepted(PASSWORD)).toBe(true);
});

test.each([
    [29_999, false],
    [30_000, true],
    [-3_600_000, true],
])(
    "%i ms after five failures, acceptance is %s",
    async (elapsedMs, expected) => {
        await failAttempts(5);
        services.clock.advance(elapsedMs);
        expect(await isAccepted(PASSWORD)).toBe(expected);
    },
);

test("the count restarts after a lockout", async () => {
    await failAttempts(5);
    services.clock.advance(30_000);
    await failAttempts(4);
    expect(await isAccepted(PASSWORD)).toBe(true);
});

test("a lockout survives a restart", async () => {
    await failAttempts(5);
    services = createAppServices(services);
    expect(await isAccepted(PASSWORD)).toBe(false);
});

test("a wrong current password in Options counts toward the lockout", async () => {
    await failAttempts(4);
    await changePassword(services, { password: "wrong", newPassword: null });
    expect(await readLockStatus(services)).toEqual({
        hasPassword: true,
        lockedUntil: expect.any(String),
    });
});

test("the right password unlocks when the disk is full", async () => {
    await failAttempts(1);
    driver.batch = () => Promise.reject(new Error("disk is full"));
    expect(await isAccepted(PASSWORD)).toBe(true);
});

test.each([
    ["abc", "abc", ["newPassword"]],
    ["😀😀", "😀😀", ["newPassword"]],
    ["abcd", "abce", ["repeatedPassword"]],
    ["abcd", "abcd", []],
])(
    "the new password %s repeated as %s has errors in %j",
    (password, repeated, inputNames) => {
        expect(Object.keys(validateNewPassword(password, repeated))).toEqual(
            inputNames,
        );
    },
);

test.each([
    [60_000, false],
    [61_000, true],
    [-1, true],
])("after %i ms in the background, locking is %s", (elapsedMs, expected) => {
    expect(shouldLockOnReturn(100_000, 100_000 + elapsedMs)).toBe(expected);
});
