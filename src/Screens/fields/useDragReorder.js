import { useRef, useState } from "react";
import { Animated } from "react-native";

/** Drag to reorder `rowCount` rows of equal height. Calls `onMove(from, to)`. */
export const useDragReorder = (rowCount, onMove) => {
    // { from, to } row indexes while a drag is under way.
    const [drag, setDrag] = useState(null);
    const [dragOffset] = useState(() => new Animated.Value(0));
    const startPageY = useRef(0);
    const rowHeight = useRef(1);

    const trackPointer = (from, { nativeEvent }) => {
        const distance = nativeEvent.pageY - startPageY.current;
        dragOffset.setValue(distance);
        const index = from + Math.round(distance / rowHeight.current);
        return Math.max(0, Math.min(rowCount - 1, index));
    };

    const getHandleProps = from => ({
        onStartShouldSetResponder: () => true,
        onResponderTerminationRequest: () => false,
        onResponderGrant: event => {
            startPageY.current = event.nativeEvent.pageY;
            setDrag({ from, to: trackPointer(from, event) });
            // Stops Android's native scroll view from taking the gesture.
            return true;
        },
        onResponderMove: event => {
            const to = trackPointer(from, event);
            setDrag(current => (current?.to === to ? current : { from, to }));
        },
        onResponderRelease: event => {
            setDrag(null);
            onMove(from, trackPointer(from, event));
        },
        onResponderTerminate: () => setDrag(null),
    });

    const getTranslation = index => {
        if (index === drag?.from) {
            return dragOffset;
        }
        if (drag && index > drag.from && index <= drag.to) {
            return -rowHeight.current;
        }
        return drag && index < drag.from && index >= drag.to
            ? rowHeight.current
            : 0;
    };

    const getRowProps = index => ({
        style: {
            zIndex: index === drag?.from ? 1 : 0,
            transform: [{ translateY: getTranslation(index) }],
        },
        onLayout: ({ nativeEvent }) => {
            rowHeight.current = nativeEvent.layout.height;
        },
    });

    return { isDragging: drag !== null, getHandleProps, getRowProps };
};
