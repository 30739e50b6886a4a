import { Animated, View } from "react-native";
import Column from "../../Components/Column";
import { FLOATING_BUTTON_CLEARANCE } from "../../Components/FloatingButton";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import Pill from "../../Components/Pill";
import ScrollBody from "../../Components/ScrollBody";
import StripedRow from "../../Components/StripedRow";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, MIN_TOUCH_SIZE } from "../../Config/theme";
import { useReorderDefinitions } from "../../Hooks/useFields";
import { FIELD_TYPES } from "../../Rules/fields/fieldTypes";
import { useDragReorder } from "./useDragReorder";

const MOVE_ACTIONS = [
    { name: "moveUp", label: "Move up" },
    { name: "moveDown", label: "Move down" },
];

const DragHandle = ({ name, onStep, ...responderProps }) => {
    const styles = useStyles();
    return (
        <View
            accessible
            role="button"
            aria-label={`Reorder ${name}`}
            accessibilityActions={MOVE_ACTIONS}
            style={styles.handle}
            onAccessibilityAction={({ nativeEvent }) =>
                onStep(nativeEvent.actionName === "moveUp" ? -1 : 1)
            }
            {...responderProps}
        >
            <Icon name="menu" />
        </View>
    );
};

const describeType = ({ type, repeatsYearly }) =>
    FIELD_TYPES[type].name + (repeatsYearly ? ", yearly" : "");

const FieldList = ({ definitions, onEdit, onDelete }) => {
    const reorderDefinitions = useReorderDefinitions();
    const styles = useStyles();

    const handleMove = (from, to) => {
        if (to !== from && definitions[to]) {
            const ids = definitions.map(definition => definition.id);
            const [movedId] = ids.splice(from, 1);
            ids.splice(to, 0, movedId);
            reorderDefinitions.run(ids);
        }
    };
    const { isDragging, getHandleProps, getRowProps } = useDragReorder(
        definitions.length,
        handleMove,
    );

    const renderControls = (definition, index) => (
        <>
            <IconButton
                label={`Delete ${definition.name}`}
                icon="trash-2"
                onPress={() => onDelete(definition)}
            />
            <DragHandle
                name={definition.name}
                onStep={step => handleMove(index, index + step)}
                {...getHandleProps(index)}
            />
        </>
    );

    return (
        <ScrollBody scrollEnabled={!isDragging} contentStyle={styles.content}>
            {definitions.map((definition, index) => (
                <Animated.View key={definition.id} {...getRowProps(index)}>
                    <StripedRow
                        testID="field-row"
                        label={`Rename ${definition.name}, ${describeType(definition)}`}
                        controls={renderControls(definition, index)}
                        onPress={() => onEdit(definition)}
                    >
                        <Column isFlexible>
                            <ThemedText variant="title" numberOfLines={1}>
                                {definition.name}
                            </ThemedText>
                            <Pill>{describeType(definition)}</Pill>
                        </Column>
                        <Icon name="edit-2" />
                    </StripedRow>
                </Animated.View>
            ))}
        </ScrollBody>
    );
};

export default FieldList;

const useStyles = createStylesHook(() => ({
    content: {
        gap: 0,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
        userSelect: "none",
    },
    handle: {
        width: MIN_TOUCH_SIZE,
        alignSelf: "stretch",
        alignItems: "center",
        justifyContent: "center",
    },
}));
