import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { hasKnownYear } from "../values/date";
import { hasTimeOfDay, listDateReadings, readSerialDate } from "./dateCells";
import { getNotation } from "./destinations";
import { listNumberReadings } from "./numberCells";

// A two-digit year is at most this far ahead, and never ahead for a birthday.
const MAX_YEARS_AHEAD = 30;

const chooseReading = (readings, column) =>
    readings.length > 1
        ? readings.find(reading => reading.notation === getNotation(column))
        : readings[0];

/**
 * Converts a cell to the stored form of the column's field. Returns { value,
 * isExact }; `value` is undefined if the cell does not fit the field's type.
 */
export const readFieldCell = (text, column, currentYear) => {
    const { type, repeatsYearly } = column.definition;
    if (type === "none" || type === "link") {
        return { value: text, isExact: true };
    }
    if (type === "number") {
        const value = chooseReading(listNumberReadings(text), column)?.value;
        return { value, isExact: value !== undefined };
    }

    const latestYear = currentYear + (repeatsYearly ? 0 : MAX_YEARS_AHEAD);
    const reading =
        chooseReading(listDateReadings(text, latestYear), column) ??
        readSerialDate(text);
    if (reading && type === "date") {
        return { value: reading.day, isExact: !hasTimeOfDay(reading) };
    }
    const date =
        reading && parseISO(`${reading.day}T${reading.time ?? "00:00"}`);
    return isValid(date) && hasKnownYear(reading.day)
        ? { value: date.toISOString(), isExact: true }
        : { isExact: false };
};
