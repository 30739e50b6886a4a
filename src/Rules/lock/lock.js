import { sha256 } from "js-sha256";
import {
    BACKGROUND_LOCK_TIMEOUT_MS,
    LOCKOUT_MS,
    MAX_FAILED_ATTEMPTS,
    MIN_PASSWORD_LENGTH,
} from "../../Config/limits";
import { countCodePoints } from "../text/length";
import { toTimestamp } from "../values/date";

export const NO_FAILURES = { failedAttempts: 0, lockedUntil: null };

// Keyboards differ in whether they type an accent as its own code point.
export const hashPassword = (password, salt) =>
    sha256(salt + password.normalize("NFC"));

/** Returns messages by input name; an empty object means valid. */
export const validateNewPassword = (newPassword, repeatedPassword) => {
    if (countCodePoints(newPassword) < MIN_PASSWORD_LENGTH) {
        return {
            newPassword: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
        };
    }
    return newPassword === repeatedPassword
        ? {}
        : { repeatedPassword: "The passwords do not match." };
};

export const getLockoutRemainingMs = (lockedUntil, now) => {
    const remainingMs = lockedUntil ? Date.parse(lockedUntil) - now : 0;
    // More than a whole lockout can remain only if the clock was set back.
    return remainingMs > 0 && remainingMs <= LOCKOUT_MS ? remainingMs : 0;
};

/** The { failedAttempts, lockedUntil } after one more wrong password. */
export const addFailedAttempt = (settings, now) => {
    const failedAttempts = settings.lockedUntil
        ? 1
        : settings.failedAttempts + 1;
    const isLockedOut = failedAttempts >= MAX_FAILED_ATTEMPTS;
    return {
        failedAttempts,
        lockedUntil: isLockedOut ? toTimestamp(now + LOCKOUT_MS) : null,
    };
};

/** A clock that went backwards hides how long the app was away, so it locks. */
export const shouldLockOnReturn = (backgroundedAt, now) =>
    now < backgroundedAt || now - backgroundedAt > BACKGROUND_LOCK_TIMEOUT_MS;
