import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

// A Date value is a calendar day, "YYYY-MM-DD", and never passes through UTC.
// A Date/Time value is an instant, in ISO format, and is shown in local time.

/** The year stored when it is unknown, as in Apple's vCards. A leap year. */
export const UNKNOWN_YEAR = "1604";

export const hasKnownYear = day => !day.startsWith(UNKNOWN_YEAR);

export const replaceYear = (day, year) => `${year}${day.slice(4)}`;

/** Local noon of `day`: midnight does not exist on some clock-change days. */
export const parseCalendarDay = day => parseISO(`${day}T12:00`);

export const toCalendarDay = date => format(date, "yyyy-MM-dd");

export const isCalendarDay = text =>
    /^\d{4}-\d\d-\d\d$/.test(text) && isValid(parseCalendarDay(text));

export const isInstant = text =>
    /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text) && isValid(parseISO(text));

export const formatCalendarDay = day =>
    format(parseCalendarDay(day), hasKnownYear(day) ? "d MMMM yyyy" : "d MMMM");

export const formatClockTime = date =>
    date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });

export const formatInstant = instant => {
    const date = parseISO(instant);
    return `${format(date, "d MMMM yyyy")}, ${formatClockTime(date)}`;
};

/** The ISO timestamp of `epochMilliseconds`. */
export const toTimestamp = epochMilliseconds =>
    new Date(epochMilliseconds).toISOString();
