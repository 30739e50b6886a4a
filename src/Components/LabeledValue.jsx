import Column from "./Column";
import ThemedText from "./ThemedText";

const LabeledValue = ({
    label,
    value,
    color,
    selectable = true,
    isFlexible,
}) => (
    <Column isFlexible={isFlexible}>
        <ThemedText variant="caption" color="muted">
            {label}
        </ThemedText>
        <ThemedText color={color} selectable={selectable}>
            {value}
        </ThemedText>
    </Column>
);

export default LabeledValue;
