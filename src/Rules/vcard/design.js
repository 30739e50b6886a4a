import ICAL from "ical.js";

const TEXT = { defaultType: "text" };
const STRUCTURED_TEXT = { ...TEXT, structuredValue: ";" };

/**
 * The ical.js design set for the properties that Kithfolio reads and writes.
 * All are text with RFC 2426 escaping: the library's own sets split a note at
 * commas, leave "\;" escaped and reformat dates.
 */
export const VCARD_DESIGN = {
    ...ICAL.design.vcard3,
    value: { text: ICAL.design.icalendar.value.text },
    property: {
        n: STRUCTURED_TEXT,
        org: STRUCTURED_TEXT,
        adr: STRUCTURED_TEXT,
        categories: { ...TEXT, multiValue: "," },
        fn: TEXT,
        tel: TEXT,
        email: TEXT,
        url: TEXT,
        label: TEXT,
        title: TEXT,
        bday: TEXT,
        note: TEXT,
        uid: TEXT,
        "x-ablabel": TEXT,
    },
};
