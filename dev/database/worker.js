import { clear, delMany, get, keys, set } from "idb-keyval";
import initSqlJs from "sql.js";
import wasmUrl from "sql.js/dist/sql-wasm-browser.wasm?url";
import { createTaskQueue } from "../../src/Utils/scheduling";
import { runBatch, runQuery } from "./sqlJsCommands";

// sql.js can save only its whole file. So each batch is appended to a journal
// in IndexedDB, under a sequence number, and a snapshot replaces the journal
// once many statements have piled up and writing has paused.

const SNAPSHOT_KEY = "snapshot";
const MIN_STATEMENTS_PER_SNAPSHOT = 200;
const SNAPSHOT_DELAY_MS = 1000;
const TAB_LOCK_TIMEOUT_MS = 5000;

const enqueue = createTaskQueue();
let database;
let sequence = 0;
let journaledStatementCount = 0;
let snapshotTimer;

const acquireTabLock = () =>
    new Promise((resolve, reject) => {
        const signal = AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS);
        const holdUntilTabCloses = () => new Promise(() => resolve());
        navigator.locks
            .request("database", { signal }, holdUntilTabCloses)
            .catch(reject);
    });

const saveSnapshot = async () => {
    if (journaledStatementCount < MIN_STATEMENTS_PER_SNAPSHOT) {
        return;
    }
    await set(SNAPSHOT_KEY, { bytes: database.export(), sequence });
    await delMany((await keys()).filter(key => key !== SNAPSHOT_KEY));
    journaledStatementCount = 0;
};

const applyBatch = statements => {
    runBatch(database, statements);
    sequence++;
    journaledStatementCount += statements.length;
    clearTimeout(snapshotTimer);
    snapshotTimer = setTimeout(() => enqueue(saveSnapshot), SNAPSHOT_DELAY_MS);
};

const methods = {
    open: async () => {
        if (database) {
            return;
        }
        await acquireTabLock();
        const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
        const snapshot = await get(SNAPSHOT_KEY);
        database = new Database(snapshot?.bytes);
        sequence = snapshot?.sequence ?? 0;
        let statements;
        while ((statements = await get(sequence + 1))) {
            applyBatch(statements);
        }
    },
    query: (sql, params) => runQuery(database, sql, params),
    batch: async statements => {
        applyBatch(statements);
        await set(sequence, statements);
    },
    erase: async () => {
        journaledStatementCount = 0;
        await clear();
    },
};

self.onmessage = ({ data: { method, args } }) =>
    enqueue(async () => {
        try {
            self.postMessage({ result: await methods[method](...args) });
        } catch (error) {
            self.postMessage({ error: String(error) });
        }
    });
