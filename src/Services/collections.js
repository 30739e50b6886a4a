const DETAIL_COLUMNS = ["id", "contactId", "label", "sortOrder"];

/** The columns of each storage collection. The primary key is always `id`. */
export const COLLECTION_COLUMNS = {
    contacts: [
        "id",
        "firstName",
        "lastName",
        "company",
        "notes",
        "deviceContactId",
        "isFavorite",
        "createdAt",
        "updatedAt",
    ],
    addresses: [
        ...DETAIL_COLUMNS,
        "street",
        "city",
        "region",
        "postalCode",
        "country",
    ],
    phones: [...DETAIL_COLUMNS, "number"],
    emails: [...DETAIL_COLUMNS, "address"],
    websites: [...DETAIL_COLUMNS, "url"],
    fieldDefinitions: [
        "id",
        "target",
        "name",
        "type",
        "sortOrder",
        "repeatsYearly",
    ],
    fieldValues: ["id", "definitionId", "ownerId", "contactId", "value"],
    groups: ["id", "name", "createdAt"],
    groupMembers: ["id", "groupId", "contactId"],
    settings: [
        "id",
        "passwordHash",
        "passwordSalt",
        "failedAttempts",
        "lockedUntil",
    ],
    // Derived from each contact; `id` is its position in alphabetical order.
    summaries: [
        "id",
        "contactId",
        "name",
        "company",
        "phone",
        "searchText",
        "letterMask",
        "otherMask",
        "isFavorite",
    ],
    // `id` identifies an imported source record: a device contact, card or row.
    importKeys: ["id", "contactId"],
    // `id` is the device id of an imported contact that the user deleted.
    deletedDeviceContacts: ["id"],
    // Pairs that the user marked "Not the same" in the duplicate review.
    distinctPairs: ["id", "contactId", "otherContactId"],
    // Key-value state of this installation, such as the last backup time.
    metadata: ["id", "value"],
};

export const BOOLEAN_COLUMNS = ["isFavorite", "repeatsYearly"];

/** Throws unless `collection` exists and has every column in `columnNames`. */
export const assertColumns = (collection, columnNames = []) => {
    const columns = COLLECTION_COLUMNS[collection];
    if (!columns) {
        throw new Error(`Unknown collection "${collection}"`);
    }
    const unknownName = columnNames.find(name => !columns.includes(name));
    if (unknownName !== undefined) {
        throw new Error(`Unknown column "${unknownName}" in "${collection}"`);
    }
};
