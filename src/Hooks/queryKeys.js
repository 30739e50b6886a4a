export const queryKeys = {
    contact: contactId => ["contact", contactId],
    contactToEdit: contactId => ["contactToEdit", contactId],
    definitions: () => ["definitions"],
    distinctValues: definitionId => ["distinctValues", definitionId],
    valueCount: definitionId => ["valueCount", definitionId],
    groups: () => ["groups"],
    hasFavorites: () => ["hasFavorites"],
    memberCounts: () => ["memberCounts"],
    memberIds: groupId => ["memberIds", groupId],
    listView: criteria => ["listView", criteria],
    listSummary: listVersion => ["listSummary", listVersion],
    agenda: criteria => ["agenda", criteria],
    // Keys are hashed on each render, and one screen has one list of ids.
    exportCoverage: ({ scope, groupId, contactIds }) => [
        "exportCoverage",
        scope,
        groupId,
        contactIds?.length,
    ],
    backupStatus: () => ["backupStatus"],
    duplicates: () => ["duplicates"],
};
