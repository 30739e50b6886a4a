import { useEffect, useState } from "react";

/**
 * Runs the memoized `task(onProgress)` whenever it changes.
 * Returns { data, error, progress } of the current task. A superseded task is
 * stopped at its next progress report.
 */
export const useTask = task => {
    const [state, setState] = useState({});

    useEffect(() => {
        let isCurrent = true;
        const report = update =>
            isCurrent && setState({ task, progress: 1, ...update });
        const handleProgress = progress => {
            if (!isCurrent) {
                throw new Error("Task superseded");
            }
            report({ progress });
        };
        task(handleProgress).then(
            data => report({ data }),
            error => report({ error }),
        );
        return () => {
            isCurrent = false;
        };
    }, [task]);

    return state.task === task ? state : { progress: 0 };
};
