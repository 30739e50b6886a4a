import Card from "../../Components/Card";
import ChoiceList from "../../Components/ChoiceList";
import IncrementalList from "../../Components/IncrementalList";
import Row from "../../Components/Row";
import TextButton from "../../Components/TextButton";
import { formatCount } from "../../Rules/text/format";

/** `replacedKeys` is the Set of conflicts in which the file's value wins. */
const ConflictsCard = ({ conflicts, replacedKeys, onChange }) => {
    const handleChoose = (key, isReplaced) => {
        const otherKeys = [...replacedKeys].filter(other => other !== key);
        onChange(new Set(isReplaced ? [...otherKeys, key] : otherKeys));
    };

    const renderConflict = ({
        key,
        contactName,
        label,
        baseText,
        otherText,
    }) => (
        <ChoiceList
            key={key}
            label={`${contactName}: ${label}`}
            options={[
                { value: false, label: `Keep ${baseText}` },
                { value: true, label: `Replace with ${otherText}` },
            ]}
            value={replacedKeys.has(key)}
            onChange={isReplaced => handleChoose(key, isReplaced)}
        />
    );

    return (
        <Card
            title={formatCount(
                conflicts.length,
                "value differs",
                "values differ",
            )}
            icon="git-merge"
        >
            <Row wraps gap="section">
                <TextButton
                    label="Keep all"
                    onPress={() => onChange(new Set())}
                />
                <TextButton
                    label="Replace all"
                    onPress={() =>
                        onChange(
                            new Set(conflicts.map(conflict => conflict.key)),
                        )
                    }
                />
            </Row>
            <IncrementalList items={conflicts} renderItem={renderConflict} />
        </Card>
    );
};

export default ConflictsCard;
