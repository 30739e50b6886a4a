/** Returns `enqueue(task)`, which runs async tasks one at a time, in order. */
export const createTaskQueue = () => {
    let lastTask = Promise.resolve();
    return task => {
        const result = lastTask.then(task);
        // The caller handles the rejection; it must not block later tasks.
        lastTask = result.catch(() => {});
        return result;
    };
};

/** Lets rendering and input run between two slices of a long computation. */
export const yieldToEventLoop = () =>
    new Promise(resolve => setTimeout(resolve, 0));
