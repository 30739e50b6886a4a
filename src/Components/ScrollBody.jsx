import { ScrollView } from "react-native";
import { createStylesHook, SPACE } from "../Config/theme";

const ScrollBody = ({ contentStyle, ...scrollViewProps }) => {
    const styles = useStyles();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentStyle]}
            {...scrollViewProps}
        />
    );
};

export default ScrollBody;

const useStyles = createStylesHook(() => ({
    content: { flexGrow: 1, gap: SPACE.gutter, padding: SPACE.gutter },
}));
