import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import Button from "../../Components/Button";
import ContactList from "../../Components/ContactList";
import EmptyState from "../../Components/EmptyState";
import FilterBar from "../../Components/FilterBar";
import Row from "../../Components/Row";
import ScreenFrame from "../../Components/ScreenFrame";
import TextButton from "../../Components/TextButton";
import ThemedText from "../../Components/ThemedText";
import { useFilteredEntries } from "../../Hooks/useContactIndex";
import { useDiscardGuard } from "../../Hooks/useDiscardGuard";
import { useUpdateMembers } from "../../Hooks/useGroups";
import { useSelection } from "../../Hooks/useSelection";
import { formatInteger } from "../../Rules/text/format";
import { getSuspendedState } from "../../stores/draftStore";

const MemberPicker = ({ group, memberIds: currentMemberIds, entries }) => {
    const navigation = useNavigation();
    const suspendedState = getSuspendedState(group.id);
    const [memberIds] = useState(suspendedState?.memberIds ?? currentMemberIds);
    const [filterText, setFilterText] = useState("");
    const matches = useFilteredEntries(entries, filterText);
    // Only the toggled contacts are tracked, so a tap costs the same in any group.
    const {
        selectedIds: toggledIds,
        setSelectedIds,
        toggleId,
    } = useSelection(suspendedState?.toggledIds ?? new Set());
    const unsavedDraft = {
        title: group.name,
        routeName: "MemberPicker",
        routeParams: { groupId: group.id },
        state: { memberIds, toggledIds },
    };
    const { isLeaving, leaveScreen } = useDiscardGuard(
        group.id,
        toggledIds.size > 0 ? unsavedDraft : null,
    );
    const updateMembers = useUpdateMembers();

    const { addedIds, removedIds } = useMemo(
        () => ({
            addedIds: [...toggledIds].filter(id => !memberIds.has(id)),
            removedIds: [...toggledIds].filter(id => memberIds.has(id)),
        }),
        [toggledIds, memberIds],
    );
    const selectedCount = memberIds.size + addedIds.length - removedIds.length;

    const setAllListed = isSelected => {
        const nextIds = new Set(toggledIds);
        for (const { id } of matches) {
            if (memberIds.has(id) === isSelected) {
                nextIds.delete(id);
            } else {
                nextIds.add(id);
            }
        }
        setSelectedIds(nextIds);
    };

    const handleSave = () =>
        updateMembers.run({ groupId: group.id, addedIds, removedIds }, () =>
            leaveScreen(navigation.goBack),
        );

    const footer = (
        <>
            <Row gap="gutter">
                <ThemedText variant="smallStrong" isFlexible>
                    {formatInteger(selectedCount)} selected
                </ThemedText>
                <TextButton
                    label="Select all"
                    onPress={() => setAllListed(true)}
                />
                <TextButton
                    label="Select none"
                    onPress={() => setAllListed(false)}
                />
            </Row>
            <Button
                label="Save"
                isBusy={updateMembers.isPending || isLeaving}
                onPress={handleSave}
            />
        </>
    );

    return (
        <ScreenFrame
            title={group.name}
            footer={footer}
            onBack={navigation.goBack}
        >
            <FilterBar
                text={filterText}
                count={matches.length}
                onChangeText={setFilterText}
            />
            {matches.length > 0 ? (
                <ContactList
                    entries={matches}
                    isFiltered={filterText !== ""}
                    scrollResetKey={filterText}
                    isSelected={id => memberIds.has(id) !== toggledIds.has(id)}
                    onPress={toggleId}
                />
            ) : (
                <EmptyState
                    icon="search"
                    title={
                        entries.length > 0 ? "No matches" : "No contacts yet"
                    }
                    message={
                        entries.length > 0
                            ? "Try fewer letters."
                            : "Add or import contacts first."
                    }
                />
            )}
        </ScreenFrame>
    );
};

export default MemberPicker;
