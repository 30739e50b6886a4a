import ICAL from "ical.js";
import { getQualifiedName } from "../fields/fieldTypes";
import { addCalendarDays } from "../values/date";
import { isYearly } from "./occurrences";

export const CALENDAR_START =
    "BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Kithfolio//Agenda//EN\r\n";
export const CALENDAR_END = "END:VCALENDAR\r\n";

// Offsets from an event's start: 9:00 on the day, or half an hour before.
const ALL_DAY_REMINDER = "PT9H";
const TIMED_REMINDER = "-PT30M";

const removeMilliseconds = timestamp => timestamp.replace(/\.\d+/, "");

const buildScheduleProperties = ({ definition, value, day }) => {
    if (definition.type === "datetime") {
        return [
            ["dtstart", {}, "date-time", removeMilliseconds(value)],
            ["duration", {}, "duration", "PT1H"],
        ];
    }
    const properties = [
        ["dtstart", {}, "date", day],
        ["dtend", {}, "date", addCalendarDays(day, 1)],
    ];
    if (isYearly(definition, value)) {
        // The last day of February, so that other years are not skipped.
        const leapDayRule = value.endsWith("-02-29") && {
            bymonth: 2,
            bymonthday: -1,
        };
        properties.push([
            "rrule",
            {},
            "recur",
            { freq: "YEARLY", ...leapDayRule },
        ]);
    }
    return properties;
};

/** The UID depends only on the owner and the field, so a calendar can update it. */
export const formatCalendarEvent = (event, timestamp) => {
    const title = `${event.entry.name}: ${getQualifiedName(event.definition)}`;
    const trigger =
        event.definition.type === "date" ? ALL_DAY_REMINDER : TIMED_REMINDER;
    const alarmProperties = [
        ["action", {}, "text", "DISPLAY"],
        ["description", {}, "text", title],
        ["trigger", {}, "duration", trigger],
    ];
    const properties = [
        ["uid", {}, "text", `${event.id}@kithfolio`],
        ["dtstamp", {}, "date-time", removeMilliseconds(timestamp)],
        ["summary", {}, "text", title],
        ...buildScheduleProperties(event),
    ];
    return ICAL.stringify([
        "vevent",
        properties,
        [["valarm", alarmProperties, []]],
    ]);
};
