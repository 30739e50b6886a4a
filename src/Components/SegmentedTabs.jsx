import { ScrollView } from "react-native";
import { createStylesHook, RADIUS, SPACE } from "../Config/theme";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

/** `options` is [{ value, label }]. Scrolls when large text overflows it. */
const SegmentedTabs = ({ options, value, hasGutter, onChange }) => {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            role="tablist"
            showsHorizontalScrollIndicator={false}
            style={[styles.track, hasGutter && styles.gutter]}
            contentContainerStyle={styles.content}
        >
            {options.map(option => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="tab"
                        label={option.label}
                        aria-selected={isSelected}
                        style={[styles.tab, isSelected && styles.selected]}
                        onPress={() => onChange(option.value)}
                    >
                        <ThemedText
                            variant="captionStrong"
                            color={isSelected ? "onBrand" : "muted"}
                            isCentered
                        >
                            {option.label}
                        </ThemedText>
                    </Touchable>
                );
            })}
        </ScrollView>
    );
};

export default SegmentedTabs;

const useStyles = createStylesHook(colors => ({
    track: {
        flexGrow: 0,
        flexShrink: 0,
        borderRadius: RADIUS.row,
        backgroundColor: colors.divider,
    },
    gutter: { marginTop: SPACE.gutter, marginHorizontal: SPACE.gutter },
    content: { flexGrow: 1, padding: SPACE.tight },
    tab: {
        flexGrow: 1,
        paddingHorizontal: SPACE.tight,
        borderRadius: RADIUS.input,
    },
    selected: { backgroundColor: colors.brand },
}));
