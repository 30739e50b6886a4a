import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook, MIN_TOUCH_SIZE, SPACE } from "../Config/theme";
import IconButton from "./IconButton";
import ThemedText from "./ThemedText";

/** `actions` is [{ label, icon, onPress }]. Without `onBack` the title is at left. */
const TitleBar = ({
    title,
    backLabel = "Back",
    backIcon = "arrow-left",
    actions = [],
    onBack,
}) => {
    const { top, left, right } = useSafeAreaInsets();
    const styles = useStyles();
    // Equal sides keep the title centered.
    const sideStyle = { width: MIN_TOUCH_SIZE * Math.max(actions.length, 1) };
    return (
        <View
            style={[
                styles.background,
                { paddingTop: top, paddingLeft: left, paddingRight: right },
            ]}
        >
            <View style={styles.bar}>
                {onBack && (
                    <View style={[styles.side, sideStyle]}>
                        <IconButton
                            label={backLabel}
                            icon={backIcon}
                            color="onBrand"
                            onPress={onBack}
                        />
                    </View>
                )}
                <ThemedText
                    role="heading"
                    variant={onBack ? "title" : "display"}
                    color="onBrand"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    isCentered={Boolean(onBack)}
                    isFlexible
                    style={styles.title}
                >
                    {title}
                </ThemedText>
                <View style={[styles.side, sideStyle]}>
                    {actions.map(action => (
                        <IconButton
                            key={action.icon}
                            color="onBrand"
                            {...action}
                        />
                    ))}
                </View>
            </View>
        </View>
    );
};

export default TitleBar;

const useStyles = createStylesHook(colors => ({
    background: { backgroundColor: colors.header },
    bar: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        paddingHorizontal: SPACE.gap,
    },
    side: { flexDirection: "row" },
    title: { marginHorizontal: SPACE.gap },
}));
