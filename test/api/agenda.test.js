import ICAL from "ical.js";
import { buildCalendarFile, readAgenda } from "../../src/Api/agenda";
import { createGroup } from "../../src/Api/groups";
import {
    describeEventField,
    describeEventTime,
    getAgendaHeading,
} from "../../src/Rules/agenda/agendaText";
import { addField } from "../support/actions";
import { insertContacts } from "../support/examples";
import { createTestServices } from "../support/testServices";

const ONCE = { type: "date" };
const YEARLY = { type: "date", repeatsYearly: true };
const TIMED = { type: "datetime" };

let services;
beforeEach(async () => {
    services = await createTestServices();
});

const insertValues = async (field, values, name = "Due") => {
    const { id } = await addField(services, name, field);
    await insertContacts(
        services,
        values.map(value => ({ values: { [id]: value } })),
    );
};

describe.each(["America/Los_Angeles", "Australia/Sydney"])(
    "in %s",
    timeZone => {
        beforeEach(() => setTimeZone(timeZone));

        test.each([
            ["today", ONCE, "2027-01-15", "2027-01-15", "Today | Due | today"],
            [
                "six days ahead",
                ONCE,
                "2027-01-21",
                "2027-01-15",
                "This week | Due | in 6 days",
            ],
            [
                "twelve days ahead",
                ONCE,
                "2027-01-27",
                "2027-01-15",
                "January 2027 | Due | in 12 days",
            ],
            [
                "across a year's end",
                YEARLY,
                "1988-01-02",
                "2027-12-30",
                "This week | Due · 40 years | in 3 days",
            ],
            [
                "on a leap day, in a common year",
                YEARLY,
                "2000-02-29",
                "2027-02-28",
                "Today | Due · 27 years | today",
            ],
            [
                "on a leap day, in a leap year",
                YEARLY,
                "2000-02-29",
                "2028-02-28",
                "This week | Due · 28 years | tomorrow",
            ],
            [
                "with no year, in a field that does not repeat",
                ONCE,
                "1604-03-01",
                "2027-02-01",
                "March 2027 | Due | in 28 days",
            ],
            [
                "with no year",
                YEARLY,
                "1604-03-01",
                "2027-02-01",
                "March 2027 | Due | in 28 days",
            ],
            [
                "that first occurs in a later year",
                YEARLY,
                "2029-01-16",
                "2027-01-15",
                "January 2029 | Due | in 732 days",
            ],
            [
                "across both clock changes",
                ONCE,
                "2027-04-05",
                "2027-03-13",
                "April 2027 | Due | in 23 days",
            ],
        ])(
            "a date %s is described",
            async (name, field, value, today, expected) => {
                await insertValues(field, [value]);
                const [event] = await readAgenda(services, { today });
                const texts = [
                    getAgendaHeading(event.day, today),
                    describeEventField(event),
                    describeEventTime(event, today),
                ];
                expect(texts.join(" | ")).toBe(expected);
            },
        );
    },
);

test.each([
    ["America/Los_Angeles", "2027-03-14T07:30:00.000Z", "2027-03-13"],
    ["America/Los_Angeles", "2027-03-15T07:30:00.000Z", "2027-03-15"],
    ["Asia/Tokyo", "2027-03-14T15:30:00.000Z", "2027-03-15"],
])("in %s the instant %s falls on %s", async (timeZone, value, day) => {
    setTimeZone(timeZone);
    await insertValues(TIMED, [value]);
    expect(await readAgenda(services, { today: "2027-03-01" })).toMatchObject([
        { day },
    ]);
});

test("events are in time order, with all-day ones first on their day", async () => {
    setTimeZone("Asia/Tokyo");
    await insertValues(
        TIMED,
        ["2027-03-02T05:00:00.000Z", "2027-03-01T16:00:00.000Z"],
        "Call",
    );
    await insertValues(ONCE, ["2027-03-03", "2027-03-02"]);
    expect(
        (await readAgenda(services, { today: "2027-03-01" })).map(
            event => event.value,
        ),
    ).toEqual([
        "2027-03-02",
        "2027-03-01T16:00:00.000Z",
        "2027-03-02T05:00:00.000Z",
        "2027-03-03",
    ]);
});

test("the past lists the latest first, with a yearly date's last occurrence", async () => {
    await insertValues(ONCE, ["2026-12-01", "2027-01-15"]);
    await insertValues(YEARLY, ["1990-01-14"], "Birthday");
    const events = await readAgenda(services, {
        today: "2027-01-15",
        isPast: true,
    });
    expect(events.map(event => event.day)).toEqual([
        "2027-01-14",
        "2026-12-01",
    ]);
});

test("a group's agenda holds its members' dates, on details too", async () => {
    const { id: groupId } = await createGroup(services, "Clients");
    const { id } = await addField(services, "Expiry", {
        ...ONCE,
        target: "website",
    });
    const websites = [
        { url: "https://example.org", values: { [id]: "2027-03-01" } },
    ];
    await insertContacts(services, [
        { websites, groupIds: [groupId] },
        { websites },
    ]);
    const events = await readAgenda(services, { today: "2027-01-15", groupId });
    expect(events.map(describeEventField)).toEqual(["Website: Expiry"]);
});

describe("the calendar file", () => {
    const exportEvent = async (today = "2027-01-15") => {
        const { file } = await buildCalendarFile(
            services,
            await readAgenda(services, { today }),
        );
        const calendar = new ICAL.Component(
            ICAL.parse(services.files.cachedTexts.get(file.name)),
        );
        return new ICAL.Event(calendar.getFirstSubcomponent("vevent"));
    };

    test("holds a Date/Time as an instant with a reminder", async () => {
        await insertValues(TIMED, ["2027-03-01T14:30:00.000Z"]);
        const event = await exportEvent();
        expect(event.startDate.toString()).toBe("2027-03-01T14:30:00Z");
        expect(
            event.component.getFirstSubcomponent("valarm").toString(),
        ).toContain("TRIGGER:-PT30M");
    });

    test("repeats 29 February on the 28th in other years", async () => {
        await insertValues(YEARLY, ["2000-02-29"]);
        const iterator = (await exportEvent()).iterator();
        expect([1, 2, 3].map(() => iterator.next().toString())).toEqual([
            "2027-02-28",
            "2028-02-29",
            "2029-02-28",
        ]);
    });

    test("keeps an event's UID from year to year", async () => {
        await insertValues(YEARLY, ["2000-03-01"]);
        expect((await exportEvent("2027-01-15")).uid).toBe(
            (await exportEvent("2028-01-15")).uid,
        );
    });
});
