import { useContext, useEffect, useState } from "react";
import {
    Animated,
    KeyboardAvoidingView,
    Modal,
    ScrollView,
    View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../Config/theme";
import BrandCover, { IsCoveredContext } from "./BrandCover";
import Button from "./Button";
import ButtonPair from "./ButtonPair";
import ThemedText from "./ThemedText";

const FADE_DURATION_MS = 150;

// iOS cannot present a dialog or share sheet while a Modal is animating out,
// so the Modal has no animation and only its content fades in.
const useFadeIn = () => {
    const [opacity] = useState(() => new Animated.Value(0));
    useEffect(() => {
        Animated.timing(opacity, {
            toValue: 1,
            duration: FADE_DURATION_MS,
            useNativeDriver: false,
        }).start();
    }, [opacity]);
    return opacity;
};

/**
 * Shown while mounted. A null `cancelLabel` or a missing `onConfirm` leaves one
 * button. iOS presents one dialog at a time unless the second is its child.
 */
const Dialog = ({
    title,
    message,
    cancelLabel = "Cancel",
    confirmLabel,
    isDestructive,
    isBusy,
    onCancel,
    onConfirm,
    children,
}) => {
    const isCovered = useContext(IsCoveredContext);
    const { top, bottom } = useSafeAreaInsets();
    const opacity = useFadeIn();
    const styles = useStyles();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={["portrait", "landscape"]}
            aria-label={title}
            onRequestClose={onCancel}
        >
            <Animated.View style={[styles.scrim, { opacity }]}>
                <KeyboardAvoidingView behavior="padding" style={styles.center}>
                    <View
                        style={[
                            styles.card,
                            {
                                marginTop: top + SPACE.gutter,
                                marginBottom: bottom + SPACE.gutter,
                            },
                        ]}
                    >
                        <ScrollView
                            keyboardShouldPersistTaps="handled"
                            contentContainerStyle={styles.content}
                        >
                            <ThemedText role="heading" variant="heading">
                                {title}
                            </ThemedText>
                            {message && (
                                <ThemedText variant="small" color="muted">
                                    {message}
                                </ThemedText>
                            )}
                            {children}
                        </ScrollView>
                        <ButtonPair style={styles.buttons}>
                            {cancelLabel && (
                                <Button
                                    label={cancelLabel}
                                    variant="secondary"
                                    onPress={onCancel}
                                />
                            )}
                            {onConfirm && (
                                <Button
                                    label={confirmLabel}
                                    variant={
                                        isDestructive ? "danger" : "primary"
                                    }
                                    isBusy={isBusy}
                                    onPress={onConfirm}
                                />
                            )}
                        </ButtonPair>
                    </View>
                </KeyboardAvoidingView>
            </Animated.View>
            {isCovered && <BrandCover />}
        </Modal>
    );
};

export default Dialog;

const useStyles = createStylesHook(colors => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    center: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: SPACE.gutter,
    },
    card: {
        width: "100%",
        maxWidth: 380,
        flexShrink: 1,
        borderRadius: RADIUS.card,
        backgroundColor: colors.card,
        ...ELEVATION.dialog,
    },
    content: {
        gap: SPACE.gutter,
        paddingTop: SPACE.section,
        paddingHorizontal: SPACE.gutter,
    },
    buttons: { padding: SPACE.gutter },
}));
