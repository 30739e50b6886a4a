import { groupItems } from "../../Utils/arrays";
import { createContact, createDetail } from "../contacts/contact";
import { DETAIL_KINDS } from "../contacts/detailKinds";
import { joinNonEmpty, splitFullName } from "../import/names";
import { buildCalendarDay, UNKNOWN_YEAR } from "../values/date";
import { readFieldCell } from "./fieldCells";
import { splitCell, splitJoinedCell } from "./splitCell";

// In this module a "cell" is { column, text }, with non-empty text.

/** The details in the cells of one slot. */
const readSlot = (kind, cells) => {
    const partsByIndex = [];
    for (const cell of cells) {
        const [, name] = cell.column.part.split(".");
        splitCell(cell).forEach((text, index) => {
            partsByIndex[index] ??= {};
            partsByIndex[index][name] = joinNonEmpty(
                [partsByIndex[index][name], text],
                "\n",
            );
        });
    }
    return partsByIndex.flatMap(({ label, formatted = "", ...columns }) => {
        // Google marks the primary value's label with an asterisk.
        const labelText =
            (label ?? partsByIndex[0].label)?.replace(/^\* ?/, "") ||
            cells[0].column.label;
        const detail = createDetail(kind, { ...columns, label: labelText });
        if (kind.collection === "addresses") {
            return kind.formatValue(detail) === ""
                ? { ...detail, street: formatted }
                : detail;
        }
        // Repeated headers put several values in one slot.
        const { name } = kind.columns[0];
        return detail[name]
            .split("\n")
            .map(value =>
                createDetail(kind, { label: labelText, [name]: value }),
            );
    });
};

const readDetails = (kind, cells) => {
    const kindCells = cells.filter(({ column }) =>
        column.part.startsWith(kind.collection),
    );
    const cellsBySlot = groupItems(
        kindCells,
        ({ column }) => column.slot ?? column.index,
    );
    return [...cellsBySlot.values()]
        .flatMap(slotCells => readSlot(kind, slotCells))
        .filter(kind.formatValue);
};

const readNames = getText => {
    const fullName = getText("fullName");
    const firstName = joinNonEmpty(
        [getText("firstName"), getText("middleName")],
        " ",
    );
    const lastName = getText("lastName");
    if (firstName === "" && lastName === "") {
        return splitFullName(fullName === getText("company") ? "" : fullName);
    }
    // Beside "Surname", a column called "Name" holds the rest of the name.
    const knownWords = `${firstName} ${lastName}`.split(" ");
    const rest = fullName
        .split(/,? /)
        .filter(word => !knownWords.includes(word))
        .join(" ");
    return {
        firstName: firstName || rest,
        lastName: lastName || rest,
        hasUnusedWords: firstName !== "" && lastName !== "" && rest !== "",
    };
};

/** Sets the custom values on `contact`. Returns the texts that did not fit. */
const applyFieldCells = (contact, fieldCells, currentYear) => {
    const overflowLines = [];
    for (const { column, text: cellText } of fieldCells) {
        const { id, name, target } = column.definition;
        const kind = DETAIL_KINDS.find(other => other.target === target);
        const owners = kind ? contact[kind.collection] : [contact];
        const texts =
            owners.length > 1 ? splitJoinedCell(cellText) : [cellText];
        texts.forEach((text, index) => {
            const { value, isExact } = readFieldCell(text, column, currentYear);
            const isUnset = index < owners.length && !owners[index].values[id];
            if (isUnset && value) {
                owners[index].values[id] = value;
            }
            if (text !== "" && !(isUnset && isExact)) {
                overflowLines.push(`${name}: ${text}`);
            }
        });
    }
    return overflowLines;
};

/** Converts one row's cells to an import record without its key. */
export const rowToRecord = (cells, currentYear) => {
    const cellsByPart = groupItems(cells, ({ column }) => column.part);
    const listCells = part => cellsByPart.get(part) ?? [];
    const getText = (part, separator = " ") =>
        listCells(part)
            .map(cell => cell.text)
            .join(separator);

    const { firstName, lastName, hasUnusedWords } = readNames(getText);
    const contact = createContact({
        firstName,
        lastName,
        company: getText("company"),
        notes: getText("notes", "\n"),
    });
    for (const kind of DETAIL_KINDS) {
        contact[kind.collection] = readDetails(kind, cells);
    }
    const birthCell = cells.find(({ column }) =>
        column.part.startsWith("birth"),
    );
    if (birthCell) {
        contact.values[birthCell.column.definition.id] = buildCalendarDay(
            getText("birthYear") || UNKNOWN_YEAR,
            getText("birthMonth"),
            getText("birthDay"),
        );
    }
    const overflowLines = applyFieldCells(
        contact,
        listCells("field"),
        currentYear,
    );

    return {
        contact,
        overflowLines,
        groupNames: listCells("groups").flatMap(splitCell).filter(Boolean),
        omissions: hasUnusedWords
            ? ["display names that differ from the first and last name"]
            : [],
    };
};
