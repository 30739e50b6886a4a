import { View } from "react-native";
import { createStylesHook, SPACE } from "../Config/theme";

/** `gap` is a key of SPACE. */
const Row = ({ gap = "gap", wraps, style, ...viewProps }) => {
    const styles = useStyles();
    return (
        <View
            style={[
                styles.row,
                { columnGap: SPACE[gap] },
                wraps && styles.wrapping,
                style,
            ]}
            {...viewProps}
        />
    );
};

export default Row;

const useStyles = createStylesHook(() => ({
    row: { flexDirection: "row", alignItems: "center" },
    wrapping: { flexWrap: "wrap" },
}));
