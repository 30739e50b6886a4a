import { groupItems } from "../../Utils/arrays";
import { createContact, createDetail } from "../contacts/contact";
import {
    ADDRESS_KIND,
    EMAIL_KIND,
    PHONE_KIND,
    WEBSITE_KIND,
} from "../contacts/detailKinds";
import { joinNonEmpty, splitFullName } from "../import/names";
import { buildCalendarDay, UNKNOWN_YEAR } from "../values/date";
import { parseAppleLabel, typesToLabel } from "./labels";
import { describeOmittedProperty } from "./omittedProperties";

const BIRTHDAY = /^(\d{4}|-)-?(\d\d)-?(\d\d)(?:T.*)?$/;

const readBirthday = ({ values: [text], parameters }) => {
    const [, year, month, day] = BIRTHDAY.exec(text) ?? [];
    if (!year) {
        return text;
    }
    const isYearOmitted = [
        "-",
        "0000",
        parameters["x-apple-omit-year"],
    ].includes(year);
    return buildCalendarDay(isYearOmitted ? UNKNOWN_YEAR : year, month, day);
};

const readAddress = ({ values, parameters }) => {
    const [
        poBox,
        extended,
        street,
        city = "",
        region = "",
        postalCode = "",
        country = "",
    ] = values;
    return values.some(Boolean)
        ? {
              street: joinNonEmpty([poBox, extended, street], "\n"),
              city,
              region,
              postalCode,
              country,
          }
        : { street: parameters.label?.replace(/\\n|\^n/gi, "\n") ?? "" };
};

const readDetails = listProperties => {
    const appleLabels = new Map(
        listProperties("x-ablabel")
            .filter(({ group }) => group)
            .map(({ group, values }) => [group, parseAppleLabel(values[0])]),
    );
    const readKind = (kind, name, readColumns) =>
        listProperties(name).map(property =>
            createDetail(kind, {
                label:
                    appleLabels.get(property.group) ||
                    typesToLabel(property.parameters.types),
                ...readColumns(property),
            }),
        );
    const addresses = readKind(ADDRESS_KIND, "adr", readAddress).filter(
        ADDRESS_KIND.formatValue,
    );
    return {
        phones: readKind(PHONE_KIND, "tel", ({ values }) => ({
            number: values[0].replace(/^tel:/i, ""),
        })),
        emails: readKind(EMAIL_KIND, "email", ({ values }) => ({
            address: values[0].replace(/^mailto:/i, ""),
        })),
        websites: readKind(WEBSITE_KIND, "url", ({ values }) => ({
            url: values[0],
        })),
        // LABEL repeats ADR as formatted text.
        addresses:
            addresses.length > 0
                ? addresses
                : readKind(ADDRESS_KIND, "label", ({ values }) => ({
                      street: values[0],
                  })),
    };
};

const readNames = (nameParts, fullName) => {
    const [lastName = "", givenName, middleName, prefix = "", suffix] =
        nameParts;
    // "Mr Patel" and "Mrs Patel" must not both become "Patel".
    const firstName = joinNonEmpty([givenName, middleName], " ") || prefix;
    if (firstName === "" && lastName === "") {
        return splitFullName(fullName);
    }
    const isUnused = word => word && !`${firstName} ${lastName}`.includes(word);
    return {
        firstName,
        lastName,
        hasUnusedParts: [prefix, suffix, ...fullName.split(/[ ,]+/)].some(
            isUnused,
        ),
    };
};

/** Converts the result of parseCard to an import record, plus its `uid`. */
export const cardToRecord = (
    { properties, otherNames, strayLines },
    fields,
) => {
    const propertiesByName = groupItems(properties, property => property.name);
    const listProperties = name => propertiesByName.get(name) ?? [];
    const listTexts = name =>
        [
            ...new Set(listProperties(name).flatMap(({ values }) => values)),
        ].filter(Boolean);

    const company = listProperties("org")[0]?.values[0] ?? "";
    const [jobTitle = "", ...otherJobTitles] = listTexts("title");
    const [fullName = ""] = listTexts("fn");
    const [birthday] = listProperties("bday");
    const { hasUnusedParts, ...names } = readNames(
        listProperties("n")[0]?.values ?? [],
        fullName === company ? "" : fullName,
    );

    return {
        uid: listTexts("uid")[0],
        contact: createContact({
            ...names,
            ...readDetails(listProperties),
            company,
            notes: [...listTexts("note"), ...strayLines].join("\n"),
            values: {
                [fields.birthday.id]: birthday ? readBirthday(birthday) : "",
                [fields.jobTitle.id]: jobTitle,
            },
        }),
        groupNames: listTexts("categories"),
        omissions: [
            ...otherNames.map(describeOmittedProperty),
            hasUnusedParts && "name prefixes, suffixes and display names",
            listTexts("org").some(text => text !== company) &&
                "departments and second companies",
            otherJobTitles.length > 0 && "second job titles",
        ].filter(Boolean),
    };
};
