import { Pressable } from "react-native";
import { createStylesHook, MIN_TOUCH_SIZE } from "../Config/theme";

/** The base of every control: a minimum target size and press feedback. */
const Touchable = ({ role = "button", label, disabled, style, ...props }) => {
    const styles = useStyles();
    return (
        <Pressable
            role={role}
            aria-label={label}
            disabled={disabled}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && styles.pressed,
                disabled && styles.disabled,
            ]}
            {...props}
        />
    );
};

export default Touchable;

const useStyles = createStylesHook(() => ({
    target: {
        minWidth: MIN_TOUCH_SIZE,
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: "center",
    },
    pressed: { opacity: 0.7 },
    disabled: { opacity: 0.5 },
}));
