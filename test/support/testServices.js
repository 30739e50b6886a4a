import { randomBytes } from "node:crypto";
import { createDeviceContacts } from "../../dev/standIns/deviceContacts";
import { createAppServices } from "../../src/Api/appServices";
import { createSqlStorage } from "../../src/Database/sqlStorage";
import { createMemoryStorage } from "./memoryStorage";
import { createSqlJsDriver } from "./sqlJsDriver";
import {
    createFakeAppState,
    createFakeClock,
    createMemoryFiles,
    createMemoryInstallToken,
    createRecordingLinks,
} from "./standIns";

/** What an entry point passes to App, with every service a stand-in. */
export const createPlatformStandIns = overrides => ({
    storage: createMemoryStorage(),
    deviceContacts: createDeviceContacts({
        getRecords: () => [],
        getPermission: () => "granted",
    }),
    links: createRecordingLinks(),
    files: createMemoryFiles(),
    installToken: createMemoryInstallToken(),
    clock: createFakeClock(),
    random: { getBytes: byteCount => new Uint8Array(randomBytes(byteCount)) },
    appState: createFakeAppState(),
    datePicker: { DateScroller: () => null },
    ...overrides,
});

/** Opened `services` for Api functions, on the in-memory storage by default. */
export const createTestServices = async overrides => {
    const services = createAppServices(createPlatformStandIns(overrides));
    await services.storage.open();
    return services;
};

export const createSqlTestServices = overrides =>
    createTestServices({
        storage: createSqlStorage(createSqlJsDriver()),
        ...overrides,
    });
