import {
    base,
    de,
    el,
    en,
    es,
    Faker,
    fr,
    ja,
    pl,
    ru,
    sv,
    tr,
    vi,
} from "@faker-js/faker";

// [locale, country, phone pattern, weight]
const ORIGINS = [
    [en, "United States", "+1 (2##) 555-01##", 8],
    [en, "United Kingdom", "+44 7### 900###", 6],
    [es, "España", "+34 6## ### ###", 3],
    [de, "Deutschland", "+49 15# #######", 3],
    [fr, "France", "06 ## ## ## ##", 3],
    [pl, "Polska", "+48 5## ### ###", 1],
    [sv, "Sverige", "+46 7# ### ## ##", 1],
    [tr, "Türkiye", "+90 5## ### ## ##", 1],
    [vi, "Việt Nam", "+84 9# ### ####", 1],
    [ru, "Россия", "+7 9## ###-##-##", 1],
    [el, "Ελλάδα", "+30 69# ### ####", 1],
    [ja, "日本", "+81 90-####-####", 1],
];

const COMPANY_KINDS = [
    "Studio",
    "& Partners",
    "Logistics",
    "Bakery",
    "Consulting",
    "Labs",
    "Dental",
    "Motors",
    "Press",
];
const JOB_TITLES = [
    "Owner",
    "Buyer",
    "Architect",
    "Accountant",
    "Designer",
    "Engineer",
    "Office manager",
    "Chef",
    "Editor",
    "Surveyor",
];
const NOTES = [
    "Met at the spring trade fair.",
    "Prefers a call in the morning.\nAsk about the new warehouse.",
    "Vegetarian. Brings a guest.",
    "Send invoices by post.",
];

const generateRecord = (index, common, { faker, country, phonePattern }) => {
    const { arrayElement, replaceSymbols, slugify } = common.helpers;
    const include = (probability, createItem) =>
        common.datatype.boolean(probability) ? [createItem()] : [];
    const createPhone = label => ({
        label,
        number: replaceSymbols(phonePattern),
    });

    const sex = arrayElement(["female", "male"]);
    const givenName = faker.person.firstName(sex);
    const familyName = faker.person.lastName(sex);
    const slug =
        slugify(`${givenName}.${familyName}`)
            .toLowerCase()
            .replace(/^\W+|\W+$/g, "") || "hello";
    const [company] = include(
        0.7,
        () => `${faker.person.lastName()} ${arrayElement(COMPANY_KINDS)}`,
    );
    return {
        recordID: String(index + 1),
        givenName,
        familyName,
        company,
        jobTitle: company && include(0.4, () => arrayElement(JOB_TITLES))[0],
        note: include(0.15, () => arrayElement(NOTES))[0],
        birthday: include(0.2, () => ({
            year: include(0.8, () =>
                common.number.int({ min: 1950, max: 2004 }),
            )[0],
            month: common.number.int({ min: 1, max: 12 }),
            day: common.number.int({ min: 1, max: 28 }),
        }))[0],
        phoneNumbers: [
            createPhone("mobile"),
            ...include(0.3, () => createPhone("work")),
        ],
        emailAddresses: include(0.8, () => ({
            label: arrayElement(["work", "home"]),
            email: `${slug}${index + 1}@example.${arrayElement(["com", "org", "net"])}`,
        })),
        urlAddresses: include(0.2, () => ({
            label: "work",
            url: `https://example.org/${slug}`,
        })),
        postalAddresses: include(0.5, () => ({
            label: arrayElement(["work", "home"]),
            street: faker.location.streetAddress(),
            city: faker.location.city(),
            postCode: replaceSymbols("#####"),
            country,
        })),
    };
};

export const createSeededFaker = (seed, locale = en) =>
    new Faker({ locale: [locale, en, base], seed });

/** Invented people in react-native-contacts' shape, the same for one `seed`. */
export const generateDeviceRecords = (count, seed = 1) => {
    const common = createSeededFaker(seed);
    const origins = ORIGINS.map(
        ([locale, country, phonePattern, weight], index) => ({
            weight,
            value: {
                faker: createSeededFaker(seed * 100 + index, locale),
                country,
                phonePattern,
            },
        }),
    );
    return Array.from({ length: count }, (_, index) =>
        generateRecord(
            index,
            common,
            common.helpers.weightedArrayElement(origins),
        ),
    );
};
