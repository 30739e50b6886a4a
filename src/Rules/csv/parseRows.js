import Papa from "papaparse";
import { yieldToEventLoop } from "../../Utils/scheduling";
import { removeGuard } from "./cellEncoding";

// Longer than a row at the length limits, and short enough to parse at once.
const WINDOW_LENGTH = 256 * 1024;
const QUOTE_ERROR = "It has a quotation mark that is not closed properly.";

// Outlook's way of writing that there is no date.
const EMPTY_DATE = "0/0/00";

const cleanCell = cell => (cell === EMPTY_DATE ? "" : removeGuard(cell).trim());

/**
 * Appends the complete rows of `windowText` to `rows`, stopping after a broken
 * one. Returns the number of characters consumed.
 */
const parseWindow = (windowText, { delimiter, isLastWindow }, rows) => {
    let consumedLength = 0;
    const handleRow = ({ data, errors, meta }, parser) => {
        const isTruncated = !isLastWindow && meta.cursor >= windowText.length;
        if (errors.length === 0 && !isTruncated) {
            rows.push({ cells: data.map(cleanCell) });
            consumedLength = meta.cursor;
            return;
        }
        if (!isTruncated || consumedLength === 0) {
            // An open quote swallows the following rows: resume at the next line.
            rows.push({
                cells: [],
                error: errors.length > 0 ? QUOTE_ERROR : "It is too long.",
            });
        }
        parser.abort();
    };
    Papa.parse(windowText, { delimiter, newline: "\n", step: handleRow });
    return consumedLength;
};

/**
 * Parses CSV `text` with LF line ends into its non-empty rows: [{ number,
 * cells, error }]. `number` counts rows as a spreadsheet does.
 */
export const parseRows = async (text, delimiter, onProgress) => {
    const rows = [];
    let rowCount = 0;
    let offset = 0;
    while (offset < text.length) {
        const windowRows = [];
        const isLastWindow = offset + WINDOW_LENGTH >= text.length;
        offset += parseWindow(
            text.slice(offset, offset + WINDOW_LENGTH),
            { delimiter, isLastWindow },
            windowRows,
        );
        if (
            windowRows.length === 0 ||
            windowRows[windowRows.length - 1].error
        ) {
            offset = text.indexOf("\n", offset) + 1 || text.length;
        }
        for (const row of windowRows) {
            row.number = ++rowCount;
            if (row.error || row.cells.some(Boolean)) {
                rows.push(row);
            }
        }
        if (offset < text.length) {
            onProgress?.(offset / text.length, rows.length);
            await yieldToEventLoop();
        }
    }
    return rows;
};
