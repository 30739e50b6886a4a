import { createStylesHook, SPACE } from "../Config/theme";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const TextButton = ({
    label,
    icon,
    color = "link",
    isCentered,
    onPress,
    ...props
}) => {
    const styles = useStyles();
    return (
        <Touchable
            label={label}
            style={[styles.button, isCentered && styles.centered]}
            onPress={() => onPress()}
            {...props}
        >
            {icon && <Icon name={icon} size={18} color={color} />}
            <ThemedText
                variant="smallStrong"
                color={color}
                style={styles.label}
            >
                {label}
            </ThemedText>
        </Touchable>
    );
};

export default TextButton;

const useStyles = createStylesHook(() => ({
    button: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "flex-start",
        gap: SPACE.gap,
    },
    centered: { justifyContent: "center" },
    label: { flexShrink: 1 },
}));
