import { createSqlStorage } from "../../src/Database/sqlStorage";
import { createMemoryStorage } from "../support/memoryStorage";
import { createSqlJsDriver } from "../support/sqlJsDriver";
import { describeStorageContract } from "./storageContract";

describeStorageContract("in memory", createMemoryStorage);
describeStorageContract("SQLite", () => createSqlStorage(createSqlJsDriver()));
