import { View } from "react-native";
import Column from "../../Components/Column";
import Icon from "../../Components/Icon";
import IconTile from "../../Components/IconTile";
import ProgressBar from "../../Components/ProgressBar";
import Row from "../../Components/Row";
import SectionHeading from "../../Components/SectionHeading";
import ThemedText from "../../Components/ThemedText";
import Touchable from "../../Components/Touchable";
import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../../Config/theme";

/** `options` is [{ icon, label, description, progress, onPress }]. */
const OptionGroup = ({ title, options }) => {
    const styles = useStyles();
    return (
        <Column>
            <SectionHeading>{title}</SectionHeading>
            <View style={styles.group}>
                {options.map(
                    (
                        { icon, label, description, progress, onPress },
                        index,
                    ) => (
                        <Column
                            key={label}
                            style={[styles.option, index > 0 && styles.divided]}
                        >
                            <Touchable
                                label={label}
                                accessibilityHint={description}
                                style={styles.target}
                                onPress={() => onPress()}
                            >
                                <Row gap="gutter">
                                    <IconTile icon={icon} />
                                    <Column isFlexible>
                                        <ThemedText variant="title">
                                            {label}
                                        </ThemedText>
                                        <ThemedText
                                            variant="caption"
                                            color="muted"
                                        >
                                            {description}
                                        </ThemedText>
                                    </Column>
                                    <Icon
                                        name="chevron-right"
                                        color="placeholder"
                                    />
                                </Row>
                            </Touchable>
                            {progress !== undefined && (
                                <ProgressBar
                                    label={description}
                                    fraction={progress}
                                />
                            )}
                        </Column>
                    ),
                )}
            </View>
        </Column>
    );
};

export default OptionGroup;

const useStyles = createStylesHook(colors => ({
    group: {
        borderRadius: RADIUS.row,
        backgroundColor: colors.card,
        ...ELEVATION.row,
    },
    option: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.tight },
    divided: { borderTopWidth: 1, borderTopColor: colors.inset },
    target: { paddingVertical: SPACE.gap },
}));
