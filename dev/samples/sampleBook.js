import { createAppServices } from "../../src/Api/appServices";
import { commitChange } from "../../src/Api/changes";
import { insertDefinition } from "../../src/Api/fields";
import { insertGroup } from "../../src/Api/groups";
import {
    BIRTHDAY_FIELD,
    JOB_TITLE_FIELD,
} from "../../src/Rules/fields/standardFields";
import { deviceRecordToContact } from "../../src/Rules/import/deviceSource";
import { normalizeRecord } from "../../src/Rules/import/normalizeRecord";
import { addCalendarDays, toCalendarDay } from "../../src/Rules/values/date";
import { splitIntoChunks } from "../../src/Utils/arrays";
import { createSeededFaker, generateDeviceRecords } from "./samplePeople";

const CONTACTS_PER_TRANSACTION = 1000;
// Not the device's seed, so that the device holds other people than the book.
const DEFAULT_SEED = 2;

const FIELDS = {
    jobTitle: JOB_TITLE_FIELD,
    birthday: BIRTHDAY_FIELD,
    renewal: { target: "contact", name: "Renewal", type: "date" },
    contractValue: {
        target: "contact",
        name: "Contract value",
        type: "number",
    },
    nextMeeting: { target: "contact", name: "Next meeting", type: "datetime" },
    projectPage: { target: "contact", name: "Project page", type: "link" },
    reply: { target: "contact", name: "Reply", type: "none" },
    bestTime: { target: "phone", name: "Best time", type: "none" },
};
const GROUP_NAMES = {
    clients: "Clients",
    suppliers: "Suppliers",
    guests: "Summer party",
};

const mapValues = (object, mapValue) =>
    Object.fromEntries(
        Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
    );

const addBusinessData = (contact, { faker, fields, groups, today }) => {
    const isChosen = probability => faker.datatype.boolean(probability);
    const pickDay = (min, max) =>
        addCalendarDays(today, faker.number.int({ min, max }));
    const { values, groupIds } = contact;

    if (isChosen(0.45)) {
        groupIds.push(groups.clients.id);
        values[fields.renewal.id] = pickDay(-30, 365);
        values[fields.contractValue.id] = faker.commerce.price({
            min: 200,
            max: 9000,
        });
        if (isChosen(0.2)) {
            values[fields.nextMeeting.id] = new Date(
                `${pickDay(0, 30)}T14:30`,
            ).toISOString();
            values[fields.projectPage.id] =
                `https://example.org/projects/${faker.number.int(999)}`;
            contact.phones[0].values[fields.bestTime.id] =
                faker.helpers.arrayElement(["Mornings", "Afternoons"]);
        }
    } else if (isChosen(0.3)) {
        groupIds.push(groups.suppliers.id);
    }
    if (isChosen(0.3)) {
        groupIds.push(groups.guests.id);
        if (isChosen(0.7)) {
            values[fields.reply.id] = faker.helpers.arrayElement([
                "Yes",
                "Yes",
                "Yes",
                "No",
                "Maybe",
            ]);
        }
    }
    return { ...contact, deviceContactId: null, isFavorite: isChosen(0.05) };
};

/** Adds `contactCount` invented contacts, with fields and groups, to an empty book. */
export const fillEmptyBook = async (
    platformServices,
    contactCount,
    seed = DEFAULT_SEED,
) => {
    const services = createAppServices(platformServices);
    await services.storage.open();
    for (const collection of ["contacts", "groups", "fieldDefinitions"]) {
        if (
            (await services.storage.list(collection, { limit: 1 })).length > 0
        ) {
            return;
        }
    }

    const context = await commitChange(services, (tx, writer) => ({
        fields: mapValues(FIELDS, field =>
            insertDefinition(services, writer, field),
        ),
        groups: mapValues(GROUP_NAMES, name =>
            insertGroup(services, writer, name),
        ),
        faker: createSeededFaker(seed),
        today: toCalendarDay(services.clock.now()),
    }));
    for (const records of splitIntoChunks(
        generateDeviceRecords(contactCount, seed),
        CONTACTS_PER_TRANSACTION,
    )) {
        await commitChange(services, (tx, writer) => {
            for (const record of records) {
                const rawContact = deviceRecordToContact(
                    record,
                    context.fields,
                );
                const { contact } = normalizeRecord(
                    { contact: rawContact },
                    writer.definitionsById,
                );
                writer.writeContact(null, addBusinessData(contact, context));
            }
        });
    }
};
