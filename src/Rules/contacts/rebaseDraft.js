import { indexById } from "../../Utils/arrays";
import { DETAIL_KINDS } from "./detailKinds";

// A three-way merge. In each function `original` is what the form opened with,
// `draft` is what it holds now and `stored` is what the book holds now.

const rebaseTexts = (original, draft, stored) => {
    const result = { ...stored };
    for (const key of Object.keys({ ...original, ...draft })) {
        if (draft[key] === undefined) {
            delete result[key];
        } else if (
            typeof draft[key] === "string" &&
            draft[key] !== original[key]
        ) {
            result[key] = draft[key];
        }
    }
    return result;
};

const rebaseOwner = (original, draft, stored) => ({
    ...rebaseTexts(original, draft, stored),
    values: rebaseTexts(original.values, draft.values, stored.values),
});

const rebaseDetails = (original, draft, stored) => {
    const originalById = indexById(original);
    const storedById = indexById(stored);
    const draftById = indexById(draft);
    const editedDetails = draft.flatMap(detail => {
        const originalDetail = originalById.get(detail.id);
        if (originalDetail && storedById.has(detail.id)) {
            return rebaseOwner(
                originalDetail,
                detail,
                storedById.get(detail.id),
            );
        }
        // A detail removed elsewhere stays removed, unless the user edited it.
        return JSON.stringify(detail) === JSON.stringify(originalDetail)
            ? []
            : detail;
    });
    return editedDetails.concat(
        stored.filter(({ id }) => !originalById.has(id) && !draftById.has(id)),
    );
};

const rebaseIds = (original, draft, stored) =>
    [...new Set([...stored, ...draft])].filter(
        id =>
            !original.includes(id) ||
            (draft.includes(id) && stored.includes(id)),
    );

/**
 * Applies only the user's edits to the stored contact, which an import, an undo
 * or a restore may have changed while the form was open.
 */
export const rebaseDraft = (original, draft, stored) => {
    const contact = rebaseOwner(original, draft, stored);
    contact.groupIds = rebaseIds(
        original.groupIds,
        draft.groupIds,
        stored.groupIds,
    );
    for (const { collection } of DETAIL_KINDS) {
        contact[collection] = rebaseDetails(
            original[collection],
            draft[collection],
            stored[collection],
        );
    }
    return contact;
};
