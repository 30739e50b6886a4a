import ICAL from "ical.js";
import { getDisplayName } from "../contacts/contact";
import { DETAIL_KINDS } from "../contacts/detailKinds";
import {
    BIRTHDAY_FIELD,
    JOB_TITLE_FIELD,
    resolveField,
} from "../fields/standardFields";
import { listGroupNames } from "../groups/groups";
import { toPortableDay } from "../values/date";
import { VCARD_DESIGN } from "./design";
import { labelToTypes } from "./labels";

// A URL is a URI, in which other readers expect no escaping.
const WRITE_DESIGN = {
    ...VCARD_DESIGN,
    property: { ...VCARD_DESIGN.property, url: { defaultType: "uri" } },
};

const formatProperty = (name, parameters, ...values) => {
    const { defaultType } = WRITE_DESIGN.property[name];
    return ICAL.stringify.property(
        [name, parameters, defaultType, ...values],
        WRITE_DESIGN,
    );
};

const DETAIL_PROPERTIES = {
    phones: phone => ["tel", phone.number],
    emails: email => ["email", email.address],
    websites: website => ["url", website.url],
    addresses: ({ street, city, region, postalCode, country }) => [
        "adr",
        ["", "", street, city, region, postalCode, country],
    ],
};

const formatDetails = (contact, kinds) => {
    const lines = [];
    for (const { collection } of kinds) {
        for (const detail of contact[collection]) {
            const [name, value] = DETAIL_PROPERTIES[collection](detail);
            const type = labelToTypes(detail.label);
            if (type) {
                lines.push(
                    formatProperty(
                        name,
                        type.length > 0 ? { type } : {},
                        value,
                    ),
                );
            } else {
                const group = `item${lines.length + 1}`;
                lines.push(
                    formatProperty(name, { group }, value),
                    formatProperty("x-ablabel", { group }, detail.label),
                );
            }
        }
    }
    return lines;
};

const formatCard = (contact, kinds, extraLines = []) =>
    [
        "BEGIN:VCARD",
        "VERSION:3.0",
        formatProperty("n", {}, [
            contact.lastName,
            contact.firstName,
            "",
            "",
            "",
        ]),
        formatProperty("fn", {}, getDisplayName(contact)),
        contact.company && formatProperty("org", {}, [contact.company]),
        ...formatDetails(contact, kinds),
        ...extraLines,
        "END:VCARD\r\n",
    ]
        .filter(Boolean)
        .join("\r\n");

/** Names and details only: nothing that the user wrote for themselves. */
export const formatSharedCard = contact => formatCard(contact, DETAIL_KINDS);

export const createVcardFormatter = ({ kind, definitions, groups }) => {
    const birthdayId = resolveField(definitions, BIRTHDAY_FIELD).id;
    const jobTitleId = resolveField(definitions, JOB_TITLE_FIELD).id;

    const formatWholeCard = contact => {
        const { [birthdayId]: birthday, [jobTitleId]: jobTitle } =
            contact.values;
        const groupNames = listGroupNames(contact, groups);
        return formatCard(contact, DETAIL_KINDS, [
            jobTitle && formatProperty("title", {}, jobTitle),
            birthday && formatProperty("bday", {}, toPortableDay(birthday)),
            contact.notes && formatProperty("note", {}, contact.notes),
            groupNames.length > 0 &&
                formatProperty("categories", {}, ...groupNames),
            formatProperty("uid", {}, contact.id),
        ]);
    };

    return {
        header: "",
        formatContact: kind
            ? contact => formatCard(contact, [kind])
            : formatWholeCard,
    };
};
