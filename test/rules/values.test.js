import { PHONE_KIND } from "../../src/Rules/contacts/detailKinds";
import { listQuickActions } from "../../src/Rules/contacts/recipients";
import {
    buildCallUrl,
    buildMailUrl,
    buildMapUrl,
    buildTextMessageUrl,
    buildWebUrl,
    encodeMailBody,
} from "../../src/Rules/links/urls";
import { cleanLine, cleanText } from "../../src/Rules/text/clean";
import {
    formatCalendarDay,
    formatInstant,
    parseCalendarDay,
    toCalendarDay,
} from "../../src/Rules/values/date";
import { parseEmail } from "../../src/Rules/values/email";
import { parseLink } from "../../src/Rules/values/link";
import { parseNumber } from "../../src/Rules/values/number";
import { buildContact } from "../support/examples";

const ANY_ERROR = { error: expect.any(String) };

describe("phones", () => {
    const parseWorkPhone = number =>
        PHONE_KIND.parse({ label: "Work", number });

    test.each([
        ["+1 (202) 555-0143", "+1 (202) 555-0143", "Work"],
        ["202.555.0143", "202-555-0143", "Work"],
        ["٢٠٢ ٥٥٥", "202 555", "Work"],
        ["२०२", "202", "Work"],
        ["＋８１ ３", "+81 3", "Work"],
        ["\u202a+1\u00a0202\u2011555\u202c", "+1 202-555", "Work"],
        ["202-555-0143,,8812#", "202-555-0143", "Work ,,8812#"],
        ["202-555-0143 ext. 12", "202-555-0143", "Work ext. 12"],
        ["202-555-0143x12", "202-555-0143", "Work x12"],
        ["202-555-0143 (ext 12)", "202-555-0143", "Work ext 12"],
        ["202-555-0143, ext. 12", "202-555-0143", "Work ext. 12"],
    ])("%s is stored as %s, labeled %s", (text, number, label) => {
        expect(parseWorkPhone(text)).toEqual({ value: { number, label } });
    });

    test.each(["*123#", "1-800-FLOWERS", "()", "555 0143 or 0144"])(
        "%s is an error",
        text => {
            expect(parseWorkPhone(text)).toEqual(ANY_ERROR);
        },
    );
});

describe("links", () => {
    test.each([
        ["example.org", "https://example.org"],
        ["example.org:8443/x", "https://example.org:8443/x"],
        ["http://Example.org/a/", "http://Example.org/a/"],
        ["example.org/@mara", "https://example.org/@mara"],
    ])("%s is stored as %s", (text, value) => {
        expect(parseLink(text)).toEqual({ value });
    });

    describe.each([
        "not a url",
        "https://",
        "javascript:x",
        "ftp://example.org",
        "a@example.org",
    ])("%s", text => {
        test("is an error", () => expect(parseLink(text)).toEqual(ANY_ERROR));
        test("is never opened", () => expect(buildWebUrl(text)).toBeNull());
    });
});

describe("emails", () => {
    test.each(["a+b@mail.example.org", "o'dara@example.org"])(
        "%s is valid",
        value => {
            expect(parseEmail(value)).toEqual({ value });
        },
    );

    test.each(["a@b", "a b@example.org", "example.org"])(
        "%s is an error",
        text => {
            expect(parseEmail(text)).toEqual(ANY_ERROR);
        },
    );
});

describe("numbers", () => {
    test.each(["-12.5", "007", "12345678901234567890"])(
        "%s is kept as typed",
        value => {
            expect(parseNumber(value)).toEqual({ value });
        },
    );

    test.each(["12a", "1e5", "1.2.3", "-", "950,50"])(
        "%s is an error",
        text => {
            expect(parseNumber(text)).toEqual(ANY_ERROR);
        },
    );

    test("a decimal comma is stored as a point where the locale uses it", () => {
        expect(parseNumber("950,50", ",")).toEqual({ value: "950.50" });
    });
});

describe.each([
    ["America/Los_Angeles", "28 February 2027"],
    ["Asia/Tokyo", "1 March 2027"],
])("dates in %s", (timeZone, dayOfInstant) => {
    beforeEach(() => setTimeZone(timeZone));

    test("a Date is shown as its calendar day", () => {
        expect(formatCalendarDay("2027-03-01")).toBe("1 March 2027");
    });

    test("a Date passes through the scroller unchanged", () => {
        expect(toCalendarDay(parseCalendarDay("2027-03-01"))).toBe(
            "2027-03-01",
        );
    });

    test("a Date with an unknown year is shown without one", () => {
        expect(formatCalendarDay("1604-02-29")).toBe("29 February");
    });

    test("a Date/Time is shown in local time", () => {
        expect(formatInstant("2027-03-01T02:00:00.000Z")).toContain(
            dayOfInstant,
        );
    });
});

test.each([
    [buildCallUrl("+1 (202) 555-0143"), "tel:+12025550143"],
    [buildCallUrl("+44 (0)20 7946 0018"), "tel:+442079460018"],
    [
        buildMailUrl("a?bcc=x&y@example.org"),
        "mailto:a%3Fbcc%3Dx%26y@example.org",
    ],
    [buildMapUrl("1 Elm & Oak", "android"), "geo:0,0?q=1%20Elm%20%26%20Oak"],
    [buildMapUrl("Flat #2", "ios"), "maps://?daddr=Flat%20%232"],
    [buildTextMessageUrl(["1", "+2"], "android"), "sms:1,+2"],
    [buildTextMessageUrl(["1", "+2"], "ios"), "sms:/open?addresses=1,+2"],
    [encodeMailBody("a b\n\ud83d"), "a%20b%0D%0A%EF%BF%BD"],
])("the URL text %s is encoded", (actual, expected) => {
    expect(actual).toBe(expected);
});

test("stored text has no control characters or unpaired surrogates", () => {
    expect(cleanText(" a\0b\r\nc\ud83d ")).toBe("ab\nc\ufffd");
});

test("a stored line has no tabs or line breaks", () => {
    expect(cleanLine("a\r\n\tb")).toBe("a b");
});

test("the Call tile skips a fax and the Text tile prefers a mobile", () => {
    const phones = [
        { label: "Work fax", number: "1" },
        { label: "Work", number: "2" },
        { label: "Mobile", number: "3" },
    ];
    expect(listQuickActions(buildContact({ phones }))).toMatchObject([
        { name: "Call", value: "2" },
        { name: "Text", value: "3" },
    ]);
});
