import IconTile from "../../Components/IconTile";
import LabeledValue from "../../Components/LabeledValue";
import Row from "../../Components/Row";
import Touchable from "../../Components/Touchable";
import { useOpenLink } from "../../Hooks/useOpenLink";
import { FIELD_TYPES } from "../../Rules/fields/fieldTypes";
import { buildWebUrl } from "../../Rules/links/urls";

const LinkValue = ({ label, value }) => {
    const openLink = useOpenLink();
    return (
        <Touchable
            role="link"
            label={`${label}, ${value}`}
            onPress={() => openLink(buildWebUrl(value))}
        >
            <Row>
                <LabeledValue
                    label={label}
                    value={value}
                    color="link"
                    selectable={false}
                    isFlexible
                />
                <IconTile icon="external-link" />
            </Row>
        </Touchable>
    );
};

/** The custom `values` of a contact or detail, in the order of `definitions`. */
const FieldValues = ({ definitions, values }) =>
    definitions
        .filter(({ id }) => id in values)
        .map(({ id, name, type }) => {
            const Value = type === "link" ? LinkValue : LabeledValue;
            return (
                <Value
                    key={id}
                    label={name}
                    value={FIELD_TYPES[type].format(values[id])}
                />
            );
        });

export default FieldValues;
