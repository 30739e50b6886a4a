import { createStylesHook, RADIUS, SPACE } from "../Config/theme";
import Column from "./Column";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Row from "./Row";
import ThemedText from "./ThemedText";

/** A tinted remark. `children` go under the message. */
const Banner = ({
    message,
    isWarning,
    dismissLabel,
    style,
    onDismiss,
    children,
}) => {
    const styles = useStyles();
    return (
        <Row style={[styles.banner, isWarning && styles.warning, style]}>
            <Icon
                name={isWarning ? "alert-triangle" : "info"}
                color={isWarning ? "danger" : "link"}
            />
            <Column isFlexible>
                <ThemedText
                    variant="small"
                    style={[styles.message, !children && styles.loneMessage]}
                >
                    {message}
                </ThemedText>
                {children}
            </Column>
            {onDismiss && (
                <IconButton label={dismissLabel} icon="x" onPress={onDismiss} />
            )}
        </Row>
    );
};

export default Banner;

const useStyles = createStylesHook(colors => ({
    banner: {
        columnGap: SPACE.gutter,
        paddingLeft: SPACE.gutter,
        paddingRight: SPACE.gap,
        paddingVertical: SPACE.tight,
        borderRadius: RADIUS.row,
        backgroundColor: colors.tint,
    },
    warning: { backgroundColor: colors.dangerTint },
    message: { marginTop: SPACE.gap },
    loneMessage: { marginBottom: SPACE.gap },
}));
