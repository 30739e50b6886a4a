import Column from "../../Components/Column";
import EmptyState from "../../Components/EmptyState";
import Icon from "../../Components/Icon";
import Pill from "../../Components/Pill";
import QueryFallback from "../../Components/QueryFallback";
import Row from "../../Components/Row";
import RowList from "../../Components/RowList";
import ScreenFrame from "../../Components/ScreenFrame";
import SectionHeading from "../../Components/SectionHeading";
import StripedRow from "../../Components/StripedRow";
import ThemedText from "../../Components/ThemedText";
import { useDuplicates } from "../../Hooks/useDuplicates";

const DuplicatesScreen = ({ navigation }) => {
    const query = useDuplicates();
    const pairs = query.data;

    // Ids increase with time, so the older contact is first and survives a merge.
    const handleOpen = ({ entries }) =>
        navigation.navigate("MergeReview", {
            contactIds: entries.map(entry => entry.id).sort(),
        });

    const renderPair = ({ item: pair, index }) => (
        <>
            {pairs[index - 1]?.isWeak !== pair.isWeak && (
                <SectionHeading>
                    {pair.isWeak ? "Weak evidence" : "Likely the same"}
                </SectionHeading>
            )}
            <StripedRow
                testID="duplicate-row"
                label={`${pair.entries.map(entry => entry.name).join(" and ")}. ${pair.reasons.join(". ")}`}
                disabled={query.isFetching}
                onPress={() => handleOpen(pair)}
            >
                <Column isFlexible>
                    {pair.entries.map(({ id, name, company }) => (
                        <ThemedText key={id} variant="title" numberOfLines={1}>
                            {name}
                            {"  "}
                            <ThemedText variant="caption" color="muted">
                                {company}
                            </ThemedText>
                        </ThemedText>
                    ))}
                    <Row wraps gap="tight">
                        {pair.reasons.map(reason => (
                            <Pill key={reason}>{reason}</Pill>
                        ))}
                    </Row>
                </Column>
                <Icon name="chevron-right" color="placeholder" />
            </StripedRow>
        </>
    );

    return (
        <ScreenFrame title="Duplicates" onBack={navigation.goBack}>
            {!pairs && <QueryFallback queries={[query]} />}
            {pairs?.length === 0 && (
                <EmptyState
                    icon="check"
                    iconColor="success"
                    title="No duplicates found"
                    message="Kithfolio compared everyone's name, phones and emails."
                />
            )}
            {pairs?.length > 0 && (
                <RowList data={pairs} renderItem={renderPair} />
            )}
        </ScreenFrame>
    );
};

export default DuplicatesScreen;
