import {
    buildCallUrl,
    buildMailUrl,
    buildMapUrl,
    buildTextMessageUrl,
    buildWebUrl,
} from "../links/urls";
import { parseEmail } from "../values/email";
import { parseLink } from "../values/link";
import { parsePhone } from "../values/phone";

// A "detail" is one address, phone, email or website. Each kind declares:
// - collection: its storage collection, and its array on a whole contact;
// - target: the FieldDefinition target of its custom fields;
// - columns: its value columns; errors of the whole detail go on the first;
// - parse(detail): { value: normalizedDetail } or { error };
// - formatValue(detail): the value on one line;
// - actions: what a tap can do. buildUrl(formattedValue, platform) may be null.

const createColumnParser = (column, parseValue) => detail => {
    const { value, error } = parseValue(detail[column]);
    return error ? { error } : { value: { ...detail, [column]: value } };
};

const parsePhoneDetail = detail => {
    const phone = parsePhone(detail.number);
    if (!phone) {
        return { error: "Use only digits, spaces and + ( ) - in a number." };
    }
    const label = `${detail.label} ${phone.extension}`.trim();
    return { value: { ...detail, label, number: phone.number } };
};

const joinPair = (left, separator, right) =>
    left && right ? left + separator + right : left || right;

const formatAddress = ({ street, city, region, postalCode, country }) =>
    joinPair(
        joinPair(street.replaceAll("\n", ", "), ", ", city),
        ", ",
        joinPair(joinPair(region, " ", postalCode), ", ", country),
    );

export const LABEL_COLUMN = { name: "label", label: "Label" };

export const PHONE_KIND = {
    collection: "phones",
    target: "phone",
    name: "Phone",
    pluralName: "Phones",
    icon: "phone",
    columns: [{ name: "number", label: "Phone number", inputType: "phone" }],
    suggestedLabels: ["Mobile", "Work", "Home", "Other"],
    parse: parsePhoneDetail,
    formatValue: phone => phone.number,
    actions: [
        { name: "Call", icon: "phone", buildUrl: buildCallUrl },
        {
            name: "Text",
            icon: "message-square",
            buildUrl: (number, platform) =>
                buildTextMessageUrl([number], platform),
        },
    ],
};

export const EMAIL_KIND = {
    collection: "emails",
    target: "email",
    name: "Email",
    pluralName: "Emails",
    icon: "mail",
    columns: [{ name: "address", label: "Email address", inputType: "email" }],
    suggestedLabels: ["Work", "Home", "Other"],
    parse: createColumnParser("address", parseEmail),
    formatValue: email => email.address,
    actions: [{ name: "Email", icon: "mail", buildUrl: buildMailUrl }],
};

export const ADDRESS_KIND = {
    collection: "addresses",
    target: "address",
    name: "Address",
    pluralName: "Addresses",
    icon: "map-pin",
    columns: [
        {
            name: "street",
            label: "Street",
            inputType: "name",
            isMultiline: true,
        },
        { name: "city", label: "City", inputType: "name" },
        { name: "region", label: "Region", inputType: "name" },
        { name: "postalCode", label: "Postal code", inputType: "code" },
        { name: "country", label: "Country", inputType: "name" },
    ],
    suggestedLabels: ["Home", "Work", "Billing", "Other"],
    parse: address => ({ value: address }),
    formatValue: formatAddress,
    actions: [
        { name: "Directions", icon: "navigation", buildUrl: buildMapUrl },
    ],
};

export const WEBSITE_KIND = {
    collection: "websites",
    target: "website",
    name: "Website",
    pluralName: "Websites",
    icon: "globe",
    columns: [{ name: "url", label: "Web address", inputType: "url" }],
    suggestedLabels: ["Work", "Personal", "Other"],
    parse: createColumnParser("url", parseLink),
    formatValue: website => website.url,
    actions: [{ name: "Open", icon: "external-link", buildUrl: buildWebUrl }],
};

/** In the order that the contact screens show them. */
export const DETAIL_KINDS = [
    PHONE_KIND,
    EMAIL_KIND,
    ADDRESS_KIND,
    WEBSITE_KIND,
];
