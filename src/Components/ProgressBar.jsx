import { View } from "react-native";
import { createStylesHook, RADIUS } from "../Config/theme";

/** `fraction` is 0 to 1. Without a `label` the bar is decorative. */
const ProgressBar = ({ label, fraction }) => {
    const styles = useStyles();
    const percent = Math.round(fraction * 100);
    const accessibilityProps = label && {
        accessible: true,
        role: "progressbar",
        "aria-label": label,
        "aria-valuemin": 0,
        "aria-valuemax": 100,
        "aria-valuenow": percent,
    };
    return (
        <View style={styles.track} {...accessibilityProps}>
            <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
    );
};

export default ProgressBar;

const useStyles = createStylesHook(colors => ({
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.outline },
    fill: {
        height: 8,
        borderRadius: RADIUS.pill,
        backgroundColor: colors.stripe,
    },
}));
