import { View } from "react-native";
import { createStylesHook, RADIUS, SPACE } from "../Config/theme";
import Column from "./Column";
import Icon from "./Icon";
import ThemedText from "./ThemedText";
import Touchable from "./Touchable";

const ChoiceCard = ({ label, description, icon, isSelected, ...props }) => {
    const styles = useStyles();
    return (
        <Touchable
            role="radio"
            label={label}
            accessibilityHint={description}
            aria-checked={isSelected}
            style={[styles.card, isSelected && styles.selectedCard]}
            {...props}
        >
            <View style={[styles.ring, isSelected && styles.selectedRing]} />
            <Column isFlexible>
                <ThemedText variant="smallStrong">{label}</ThemedText>
                {description && (
                    <ThemedText variant="caption" color="muted">
                        {description}
                    </ThemedText>
                )}
            </Column>
            {icon && (
                <Icon
                    name={icon}
                    size={18}
                    color={isSelected ? "link" : "muted"}
                />
            )}
        </Touchable>
    );
};

export default ChoiceCard;

const useStyles = createStylesHook(colors => ({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.gutter,
        paddingHorizontal: SPACE.gutter,
        paddingVertical: SPACE.gap,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: RADIUS.row,
        backgroundColor: colors.card,
    },
    selectedCard: { borderColor: colors.link, backgroundColor: colors.tint },
    ring: {
        width: 20,
        height: 20,
        borderWidth: 2,
        borderColor: colors.placeholder,
        borderRadius: RADIUS.pill,
    },
    selectedRing: { borderWidth: 6, borderColor: colors.link },
}));
