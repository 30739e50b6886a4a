import {
    CALENDAR_END,
    CALENDAR_START,
    formatCalendarEvent,
} from "../Rules/agenda/calendarFile";
import { findOccurrences } from "../Rules/agenda/occurrences";
import { buildFileName } from "../Rules/export/formats";
import { FIELD_TYPES } from "../Rules/fields/fieldTypes";
import { compareBySortKey } from "../Rules/text/sortKey";
import { toTimestamp } from "../Rules/values/date";
import { compareValues, indexById, splitIntoChunks } from "../Utils/arrays";
import {
    forEachInSlices,
    mapInSlices,
    sortInSlices,
} from "../Utils/scheduling";
import { writeCacheFile } from "./export";
import { listDefinitions, readFieldValues } from "./fields";
import { readGroupEntries } from "./listView";

const EVENTS_PER_WRITE = 2000;

/** Upcoming events, soonest first; or with `isPast`, earlier ones, latest first. */
export const readAgenda = async (services, { groupId, today, isPast }) => {
    const entriesById = indexById(await readGroupEntries(services, groupId));
    const definitions = await listDefinitions(services);
    const events = [];
    for (const definition of definitions.filter(
        ({ type }) => FIELD_TYPES[type].isDate,
    )) {
        const rows = await readFieldValues(services.storage, definition.id);
        await forEachInSlices(rows, ({ id, contactId, value }) => {
            const entry = entriesById.get(contactId);
            const day =
                entry &&
                findOccurrences(definition, value, today)[
                    isPast ? "previous" : "next"
                ];
            if (day) {
                // Within a day, all-day events precede timed ones.
                const time = definition.type === "datetime" ? day + value : day;
                events.push({ id, entry, definition, value, day, time });
            }
        });
    }
    const direction = isPast ? -1 : 1;
    return sortInSlices(
        events,
        (left, right) =>
            direction * compareValues(left.time, right.time) ||
            compareBySortKey(left.entry, right.entry),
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
