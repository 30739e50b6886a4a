import { Platform } from "react-native";
import { useReadRecipients } from "../../Hooks/useContacts";
import { useOpenLink } from "../../Hooks/useOpenLink";
import { formatCount, formatNameList } from "../../Rules/text/format";
import { askConfirmation, showNotice } from "../../stores/dialogStore";

/** Returns `startMessage(channel, contactIds)`, which first says who is left out. */
export const useMessageMany = () => {
    const readRecipients = useReadRecipients();
    const openLink = useOpenLink();

    const openDraft = async (channel, { recipients, missingNames }) => {
        const title = `${formatCount(missingNames.length, "contact has", "contacts have")} no ${channel.recipientName}`;
        const message = formatNameList(missingNames);
        if (recipients.length === 0) {
            showNotice(title, message);
        } else if (
            missingNames.length === 0 ||
            (await askConfirmation({
                title,
                message,
                confirmLabel: "Continue",
            }))
        ) {
            openLink(channel.buildUrl(recipients, Platform.OS));
        }
    };

    return (channel, contactIds) =>
        readRecipients.run({ channel, contactIds }, result =>
            openDraft(channel, result),
        );
};
