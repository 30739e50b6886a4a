import Card from "../../Components/Card";
import IncrementalList from "../../Components/IncrementalList";
import ThemedText from "../../Components/ThemedText";
import { formatInteger } from "../../Rules/text/format";

const FailureList = ({ failures }) =>
    failures.length > 0 && (
        <Card
            title={`${formatInteger(failures.length)} could not be read`}
            icon="alert-triangle"
        >
            <IncrementalList
                items={failures}
                renderItem={(failure, index) => (
                    <ThemedText key={index} variant="small">
                        {failure}
                    </ThemedText>
                )}
            />
        </Card>
    );

export default FailureList;
