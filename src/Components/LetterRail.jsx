import { memo, useRef, useState } from "react";
import { View } from "react-native";
import { createStylesHook, SPACE } from "../Config/theme";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton";
import ThemedText from "./ThemedText";

export const RAIL_WIDTH = 28;

const STEP_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** A tap or a drag on a letter calls `onSelect` with its section's row index. */
const LetterRail = ({ sections, onSelect }) => {
    const [position, setPosition] = useState(0);
    const letterHeight = useRef(1);
    const railPageY = useRef(0);
    const styles = useStyles();

    const clampPosition = value =>
        Math.max(0, Math.min(sections.length - 1, value));

    const selectPosition = nextPosition => {
        setPosition(nextPosition);
        onSelect(sections[nextPosition].index);
    };

    const handleGrant = (letterPosition, { pageY, locationY }) => {
        railPageY.current =
            pageY - locationY - letterPosition * letterHeight.current;
        selectPosition(letterPosition);
    };

    const handleMove = ({ nativeEvent }) => {
        const offset = nativeEvent.pageY - railPageY.current;
        const nextPosition = clampPosition(
            Math.floor(offset / letterHeight.current),
        );
        if (nextPosition !== position) {
            selectPosition(nextPosition);
        }
    };

    const handleStep = ({ nativeEvent }) => {
        const step = nativeEvent.actionName === "increment" ? 1 : -1;
        selectPosition(clampPosition(position + step));
    };

    const handleLetterLayout = ({ nativeEvent }) => {
        letterHeight.current = nativeEvent.layout.height;
    };

    return (
        <View
            accessible
            role="slider"
            aria-label="Jump to letter"
            aria-valuemin={0}
            aria-valuemax={sections.length - 1}
            aria-valuenow={clampPosition(position)}
            aria-valuetext={sections[clampPosition(position)].letter}
            accessibilityActions={STEP_ACTIONS}
            style={styles.rail}
            onAccessibilityAction={handleStep}
        >
            {sections.map(({ letter }, letterPosition) => (
                <View
                    key={letter}
                    style={styles.letter}
                    onLayout={handleLetterLayout}
                    onStartShouldSetResponder={() => true}
                    onResponderTerminationRequest={() => false}
                    onResponderGrant={event =>
                        handleGrant(letterPosition, event.nativeEvent)
                    }
                    onResponderMove={handleMove}
                >
                    <ThemedText
                        variant="captionStrong"
                        color="link"
                        allowFontScaling={false}
                        isCentered
                    >
                        {letter}
                    </ThemedText>
                </View>
            ))}
        </View>
    );
};

export default memo(LetterRail);

const useStyles = createStylesHook(() => ({
    rail: {
        position: "absolute",
        top: SPACE.gap,
        right: 0,
        bottom: FLOATING_BUTTON_CLEARANCE,
        width: RAIL_WIDTH,
        justifyContent: "center",
        userSelect: "none",
    },
    letter: { flex: 1, maxHeight: 28, justifyContent: "center" },
}));
