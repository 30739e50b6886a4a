import { View } from "react-native";
import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../Config/theme";
import Icon from "./Icon";
import Row from "./Row";
import ThemedText from "./ThemedText";

const Card = ({ title, icon, style, children, ...viewProps }) => {
    const styles = useStyles();
    return (
        <View style={[styles.card, style]} {...viewProps}>
            {title && (
                <Row>
                    {icon && <Icon name={icon} size={18} color="link" />}
                    <ThemedText role="heading" variant="title" isFlexible>
                        {title}
                    </ThemedText>
                </Row>
            )}
            {children}
        </View>
    );
};

export default Card;

const useStyles = createStylesHook(colors => ({
    card: {
        gap: SPACE.gap,
        padding: SPACE.gutter,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
        ...ELEVATION.row,
    },
}));
