import {
    buildPairRow,
    findDuplicatePairs,
} from "../Rules/duplicates/findPairs";
import { mergeContacts } from "../Rules/duplicates/mergeContacts";
import { indexById } from "../Utils/arrays";
import { UserFacingError } from "../Utils/errors";
import { commitChange } from "./changes";
import { readAllRows, readContacts } from "./reader";

export const findDuplicates = async ({ storage, contactIndex }) => {
    const distinctPairs = await readAllRows(storage, "distinctPairs", {
        fields: [],
    });
    return findDuplicatePairs({
        entries: await contactIndex.getEntries(),
        phones: await readAllRows(storage, "phones", {
            fields: ["contactId", "label", "number"],
        }),
        emails: await readAllRows(storage, "emails", {
            fields: ["contactId", "address"],
        }),
        distinctIds: new Set(distinctPairs.map(pair => pair.id)),
    });
};

const readPair = async (tx, contactIds) => {
    const contacts = await readContacts(tx, [...new Set(contactIds)]);
    if (contacts.length < 2) {
        throw new UserFacingError("One of these contacts no longer exists.");
    }
    return contacts;
};

export const markDistinct = (services, contactIds) =>
    commitChange(services, async (tx, writer) => {
        await readPair(tx, contactIds);
        writer.writeRows("distinctPairs", [], [buildPairRow(contactIds)]);
    });

/** Whoever was not the same as the removed contact is not the survivor either. */
const moveDistinctPairs = async (tx, writer, { survivorId, removedId }) => {
    const storedPairs = await readAllRows(tx, "distinctPairs");
    const replaceId = id => (id === removedId ? survivorId : id);
    const movedPairs = storedPairs
        .map(pair =>
            buildPairRow([pair.contactId, pair.otherContactId].map(replaceId)),
        )
        .filter(pair => pair.contactId !== pair.otherContactId);
    writer.writeRows("distinctPairs", storedPairs, [
        ...indexById(movedPairs).values(),
    ]);
};

/** Merges the second of `contactIds` into the first. Resolves with the result. */
export const mergeDuplicates = (
    services,
    { contactIds, otherChoiceIds = [] },
) =>
    commitChange(
        services,
        async (tx, writer) => {
            const [survivor, other] = await readPair(tx, contactIds);
            const contact = mergeContacts(survivor, other, {
                definitionsById: writer.definitionsById,
                otherChoiceIds,
            });
            await moveDistinctPairs(tx, writer, {
                survivorId: survivor.id,
                removedId: other.id,
            });
            writer.writeContact(other, null);
            return writer.writeContact(survivor, contact);
        },
        () => "Contacts merged",
    );
