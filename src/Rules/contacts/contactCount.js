import { MAX_CONTACT_COUNT } from "../../Config/limits";
import { UserFacingError } from "../../Utils/errors";
import { formatInteger } from "../text/format";

export const assertContactCount = contactCount => {
    if (contactCount > MAX_CONTACT_COUNT) {
        throw new UserFacingError(
            `Kithfolio holds at most ${formatInteger(MAX_CONTACT_COUNT)} contacts.`,
        );
    }
};
