import { View } from "react-native";
import { createStylesHook, RADIUS, SPACE } from "../Config/theme";
import Button from "./Button";
import Column from "./Column";
import Icon from "./Icon";
import ScrollBody from "./ScrollBody";
import ThemedText from "./ThemedText";

/** `actions` holds Button props, the main action first; falsy items are skipped. */
const EmptyState = ({
    icon,
    iconColor = "placeholder",
    title,
    message,
    actions = [],
    children,
}) => {
    const styles = useStyles();
    return (
        <ScrollBody contentStyle={styles.content}>
            <View style={styles.disc}>
                <Icon name={icon} size={48} color={iconColor} />
            </View>
            <Column gap="gap">
                <ThemedText role="heading" variant="heading" isCentered>
                    {title}
                </ThemedText>
                {message && (
                    <ThemedText variant="small" color="muted" isCentered>
                        {message}
                    </ThemedText>
                )}
            </Column>
            {children}
            <Column gap="gap" style={styles.actions}>
                {actions.filter(Boolean).map((action, index) => (
                    <Button
                        key={action.label}
                        variant={index === 0 ? "primary" : "tinted"}
                        isPill
                        {...action}
                    />
                ))}
            </Column>
        </ScrollBody>
    );
};

export default EmptyState;

const useStyles = createStylesHook(colors => ({
    content: { justifyContent: "center", padding: SPACE.section },
    disc: {
        width: 120,
        height: 120,
        alignSelf: "center",
        alignItems: "center",
        justifyContent: "center",
        borderRadius: RADIUS.pill,
        backgroundColor: colors.divider,
    },
    actions: { alignSelf: "center", minWidth: 240, maxWidth: "100%" },
}));
