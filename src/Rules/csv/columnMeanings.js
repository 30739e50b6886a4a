import { ALL_DATA_HEADERS, QUALIFIED_HEADER } from "../export/csvFormat";
import { normalizeHeader, recognizeHeader, UNQUALIFIED_SLOT } from "./headers";

// A "meaning" is the { part, slot, label } of a column that holds a part of a
// contact. It is undefined for a column that will be a custom field.

export const BIRTH_DATE_PARTS = ["birthYear", "birthMonth", "birthDay"];
const PERSON_NAME_PARTS = ["fullName", "firstName", "lastName"];
const NAME_PARTS = [...PERSON_NAME_PARTS, "company"];

// These head the names only in a file with no better column for them.
const PERSON_HEADER =
    /^(?:client|customer|contact|contactperson|guest|member|person)s?$/;
const PHONE_HEADER = /phone|mobil|cell|^tel|fax|whatsapp|handy|^contact/;

// What Outlook writes in every row where the user chose nothing.
const OUTLOOK_DEFAULT =
    /^(?:gender=Unspecified|(?:priority|sensitivity)=Normal|private=False|email\d?type=SMTP)$/;

export const isOwnExport = ({ headers }) =>
    ALL_DATA_HEADERS.every(header =>
        headers.map(normalizeHeader).includes(normalizeHeader(header)),
    );

/** What each header means, given the other headers of the file. */
const interpretHeaders = table => {
    const { headers } = table;
    const ownHeaders =
        isOwnExport(table) && ALL_DATA_HEADERS.map(normalizeHeader);
    const meanings = headers.map(recognizeHeader);
    const findPartIndex = part =>
        meanings.findIndex(meaning => meaning?.part === part);
    const isGoogleFile = headers.some(header =>
        /\dvalue$/.test(normalizeHeader(header)),
    );
    // Thunderbird has "Birth Year", "Birth Month" and "Birth Day".
    const isBirthDateSplit =
        findPartIndex("birthMonth") >= 0 && findPartIndex("birthday") >= 0;

    return meanings.map((meaning, index) => {
        const part = meaning?.part;
        const isCustomField =
            QUALIFIED_HEADER.test(headers[index]) ||
            (ownHeaders &&
                part !== "birthday" &&
                !ownHeaders.includes(normalizeHeader(headers[index]))) ||
            (NAME_PARTS.includes(part) && findPartIndex(part) < index) ||
            (BIRTH_DATE_PARTS.includes(part) && !isBirthDateSplit) ||
            // Outlook's "E-mail 2 Type" holds a protocol, not a label.
            (part === "emails.label" && !isGoogleFile);
        if (isCustomField) {
            return undefined;
        }
        return part === "birthday" && isBirthDateSplit
            ? { part: "birthDay" }
            : meaning;
    });
};

const interpretContent = ({ header, sample, profile }, table) => {
    const key = normalizeHeader(header);
    const label = table.isHeaderKnown ? header : "";
    if (
        profile.isConstant &&
        table.headers.includes("Sensitivity") &&
        OUTLOOK_DEFAULT.test(`${key}=${sample}`)
    ) {
        return { part: "ignore" };
    }
    if (profile.contentType === "email") {
        return { part: "emails.address", label };
    }
    const isPhone = PHONE_HEADER.test(key)
        ? profile.isDialable
        : profile.contentType === "phone" &&
          (!table.isHeaderKnown || sample.startsWith("+"));
    return isPhone ? { part: "phones.number", label } : undefined;
};

const findNameColumn = (table, columns, meanings) => {
    const hasAnyPart = parts =>
        meanings.some(meaning => parts.includes(meaning?.part));
    const textColumns = columns.filter(
        ({ index, profile }) =>
            !meanings[index] && profile.contentType === "none",
    );
    if (hasAnyPart(PERSON_NAME_PARTS)) {
        return undefined;
    }
    return (
        textColumns.find(({ header }) =>
            PERSON_HEADER.test(normalizeHeader(header)),
        ) ??
        textColumns.find(
            ({ index, hasField }) =>
                !hasField &&
                !hasAnyPart(NAME_PARTS) &&
                (index === 0 || !table.isHeaderKnown),
        )
    );
};

/** "Mailing Address", "City" and "Zip" are one address. */
const joinAddressParts = meanings => {
    const streets = meanings.filter(
        meaning => meaning?.part === "addresses.street",
    );
    if (new Set(streets.map(street => street.slot)).size !== 1) {
        return meanings;
    }
    return meanings.map(meaning =>
        meaning?.slot === UNQUALIFIED_SLOT &&
        meaning.part.startsWith("addresses.")
            ? { ...streets[0], part: meaning.part }
            : meaning,
    );
};

/** The meanings by column index. A column that `hasField` is named like a field. */
export const findColumnMeanings = (table, columns) => {
    const meanings = interpretHeaders(table);
    if (!isOwnExport(table)) {
        for (const column of columns.filter(({ hasField }) => !hasField)) {
            meanings[column.index] ??= interpretContent(column, table);
        }
    }
    const nameColumn = findNameColumn(table, columns, meanings);
    if (nameColumn) {
        meanings[nameColumn.index] = { part: "fullName" };
    }
    return joinAddressParts(meanings);
};
