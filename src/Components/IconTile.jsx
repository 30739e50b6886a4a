import { View } from "react-native";
import { createStylesHook, RADIUS } from "../Config/theme";
import Icon from "./Icon";

const IconTile = ({ icon }) => {
    const styles = useStyles();
    return (
        <View style={styles.tile}>
            <Icon name={icon} color="link" />
        </View>
    );
};

export default IconTile;

const useStyles = createStylesHook(colors => ({
    tile: {
        width: 44,
        height: 44,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.row,
        backgroundColor: colors.tint,
    },
}));
