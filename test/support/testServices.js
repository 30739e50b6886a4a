import { createAppServices } from "../../src/Api/appServices";
import { createSqlStorage } from "../../src/Database/sqlStorage";
import { createSqlJsDriver } from "./sqlJsDriver";
import { createPlatformStandIns } from "./standIns";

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
