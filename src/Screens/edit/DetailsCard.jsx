import Card from "../../Components/Card";
import Column from "../../Components/Column";
import IconButton from "../../Components/IconButton";
import Row from "../../Components/Row";
import Suggestions from "../../Components/Suggestions";
import TextButton from "../../Components/TextButton";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, RADIUS, SPACE } from "../../Config/theme";
import { LABEL_COLUMN } from "../../Rules/contacts/detailKinds";
import ColumnInputs from "./ColumnInputs";
import CustomFieldInputs from "./CustomFieldInputs";

const DetailInputs = ({ kind, title, onRemove, ...inputProps }) => {
    const { owner: detail, onChange } = inputProps;
    const styles = useStyles();
    return (
        <Column
            role="group"
            aria-label={title}
            gap="tight"
            style={styles.inset}
        >
            <Row>
                <ThemedText variant="smallStrong" isFlexible>
                    {title}
                </ThemedText>
                <IconButton
                    label={`Remove ${title}`}
                    icon="trash-2"
                    color="danger"
                    onPress={onRemove}
                />
            </Row>
            <Column gap="gap">
                <ColumnInputs
                    columns={[...kind.columns, LABEL_COLUMN]}
                    {...inputProps}
                />
            </Column>
            <Suggestions
                values={kind.suggestedLabels}
                currentValue={detail.label}
                onSelect={label => onChange({ ...detail, label })}
            />
            <CustomFieldInputs target={kind.target} {...inputProps} />
        </Column>
    );
};

const DetailsCard = ({
    kind,
    details,
    formErrors,
    createEmptyDetail,
    onChange,
}) => (
    <Card title={kind.pluralName} icon={kind.icon}>
        {details.map((detail, index) => (
            <DetailInputs
                key={detail.id}
                kind={kind}
                title={`${kind.name} ${index + 1}`}
                owner={detail}
                formErrors={formErrors}
                onChange={updated =>
                    onChange(
                        details.map(other =>
                            other === detail ? updated : other,
                        ),
                    )
                }
                onRemove={() =>
                    onChange(details.filter(other => other !== detail))
                }
            />
        ))}
        <TextButton
            label={`Add ${kind.target}`}
            icon="plus"
            onPress={() => onChange([...details, createEmptyDetail(kind)])}
        />
    </Card>
);

export default DetailsCard;

const useStyles = createStylesHook(colors => ({
    inset: {
        paddingHorizontal: SPACE.gap + SPACE.tight,
        borderRadius: RADIUS.row,
        backgroundColor: colors.inset,
    },
}));
