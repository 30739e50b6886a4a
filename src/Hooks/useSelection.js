import { useCallback, useState } from "react";

/** A Set of selected contact ids, or null while nothing is being selected. */
export const useSelection = (initialIds = null) => {
    const [selectedIds, setSelectedIds] = useState(initialIds);
    const toggleId = useCallback(
        id =>
            setSelectedIds(currentIds => {
                const nextIds = new Set(currentIds);
                if (!nextIds.delete(id)) {
                    nextIds.add(id);
                }
                return nextIds;
            }),
        [],
    );
    return { selectedIds, setSelectedIds, toggleId };
};
