import { useState } from "react";
import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import ButtonPair from "../../Components/ButtonPair";
import Card from "../../Components/Card";
import ChoiceList from "../../Components/ChoiceList";
import EmptyState from "../../Components/EmptyState";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import ThemedText from "../../Components/ThemedText";
import { useContact } from "../../Hooks/useContacts";
import { useMarkDistinct, useMergeDuplicates } from "../../Hooks/useDuplicates";
import { useDefinitions } from "../../Hooks/useFields";
import { useGroups } from "../../Hooks/useGroups";
import { getDisplayName } from "../../Rules/contacts/contact";
import { describeContact } from "../../Rules/contacts/describeContact";
import { listMergeConflicts } from "../../Rules/duplicates/mergeContacts";

const MergeReviewScreen = ({ navigation, route }) => {
    const { contactIds } = route.params;
    const queries = [
        useContact(contactIds[0]),
        useContact(contactIds[1]),
        useDefinitions(),
        useGroups(),
    ];
    const [survivor, other, definitions, groups] = queries.map(
        query => query.data,
    );
    const [otherChoiceIds, setOtherChoiceIds] = useState([]);
    const merge = useMergeDuplicates();
    const markDistinct = useMarkDistinct();

    if (!survivor || !other || !definitions || !groups) {
        return (
            <ScreenFrame title="Review" onBack={navigation.goBack}>
                {survivor === null || other === null ? (
                    <EmptyState
                        icon="user-check"
                        title="These are no longer two contacts"
                    />
                ) : (
                    <QueryFallback queries={queries} />
                )}
            </ScreenFrame>
        );
    }

    const showPairs = () => navigation.popTo("Duplicates");

    const handleChoose = (conflictId, prefersOther) => {
        const remainingIds = otherChoiceIds.filter(id => id !== conflictId);
        setOtherChoiceIds(
            prefersOther ? [...remainingIds, conflictId] : remainingIds,
        );
    };

    const footer = (
        <ButtonPair>
            <Button
                label="Not the same"
                variant="secondary"
                onPress={() => markDistinct.run(contactIds, showPairs)}
            />
            <Button
                label="Merge"
                isBusy={merge.isPending}
                onPress={() =>
                    merge.run({ contactIds, otherChoiceIds }, showPairs)
                }
            />
        </ButtonPair>
    );

    return (
        <ScreenFrame title="Review" footer={footer} onBack={navigation.goBack}>
            <ScrollBody>
                {[survivor, other].map(contact => (
                    <Card
                        key={contact.id}
                        title={getDisplayName(contact)}
                        icon="user"
                    >
                        <ThemedText variant="small" color="muted">
                            {describeContact(contact, {
                                definitions,
                                groups,
                            }).join("\n") || "No details"}
                        </ThemedText>
                    </Card>
                ))}
                {listMergeConflicts(survivor, other, definitions).map(
                    ({ id, label, baseText, otherText }, index) => (
                        <ChoiceList
                            key={index}
                            label={`${label} to keep`}
                            options={[
                                { value: false, label: baseText },
                                { value: true, label: otherText },
                            ]}
                            value={otherChoiceIds.includes(id)}
                            onChange={prefersOther =>
                                handleChoose(id, prefersOther)
                            }
                        />
                    ),
                )}
                <Banner message="A merge keeps every detail, every group and both notes. A value you do not choose goes to the notes." />
            </ScrollBody>
        </ScreenFrame>
    );
};

export default MergeReviewScreen;
