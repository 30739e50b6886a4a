import { MAX_NAME_LENGTH } from "../../Config/limits";
import { getNameKey } from "../text/uniqueName";

// The custom fields that other address books have built in.
export const BIRTHDAY_FIELD = {
    target: "contact",
    name: "Birthday",
    type: "date",
    repeatsYearly: true,
};
export const JOB_TITLE_FIELD = {
    target: "contact",
    name: "Job title",
    type: "none",
    repeatsYearly: false,
};

export const findDefinitionByName = (definitions, { target, name }) =>
    definitions.find(
        definition =>
            definition.target === target &&
            getNameKey(definition.name) === getNameKey(name),
    );

const truncateName = (name, suffix) =>
    Array.from(name)
        .slice(0, MAX_NAME_LENGTH - suffix.length)
        .join("")
        .trim() + suffix;

/**
 * Returns the definition named like `field` for which `isUsable` holds. Without
 * one, returns `field` with no `id`, under a free name such as "Birthday 2".
 */
export const resolveField = (
    definitions,
    field,
    isUsable = definition => definition.type === field.type,
) => {
    for (let number = 1; ; number++) {
        const name = truncateName(field.name, number === 1 ? "" : ` ${number}`);
        const existing = findDefinitionByName(definitions, { ...field, name });
        if (!existing) {
            return { ...field, name };
        }
        if (isUsable(existing)) {
            return existing;
        }
    }
};

/** Gives an unsaved definition the id that it will be saved under. */
export const reserveFieldId = (definition, createId) =>
    definition.id ? definition : { ...definition, id: createId(), isNew: true };

export const resolveStandardFields = (definitions, createId) => ({
    birthday: reserveFieldId(
        resolveField(definitions, BIRTHDAY_FIELD),
        createId,
    ),
    jobTitle: reserveFieldId(
        resolveField(definitions, JOB_TITLE_FIELD),
        createId,
    ),
});
