import CheckMark from "./CheckMark";
import Row from "./Row";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const Checkbox = ({ label, isChecked, onChange }) => (
    <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
    >
        <Row>
            <CheckMark isChecked={isChecked} />
            <ThemedText variant="small" isFlexible>
                {label}
            </ThemedText>
        </Row>
    </Touchable>
);

export default Checkbox;
