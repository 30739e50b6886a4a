import { Platform } from "react-native";
import Icon from "../../Components/Icon";
import Row from "../../Components/Row";
import ThemedText from "../../Components/ThemedText";
import Touchable from "../../Components/Touchable";
import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../../Config/theme";
import { useOpenLink } from "../../Hooks/useOpenLink";
import { listQuickActions } from "../../Rules/contacts/recipients";

const ActionTiles = ({ contact }) => {
    const openLink = useOpenLink();
    const styles = useStyles();
    const actions = listQuickActions(contact);
    return (
        actions.length > 0 && (
            <Row>
                {actions.map(({ name, icon, value, buildUrl }) => (
                    <Touchable
                        key={name}
                        label={name}
                        style={styles.tile}
                        onPress={() => openLink(buildUrl(value, Platform.OS))}
                    >
                        <Icon name={icon} color="onBrand" />
                        <ThemedText
                            variant="captionStrong"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                            color="onBrand"
                        >
                            {name}
                        </ThemedText>
                    </Touchable>
                ))}
            </Row>
        )
    );
};

export default ActionTiles;

const useStyles = createStylesHook(colors => ({
    tile: {
        flex: 1,
        minHeight: 64,
        alignItems: "center",
        gap: SPACE.tight,
        paddingVertical: SPACE.gap,
        borderRadius: RADIUS.row,
        backgroundColor: colors.brand,
        ...ELEVATION.row,
    },
}));
