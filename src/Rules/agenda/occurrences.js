import { isExists } from "date-fns/isExists";
import { hasKnownYear, replaceYear, toLocalTimestamp } from "../values/date";

const getYear = day => Number(day.slice(0, 4));

const getAnniversary = (day, year) =>
    day.endsWith("-02-29") && !isExists(year, 1, 29)
        ? `${year}-02-28`
        : replaceYear(day, year);

/** A day without a year can only mean every year. */
export const isYearly = (definition, value) =>
    definition.repeatsYearly || !hasKnownYear(value);

/** The local calendar day of a stored Date or Date/Time value. */
export const getLocalDay = (definition, value) =>
    definition.type === "date" ? value : toLocalTimestamp(value).split("T")[0];

/**
 * The value's first occurrence on or after `today` as `next`, and its last one
 * before `today` as `previous`. Either may be undefined.
 */
export const findOccurrences = (definition, value, today) => {
    const day = getLocalDay(definition, value);
    if (day >= today) {
        return { next: day };
    }
    if (!isYearly(definition, value)) {
        return { previous: day };
    }
    const isPastThisYear = getAnniversary(day, getYear(today)) < today;
    const nextYear = getYear(today) + (isPastThisYear ? 1 : 0);
    return {
        next: getAnniversary(day, nextYear),
        previous: getAnniversary(day, nextYear - 1),
    };
};

export const countYearsBetween = (firstDay, anniversary) =>
    getYear(anniversary) - getYear(firstDay);
