import { format } from "date-fns/format";
import { createVcardFormatter } from "../vcard/writeCard";
import { createCsvFormatter } from "./csvFormat";
import { createEmailFormatter } from "./emailFormat";

/**
 * `createFormatter({ kind, definitions, groups })` returns the text's `header`
 * and `formatContact(contact)`. A format without `extension` is not a file.
 */
export const EXPORT_FORMATS = {
    csv: {
        label: "CSV file",
        description: "For a spreadsheet",
        icon: "grid",
        extension: "csv",
        mimeType: "text/csv",
        createFormatter: createCsvFormatter,
    },
    email: {
        label: "Email body",
        description: "Plain text in a mail draft",
        icon: "mail",
        createFormatter: createEmailFormatter,
    },
    vcard: {
        label: "vCard file",
        description:
            "For another address book. Birthday and Job title are its only custom fields.",
        icon: "user",
        extension: "vcf",
        mimeType: "text/x-vcard",
        createFormatter: createVcardFormatter,
    },
};

/** "prefix-YYYYMMDD-HHMM.extension", in local time. */
export const buildFileName = (prefix, now, extension) =>
    `${prefix}-${format(now, "yyyyMMdd-HHmm")}.${extension}`;
