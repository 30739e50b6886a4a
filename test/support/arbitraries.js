import fc from "fast-check";
import { createGroup } from "../../src/Api/groups";
import { mapValueOwners } from "../../src/Rules/contacts/contact";
import { cleanLine, cleanText } from "../../src/Rules/text/clean";
import { addField } from "./actions";
import { buildContact, insertContacts } from "./examples";

export const checkProperty = (property, numRuns = 200) =>
    fc.assert(property, { seed: 2027, numRuns });

export const createText = (units, maxLength = 10) =>
    fc.string({ unit: fc.constantFrom(...units), maxLength });

export const anyText = createText([...`aZé李Ж😀 01=+-@'",;:\\\t\n\r.()/%n`]);

export const nonEmptyLine = anyText.map(cleanLine).filter(Boolean);

const createDetails = columns =>
    fc.array(
        fc.record({
            label: fc.constantFrom("", "Work", "Boat; shed"),
            ...columns,
        }),
        { maxLength: 2 },
    );

const createValues = model =>
    fc.record(model, { requiredKeys: [], noNullPrototype: true });

/** A contact whose `values` and `groupIds` name what createSchema adds. */
export const anyContact = fc.record({
    firstName: nonEmptyLine,
    lastName: anyText.map(cleanLine),
    company: anyText.map(cleanLine),
    notes: anyText.map(cleanText),
    isFavorite: fc.boolean(),
    values: createValues({
        reply: nonEmptyLine,
        seats: fc.constantFrom("2", "-0.10", "007"),
        renewal: fc.constantFrom("2027-03-01", "1604-02-29"),
    }),
    phones: createDetails({
        number: fc.constantFrom(
            "+44 20 7946 0018",
            "020 7946 0018",
            "(202) 555-0143",
        ),
        values: createValues({ hours: nonEmptyLine }),
    }),
    emails: createDetails({
        address: fc.constantFrom("a@example.org", "b@example.org"),
    }),
    websites: createDetails({
        url: fc.constantFrom("https://example.org/a,b", "https://example.com"),
    }),
    addresses: createDetails({
        street: fc.constantFrom("1 Elm Road\nFlat 2", "Quay; 7"),
        city: fc.constantFrom("", "Łódź"),
    }),
    groupIds: fc.subarray(["clients", "guests"]),
});

export const anyBook = fc.array(anyContact, { minLength: 2, maxLength: 5 });

/** Adds the fields and groups of anyContact. Returns their ids by name. */
const createSchema = async services => ({
    reply: (await addField(services, "reply")).id,
    seats: (await addField(services, "seats", { type: "number" })).id,
    renewal: (
        await addField(services, "renewal", {
            type: "date",
            repeatsYearly: true,
        })
    ).id,
    hours: (await addField(services, "hours", { target: "phone" })).id,
    clients: (await createGroup(services, "clients")).id,
    guests: (await createGroup(services, "guests")).id,
});

export const resolveSchemaIds = (contact, ids) => ({
    ...mapValueOwners(buildContact(contact), owner => ({
        ...owner,
        values: Object.fromEntries(
            Object.entries(owner.values).map(([name, value]) => [
                ids[name],
                value,
            ]),
        ),
    })),
    groupIds: contact.groupIds.map(name => ids[name]),
});

/** Stores a value of anyBook. Returns { ids, contactIds }. */
export const insertBook = async (services, book) => {
    const ids = await createSchema(services);
    const contacts = await insertContacts(
        services,
        book.map(contact => resolveSchemaIds(contact, ids)),
    );
    return { ids, contactIds: contacts.map(contact => contact.id) };
};
