import isEmail from "validator/lib/isEmail";

/** Returns { value } or { error }. */
export const parseEmail = text =>
    isEmail(text)
        ? { value: text }
        : { error: "Enter an email address like user@example.com." };
