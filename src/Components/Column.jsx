import { View } from "react-native";
import { createStylesHook, SPACE } from "../Config/theme";

/** `gap` is a key of SPACE. */
const Column = ({ gap, isFlexible, style, ...viewProps }) => {
    const styles = useStyles();
    return (
        <View
            style={[{ gap: SPACE[gap] }, isFlexible && styles.flexible, style]}
            {...viewProps}
        />
    );
};

export default Column;

const useStyles = createStylesHook(() => ({ flexible: { flex: 1 } }));
