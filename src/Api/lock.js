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

/** Counts a wrong `password` toward the lockout; a right one saves `updates`. */
const attemptPassword = ({ storage, clock }, password, updates) =>
    storage.transaction(async tx => {
        const settings = await readSettings(tx);
        const { passwordHash, passwordSalt, lockedUntil } = settings;
        if (getLockoutRemainingMs(lockedUntil, clock.now()) > 0) {
            return { isAccepted: false, status: toLockStatus(settings) };
        }
        const isAccepted =
            passwordHash === null ||
            hashPassword(password, passwordSalt) === passwordHash;
        const updated = isAccepted
            ? { ...settings, ...NO_FAILURES, ...updates }
            : { ...settings, ...addFailedAttempt(settings, clock.now()) };
        // A full disk must not keep the owner out, so nothing is rewritten.
        if (Object.keys(updated).some(key => updated[key] !== settings[key])) {
            await tx.save("settings", [updated]);
        }
        return { isAccepted, status: toLockStatus(updated) };
    });

/** Resolves with { isAccepted, status }. */
export const verifyPassword = (services, { password }) =>
    attemptPassword(services, password, {});

/** Like verifyPassword, then stores `newPassword`; null removes the password. */
export const changePassword = (services, { password, newPassword }) => {
    if (newPassword === null) {
        return attemptPassword(services, password, NO_PASSWORD);
    }
    const passwordSalt = toHex(services.random.getBytes(SALT_BYTE_COUNT));
    const passwordHash = hashPassword(newPassword, passwordSalt);
    return attemptPassword(services, password, { passwordHash, passwordSalt });
};

/** Call once a lockout has been counted down, whatever the clock now says. */
export const endLockout = ({ storage }) =>
    storage.transaction(async tx => {
        const settings = await readSettings(tx);
        await tx.save("settings", [{ ...settings, ...NO_FAILURES }]);
    });
