import { createStylesHook, SPACE } from "../Config/theme";
import ThemedText from "./ThemedText";

const SectionHeading = ({ children }) => {
    const styles = useStyles();
    return (
        <ThemedText
            role="heading"
            variant="smallStrong"
            color="link"
            style={styles.heading}
        >
            {children}
        </ThemedText>
    );
};

export default SectionHeading;

const useStyles = createStylesHook(() => ({
    heading: { padding: SPACE.tight },
}));
