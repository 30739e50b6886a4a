import { foldText } from "../text/fold";
import { capitalize } from "../text/format";

// Patterns match a header in lower case with only its letters and digits, and
// cover the headers of Google, Outlook, Thunderbird and Kithfolio.

const CONTACT_HEADERS = Object.entries({
    firstName: "first|firstname|givenname|forename",
    middleName: "middlename|additionalname",
    lastName: "last|lastname|familyname|surname",
    fullName: "(?:full|display|contact|client|customer|guest)?name",
    company: "(?:company|organi[sz]ation1?)(?:name)?|businessname",
    notes: "notes?|comments?",
    groups: "groups?|labels|categories|groupmembership|tags",
    birthday: "birthday|birthdate|dateofbirth|dob",
    birthYear: "birthyear",
    birthMonth: "birthmonth",
    jobTitle: "jobtitle|organi[sz]ation1?title",
}).map(([part, pattern]) => ({
    part,
    pattern: new RegExp(`^(?:${pattern})$`),
}));

// Captures a qualifier, such as "home", and a number, as in "Phone 2 - Value".
const QUALIFIER =
    "(home|work|business|office|other|personal|mobile|cell|primary|secondary|companymain|main|car|assistants|billing|shipping|mailing)?";
const NUMBER = String.raw`(\d*)`;
const ADDRESS = `(?:address${NUMBER})?`;

const DETAIL_HEADERS = Object.entries({
    "phones.label": `phone${NUMBER}(?:label|type)`,
    "phones.number": `(?:(?:tele)?phones?|tel|mobile|cell|fax|pager)(?:number|no)?${NUMBER}(?:value)?`,
    "emails.label": String.raw`email(\d+)(?:label|type)`,
    "emails.address": `emails?(?:address)?${NUMBER}(?:address|value)?`,
    "websites.label": `website${NUMBER}(?:label|type)`,
    "websites.url": `(?:websites?|webpage|webaddress|homepage|url)${NUMBER}(?:value)?`,
    "addresses.label": `address${NUMBER}(?:label|type)`,
    "addresses.formatted": `address${NUMBER}formatted`,
    "addresses.street": String.raw`${ADDRESS}(?:street(?:address)?|address(?:es|line)?|pobox|extendedaddress)\d?`,
    "addresses.city": `${ADDRESS}(?:city|town)`,
    "addresses.region": `${ADDRESS}(?:state|region|province|stateprovince|county)`,
    "addresses.postalCode": `${ADDRESS}(?:post(?:al)?code|zip(?:code)?)`,
    "addresses.country": `${ADDRESS}country(?:region)?`,
}).map(([part, pattern]) => ({
    part,
    pattern: new RegExp(`^${QUALIFIER}${pattern}$`),
}));

const QUALIFIER_LABELS = {
    business: "work",
    office: "work",
    cell: "mobile",
    companymain: "main",
    assistants: "assistant",
    primary: "",
    secondary: "",
};

/** The slot of headers that have no qualifier or number. */
export const UNQUALIFIED_SLOT = "//";

export const normalizeHeader = header =>
    foldText(header).replace(/[^a-z\d\u0080-\uffff]/g, "");

const buildLabel = (qualifier, normalizedHeader) => {
    const [lineType = ""] =
        /mobile|cell|fax|pager/.exec(normalizedHeader) ?? [];
    const words = [qualifier, lineType].map(
        word => QUALIFIER_LABELS[word] ?? word,
    );
    return capitalize([...new Set(words)].join(" ").trim());
};

/**
 * Returns { part, slot, label } for a known header, or undefined. Columns of
 * one detail kind that share a `slot` make up one detail.
 */
export const recognizeHeader = header => {
    const normalized = normalizeHeader(header);
    const contactHeader = CONTACT_HEADERS.find(({ pattern }) =>
        pattern.test(normalized),
    );
    if (contactHeader) {
        return { part: contactHeader.part };
    }
    for (const { part, pattern } of DETAIL_HEADERS) {
        const [match, qualifier = "", number = ""] =
            pattern.exec(normalized) ?? [];
        if (match) {
            const label = buildLabel(qualifier, normalized);
            return { part, slot: `${qualifier}/${label}/${number}`, label };
        }
    }
    return undefined;
};
