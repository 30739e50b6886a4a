import { useState } from "react";
import EmptyState from "../../Components/EmptyState";
import FloatingButton from "../../Components/FloatingButton";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import SegmentedTabs from "../../Components/SegmentedTabs";
import {
    useCountValues,
    useDefinitions,
    useDeleteDefinition,
} from "../../Hooks/useFields";
import {
    FIELD_TARGET_NAMES,
    filterByTarget,
} from "../../Rules/fields/fieldTypes";
import { formatCount } from "../../Rules/text/format";
import { askToDelete } from "../../stores/dialogStore";
import FieldDialog from "../common/FieldDialog";
import FieldList from "./FieldList";

const TARGET_OPTIONS = Object.entries(FIELD_TARGET_NAMES).map(
    ([value, label]) => ({ value, label }),
);

const EXAMPLES = {
    contact: "a renewal date, a contract value or a reply",
    address: "a door code or a move-in date",
    phone: "an extension or the best time to call",
    email: "the date of consent to a newsletter",
    website: "a support page or an expiry date",
};

const CustomFieldsScreen = ({ navigation }) => {
    const query = useDefinitions();
    const [target, setTarget] = useState("contact");
    const [editedDefinition, setEditedDefinition] = useState(null);
    const countValues = useCountValues();
    const deleteDefinition = useDeleteDefinition();
    const definitions = filterByTarget(query.data ?? [], target);

    const handleAdd = () => setEditedDefinition({ target });

    const handleDelete = ({ id, name }) =>
        countValues.run(id, async valueCount => {
            const message = `Values in ${formatCount(valueCount, "record")} will be removed.`;
            if (await askToDelete(`Delete “${name}”?`, message)) {
                deleteDefinition.run(id);
            }
        });

    const renderContent = () => {
        if (!query.data || deleteDefinition.isPending) {
            return <QueryFallback queries={[query]} />;
        }
        if (definitions.length === 0) {
            return (
                <EmptyState
                    icon="tag"
                    title={`No ${target} fields yet`}
                    message={`Keep what matters to you with each ${target}, such as ${EXAMPLES[target]}.`}
                    actions={[
                        {
                            label: "Add field",
                            icon: "plus",
                            onPress: handleAdd,
                        },
                    ]}
                />
            );
        }
        return (
            <>
                <FieldList
                    definitions={definitions}
                    onEdit={setEditedDefinition}
                    onDelete={handleDelete}
                />
                <FloatingButton label="Add field" onPress={handleAdd} />
            </>
        );
    };

    return (
        <ScreenFrame title="Custom fields" onBack={navigation.goBack}>
            <SegmentedTabs
                hasGutter
                options={TARGET_OPTIONS}
                value={target}
                onChange={setTarget}
            />
            {renderContent()}
            {editedDefinition && (
                <FieldDialog
                    definition={editedDefinition}
                    onClose={() => setEditedDefinition(null)}
                />
            )}
        </ScreenFrame>
    );
};

export default CustomFieldsScreen;
