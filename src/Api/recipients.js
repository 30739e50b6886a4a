import { MAX_RECIPIENT_COUNT } from "../Config/limits";
import { getDisplayName } from "../Rules/contacts/contact";
import { formatInteger } from "../Rules/text/format";
import { UserFacingError } from "../Utils/errors";
import { readContactPages } from "./reader";

/** One recipient per contact for `channel`, and the names of those with none. */
export const readRecipients = async ({ storage }, { contactIds, channel }) => {
    if (contactIds.length > MAX_RECIPIENT_COUNT) {
        throw new UserFacingError(
            `One message can go to at most ${formatInteger(MAX_RECIPIENT_COUNT)} contacts.`,
        );
    }
    const recipients = new Set();
    const missingNames = [];
    for await (const contacts of readContactPages(storage, contactIds)) {
        for (const contact of contacts) {
            const recipient = channel.findRecipient(contact);
            if (recipient) {
                recipients.add(recipient);
            } else {
                missingNames.push(getDisplayName(contact));
            }
        }
    }
    return { recipients: [...recipients], missingNames };
};
