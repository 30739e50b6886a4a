import { Text } from "react-native";
import { createStylesHook, TEXT_STYLES, useColors } from "../Config/theme";

/** `variant` is a key of TEXT_STYLES and `color` is a theme color's name. */
const ThemedText = ({
    variant = "body",
    color = "text",
    isCentered,
    isFlexible,
    style,
    ...textProps
}) => {
    const colors = useColors();
    const styles = useStyles();
    return (
        <Text
            style={[
                TEXT_STYLES[variant],
                { color: colors[color] },
                isCentered ? styles.centered : styles.leftAligned,
                isFlexible && styles.flexible,
                style,
            ]}
            {...textProps}
        />
    );
};

export default ThemedText;

const useStyles = createStylesHook(() => ({
    // Explicit, so that right-to-left names line up with the other rows.
    leftAligned: { textAlign: "left" },
    centered: { textAlign: "center" },
    flexible: { flex: 1 },
}));
