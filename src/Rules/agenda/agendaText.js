import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { getQualifiedName } from "../fields/fieldTypes";
import { formatCount } from "../text/format";
import {
    formatClockTime,
    hasKnownYear,
    parseCalendarDay,
} from "../values/date";
import { countYearsBetween } from "./occurrences";

// An agenda "event" is { id, entry, definition, value, day }: one occurrence, on
// the local `day`, of a stored value of the contact `entry`.

const DAYS_PER_WEEK = 7;
const NEARBY_DAY_NAMES = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

const countDaysUntil = (day, today) =>
    differenceInCalendarDays(parseCalendarDay(day), parseCalendarDay(today));

/** "This week" is the six days after today, whichever day a week starts on. */
export const getAgendaHeading = (day, today) => {
    const dayCount = countDaysUntil(day, today);
    if (dayCount === 0) {
        return "Today";
    }
    return dayCount > 0 && dayCount < DAYS_PER_WEEK
        ? "This week"
        : format(parseCalendarDay(day), "MMMM yyyy");
};

const describeDistance = dayCount => {
    const days = formatCount(Math.abs(dayCount), "day");
    return (
        NEARBY_DAY_NAMES[dayCount] ??
        (dayCount > 0 ? `in ${days}` : `${days} ago`)
    );
};

/** "in 12 days", or "tomorrow, 14:30" */
export const describeEventTime = ({ definition, value, day }, today) => {
    const distance = describeDistance(countDaysUntil(day, today));
    return definition.type === "datetime"
        ? `${distance}, ${formatClockTime(new Date(value))}`
        : distance;
};

/** "Renewal", or "Birthday · 40 years" */
export const describeEventField = ({ definition, value, day }) => {
    const yearCount =
        definition.repeatsYearly && hasKnownYear(value)
            ? countYearsBetween(value, day)
            : 0;
    const name = getQualifiedName(definition);
    return yearCount > 0 ? `${name} · ${formatCount(yearCount, "year")}` : name;
};
