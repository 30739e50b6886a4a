import Card from "../../Components/Card";
import ErrorText from "../../Components/ErrorText";
import ProgressBar from "../../Components/ProgressBar";
import ThemedText from "../../Components/ThemedText";
import { READ_FAILURE_MESSAGE } from "../../Hooks/useFileImport";
import { getDisplayName } from "../../Rules/contacts/contact";
import { describePlan } from "../../Rules/import/importText";
import { formatCount } from "../../Rules/text/format";
import { getUserMessage } from "../../Utils/errors";

const SAMPLE_NAME_COUNT = 5;

const listRemarks = (
    { records, omissions, overflowCount },
    hasOpenQuestion,
) => {
    const names = records
        .slice(0, SAMPLE_NAME_COUNT)
        .map(({ contact }) => getDisplayName(contact));
    return [
        names.join(", ") + (records.length > names.length ? ", …" : ""),
        omissions.length > 0 && `Left behind: ${omissions.join(", ")}.`,
        overflowCount > 0 &&
            !hasOpenQuestion &&
            `${formatCount(overflowCount, "value does not fit its field", "values do not fit their fields")} and will be kept in the notes.`,
    ].filter(Boolean);
};

const PlanCard = ({
    fileName,
    planning: { data: plan, error, progress },
    hasOpenQuestion,
}) => (
    <Card title={fileName} icon="file-text">
        {error && (
            <ErrorText message={getUserMessage(error, READ_FAILURE_MESSAGE)} />
        )}
        {!plan && !error && (
            <ProgressBar label="Checking the file" fraction={progress} />
        )}
        {plan && (
            <>
                <ThemedText>
                    {formatCount(plan.itemCount, "contact")}:{" "}
                    {describePlan(plan)}
                </ThemedText>
                {listRemarks(plan, hasOpenQuestion).map(remark => (
                    <ThemedText key={remark} variant="small" color="muted">
                        {remark}
                    </ThemedText>
                ))}
            </>
        )}
    </Card>
);

export default PlanCard;
