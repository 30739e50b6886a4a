import { discardUndo } from "./changes";
import { reconcileInstallation } from "./installation";
import { readLockStatus } from "./lock";

/** Opens the book and starts its background work. Resolves with the lock status. */
export const launchApp = async services => {
    await services.storage.open();
    const lockStatus = await readLockStatus(services);
    discardUndo(services);
    services.contactIndex.load();
    // Neither may block the launch. The next launch repeats both, and a device
    // import reconciles again before it reads any id.
    Promise.allSettled([
        services.files.clearCache(),
        reconcileInstallation(services),
    ]);
    return lockStatus;
};
