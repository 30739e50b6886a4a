import {
    deleteContacts,
    saveContact,
    setFavorite,
    setFieldOnContacts,
} from "../Api/contacts";
import { readContact } from "../Api/reader";
import { readRecipients } from "../Api/recipients";
import { queryKeys } from "./queryKeys";
import { useAction } from "./useAction";
import { useBookQuery } from "./useBookQuery";

export const useContact = contactId =>
    useBookQuery(queryKeys.contact(contactId), ({ storage }) =>
        readContact(storage, contactId),
    );

/** Always a fresh read: a form that began from an old copy would save it back. */
export const useContactToEdit = contactId =>
    useBookQuery(queryKeys.contactToEdit(contactId), ({ storage }) =>
        contactId ? readContact(storage, contactId) : null,
    );

export const useSaveContact = () => useAction(saveContact);

export const useDeleteContacts = () => useAction(deleteContacts);

export const useSetFavorite = () => useAction(setFavorite);

export const useSetFieldOnContacts = () =>
    useAction(setFieldOnContacts, { isErrorInline: true });

export const useReadRecipients = () =>
    useAction(readRecipients, {
        failure: {
            title: "Could not start the message",
            message: "The contacts could not be read. Try again.",
        },
    });
