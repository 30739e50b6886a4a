import { useEffect, useRef, useState } from "react";
import { useServices } from "../../Hooks/useServices";
import { createContact, createDetail } from "../../Rules/contacts/contact";
import { PHONE_KIND } from "../../Rules/contacts/detailKinds";
import { setSuspendedDraft, useDraftStore } from "../../stores/draftStore";
import { useSessionStore } from "../../stores/sessionStore";

/** The contact being edited. A changed draft outlives the lock screen. */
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

    const unsavedDraft = useRef(null);
    useEffect(() => {
        unsavedDraft.current = hasChanges ? draft : null;
    });
    useEffect(() => {
        setSuspendedDraft(original.id, null);
        return () => {
            if (!useSessionStore.getState().isUnlocked) {
                setSuspendedDraft(original.id, unsavedDraft.current);
            }
        };
    }, [original.id]);

    return {
        draft,
        setDraft,
        hasChanges,
        isNew: original.createdAt === null,
        createEmptyDetail,
    };
};
