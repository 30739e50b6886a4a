import Card from "../../Components/Card";
import Column from "../../Components/Column";
import ProgressBar from "../../Components/ProgressBar";
import Row from "../../Components/Row";
import ThemedText from "../../Components/ThemedText";
import Touchable from "../../Components/Touchable";
import { getQualifiedName } from "../../Rules/fields/fieldTypes";
import { createCondition } from "../../Rules/list/conditions";
import { formatInteger } from "../../Rules/text/format";

/** One bar per value of a text field. `onSelect` receives the bar's condition. */
const BreakdownCard = ({
    definition,
    distinctValues,
    blankCount,
    totalCount,
    onSelect,
}) => {
    const bars = distinctValues.map(({ value, count }) => ({
        label: value,
        count,
        condition: createCondition(definition, "is", [value]),
    }));
    if (blankCount > 0) {
        const condition = createCondition(definition, "isBlank");
        bars.push({
            label: "Blank",
            color: "muted",
            count: blankCount,
            condition,
        });
    }

    return (
        <Card title={getQualifiedName(definition)} icon="bar-chart-2">
            {bars.map(({ label, color, count, condition }, index) => (
                <Touchable
                    key={index}
                    label={`${label} ${formatInteger(count)}`}
                    accessibilityHint="Lists these contacts"
                    onPress={() => onSelect(condition)}
                >
                    <Column gap="tight">
                        <Row>
                            <ThemedText
                                variant="small"
                                color={color}
                                numberOfLines={1}
                                isFlexible
                            >
                                {label}
                            </ThemedText>
                            <ThemedText variant="smallStrong">
                                {formatInteger(count)}
                            </ThemedText>
                        </Row>
                        <ProgressBar fraction={count / totalCount} />
                    </Column>
                </Touchable>
            ))}
        </Card>
    );
};

export default BreakdownCard;
