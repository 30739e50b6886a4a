import { isDeviceKey, toFormerDeviceKey } from "../Rules/contacts/deviceKeys";
import { commitChange } from "./changes";
import { readRowPages } from "./reader";

export const INSTALL_TOKEN_KEY = "installToken";

const KEYS_PER_TRANSACTION = 900;

const unlinkDeviceKeys = (services, keyIds) =>
    commitChange(services, async (tx, writer) => {
        const keys = await tx.list("importKeys", { where: { id: keyIds } });
        const contacts = await tx.list("contacts", {
            where: { id: keys.map(key => key.contactId) },
        });
        writer.writeRows(
            "importKeys",
            keys,
            keys.map(key => ({
                ...key,
                id: toFormerDeviceKey(services.createId()),
            })),
        );
        writer.writeRows(
            "contacts",
            contacts,
            contacts.map(contact => ({ ...contact, deviceContactId: null })),
        );
    });

const forgetDeviceIds = async services => {
    const pages = readRowPages(services.storage, "importKeys", {
        fields: [],
        limit: KEYS_PER_TRANSACTION,
    });
    for await (const keys of pages) {
        await unlinkDeviceKeys(
            services,
            keys.map(key => key.id).filter(isDeviceKey),
        );
    }
    await commitChange(services, async (tx, writer) =>
        writer.writeRows(
            "deletedDeviceContacts",
            await tx.list("deletedDeviceContacts"),
            [],
        ),
    );
};

/**
 * A device contact id is valid only on the installation that recorded it. If
 * the token in the data is not this installation's, the data came from another
 * phone, and its ids are forgotten. An interrupted run resumes the next time.
 */
export const reconcileInstallation = services =>
    services.enqueueJob(async () => {
        const { storage, installToken, createId } = services;
        const storedToken = await storage.get("metadata", INSTALL_TOKEN_KEY);
        if (storedToken && storedToken.value === (await installToken.read())) {
            return;
        }
        await forgetDeviceIds(services);
        // Always a new token: the token file may itself have been copied here.
        const value = createId();
        await installToken.write(value);
        await storage.save("metadata", [{ id: INSTALL_TOKEN_KEY, value }]);
    });
