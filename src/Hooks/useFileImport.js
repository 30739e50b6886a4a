import { useCallback, useState } from "react";
import { planImport } from "../Api/importPlan";
import {
    createFileSource,
    parseImportFile,
    pickImportFile,
} from "../Api/importSources";
import { useAction } from "./useAction";
import { useServices } from "./useServices";
import { useTask } from "./useTask";

export const READ_FAILURE_MESSAGE =
    "This file could not be read. Save a copy on the phone and try that.";

export const usePickImportFile = () =>
    useAction(pickImportFile, {
        isErrorInline: true,
        failure: { message: READ_FAILURE_MESSAGE },
    });

/**
 * Parses `bytes` and plans their import, again after each of the user's choices.
 * `parsing` and `planning` are from useTask.
 */
export const useFileImport = bytes => {
    const services = useServices();
    const [readOptions, setReadOptions] = useState({});
    const parsing = useTask(
        useCallback(
            onProgress =>
                parseImportFile(
                    services,
                    { bytes, ...readOptions },
                    onProgress,
                ),
            [services, bytes, readOptions],
        ),
    );
    const parsedFile = parsing.data;

    // Edits belong to one parse: other read options give other columns.
    const [edits, setEdits] = useState({});
    const columns =
        edits.parsedFile === parsedFile ? edits.columns : parsedFile?.columns;
    const planning = useTask(
        useCallback(
            async onProgress =>
                parsedFile &&
                planImport(
                    services,
                    createFileSource(services, parsedFile, columns),
                    onProgress,
                ),
            [services, parsedFile, columns],
        ),
    );

    return {
        parsing,
        planning,
        readOptions,
        columns,
        updateReadOptions: updates =>
            setReadOptions({ ...readOptions, ...updates }),
        updateColumn: updated =>
            setEdits({
                parsedFile,
                columns: columns.map(column =>
                    column.index === updated.index ? updated : column,
                ),
            }),
    };
};
