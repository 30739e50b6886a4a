import { commitChange } from "../../src/Api/changes";
import { createContact, createDetail } from "../../src/Rules/contacts/contact";
import { DETAIL_KINDS } from "../../src/Rules/contacts/detailKinds";

/** One line with the characters that SQL, CSV, URLs and vCards each escape. */
export const SPECIAL_CHARACTERS = `O'Dara "&#+%_?;,\\ --) é Ж 李 😀`;

/** A whole contact from defaults plus `overrides`; details may be partial. */
export const buildContact = overrides => {
    const contact = createContact({ firstName: "Mara", ...overrides });
    for (const kind of DETAIL_KINDS) {
        contact[kind.collection] = contact[kind.collection].map(detail =>
            createDetail(kind, detail),
        );
    }
    return contact;
};

/** Stores one buildContact() per element, unvalidated. Returns the contacts. */
export const insertContacts = (services, overridesList) =>
    commitChange(services, (tx, writer) =>
        overridesList.map(overrides =>
            writer.writeContact(null, buildContact(overrides)),
        ),
    );
