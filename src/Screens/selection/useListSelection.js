import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";
import { useContactIndex } from "../../Hooks/useContactIndex";
import { useSelection } from "../../Hooks/useSelection";
import { formatInteger } from "../../Rules/text/format";

/** Select-many on the contact list. `listed` is from useListedContacts. */
export const useListSelection = listed => {
    const index = useContactIndex();
    const { selectedIds, setSelectedIds, toggleId } = useSelection();
    const isSelecting = selectedIds !== null;
    const endSelection = useCallback(
        () => setSelectedIds(null),
        [setSelectedIds],
    );

    useFocusEffect(
        useCallback(() => {
            if (!isSelecting || Platform.OS !== "android") {
                return undefined;
            }
            const subscription = BackHandler.addEventListener(
                "hardwareBackPress",
                () => {
                    endSelection();
                    return true;
                },
            );
            return () => subscription.remove();
        }, [isSelecting, endSelection]),
    );

    return {
        selectedIds,
        toggleId,
        endSelection,
        canSelectAll: listed.isComplete,
        selectAll: () =>
            setSelectedIds(new Set(listed.entries.map(entry => entry.id))),
        // In alphabetical order, with those that the filter now hides.
        listSelectedIds: () =>
            index.entries
                .filter(entry => selectedIds.has(entry.id))
                .map(entry => entry.id),
        titleBarProps: {
            title: `${formatInteger(selectedIds?.size ?? 0)} selected`,
            backLabel: "Cancel selection",
            backIcon: "x",
            onBack: endSelection,
        },
    };
};
