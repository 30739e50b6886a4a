import { useEffect, useRef, useState } from "react";
import { useDiscardGuard } from "../../Hooks/useDiscardGuard";
import { useServices } from "../../Hooks/useServices";
import { createContact, createDetail } from "../../Rules/contacts/contact";
import { PHONE_KIND } from "../../Rules/contacts/detailKinds";
import { setSuspendedDraft, useDraftStore } from "../../stores/draftStore";

/**
 * The contact being edited. If the form unmounts with changes that were neither
 * saved nor discarded, as the lock makes it do, the list offers to resume them.
 */
export const useContactDraft = (contactId, storedContact) => {
    const { createId } = useServices();
    const createEmptyDetail = kind =>
        createDetail(kind, { id: createId(), label: kind.suggestedLabels[0] });

    const [original] = useState(
        () =>
            storedContact ??
            createContact({
                id: contactId ?? createId(),
                phones: [createEmptyDetail(PHONE_KIND)],
            }),
    );
    const [draft, setDraft] = useState(
        () => useDraftStore.getState().suspendedDrafts[original.id] ?? original,
    );
    const hasChanges = JSON.stringify(draft) !== JSON.stringify(original);
    const discardGuard = useDiscardGuard(hasChanges);

    const unsavedDraft = useRef(null);
    useEffect(() => {
        unsavedDraft.current =
            hasChanges && !discardGuard.isLeaving ? draft : null;
    });
    useEffect(() => {
        setSuspendedDraft(original.id, null);
        return () => setSuspendedDraft(original.id, unsavedDraft.current);
    }, [original.id]);

    return {
        draft,
        setDraft,
        ...discardGuard,
        isNew: original.createdAt === null,
        createEmptyDetail,
    };
};
