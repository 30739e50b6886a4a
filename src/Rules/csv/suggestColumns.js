import { ALL_DATA_HEADERS, QUALIFIED_HEADER } from "../export/csvFormat";
import { FIELD_TYPES } from "../fields/fieldTypes";
import {
    BIRTHDAY_FIELD,
    findDefinitionByName,
    JOB_TITLE_FIELD,
    reserveFieldId,
    resolveField,
} from "../fields/standardFields";
import { cleanLine } from "../text/clean";
import { profileColumn } from "./columnProfile";
import { sendToField, sendToPart } from "./destinations";
import { normalizeHeader, recognizeHeader } from "./headers";
import { splitJoinedCell } from "./rowToRecord";

const STANDARD_FIELDS = { birthday: BIRTHDAY_FIELD, jobTitle: JOB_TITLE_FIELD };
const PARTS_BY_CONTENT = { email: "emails.address", phone: "phones.number" };
const NAME_PARTS = ["fullName", "firstName", "lastName", "company"];
const BIRTH_DATE_PARTS = ["birthYear", "birthMonth", "birthDay"];

/** What each header means, given the other headers of the file. */
const recognizeHeaders = (headers, isOwnExport) => {
    const ownHeaders = ALL_DATA_HEADERS.map(normalizeHeader);
    const meanings = headers.map(recognizeHeader);
    const hasPart = part => meanings.some(meaning => meaning?.part === part);
    const isGoogleFile = headers.some(header =>
        normalizeHeader(header).endsWith("value"),
    );

    return meanings.map((meaning, index) => {
        const part = meaning?.part;
        const isRepeatedName =
            NAME_PARTS.includes(part) &&
            meanings.findIndex(other => other?.part === part) < index;
        const isOwnField =
            isOwnExport &&
            !STANDARD_FIELDS[part] &&
            !ownHeaders.includes(normalizeHeader(headers[index]));
        // Outlook's "E-mail 2 Type" holds a protocol, not a label.
        const isProtocol = part === "emails.label" && !isGoogleFile;
        const isLoneBirthPart =
            BIRTH_DATE_PARTS.includes(part) &&
            !(hasPart("birthMonth") && hasPart("birthday"));
        if (
            isRepeatedName ||
            isOwnField ||
            isProtocol ||
            isLoneBirthPart ||
            QUALIFIED_HEADER.test(headers[index])
        ) {
            return undefined;
        }
        // Thunderbird's "Birth Day" is the day of the month.
        return part === "birthday" && hasPart("birthMonth")
            ? { part: "birthDay" }
            : meaning;
    });
};

const describeColumn = async ({ headers, rows }, index) => {
    const header = cleanLine(headers[index]) || `Column ${index + 1}`;
    const [, target = "contact", name = header] =
        QUALIFIED_HEADER.exec(header) ?? [];
    const cells = rows.map(row => row.cells[index]).filter(Boolean);
    const texts =
        target.toLowerCase() === "contact"
            ? cells
            : cells.flatMap(splitJoinedCell).filter(Boolean);
    const profile = await profileColumn(texts);
    const type =
        profile.contentType in FIELD_TYPES ? profile.contentType : "none";
    return {
        column: { index, header, sample: texts[0], profile },
        field: {
            target: target.toLowerCase(),
            name,
            type,
            repeatsYearly: false,
        },
    };
};

/** Hands out each existing field, and each new field name, to one column only. */
const createFieldAllocator = (definitions, createId) => {
    const knownDefinitions = [...definitions];
    const takenIds = new Set();
    const allocate = (field, isUsable) => {
        const definition = reserveFieldId(
            resolveField(
                knownDefinitions,
                field,
                existing => !takenIds.has(existing.id) && isUsable(existing),
            ),
            createId,
        );
        takenIds.add(definition.id);
        if (definition.isNew) {
            knownDefinitions.push(definition);
        }
        return definition;
    };
    return {
        takeField: field => allocate(field, () => true),
        takeFieldOfType: field =>
            allocate(field, existing => existing.type === field.type),
        createField: field => allocate(field, () => false),
    };
};

/** Without a name column, a leading text column most likely holds the names. */
const ensureNameColumn = ({ isHeaderKnown }, columns) => {
    const nameColumn = columns.some(({ part }) => NAME_PARTS.includes(part))
        ? undefined
        : columns.find(
              ({ index, definition }) =>
                  definition?.isNew &&
                  definition.type === "none" &&
                  (index === 0 || !isHeaderKnown),
          );
    return columns.map(column =>
        column === nameColumn ? sendToPart(column, "fullName") : column,
    );
};

/** Suggests a destination for every column of `table` that holds data. */
export const suggestColumns = async (
    table,
    { definitions, createId },
    onProgress,
) => {
    const normalizedHeaders = table.headers.map(normalizeHeader);
    const isOwnExport = ALL_DATA_HEADERS.every(header =>
        normalizedHeaders.includes(normalizeHeader(header)),
    );
    const meanings = recognizeHeaders(table.headers, isOwnExport);
    const fields = createFieldAllocator(definitions, createId);
    let birthdayDefinition;

    const chooseDestination = (column, field, meaning) => {
        if (BIRTH_DATE_PARTS.includes(meaning?.part)) {
            birthdayDefinition ??= fields.takeFieldOfType(BIRTHDAY_FIELD);
            return { ...column, ...meaning, definition: birthdayDefinition };
        }
        const standardField = STANDARD_FIELDS[meaning?.part];
        if (meaning && !standardField) {
            return { ...column, ...meaning, isJoined: isOwnExport };
        }
        if (findDefinitionByName(definitions, field)) {
            return sendToField(column, fields.takeField(field));
        }
        // With no header to go by, the content decides.
        const contentPart =
            !table.isHeaderKnown &&
            PARTS_BY_CONTENT[column.profile.contentType];
        return contentPart
            ? sendToPart(column, contentPart)
            : sendToField(column, fields.takeField(standardField ?? field));
    };

    const suggestions = [];
    for (let index = 0; index < table.headers.length; index++) {
        const { column, field } = await describeColumn(table, index);
        // Kithfolio writes no thousands separator, so its "1.234" is a decimal.
        if (isOwnExport && column.profile.number.ambiguousText?.includes(".")) {
            column.profile.number.notation ??= ".";
        }
        if (column.sample !== undefined) {
            suggestions.push({
                field,
                column: chooseDestination(column, field, meanings[index]),
            });
        }
        onProgress?.((index + 1) / table.headers.length);
    }
    return ensureNameColumn(
        table,
        suggestions.map(({ field, column }) => ({
            ...column,
            newDefinition:
                column.part === "field" && column.definition.isNew
                    ? column.definition
                    : fields.createField(field),
        })),
    );
};
