import IconButton from "../../Components/IconButton";
import Row from "../../Components/Row";
import TextButton from "../../Components/TextButton";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, RADIUS, SPACE } from "../../Config/theme";
import { useUndo } from "../../Hooks/useUndo";

const UndoBar = () => {
    const { message, isPending, undo, dismiss } = useUndo();
    const styles = useStyles();
    if (!message) {
        return null;
    }
    return (
        <Row aria-live="polite" style={styles.bar}>
            <ThemedText variant="small" color="onBrand" isFlexible>
                {message}
            </ThemedText>
            <TextButton
                label="Undo"
                color="snackbarAction"
                disabled={isPending}
                onPress={undo}
            />
            <IconButton
                label="Dismiss"
                icon="x"
                color="onBrand"
                onPress={dismiss}
            />
        </Row>
    );
};

export default UndoBar;

const useStyles = createStylesHook(colors => ({
    bar: {
        margin: SPACE.gap,
        paddingLeft: SPACE.gutter,
        paddingVertical: SPACE.hair,
        borderRadius: RADIUS.row,
        backgroundColor: colors.snackbar,
    },
}));
