import { listValueOwners } from "../../src/Rules/contacts/contact";
import { foldText } from "../../src/Rules/text/fold";

/** Returns a plain scan over whole contacts, written from the manual's rule. */
export const createReferenceFilter = (contacts, textFieldIds = []) => {
    const records = contacts.map(contact => {
        const phones = contact.phones.map(phone =>
            phone.number.replace(/\D/g, ""),
        );
        const texts = [
            contact.firstName,
            contact.lastName,
            contact.company,
            ...contact.emails.map(email => email.address),
            ...listValueOwners(contact).flatMap(owner =>
                textFieldIds.map(id => owner.values[id]),
            ),
        ];
        return {
            id: contact.id,
            phones,
            fields: [...texts.filter(Boolean).map(foldText), ...phones],
        };
    });

    return queryText => {
        const query = foldText(queryText);
        const words = query.split(/\s+/).filter(Boolean);
        const digits = /^[\d\s+()./-]+$/.test(query)
            ? query.replace(/\D/g, "")
            : "";
        const digitForms = [
            digits,
            digits.length >= 5 && digits.replace(/^0/, ""),
        ].filter(Boolean);
        return records
            .filter(
                ({ fields, phones }) =>
                    words.every(word =>
                        fields.some(field => field.includes(word)),
                    ) ||
                    digitForms.some(form =>
                        phones.some(phone => phone.includes(form)),
                    ),
            )
            .map(record => record.id);
    };
};
