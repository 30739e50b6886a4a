import * as v from "valibot";
import { DETAIL_KINDS } from "../contacts/detailKinds";
import { FIELD_TARGET_NAMES, FIELD_TYPES } from "../fields/fieldTypes";

const Text = v.string();
const Timestamp = v.pipe(Text, v.isoTimestamp());
const Values = v.record(Text, Text);

const createDetailSchema = kind =>
    v.object({
        id: Text,
        label: Text,
        values: Values,
        ...Object.fromEntries(kind.columns.map(({ name }) => [name, Text])),
    });

const SCHEMAS = new Map(
    Object.entries({
        header: v.object({
            version: v.literal(1),
            createdAt: Timestamp,
            installToken: v.nullable(Text),
        }),
        field: v.object({
            id: Text,
            target: v.picklist(Object.keys(FIELD_TARGET_NAMES)),
            name: Text,
            type: v.picklist(Object.keys(FIELD_TYPES)),
            sortOrder: v.number(),
            repeatsYearly: v.boolean(),
        }),
        group: v.object({ id: Text, name: Text, createdAt: Timestamp }),
        deletedDeviceContact: v.object({ id: Text }),
        distinctPair: v.object({
            id: Text,
            contactId: Text,
            otherContactId: Text,
        }),
        contact: v.object({
            id: Text,
            firstName: Text,
            lastName: Text,
            company: Text,
            notes: Text,
            deviceContactId: v.nullable(Text),
            isFavorite: v.boolean(),
            createdAt: Timestamp,
            updatedAt: Timestamp,
            values: Values,
            groupIds: v.array(Text),
            importKeys: v.array(Text),
            ...Object.fromEntries(
                DETAIL_KINDS.map(kind => [
                    kind.collection,
                    v.array(createDetailSchema(kind)),
                ]),
            ),
        }),
    }),
);

export const isValidRecord = ({ type, value }) =>
    SCHEMAS.has(type) && v.is(SCHEMAS.get(type), value);
