import { useState } from "react";
import EmptyState from "../../Components/EmptyState";
import { useDefinitions } from "../../Hooks/useFields";
import { FIELD_TYPES } from "../../Rules/fields/fieldTypes";
import FieldDialog from "../common/FieldDialog";

const NEW_DATE_FIELD = { target: "contact", type: "date" };

const EmptyAgenda = ({ isPast }) => {
    const dateField = useDefinitions().data?.find(
        ({ type }) => FIELD_TYPES[type].isDate,
    );
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    return (
        <>
            <EmptyState
                icon="calendar"
                title={isPast ? "No past dates" : "Nothing coming up"}
                message={
                    dateField
                        ? `Edit a contact and fill in “${dateField.name}”. The date will appear here.`
                        : "Add a Date field, such as a renewal or a birthday, then fill it in on a contact."
                }
                actions={[
                    !dateField && {
                        label: "Add a date field",
                        icon: "plus",
                        onPress: () => setIsDialogOpen(true),
                    },
                ]}
            />
            {isDialogOpen && (
                <FieldDialog
                    definition={NEW_DATE_FIELD}
                    onClose={() => setIsDialogOpen(false)}
                />
            )}
        </>
    );
};

export default EmptyAgenda;
