/** An expected failure whose `message` is written for the app's user. */
export class UserFacingError extends Error {}

/** Other errors may quote SQL, URLs or contact data, so they are never shown. */
export const getUserMessage = (error, fallbackMessage) =>
    error instanceof UserFacingError ? error.message : fallbackMessage;

/** Unwraps a parser's { value } or throws its { error } for the user. */
export const getValueOrThrow = ({ value, error }) => {
    if (error) {
        throw new UserFacingError(error);
    }
    return value;
};
