import { useState } from "react";
import Checkbox from "../../Components/Checkbox";
import ChipSelect from "../../Components/ChipSelect";
import Column from "../../Components/Column";
import Dialog from "../../Components/Dialog";
import SegmentedTabs from "../../Components/SegmentedTabs";
import { useDefinitions } from "../../Hooks/useFields";
import { useListCriteria } from "../../Hooks/useListCriteria";
import { parseCondition } from "../../Rules/list/conditions";
import { listSortOptions } from "../../Rules/list/sortOrder";
import { getDecimalSeparator } from "../../Rules/values/number";
import { useListStore } from "../../stores/listStore";
import ConditionEditor from "./ConditionEditor";

const TAB_OPTIONS = [
    { value: "filter", label: "Filter by field" },
    { value: "sort", label: "Sort" },
];

/** Adds a field condition to the list and sets its sort. */
const CriteriaDialog = ({ onClose }) => {
    const { data: definitions = [] } = useDefinitions();
    const [sort, setSort] = useState(useListCriteria().sort);
    const [draftCondition, setDraftCondition] = useState(null);
    const [operandErrors, setOperandErrors] = useState([]);
    const hasFields = definitions.length > 0;
    const [tab, setTab] = useState(hasFields ? "filter" : "sort");

    const handleChangeCondition = condition => {
        setDraftCondition(condition);
        setOperandErrors([]);
    };

    const handleApply = () => {
        const listStore = useListStore.getState();
        if (draftCondition) {
            const { condition, errors } = parseCondition(
                draftCondition,
                getDecimalSeparator(),
            );
            if (errors) {
                setOperandErrors(errors);
                setTab("filter");
                return;
            }
            listStore.addCondition(condition);
        }
        listStore.setSort(sort);
        onClose();
    };

    return (
        <Dialog
            title={hasFields ? "Filter and sort" : "Sort"}
            confirmLabel="Apply"
            onCancel={onClose}
            onConfirm={handleApply}
        >
            {hasFields && (
                <SegmentedTabs
                    options={TAB_OPTIONS}
                    value={tab}
                    onChange={setTab}
                />
            )}
            {tab === "filter" && (
                <ConditionEditor
                    definitions={definitions}
                    condition={draftCondition}
                    operandErrors={operandErrors}
                    onChange={handleChangeCondition}
                />
            )}
            {tab === "sort" && (
                <Column>
                    <ChipSelect
                        label="Sort by"
                        options={listSortOptions(definitions).map(
                            ({ key, label }) => ({ value: key, label }),
                        )}
                        value={sort.key}
                        onChange={key => setSort({ ...sort, key })}
                    />
                    <Checkbox
                        label="Reverse the order"
                        isChecked={sort.isReversed}
                        onChange={isReversed =>
                            setSort({ ...sort, isReversed })
                        }
                    />
                </Column>
            )}
        </Dialog>
    );
};

export default CriteriaDialog;
