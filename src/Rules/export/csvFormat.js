import { getDisplayName, NAME_COLUMNS } from "../contacts/contact";
import { encodeNumberCell, encodeTextCell, joinRow } from "../csv/cellEncoding";
import { FIELD_TARGET_NAMES, filterByTarget } from "../fields/fieldTypes";
import { listGroupNames } from "../groups/groups";
import { hasKnownYear, toLocalTimestamp, toPortableDay } from "../values/date";
import { EXPORTED_KINDS } from "./scopes";

const BYTE_ORDER_MARK = "\ufeff";
const VALUE_SEPARATOR = "; ";

const NAME_HEADERS = NAME_COLUMNS.map(column => column.label);
const TRAILING_HEADERS = [
    ...EXPORTED_KINDS.map(kind => kind.pluralName),
    "Notes",
    "Groups",
];
const SCOPED_HEADERS = ["Contact name", "Label", "Value"];

export const ALL_DATA_HEADERS = [...NAME_HEADERS, ...TRAILING_HEADERS];

/** Matches a header like "Phone: Extension", capturing target and name. */
export const QUALIFIED_HEADER = new RegExp(
    `^(${Object.keys(FIELD_TARGET_NAMES).join("|")}): (.+)`,
    "i",
);

const getFieldHeader = ({ target, name }, rowTarget, fixedHeaders) =>
    target !== rowTarget ||
    QUALIFIED_HEADER.test(name) ||
    fixedHeaders.some(header => header.toLowerCase() === name.toLowerCase())
        ? `${FIELD_TARGET_NAMES[target]}: ${name}`
        : name;

export const formatFieldValue = (type, value) => {
    if (value === undefined) {
        return "";
    }
    if (type === "datetime") {
        return toLocalTimestamp(value);
    }
    return type === "date" ? toPortableDay(value) : value;
};

const encodeFieldCell = (type, value) => {
    if (value === undefined) {
        return "";
    }
    if (type === "number") {
        return encodeNumberCell(value);
    }
    return type === "date" && hasKnownYear(value)
        ? value
        : encodeTextCell(formatFieldValue(type, value));
};

// Empty slots stay, so that each value lines up with its detail.
const encodeJoinedFieldCell = ({ id, type }, details) => {
    if (details.length <= 1) {
        return encodeFieldCell(type, details[0]?.values[id]);
    }
    if (!details.some(detail => id in detail.values)) {
        return "";
    }
    const texts = details.map(detail =>
        formatFieldValue(type, detail.values[id]),
    );
    return encodeTextCell(texts.join(VALUE_SEPARATOR));
};

const createFieldEncoder = definition => {
    const kind = EXPORTED_KINDS.find(
        ({ target }) => target === definition.target,
    );
    return kind
        ? contact => encodeJoinedFieldCell(definition, contact[kind.collection])
        : contact =>
              encodeFieldCell(definition.type, contact.values[definition.id]);
};

const createDetailsEncoder =
    ({ collection, formatValue }) =>
    contact => {
        const details = contact[collection];
        if (details.length === 0) {
            return "";
        }
        let text = formatValue(details[0]);
        for (let index = 1; index < details.length; index++) {
            text += VALUE_SEPARATOR + formatValue(details[index]);
        }
        return encodeTextCell(text);
    };

/** Many contacts share one set of groups, so each set is encoded once. */
const createGroupsEncoder = groups => {
    const cellsByGroupIds = new Map();
    return contact => {
        const key = contact.groupIds.join();
        if (!cellsByGroupIds.has(key)) {
            cellsByGroupIds.set(
                key,
                encodeTextCell(
                    listGroupNames(contact, groups).join(VALUE_SEPARATOR),
                ),
            );
        }
        return cellsByGroupIds.get(key);
    };
};

const buildHeaderRow = headers =>
    BYTE_ORDER_MARK + joinRow(headers.map(encodeTextCell));

const createAllDataFormatter = ({ definitions, groups }) => {
    const encoders = [
        ...NAME_COLUMNS.map(
            ({ name }) =>
                contact =>
                    encodeTextCell(contact[name]),
        ),
        ...definitions.map(createFieldEncoder),
        ...EXPORTED_KINDS.map(createDetailsEncoder),
        contact => encodeTextCell(contact.notes),
        createGroupsEncoder(groups),
    ];
    return {
        header: buildHeaderRow([
            ...NAME_HEADERS,
            ...definitions.map(definition =>
                getFieldHeader(definition, "contact", ALL_DATA_HEADERS),
            ),
            ...TRAILING_HEADERS,
        ]),
        formatContact: contact =>
            joinRow(encoders.map(encodeCell => encodeCell(contact))),
    };
};

const createScopedFormatter = ({ kind, definitions }) => {
    const kindDefinitions = filterByTarget(definitions, kind.target);
    const formatDetail = (contact, detail) =>
        joinRow([
            encodeTextCell(getDisplayName(contact)),
            encodeTextCell(detail.label),
            encodeTextCell(kind.formatValue(detail)),
            ...kindDefinitions.map(({ id, type }) =>
                encodeFieldCell(type, detail.values[id]),
            ),
        ]);
    return {
        header: buildHeaderRow([
            ...SCOPED_HEADERS,
            ...kindDefinitions.map(definition =>
                getFieldHeader(definition, kind.target, SCOPED_HEADERS),
            ),
        ]),
        formatContact: contact =>
            contact[kind.collection]
                .map(detail => formatDetail(contact, detail))
                .join(""),
    };
};

export const createCsvFormatter = context =>
    context.kind
        ? createScopedFormatter(context)
        : createAllDataFormatter(context);
