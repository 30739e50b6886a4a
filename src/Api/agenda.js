import {
    CALENDAR_END,
    CALENDAR_START,
    formatCalendarEvent,
} from "../Rules/agenda/calendarFile";
import { findOccurrences } from "../Rules/agenda/occurrences";
import { buildFileName } from "../Rules/export/formats";
import { FIELD_TYPES } from "../Rules/fields/fieldTypes";
import { toTimestamp } from "../Rules/values/date";
import { appendToGroup, compareValues, splitIntoChunks } from "../Utils/arrays";
import {
    forEachInSlices,
    mapInSlices,
    sortInSlices,
} from "../Utils/scheduling";
import { writeCacheFile } from "./export";
import { listDefinitions, readFieldValues } from "./fields";
import { readGroupEntries } from "./listView";

const EVENTS_PER_WRITE = 2000;

const readEventsByContact = async (services, { today, isPast }) => {
    const definitions = await listDefinitions(services);
    const eventsByContact = new Map();
    for (const definition of definitions.filter(
        ({ type }) => FIELD_TYPES[type].isDate,
    )) {
        const rows = await readFieldValues(services.storage, definition.id);
        await forEachInSlices(rows, ({ id, contactId, value }) => {
            const { previous, next } = findOccurrences(
                definition,
                value,
                today,
            );
            const day = isPast ? previous : next;
            if (day) {
                appendToGroup(eventsByContact, contactId, {
                    id,
                    entry: null,
                    definition,
                    value,
                    day,
                });
            }
        });
    }
    return eventsByContact;
};

// Within a day, all-day events precede timed ones.
const getTimeKey = ({ definition, day, value }) =>
    definition.type === "datetime" ? day + value : day;

/** Upcoming events, soonest first; or with `isPast`, earlier ones, latest first. */
export const readAgenda = async (services, criteria) => {
    const entries = await readGroupEntries(services, criteria.groupId);
    const eventsByContact = await readEventsByContact(services, criteria);

    // The entries are alphabetical, so only the distinct times need sorting.
    const eventsByTime = new Map();
    await forEachInSlices(entries, entry =>
        eventsByContact.get(entry.id)?.forEach(event => {
            event.entry = entry;
            appendToGroup(eventsByTime, getTimeKey(event), event);
        }),
    );
    const timeKeys = await sortInSlices(
        [...eventsByTime.keys()],
        compareValues,
    );
    return (criteria.isPast ? timeKeys.reverse() : timeKeys).flatMap(key =>
        eventsByTime.get(key),
    );
};

async function* generateCalendarText(events, timestamp, onProgress) {
    yield CALENDAR_START;
    const pages = splitIntoChunks(events, EVENTS_PER_WRITE);
    for (const [index, page] of pages.entries()) {
        yield (
            await mapInSlices(page, event =>
                formatCalendarEvent(event, timestamp),
            )
        ).join("");
        onProgress?.((index + 1) / pages.length);
    }
    yield CALENDAR_END;
}

/** Resolves with { file, mimeType } for the share sheet. */
export const buildCalendarFile = async (services, events, onProgress) => {
    const now = services.clock.now();
    const file = await writeCacheFile(
        services,
        buildFileName("kithfolio-agenda", now, "ics"),
        generateCalendarText(events, toTimestamp(now), onProgress),
    );
    return { file, mimeType: "text/calendar" };
};
