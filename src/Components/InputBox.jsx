import { View } from "react-native";
import { createStylesHook, RADIUS } from "../Config/theme";

/** The bordered frame around an input and its inline buttons. */
const InputBox = ({ hasError, isFocused, style, children }) => {
    const styles = useStyles();
    return (
        <View
            style={[
                styles.box,
                isFocused && styles.focused,
                hasError && styles.invalid,
                style,
            ]}
        >
            {children}
        </View>
    );
};

export default InputBox;

const useStyles = createStylesHook(colors => ({
    box: {
        minHeight: 48,
        flexDirection: "row",
        alignItems: "center",
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADIUS.input,
        backgroundColor: colors.card,
    },
    focused: { borderColor: colors.link },
    invalid: { borderColor: colors.danger },
}));
