import { UserFacingError } from "../../Utils/errors";
import { createKeyCounter, hashRecord } from "../import/recordKeys";
import { rowToRecord } from "./rowToRecord";

/** The import source for the `rows` of a CSV table, mapped by `columns`. */
export const createCsvSource = (rows, { columns, currentYear }) => {
    const usedColumns = columns.filter(column => column.part !== "ignore");
    const definitions = usedColumns
        .map(column => column.definition)
        .filter(Boolean);
    return {
        recordName: "Row",
        matchMode: "update",
        definitions,
        items: rows.filter(
            row =>
                row.error || usedColumns.some(({ index }) => row.cells[index]),
        ),
        getItemNumber: row => row.number,
        createReader: () => {
            const countOccurrence = createKeyCounter();
            return row => {
                if (row.error) {
                    throw new UserFacingError(row.error);
                }
                const cells = usedColumns
                    .filter(column => row.cells[column.index])
                    .map(column => ({ column, text: row.cells[column.index] }));
                const record = rowToRecord(cells, currentYear);
                return {
                    ...record,
                    key: countOccurrence(hashRecord(record, definitions)),
                };
            };
        },
    };
};
