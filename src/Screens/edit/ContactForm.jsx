import { useNavigation } from "@react-navigation/native";
import Button from "../../Components/Button";
import ButtonPair from "../../Components/ButtonPair";
import Card from "../../Components/Card";
import Column from "../../Components/Column";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import { useSaveContact } from "../../Hooks/useContacts";
import { NAME_COLUMNS, NOTES_COLUMN } from "../../Rules/contacts/contact";
import { DETAIL_KINDS } from "../../Rules/contacts/detailKinds";
import { getDecimalSeparator } from "../../Rules/values/number";
import ColumnInputs from "./ColumnInputs";
import CustomFieldInputs from "./CustomFieldInputs";
import DetailsCard from "./DetailsCard";
import GroupsCard from "./GroupsCard";
import { useContactDraft } from "./useContactDraft";
import { useFormErrors } from "./useFormErrors";

const ContactForm = ({ contactId, storedContact }) => {
    const navigation = useNavigation();
    const {
        draft,
        setDraft,
        isLeaving,
        leaveScreen,
        original,
        createEmptyDetail,
    } = useContactDraft(contactId, storedContact);
    const formErrors = useFormErrors();
    const saveContact = useSaveContact();
    const inputProps = { owner: draft, formErrors, onChange: setDraft };

    const showDetail = () =>
        navigation.popTo("ContactDetail", { contactId: draft.id });

    const handleSave = () =>
        saveContact.run(
            { original, draft, decimalSeparator: getDecimalSeparator() },
            ({ errors }) =>
                errors
                    ? formErrors.showErrors(errors)
                    : leaveScreen(showDetail),
        );

    return (
        <ScreenFrame
            title={original.createdAt === null ? "New contact" : "Edit contact"}
            footer={
                <ButtonPair>
                    <Button
                        label="Cancel"
                        variant="secondary"
                        onPress={navigation.goBack}
                    />
                    <Button
                        label="Save"
                        isBusy={saveContact.isPending || isLeaving}
                        onPress={handleSave}
                    />
                </ButtonPair>
            }
            onBack={navigation.goBack}
        >
            <ScrollBody ref={formErrors.scrollRef}>
                <Column
                    ref={formErrors.contentRef}
                    collapsable={false}
                    gap="gutter"
                >
                    <Card title="Name" icon="user">
                        <ColumnInputs columns={NAME_COLUMNS} {...inputProps} />
                    </Card>
                    {DETAIL_KINDS.map(kind => (
                        <DetailsCard
                            key={kind.collection}
                            kind={kind}
                            details={draft[kind.collection]}
                            formErrors={formErrors}
                            createEmptyDetail={createEmptyDetail}
                            onChange={details =>
                                setDraft({
                                    ...draft,
                                    [kind.collection]: details,
                                })
                            }
                        />
                    ))}
                    <Card title="Custom fields" icon="tag">
                        <CustomFieldInputs target="contact" {...inputProps} />
                    </Card>
                    <GroupsCard contact={draft} onChange={setDraft} />
                    <Card>
                        <ColumnInputs
                            columns={[NOTES_COLUMN]}
                            {...inputProps}
                        />
                    </Card>
                </Column>
            </ScrollBody>
        </ScreenFrame>
    );
};

export default ContactForm;
