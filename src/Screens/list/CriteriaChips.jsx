import { memo, useEffect } from "react";
import Chip from "../../Components/Chip";
import ChipScroller from "../../Components/ChipScroller";
import GroupChips from "../../Components/GroupChips";
import { useDefinitions } from "../../Hooks/useFields";
import { useGroupOptions } from "../../Hooks/useGroups";
import { useListCriteria } from "../../Hooks/useListCriteria";
import { describeCondition } from "../../Rules/list/conditions";
import {
    DEFAULT_SORT,
    findSortOption,
    isDefaultSort,
} from "../../Rules/list/sortOrder";
import { useListStore } from "../../stores/listStore";

/** The group chips, then one removable chip per condition and for the sort. */
const CriteriaChips = () => {
    const { conditions, sort } = useListCriteria();
    const { selectGroup, removeCondition, setSort } = useListStore.getState();
    const { data: definitions = [] } = useDefinitions();
    const groupOptions = useGroupOptions(useListStore(state => state.groupId));

    // Otherwise the next favorite would bring back a filter that had vanished.
    useEffect(() => {
        if (groupOptions.isDeleted) {
            selectGroup(null);
        }
    }, [groupOptions.isDeleted, selectGroup]);

    const chips = conditions.map(condition => ({
        text: describeCondition(
            condition,
            definitions.find(({ id }) => id === condition.definitionId),
        ),
        onPress: () => removeCondition(condition),
    }));
    if (!isDefaultSort(sort)) {
        const { label } = findSortOption(definitions, sort);
        chips.push({
            text: `Sorted by ${label}${sort.isReversed ? ", reversed" : ""}`,
            onPress: () => setSort(DEFAULT_SORT),
        });
    }

    return (
        <>
            <GroupChips {...groupOptions} onChange={selectGroup} />
            {chips.length > 0 && (
                <ChipScroller hasGutter>
                    {chips.map(chip => (
                        <Chip
                            key={chip.text}
                            role="button"
                            label={`Remove ${chip.text}`}
                            icon="x"
                            isSelected
                            {...chip}
                        />
                    ))}
                </ChipScroller>
            )}
        </>
    );
};

export default memo(CriteriaChips);
