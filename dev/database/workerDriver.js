/** The storage driver, on SQLite in a worker: off the UI thread, as on a phone. */
export const createWorkerDriver = () => {
    const worker = new Worker(new URL("./worker.js", import.meta.url), {
        type: "module",
    });
    // The worker answers in the order of the calls.
    const pendingCalls = [];

    worker.onmessage = ({ data: { result, error } }) => {
        const { resolve, reject } = pendingCalls.shift();
        return error ? reject(new Error(error)) : resolve(result);
    };

    const createMethod =
        method =>
        (...args) =>
            new Promise((resolve, reject) => {
                worker.postMessage({ method, args });
                pendingCalls.push({ resolve, reject });
            });

    return {
        open: createMethod("open"),
        query: createMethod("query"),
        batch: createMethod("batch"),
        erase: createMethod("erase"),
    };
};
