import { QUALIFIED_HEADER } from "../export/csvFormat";
import { FIELD_TYPES } from "../fields/fieldTypes";
import {
    BIRTHDAY_FIELD,
    findDefinitionByName,
    JOB_TITLE_FIELD,
    reserveFieldId,
    resolveField,
} from "../fields/standardFields";
import { cleanLine } from "../text/clean";
import {
    BIRTH_DATE_PARTS,
    findColumnMeanings,
    isOwnExport,
} from "./columnMeanings";
import { profileColumn } from "./columnProfile";
import { sendToField } from "./destinations";
import { splitJoinedCell } from "./splitCell";

const STANDARD_FIELDS = { birthday: BIRTHDAY_FIELD, jobTitle: JOB_TITLE_FIELD };

const describeColumn = async ({ headers, rows }, index, definitions) => {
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
    const field = {
        target: target.toLowerCase(),
        name,
        type,
        repeatsYearly: false,
    };
    const hasField = Boolean(findDefinitionByName(definitions, field));
    return { index, header, sample: texts[0], profile, field, hasField };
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

const createDestinationChooser = (table, fields) => {
    const isJoined = isOwnExport(table);
    let birthdayDefinition;
    return (column, meaning) => {
        if (BIRTH_DATE_PARTS.includes(meaning?.part)) {
            birthdayDefinition ??= fields.takeFieldOfType(BIRTHDAY_FIELD);
            return { ...column, ...meaning, definition: birthdayDefinition };
        }
        const standardField = STANDARD_FIELDS[meaning?.part];
        if (meaning && !standardField) {
            return { ...column, ...meaning, isJoined };
        }
        return sendToField(
            column,
            fields.takeField(
                column.hasField
                    ? column.field
                    : (standardField ?? column.field),
            ),
        );
    };
};

/** Suggests a destination for every column of `table` that holds data. */
export const suggestColumns = async (
    table,
    { definitions, createId },
    onProgress,
) => {
    const usesDecimalPoint = isOwnExport(table);
    const columns = [];
    for (let index = 0; index < table.headers.length; index++) {
        const column = await describeColumn(table, index, definitions);
        // Kithfolio writes no thousands separator, so its "1.234" is a decimal.
        if (
            usesDecimalPoint &&
            column.profile.number.ambiguousText?.includes(".")
        ) {
            column.profile.number.notation ??= ".";
        }
        if (column.sample !== undefined) {
            columns.push(column);
        }
        onProgress?.((index + 1) / table.headers.length);
    }

    const meanings = findColumnMeanings(table, columns);
    const fields = createFieldAllocator(definitions, createId);
    const chooseDestination = createDestinationChooser(table, fields);
    return columns
        .map(column => chooseDestination(column, meanings[column.index]))
        .map(column => ({
            ...column,
            newDefinition:
                column.part === "field" && column.definition.isNew
                    ? column.definition
                    : fields.createField(column.field),
        }));
};
