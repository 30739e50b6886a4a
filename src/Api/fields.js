import { mapValueOwners, setFieldValue } from "../Rules/contacts/contact";
import { filterByTarget, sortDefinitions } from "../Rules/fields/fieldTypes";
import { parseUniqueName } from "../Rules/text/uniqueName";
import { getValueOrThrow, UserFacingError } from "../Utils/errors";
import { commitChange } from "./changes";
import { readAllRows, readContactPages } from "./reader";

export const listDefinitions = async ({ storage }) =>
    sortDefinitions(await storage.list("fieldDefinitions"));

/** Resolves with [{ id, contactId, ownerId, value }] for one field. */
export const readFieldValues = (source, definitionId) =>
    readAllRows(source, "fieldValues", {
        where: { definitionId },
        fields: ["contactId", "ownerId", "value"],
    });

/** The number of contacts or details that hold a value of the field. */
export const countFieldValues = async ({ storage }, definitionId) => {
    const rows = await readAllRows(storage, "fieldValues", {
        where: { definitionId },
        fields: [],
    });
    return rows.length;
};

const listSiblings = (writer, { id, target }) =>
    filterByTarget([...writer.definitionsById.values()], target).filter(
        definition => definition.id !== id,
    );

const validateDefinition = (writer, definition) => {
    const siblingNames = listSiblings(writer, definition).map(
        sibling => sibling.name,
    );
    return {
        ...definition,
        name: getValueOrThrow(parseUniqueName(definition.name, siblingNames)),
        repeatsYearly: definition.type === "date" && definition.repeatsYearly,
    };
};

/** Appends a field to its target, inside a commitChange. Returns it. */
export const insertDefinition = (
    services,
    writer,
    { id = services.createId(), target, name, type, repeatsYearly = false },
) => {
    const sortOrders = listSiblings(writer, { target }).map(
        sibling => sibling.sortOrder,
    );
    const sortOrder = Math.max(-1, ...sortOrders) + 1;
    return writer.writeDefinition(
        null,
        validateDefinition(writer, {
            id,
            target,
            name,
            type,
            sortOrder,
            repeatsYearly,
        }),
    );
};

export const createDefinition = (services, properties) =>
    commitChange(services, (tx, writer) =>
        insertDefinition(services, writer, properties),
    );

/** `updates` may hold `name`, `type` and `repeatsYearly`. */
export const updateDefinition = (services, { id, ...updates }) =>
    commitChange(services, async (tx, writer) => {
        const stored = writer.getDefinition(id);
        const updated = validateDefinition(writer, { ...stored, ...updates });
        const values = await tx.list("fieldValues", {
            where: { definitionId: id },
            limit: 1,
        });
        if (updated.type !== stored.type && values.length > 0) {
            throw new UserFacingError(
                "This field holds values, so its type cannot change. Delete it and add it again.",
            );
        }
        return writer.writeDefinition(stored, updated);
    });

/** `orderedIds` lists every field of one target in its new order. */
export const reorderDefinitions = (services, orderedIds) =>
    commitChange(services, (tx, writer) =>
        orderedIds
            .map(id => writer.definitionsById.get(id))
            .filter(Boolean)
            .forEach((stored, sortOrder) =>
                writer.writeDefinition(stored, { ...stored, sortOrder }),
            ),
    );

export const deleteDefinition = (services, definitionId) =>
    commitChange(
        services,
        async (tx, writer) => {
            const definition = writer.definitionsById.get(definitionId);
            if (!definition) {
                return;
            }
            const values = await readFieldValues(tx, definitionId);
            const contactIds = [...new Set(values.map(row => row.contactId))];
            const clearValue = owner => setFieldValue(owner, definitionId, "");
            for await (const contacts of readContactPages(tx, contactIds)) {
                for (const contact of contacts) {
                    writer.writeContact(
                        contact,
                        mapValueOwners(contact, clearValue),
                    );
                }
            }
            writer.writeDefinition(definition, null);
        },
        () => "Field deleted",
    );
