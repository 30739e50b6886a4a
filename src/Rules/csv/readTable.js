import { MAX_CSV_COLUMN_COUNT } from "../../Config/limits";
import { UserFacingError } from "../../Utils/errors";
import { assertContactCount } from "../contacts/contactCount";
import { isContactDataCell } from "./columnProfile";
import { recognizeHeader } from "./headers";
import { listNumberReadings } from "./numberCells";
import { parseRows } from "./parseRows";

const DELIMITERS = [",", ";", "\t", "|"];
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\n/i;
const SAMPLE_LENGTH = 16 * 1024;
const SAMPLE_ROW_COUNT = 25;

const countFilledCells = ({ cells }) => cells.filter(Boolean).length;

const hasContactData = ({ cells }) => cells.some(isContactDataCell);

const countKnownHeaders = row =>
    hasContactData(row) ? 0 : row.cells.filter(recognizeHeader).length;

const findIndexOfMaximum = numbers => numbers.indexOf(Math.max(...numbers));

/** The index of the table's first row; any rows above it are a title. */
const findFirstRowIndex = rows => {
    const sample = rows.slice(0, SAMPLE_ROW_COUNT);
    const dataIndex = sample.findIndex(hasContactData);
    const knownCounts = sample.map(countKnownHeaders);
    const filledCounts = sample.map(countFilledCells);
    const knownIndex = findIndexOfMaximum(knownCounts);
    if (knownCounts[knownIndex] > 1 || knownCounts[0] === 1) {
        // Data such as "Company" and "Email" can pass for headers, so an earlier
        // row wins if it is as wide and itself looks like the start of a table.
        const isAsWide = index =>
            filledCounts[index] >= filledCounts[knownIndex];
        return sample.findIndex(
            (row, index) =>
                isAsWide(index) &&
                (knownCounts[index] > 0 ||
                    (index + 1 < knownIndex && isAsWide(index + 1))),
        );
    }
    const wideIndex = filledCounts.findIndex(
        count => count * 2 > Math.max(...filledCounts),
    );
    return Math.max(
        0,
        dataIndex >= 0 ? Math.min(dataIndex, wideIndex) : wideIndex,
    );
};

const TOTAL_LABEL = /^(?:grand )?(?:totals?|sum):?$/i;

const isTotalRow = ({ cells }) => {
    const [label, ...figures] = cells.filter(Boolean);
    return (
        TOTAL_LABEL.test(label) &&
        figures.length > 0 &&
        figures.every(cell => listNumberReadings(cell).length > 0)
    );
};

/** Known headers count first, then rows as wide as the header, then its width. */
const scoreDelimiter = async (sampleText, delimiter) => {
    const rows = (await parseRows(sampleText, delimiter)).slice(
        0,
        SAMPLE_ROW_COUNT,
    );
    const firstRow = rows[findFirstRowIndex(rows)] ?? { cells: [] };
    const width = firstRow.cells.length;
    return {
        delimiter,
        knownCount: countKnownHeaders(firstRow),
        alignedCount:
            width > 1
                ? rows.filter(row => row.cells.length === width).length
                : 0,
        width,
    };
};

// papaparse's own guess is misled by a title line and by decimal commas.
const detectDelimiter = async text => {
    const sampleText = text
        .slice(0, SAMPLE_LENGTH)
        .split("\n", SAMPLE_ROW_COUNT * 2)
        .join("\n");
    const scores = await Promise.all(
        DELIMITERS.map(delimiter => scoreDelimiter(sampleText, delimiter)),
    );
    const isBetter = (score, best) =>
        (score.knownCount - best.knownCount ||
            score.alignedCount - best.alignedCount ||
            score.width - best.width) > 0;
    return scores.reduce((best, score) =>
        isBetter(score, best) ? score : best,
    ).delimiter;
};

/**
 * Reads CSV text as { headers, rows, titleRowCount, hasTotalRow, hasHeader,
 * isHeaderKnown }. The option `hasHeader` overrides the detection of a header.
 */
export const readTable = async (fileText, options, onProgress) => {
    // A byte-order mark can also follow a line break, where files were joined.
    const normalizedText = fileText
        .replace(/\r\r?\n|\r/g, "\n")
        .replace(/\ufeff/g, "");
    const [separatorLine = "", statedDelimiter] =
        SEPARATOR_LINE.exec(normalizedText) ?? [];
    const text = normalizedText.slice(separatorLine.length);
    const allRows = await parseRows(
        text,
        statedDelimiter ?? (await detectDelimiter(text)),
        (fraction, rowCount) => {
            assertContactCount(rowCount - SAMPLE_ROW_COUNT);
            onProgress?.(fraction);
        },
    );
    if (allRows.length === 0) {
        throw new UserFacingError("This file is empty.");
    }

    const titleRowCount = findFirstRowIndex(allRows);
    const firstRow = allRows[titleRowCount];
    const hasHeader = options.hasHeader ?? !hasContactData(firstRow);
    // Joined files repeat their header.
    const isHeaderRow = ({ cells, error }) =>
        hasHeader &&
        !error &&
        cells.length === firstRow.cells.length &&
        cells.every((cell, index) => cell === firstRow.cells[index]);
    const rows = allRows.slice(titleRowCount).filter(row => !isHeaderRow(row));
    const hasTotalRow = rows.length > 1 && isTotalRow(rows[rows.length - 1]);
    if (hasTotalRow) {
        rows.pop();
    }

    const columnCount = rows.reduce(
        (count, row) => Math.max(count, row.cells.length),
        firstRow.cells.length,
    );
    if (columnCount > MAX_CSV_COLUMN_COUNT) {
        throw new UserFacingError(
            `A CSV file can have at most ${MAX_CSV_COLUMN_COUNT} columns.`,
        );
    }
    const headers = Array.from(
        { length: columnCount },
        (_, index) =>
            (hasHeader && firstRow.cells[index]) || `Column ${index + 1}`,
    );
    return {
        headers,
        rows,
        titleRowCount,
        hasTotalRow,
        hasHeader,
        isHeaderKnown: countKnownHeaders(firstRow) > 0,
    };
};
