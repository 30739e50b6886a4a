const DEVICE_KEY_PREFIX = "device:";
const FORMER_DEVICE_KEY_PREFIX = "formerDevice:";

/** The import key of a device contact. */
export const toDeviceKey = deviceContactId =>
    DEVICE_KEY_PREFIX + deviceContactId;

export const isDeviceKey = importKey => importKey.startsWith(DEVICE_KEY_PREFIX);

/** A merged contact can stand for several device contacts. */
export const listDeviceContactIds = contact =>
    contact.importKeys
        .filter(isDeviceKey)
        .map(key => key.slice(DEVICE_KEY_PREFIX.length));

/** Replaces the key of a device contact on another phone, until it is relinked. */
export const toFormerDeviceKey = uniqueId =>
    FORMER_DEVICE_KEY_PREFIX + uniqueId;

export const isFormerDeviceKey = importKey =>
    importKey.startsWith(FORMER_DEVICE_KEY_PREFIX);
