import { addDays } from "date-fns/addDays";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { startOfMinute } from "date-fns/startOfMinute";

// A Date value is a calendar day, "YYYY-MM-DD", and never passes through UTC.
// A Date/Time value is an instant, in ISO format, and is shown in local time.

/** The year stored when it is unknown, as in Apple's vCards. A leap year. */
export const UNKNOWN_YEAR = "1604";

export const hasKnownYear = day => !day.startsWith(UNKNOWN_YEAR);

export const replaceYear = (day, year) => `${year}${day.slice(4)}`;

const padWithZeros = (number, length) => String(number).padStart(length, "0");

/** `month` counts from 1. The result may be a day that does not exist. */
export const buildCalendarDay = (year, month, day) =>
    `${padWithZeros(year, 4)}-${padWithZeros(month, 2)}-${padWithZeros(day, 2)}`;

/** For files that other programs read: "--MM-DD" when the year is unknown. */
export const toPortableDay = day =>
    hasKnownYear(day) ? day : replaceYear(day, "-");

/** Local noon of `day`: midnight does not exist on some clock-change days. */
export const parseCalendarDay = day => parseISO(`${day}T12:00`);

export const toCalendarDay = date =>
    formatISO(date, { representation: "date" });

export const addCalendarDays = (day, dayCount) =>
    toCalendarDay(addDays(parseCalendarDay(day), dayCount));

/** A day that does not exist is invalid or rolls over, in UTC as in any zone. */
export const isCalendarDay = text =>
    /^\d{4}-\d\d-\d\d$/.test(text) &&
    Boolean(new Date(text).toJSON()?.startsWith(text));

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

/** The stored form of a picked Date/Time; the scroller has no seconds. */
export const toMinuteInstant = date => startOfMinute(date).toISOString();

/**
 * "2027-03-01T14:30:00-08:00". Unlike date-fns' formatISO, this looks up the
 * time zone once rather than seven times, and Hermes is slow at each lookup.
 */
export const toLocalTimestamp = instant => {
    const date = new Date(instant);
    const offsetMs = -date.getTimezoneOffset() * 60_000;
    const localTime = toTimestamp(date.getTime() + offsetMs).slice(0, 19);
    const offset = toTimestamp(Math.abs(offsetMs)).slice(11, 16);
    return `${localTime}${offsetMs < 0 ? "-" : "+"}${offset}`;
};
