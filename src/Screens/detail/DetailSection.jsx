import { Platform } from "react-native";
import Card from "../../Components/Card";
import Column from "../../Components/Column";
import IconButton from "../../Components/IconButton";
import LabeledValue from "../../Components/LabeledValue";
import Row from "../../Components/Row";
import { createStylesHook, SPACE } from "../../Config/theme";
import { useOpenLink } from "../../Hooks/useOpenLink";
import FieldValues from "./FieldValues";

const DetailEntry = ({ kind, detail, definitions }) => {
    const openLink = useOpenLink();
    const styles = useStyles();
    const value = kind.formatValue(detail);
    return (
        <Column gap="gap" style={styles.entry}>
            <Row>
                <LabeledValue
                    label={detail.label || kind.name}
                    value={value}
                    isFlexible
                />
                {kind.actions.map(({ name, icon, buildUrl }) => (
                    <IconButton
                        key={name}
                        label={`${name} ${value}`}
                        icon={icon}
                        color="link"
                        background="tint"
                        onPress={() => openLink(buildUrl(value, Platform.OS))}
                    />
                ))}
            </Row>
            {Object.keys(detail.values).length > 0 && (
                <Column gap="tight" style={styles.values}>
                    <FieldValues
                        definitions={definitions}
                        values={detail.values}
                    />
                </Column>
            )}
        </Column>
    );
};

const DetailSection = ({ kind, details, definitions }) =>
    details.length > 0 && (
        <Card title={kind.pluralName} icon={kind.icon}>
            {details.map(detail => (
                <DetailEntry
                    key={detail.id}
                    kind={kind}
                    detail={detail}
                    definitions={definitions}
                />
            ))}
        </Card>
    );

export default DetailSection;

const useStyles = createStylesHook(colors => ({
    entry: {
        paddingTop: SPACE.gap,
        borderTopWidth: 1,
        borderTopColor: colors.inset,
    },
    values: {
        paddingLeft: SPACE.gap,
        borderLeftWidth: 2,
        borderLeftColor: colors.divider,
    },
}));
