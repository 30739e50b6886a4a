import Column from "./Column";
import ErrorText from "./ErrorText";
import ThemedText from "./ThemedText";

/** A label above an input and its error below. `containerRef` can be measured. */
const LabeledInput = ({ label, error, containerRef, children }) => (
    <Column ref={containerRef} collapsable={false} gap="tight">
        <ThemedText variant="smallStrong" color="muted">
            {label}
        </ThemedText>
        {children}
        <ErrorText message={error} />
    </Column>
);

export default LabeledInput;
