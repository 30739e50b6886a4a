import { createContact, createDetail } from "../contacts/contact";
import {
    ADDRESS_KIND,
    EMAIL_KIND,
    PHONE_KIND,
    WEBSITE_KIND,
} from "../contacts/detailKinds";
import { toDeviceKey } from "../contacts/deviceKeys";
import { capitalize } from "../text/format";
import { buildCalendarDay, UNKNOWN_YEAR } from "../values/date";
import { joinNonEmpty } from "./names";

// Android reports missing text as null, and iOS omits the key.

const readFirstName = ({
    givenName,
    middleName,
    familyName,
    company,
    displayName,
}) => {
    // Android substitutes the display name for an empty given name.
    const isSubstitute =
        givenName === displayName &&
        (familyName || middleName || company === displayName);
    return joinNonEmpty([!isSubstitute && givenName, middleName], " ");
};

/** A line for the notes, if the name has a part that no column holds. */
const describeFullName = record => {
    const { prefix, familyName, suffix } = record;
    const firstName = readFirstName(record);
    return (
        (suffix || (prefix && firstName)) &&
        `Full name: ${joinNonEmpty([prefix, firstName, familyName, suffix], " ")}`
    );
};

const readAddress = address => {
    const columns = {
        street: joinNonEmpty(
            [address.pobox, address.street, address.neighborhood],
            "\n",
        ),
        city: address.city ?? "",
        region: address.region || address.state || "",
        postalCode: address.postCode ?? "",
        country: address.country ?? "",
    };
    return Object.values(columns).some(Boolean)
        ? columns
        : { street: address.formattedAddress ?? "" };
};

const readDetails = (kind, items, readColumns) =>
    (items ?? []).map(item => {
        const label = item.label ?? "";
        return createDetail(kind, {
            // Built-in labels arrive in lower case; "iPhone" keeps its spelling.
            label: /[A-Z]/.test(label) ? label : capitalize(label),
            ...readColumns(item),
        });
    });

const readBirthday = birthday => {
    if (!birthday) {
        return "";
    }
    const { year, month, day } = birthday;
    return buildCalendarDay(
        year > 0 && year <= 9999 ? year : UNKNOWN_YEAR,
        month,
        day,
    );
};

/** Converts a record of react-native-contacts to an unnormalized whole contact. */
export const deviceRecordToContact = (record, fields) =>
    createContact({
        deviceContactId: String(record.recordID),
        // "Mr Patel" and "Mrs Patel" must not both become "Patel".
        firstName: readFirstName(record) || record.prefix || "",
        lastName: record.familyName ?? "",
        company: record.company ?? "",
        notes: joinNonEmpty([record.note, describeFullName(record)], "\n"),
        isFavorite: Boolean(record.isStarred),
        values: {
            [fields.birthday.id]: readBirthday(record.birthday),
            [fields.jobTitle.id]: record.jobTitle ?? "",
        },
        phones: readDetails(PHONE_KIND, record.phoneNumbers, item => ({
            number: item.number ?? "",
        })),
        emails: readDetails(EMAIL_KIND, record.emailAddresses, item => ({
            address: item.email ?? "",
        })),
        websites: readDetails(WEBSITE_KIND, record.urlAddresses, item => ({
            url: item.url ?? "",
        })),
        addresses: readDetails(
            ADDRESS_KIND,
            record.postalAddresses,
            readAddress,
        ),
    });

/** The import source for the phone's contacts. */
export const createDeviceSource = (records, fields) => ({
    recordName: "Contact",
    matchMode: "link",
    definitions: Object.values(fields),
    items: records,
    createReader: () => record => ({
        key: toDeviceKey(record.recordID),
        contact: deviceRecordToContact(record, fields),
    }),
});
