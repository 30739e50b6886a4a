// The services that an entry point passes to App, with their contracts.
// Methods return promises unless marked "sync".
const SERVICE_METHODS = {
    storage: [
        // () Opens and migrates the database. Rejects without modifying it.
        "open",
        // (collection, id) => row | null
        "get",
        // (collection, { where, fields, after, limit }) => rows in `id` order.
        // `where` is { column: value | values[] | null }, joined by AND.
        // `fields` selects columns in addition to `id`; `after` is an `id`.
        "list",
        // (collection, rows) Inserts or replaces whole rows by `id`.
        "save",
        // (collection, where) An empty `where` is an error.
        "delete",
        // (async tx => result, { replace }) `tx` has the four methods above.
        // Transactions run one at a time. Writes commit together when the
        // callback resolves, and a read after a write is an error.
        // `replace` lists collections whose content becomes exactly the rows
        // saved; that mode streams any number of rows and has no `delete`.
        "transaction",
    ],
    deviceContacts: [
        // () => "granted" | "limited" | "denied" | "blocked". May prompt.
        "requestPermission",
        // () => the same values, without a prompt. Call after a request.
        "checkPermission",
        // () => records in react-native-contacts' shape. Rejects without access.
        "getAll",
    ],
    links: [
        // (url) => whether an app opened it. Never rejects.
        "open",
        // () => whether the system settings opened. Never rejects.
        "openSettings",
    ],
    // A `file` is a handle with a `name`; its other properties are private.
    files: [
        // (name) => an empty file in the cache, replacing one of that name.
        "create",
        // (file, text) Appends `text` as UTF-8.
        "append",
        // (file, mimeType) Opens the share sheet. Dismissal is not an error,
        // and on Android the promise may never settle.
        "share",
        // (file, mimeType) => true once saved where the user chose, or false
        // if canceled.
        "saveAs",
        // (maxSize) => the file that the user chose, with `size` in bytes, or
        // null. A file over the optional `maxSize` cannot be read.
        "pick",
        // (pickedFile, offset, length) => Uint8Array, shorter at end of file.
        "readBytes",
        // () Deletes every created file and every copy of a picked file.
        "clearCache",
    ],
    // A string kept outside the database and outside phone-to-phone transfers.
    installToken: [
        // () => token | null
        "read",
        // (token)
        "write",
    ],
    clock: [
        // sync () => milliseconds since the Unix epoch
        "now",
    ],
    random: [
        // sync (byteCount <= 65,536) => cryptographically random Uint8Array
        "getBytes",
    ],
    appState: [
        // sync (listener) => unsubscribe. `listener` receives "active",
        // "inactive" or "background".
        "subscribe",
    ],
    datePicker: [
        // A modal component, shown while mounted. Props: `title`, `mode`
        // ("date" | "datetime"), `initialDate`, `onConfirm(date)`, `onCancel()`.
        "DateScroller",
    ],
};

export const assertServices = services => {
    for (const [name, methods] of Object.entries(SERVICE_METHODS)) {
        for (const method of methods) {
            if (typeof services[name]?.[method] !== "function") {
                throw new Error(`services.${name}.${method} is not a function`);
            }
        }
    }
};
