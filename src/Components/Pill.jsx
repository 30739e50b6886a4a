import { View } from "react-native";
import { createStylesHook, RADIUS, SPACE } from "../Config/theme";
import ThemedText from "./ThemedText";

const Pill = ({ children }) => {
    const styles = useStyles();
    return (
        <View style={styles.pill}>
            <ThemedText variant="captionStrong" color="link" numberOfLines={1}>
                {children}
            </ThemedText>
        </View>
    );
};

export default Pill;

const useStyles = createStylesHook(colors => ({
    pill: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        marginVertical: SPACE.hair,
        paddingHorizontal: SPACE.gap,
        paddingVertical: SPACE.hair,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.tint,
    },
}));
