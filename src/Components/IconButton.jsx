import { createStylesHook, RADIUS, useColors } from "../Config/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";

const IconButton = ({ icon, color, background, onPress, ...props }) => {
    const colors = useColors();
    const styles = useStyles();
    return (
        <Touchable
            style={[styles.button, { backgroundColor: colors[background] }]}
            onPress={() => onPress()}
            {...props}
        >
            <Icon name={icon} color={color} />
        </Touchable>
    );
};

export default IconButton;

const useStyles = createStylesHook(() => ({
    button: { alignItems: "center", borderRadius: RADIUS.row },
}));
