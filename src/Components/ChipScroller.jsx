import { ScrollView } from "react-native";
import { createStylesHook, SPACE } from "../Config/theme";

const ChipScroller = ({ hasGutter, ...scrollViewProps }) => {
    const styles = useStyles();
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={[styles.content, hasGutter && styles.gutter]}
            {...scrollViewProps}
        />
    );
};

export default ChipScroller;

const useStyles = createStylesHook(() => ({
    scroller: { flexGrow: 0, flexShrink: 0 },
    content: { gap: SPACE.gap },
    gutter: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.tight },
}));
