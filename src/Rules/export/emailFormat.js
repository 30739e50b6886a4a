import { getDisplayName } from "../contacts/contact";
import { describeContact, describeDetails } from "../contacts/describeContact";

export const createEmailFormatter = ({ kind, definitions, groups }) => ({
    header: "",
    formatContact: contact => {
        const lines = kind
            ? describeDetails(kind, contact, definitions)
            : describeContact(contact, { definitions, groups });
        return `${[getDisplayName(contact), ...lines].join("\n")}\n\n`;
    },
});
