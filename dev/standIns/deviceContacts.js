/** A phone's address book with fixed records and a fixed permission answer. */
export const createDeviceContacts = ({ getRecords, getPermission }) => ({
    requestPermission: async () => getPermission(),
    checkPermission: async () => getPermission(),
    getAll: async () => {
        const permission = getPermission();
        if (permission !== "granted" && permission !== "limited") {
            throw new Error(`Contacts permission is "${permission}"`);
        }
        return getRecords();
    },
});
