const DEVICE_KEY_PREFIX = "device:";

/** The import key of a device contact. */
export const toDeviceKey = deviceContactId =>
    DEVICE_KEY_PREFIX + deviceContactId;

export const isDeviceKey = importKey => importKey.startsWith(DEVICE_KEY_PREFIX);

/** A merged contact can stand for several device contacts. */
export const listDeviceContactIds = contact =>
    contact.importKeys
        .filter(isDeviceKey)
        .map(key => key.slice(DEVICE_KEY_PREFIX.length));
