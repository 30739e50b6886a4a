import Banner from "../../Components/Banner";
import Button from "../../Components/Button";
import QueryFallback from "../../Components/QueryFallback";
import ScreenFrame from "../../Components/ScreenFrame";
import ScrollBody from "../../Components/ScrollBody";
import {
    useListedContacts,
    useListSummary,
} from "../../Hooks/useListedContacts";
import { getQualifiedName } from "../../Rules/fields/fieldTypes";
import { formatSum } from "../../Rules/list/totals";
import { formatCount, formatInteger } from "../../Rules/text/format";
import { useListStore } from "../../stores/listStore";
import BreakdownCard from "./BreakdownCard";
import FigureCard from "./FigureCard";

const SummaryScreen = ({ navigation }) => {
    const listed = useListedContacts();
    const query = useListSummary(listed);
    const addCondition = useListStore(state => state.addCondition);
    const summary = query.data;

    const handleSelectCondition = condition => {
        addCondition(condition);
        navigation.popToTop();
    };

    const handleExport = () =>
        navigation.navigate("Export", {
            contactIds: listed.entries.map(entry => entry.id),
        });

    return (
        <ScreenFrame
            title="Summary"
            footer={
                summary && (
                    <Button label="Export this list" onPress={handleExport} />
                )
            }
            onBack={navigation.goBack}
        >
            {summary ? (
                <ScrollBody>
                    <FigureCard
                        icon="users"
                        label="Contacts listed"
                        figure={formatInteger(summary.count)}
                    />
                    {summary.sums.map(({ definition, sum, filledCount }) => (
                        <FigureCard
                            key={definition.id}
                            icon="hash"
                            label={getQualifiedName(definition)}
                            figure={formatSum(sum)}
                            caption={`Total of ${formatCount(filledCount, "contact")}`}
                        />
                    ))}
                    {summary.breakdowns.map(breakdown => (
                        <BreakdownCard
                            key={breakdown.definition.id}
                            {...breakdown}
                            totalCount={summary.count}
                            onSelect={handleSelectCondition}
                        />
                    ))}
                    {summary.sums.length + summary.breakdowns.length === 0 && (
                        <Banner message="Number fields are totalled here, and text fields such as a reply are counted. Add them under Options, Custom fields." />
                    )}
                </ScrollBody>
            ) : (
                <QueryFallback queries={[listed.source, query]} />
            )}
        </ScreenFrame>
    );
};

export default SummaryScreen;
