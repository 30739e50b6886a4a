import { createStore } from "zustand/vanilla";
import { assertServices } from "../Services/interfaces";
import { createTaskQueue } from "../Utils/scheduling";
import { createContactIndex } from "./contactIndex";
import { createIdGenerator } from "./ids";

/**
 * The `services` argument of every Api function: the entry point's services
 * plus the in-memory state of one running app.
 */
export const createAppServices = platformServices => {
    assertServices(platformServices);
    return {
        ...platformServices,
        createId: createIdGenerator(platformServices),
        contactIndex: createContactIndex(platformServices.storage),
        enqueueChange: createTaskQueue(),
        // Jobs of many transactions that must not interleave: import, restore.
        enqueueJob: createTaskQueue(),
        // `revision` counts changes to the book; `undo` is { message, change }.
        changeStore: createStore(() => ({ revision: 0, undo: null })),
    };
};
