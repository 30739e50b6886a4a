import { useState } from "react";
import { useDiscardGuard } from "../../Hooks/useDiscardGuard";
import { useServices } from "../../Hooks/useServices";
import {
    createContact,
    createDetail,
    getDisplayName,
} from "../../Rules/contacts/contact";
import { PHONE_KIND } from "../../Rules/contacts/detailKinds";
import { getSuspendedState } from "../../stores/draftStore";

/** The contact as the form opened with it, and as it is edited. */
export const useContactDraft = (contactId, storedContact) => {
    const { createId } = useServices();
    const createEmptyDetail = kind =>
        createDetail(kind, { id: createId(), label: kind.suggestedLabels[0] });

    const createInitialState = () => {
        const original =
            storedContact ??
            createContact({
                id: createId(),
                phones: [createEmptyDetail(PHONE_KIND)],
            });
        return { original, draft: original };
    };
    const [state, setState] = useState(
        () => getSuspendedState(contactId) ?? createInitialState(),
    );
    const { original, draft } = state;

    const unsavedDraft = {
        title: getDisplayName(draft) || "a new contact",
        routeName: "ContactEdit",
        routeParams: { contactId: draft.id },
        state,
    };
    const hasChanges = JSON.stringify(draft) !== JSON.stringify(original);

    return {
        ...useDiscardGuard(draft.id, hasChanges ? unsavedDraft : null),
        original,
        draft,
        setDraft: updatedDraft => setState({ original, draft: updatedDraft }),
        createEmptyDetail,
    };
};
