import { MAX_NAME_LENGTH } from "../../Config/limits";
import { cleanLine } from "./clean";
import { getLengthError } from "./length";

/** Two field or group names conflict when their keys are equal. */
export const getNameKey = name => name.normalize("NFC").toLowerCase();

/** Validates a field or group name. Returns { value } or { error }. */
export const parseUniqueName = (text, existingNames) => {
    const name = cleanLine(text);
    if (name === "") {
        return { error: "Enter a name." };
    }
    const lengthError = getLengthError(name, MAX_NAME_LENGTH);
    if (lengthError) {
        return { error: lengthError };
    }
    if (existingNames.map(getNameKey).includes(getNameKey(name))) {
        return { error: `The name “${name}” is already in use.` };
    }
    return { value: name };
};
