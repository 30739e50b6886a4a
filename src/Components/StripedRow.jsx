import { View } from "react-native";
import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../Config/theme";
import Touchable from "./Touchable";

/** A list row. `controls` sit beside the pressable area, never inside it. */
const StripedRow = ({ isSelected, controls, ...touchableProps }) => {
    const styles = useStyles();
    return (
        <View style={[styles.card, isSelected && styles.selected]}>
            <Touchable style={styles.content} {...touchableProps} />
            {controls}
        </View>
    );
};

export default StripedRow;

const useStyles = createStylesHook(colors => ({
    card: {
        flexDirection: "row",
        alignItems: "center",
        marginBottom: SPACE.gap,
        paddingRight: SPACE.tight,
        borderLeftWidth: 5,
        borderLeftColor: colors.stripe,
        borderRadius: RADIUS.row,
        backgroundColor: colors.card,
        ...ELEVATION.row,
    },
    selected: { backgroundColor: colors.tint },
    content: {
        flex: 1,
        minHeight: 64,
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.gap,
        paddingVertical: SPACE.gap,
        paddingLeft: SPACE.gutter,
        paddingRight: SPACE.gap,
    },
}));
