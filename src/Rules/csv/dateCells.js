import { buildCalendarDay, isCalendarDay, UNKNOWN_YEAR } from "../values/date";

const MONTH_NAMES = [
    "january",
    "february",
    "march",
    "april",
    "may",
    "june",
    "july",
    "august",
    "september",
    "october",
    "november",
    "december",
];

const TIME_SUFFIX =
    /(?:T|,? +)(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)?\s*([ap]m)? ?(Z|UTC|[+-]\d\d:?\d\d)?$/i;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +/i;
const YEAR_FIRST = /^(\d{4}|-)[-/.](\d{1,2})[-/.](\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)$/;
const DAY_THEN_MONTH_NAME =
    /^(\d{1,2})(?:st|nd|rd|th|\.)?[ -]([a-z]{3,})\.?(?:,?[ -](\d{4}|\d\d))?$/i;
const MONTH_NAME_THEN_DAY =
    /^([a-z]{3,})\.? (\d{1,2})(?:st|nd|rd|th)?(?:,? (\d{4}))?$/i;

const getMonthNumber = name =>
    MONTH_NAMES.findIndex(monthName =>
        monthName.startsWith(name.toLowerCase()),
    ) + 1;

/** Returns [{ order, year, month, day }], where `order` is "dmy", "mdy" or absent. */
const listCandidates = text => {
    let match = YEAR_FIRST.exec(text);
    if (match) {
        return [
            {
                year: match[1] === "-" ? undefined : match[1],
                month: match[2],
                day: match[3],
            },
        ];
    }
    match = YEAR_LAST.exec(text);
    if (match) {
        const [, first, second, year] = match;
        return Number(first) === Number(second)
            ? [{ year, month: first, day: first }]
            : [
                  { order: "dmy", year, month: second, day: first },
                  { order: "mdy", year, month: first, day: second },
              ];
    }
    match = DAY_THEN_MONTH_NAME.exec(text);
    if (match) {
        return [
            { year: match[3], month: getMonthNumber(match[2]), day: match[1] },
        ];
    }
    match = MONTH_NAME_THEN_DAY.exec(text);
    return match
        ? [{ year: match[3], month: getMonthNumber(match[1]), day: match[2] }]
        : [];
};

const expandYear = (year, latestYear) =>
    year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year;

/** Returns the ISO time, such as "14:30:00" or "14:30:00+01:00". */
const formatIsoTime = ([
    ,
    hours,
    minutes,
    seconds = "00",
    meridiem,
    zone = "",
]) => {
    const isAfternoon = meridiem?.toLowerCase() === "pm";
    const hour = meridiem ? (hours % 12) + (isAfternoon ? 12 : 0) : hours;
    const offset = zone
        .replace(/^(?:z|utc)$/i, "Z")
        .replace(/(\d\d)(\d\d)/, "$1:$2");
    return `${String(hour).padStart(2, "0")}:${minutes}:${seconds}${offset}`;
};

/**
 * Every valid way to read `text` as a date: [{ notation, day, time }].
 * "03/04/2027" has two readings, whose `notation` is "dmy" and "mdy". A
 * two-digit year is the last one that is not after `latestYear`.
 */
export const listDateReadings = (text, latestYear = 2099) => {
    const timeMatch = TIME_SUFFIX.exec(text);
    const time = timeMatch ? formatIsoTime(timeMatch) : undefined;
    return listCandidates(
        text.slice(0, timeMatch?.index).replace(WEEKDAY_PREFIX, ""),
    )
        .map(({ order, year = UNKNOWN_YEAR, month, day }) => ({
            notation: order,
            day: buildCalendarDay(expandYear(year, latestYear), month, day),
            time,
        }))
        .filter(({ day }) => isCalendarDay(day));
};

// Spreadsheets count days from here. Five digits cover 1927 to 2173.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;
const SECONDS_PER_DAY = 86_400;

/** Reads a date that a spreadsheet saved as a plain number, or returns undefined. */
export const readSerialDate = text => {
    if (!SERIAL_NUMBER.test(text)) {
        return undefined;
    }
    const seconds = Math.round(
        Number(text.replace(",", ".")) * SECONDS_PER_DAY,
    );
    const [day, time] = new Date(SERIAL_EPOCH_MS + seconds * 1000)
        .toISOString()
        .split(/[T.]/);
    return { day, time };
};

export const hasTimeOfDay = ({ time }) =>
    time !== undefined && time !== "00:00:00";
