import { View } from "react-native";
import { createStylesHook } from "../Config/theme";
import Icon from "./Icon";

const CheckMark = ({ isChecked }) => {
    const styles = useStyles();
    return (
        <View style={[styles.box, isChecked && styles.checked]}>
            {isChecked && <Icon name="check" size={16} color="onBrand" />}
        </View>
    );
};

export default CheckMark;

const useStyles = createStylesHook(colors => ({
    box: {
        width: 22,
        height: 22,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 2,
        borderColor: colors.placeholder,
        borderRadius: 6,
    },
    checked: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
