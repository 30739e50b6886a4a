import { buildCalendarFile } from "../Api/agenda";
import {
    buildContactCard,
    buildExport,
    readExportCoverage,
} from "../Api/export";
import { askConfirmation, showNotice } from "../stores/dialogStore";
import { queryKeys } from "./queryKeys";
import { useAction } from "./useAction";
import { useBookQuery } from "./useBookQuery";
import { useServices } from "./useServices";

export const WRITE_FAILURE = {
    title: "The file could not be written",
    message: "Check that the phone has free space, then try again.",
};

const shareFile = ({ files }, { file, mimeType }) =>
    files
        .share(file, mimeType)
        .catch(() => showNotice("The file could not be shared", "Try again."));

const openMailDraft = async ({ links }, { url, isLarge }) => {
    const isConfirmed =
        !isLarge ||
        (await askConfirmation({
            title: "Use CSV instead?",
            message:
                "This email is over 100 KB, and a mail app may cut it short or refuse it. A CSV file holds everything.",
            confirmLabel: "Email anyway",
        }));
    if (isConfirmed && !(await links.open(url))) {
        showNotice("No mail app available; use CSV instead.");
    }
};

// Sharing is not part of the action: on Android the sheet may never report back.
const useOutput = buildOutput => {
    const services = useServices();
    const action = useAction(buildOutput, { failure: WRITE_FAILURE });
    const deliverOutput = output => {
        if (!output) {
            showNotice("Nothing to export.");
        } else if (output.file) {
            shareFile(services, output);
        } else {
            openMailDraft(services, output);
        }
    };
    return { ...action, run: input => action.run(input, deliverOutput) };
};

export const useExport = () => useOutput(buildExport);

export const useShareContact = () => useOutput(buildContactCard);

export const useShareEvents = () => useOutput(buildCalendarFile);

export const useExportCoverage = selection =>
    useBookQuery(queryKeys.exportCoverage(selection), services =>
        readExportCoverage(services, selection),
    );
