import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const DIAMETER = 60;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + 2 * SPACE.gutter;

const FloatingButton = ({ label, onPress }) => {
    const styles = useStyles();
    return (
        <Touchable
            label={label}
            style={styles.button}
            onPress={() => onPress()}
        >
            <Icon name="plus" size={28} color="onBrand" />
        </Touchable>
    );
};

export default FloatingButton;

const useStyles = createStylesHook(colors => ({
    button: {
        position: "absolute",
        right: SPACE.gutter,
        bottom: SPACE.gutter,
        width: DIAMETER,
        height: DIAMETER,
        alignItems: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.brand,
        ...ELEVATION.dialog,
    },
}));
