import { EXPORTED_KINDS } from "../export/scopes";
import { FIELD_TYPES } from "../fields/fieldTypes";
import { listGroupNames } from "../groups/groups";
import { getDisplayCompany } from "./contact";

/** "Phone (Work): 555 0143" */
export const describeDetail = (kind, detail) => {
    const label = detail.label === "" ? "" : ` (${detail.label})`;
    return `${kind.name}${label}: ${kind.formatValue(detail)}`;
};

const describeValues = ({ values }, definitions) =>
    definitions
        .filter(({ id }) => id in values)
        .map(
            ({ id, name, type }) =>
                `${name}: ${FIELD_TYPES[type].format(values[id])}`,
        );

export const describeDetails = (kind, contact, definitions) =>
    contact[kind.collection].flatMap(detail => [
        describeDetail(kind, detail),
        ...describeValues(detail, definitions).map(line => `  ${line}`),
    ]);

/** Everything but the display name, as lines of plain text. */
export const describeContact = (contact, { definitions, groups }) => {
    const company = getDisplayCompany(contact);
    const groupNames = listGroupNames(contact, groups).join(", ");
    return [
        company && `Company: ${company}`,
        ...describeValues(contact, definitions),
        ...EXPORTED_KINDS.flatMap(kind =>
            describeDetails(kind, contact, definitions),
        ),
        contact.notes && `Notes: ${contact.notes}`,
        groupNames && `Groups: ${groupNames}`,
    ].filter(Boolean);
};
