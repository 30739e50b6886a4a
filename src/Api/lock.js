import { toHex } from "@exodus/bytes/hex.js";
import {
    addFailedAttempt,
    getLockoutRemainingMs,
    hashPassword,
    NO_FAILURES,
} from "../Rules/lock/lock";

const SETTINGS_ID = "settings";
const SALT_BYTE_COUNT = 16;
const NO_PASSWORD = { passwordHash: null, passwordSalt: null };

const readSettings = async source =>
    (await source.get("settings", SETTINGS_ID)) ?? {
        id: SETTINGS_ID,
        ...NO_PASSWORD,
        ...NO_FAILURES,
    };

const toLockStatus = ({ passwordHash, lockedUntil }) => ({
    hasPassword: passwordHash !== null,
    lockedUntil,
});

export const readLockStatus = async ({ storage }) =>
    toLockStatus(await readSettings(storage));

/** Returns { isAccepted, settings }, with a wrong `password` counted. */
const evaluateAttempt = (settings, password, now) => {
    const { passwordHash, passwordSalt, lockedUntil } = settings;
    if (getLockoutRemainingMs(lockedUntil, now) > 0) {
        return { isAccepted: false, settings };
    }
    const isAccepted =
        passwordHash === null ||
        hashPassword(password, passwordSalt) === passwordHash;
    const failures = isAccepted ? NO_FAILURES : addFailedAttempt(settings, now);
    return { isAccepted, settings: { ...settings, ...failures } };
};

/** Resolves with { isAccepted, status }. */
export const verifyPassword = async ({ storage, clock }, { password }) => {
    let attempt;
    try {
        await storage.transaction(async tx => {
            attempt = evaluateAttempt(
                await readSettings(tx),
                password,
                clock.now(),
            );
            await tx.save("settings", [attempt.settings]);
        });
    } catch (error) {
        // A full disk must not keep out the user who knows the password.
        if (!attempt?.isAccepted) {
            throw error;
        }
    }
    return {
        isAccepted: attempt.isAccepted,
        status: toLockStatus(attempt.settings),
    };
};

const buildPasswordColumns = (password, random) => {
    if (password === null) {
        return NO_PASSWORD;
    }
    const passwordSalt = toHex(random.getBytes(SALT_BYTE_COUNT));
    return { passwordSalt, passwordHash: hashPassword(password, passwordSalt) };
};

/** Like verifyPassword, then stores `newPassword`; null removes the password. */
export const changePassword = (
    { storage, clock, random },
    { password, newPassword },
) =>
    storage.transaction(async tx => {
        const { isAccepted, settings } = evaluateAttempt(
            await readSettings(tx),
            password,
            clock.now(),
        );
        const updated = isAccepted
            ? { ...settings, ...buildPasswordColumns(newPassword, random) }
            : settings;
        await tx.save("settings", [updated]);
        return { isAccepted, status: toLockStatus(updated) };
    });

/** Call once a lockout has been counted down, whatever the clock now says. */
export const endLockout = ({ storage }) =>
    storage.transaction(async tx => {
        const settings = await readSettings(tx);
        await tx.save("settings", [{ ...settings, ...NO_FAILURES }]);
    });
