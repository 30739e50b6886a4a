import { createStylesHook, RADIUS, SPACE } from "../Config/theme";
import Icon from "./Icon";
import Row from "./Row";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const Chip = ({
    text,
    label = text,
    role = "radio",
    icon,
    isSelected,
    onPress,
}) => {
    const styles = useStyles();
    const color = isSelected ? "onBrand" : "text";
    return (
        <Touchable
            role={role}
            label={label}
            aria-checked={role === "button" ? undefined : isSelected}
            style={styles.target}
            onPress={() => onPress()}
        >
            <Row style={[styles.chip, isSelected && styles.selected]}>
                <ThemedText
                    variant="smallStrong"
                    color={color}
                    numberOfLines={1}
                    style={styles.text}
                >
                    {text}
                </ThemedText>
                {icon && <Icon name={icon} size={16} color={color} />}
            </Row>
        </Touchable>
    );
};

export default Chip;

const useStyles = createStylesHook(colors => ({
    target: { flexShrink: 1, maxWidth: 288 },
    chip: {
        minHeight: 36,
        justifyContent: "center",
        paddingHorizontal: SPACE.gutter,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.card,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
    text: { flexShrink: 1 },
}));
