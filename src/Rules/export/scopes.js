import {
    ADDRESS_KIND,
    EMAIL_KIND,
    PHONE_KIND,
    WEBSITE_KIND,
} from "../contacts/detailKinds";

/** What an export covers. Each scope but `all` is one detail `kind`. */
export const EXPORT_SCOPES = {
    all: { label: "All data", icon: "database" },
    addresses: {
        label: "Addresses",
        kind: ADDRESS_KIND,
        itemName: "an address",
    },
    phones: {
        label: "Phone numbers",
        kind: PHONE_KIND,
        itemName: "a phone number",
    },
    emails: {
        label: "Email addresses",
        kind: EMAIL_KIND,
        itemName: "an email address",
    },
    websites: { label: "Websites", kind: WEBSITE_KIND, itemName: "a website" },
};

/** The detail kinds in the order that exports list them. */
export const EXPORTED_KINDS = Object.values(EXPORT_SCOPES)
    .map(scope => scope.kind)
    .filter(Boolean);
