import { createStylesHook, RADIUS, SPACE, useColors } from "../Config/theme";
import Icon from "./Icon";
import Spinner from "./Spinner";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const VARIANTS = {
    primary: { background: "brand", foreground: "onBrand" },
    secondary: { background: "divider", foreground: "text" },
    tinted: { background: "tint", foreground: "link" },
    danger: { background: "dangerFill", foreground: "onBrand" },
};

const Button = ({
    label,
    icon,
    variant = "primary",
    isPill,
    isBusy,
    disabled,
    style,
    onPress,
}) => {
    const colors = useColors();
    const styles = useStyles();
    const { background, foreground } = VARIANTS[variant];
    return (
        <Touchable
            label={label}
            disabled={disabled || isBusy}
            style={[
                styles.button,
                { backgroundColor: colors[background] },
                isPill && styles.pill,
                style,
            ]}
            onPress={() => onPress()}
        >
            {isBusy && <Spinner color={foreground} />}
            {icon && !isBusy && (
                <Icon name={icon} size={18} color={foreground} />
            )}
            <ThemedText
                variant="button"
                color={foreground}
                isCentered
                style={styles.label}
            >
                {label}
            </ThemedText>
        </Touchable>
    );
};

export default Button;

const useStyles = createStylesHook(() => ({
    button: {
        minHeight: 48,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.gap,
        padding: SPACE.gap,
        borderRadius: RADIUS.row,
    },
    pill: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.section },
    label: { flexShrink: 1 },
}));
