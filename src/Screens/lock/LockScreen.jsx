import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import Button from "../../Components/Button";
import Card from "../../Components/Card";
import Column from "../../Components/Column";
import ErrorText from "../../Components/ErrorText";
import Icon from "../../Components/Icon";
import Logo from "../../Components/Logo";
import ScrollBody from "../../Components/ScrollBody";
import TextBox from "../../Components/TextBox";
import ThemedText from "../../Components/ThemedText";
import { createStylesHook, ELEVATION, RADIUS, SPACE } from "../../Config/theme";
import { useUnlockAttempt } from "../../Hooks/usePassword";
import { useSessionStore } from "../../stores/sessionStore";

const LockScreen = () => {
    const { inputProps, error, isLockedOut, submit } = useUnlockAttempt();
    const styles = useStyles();

    const handleUnlock = () => {
        // An empty field is a stray or double tap, not a guess.
        if (inputProps.value !== "") {
            submit({}, () => useSessionStore.setState({ isUnlocked: true }));
        }
    };

    return (
        <KeyboardAvoidingView behavior="padding" style={styles.screen}>
            <SafeAreaView style={styles.safeArea}>
                <ScrollBody contentStyle={styles.content}>
                    <Card style={styles.card}>
                        <Logo />
                        <Column>
                            <ThemedText
                                role="heading"
                                variant="display"
                                isCentered
                            >
                                Kithfolio
                            </ThemedText>
                            <ThemedText
                                variant="small"
                                color="muted"
                                isCentered
                            >
                                Your people, on your phone.
                            </ThemedText>
                        </Column>
                        <TextBox
                            label="Password"
                            placeholder="Password"
                            prefix={<Icon name="lock" />}
                            hasError={Boolean(error)}
                            autoFocus
                            enterKeyHint="go"
                            submitBehavior="submit"
                            style={styles.input}
                            onSubmitEditing={handleUnlock}
                            {...inputProps}
                        />
                        <ErrorText message={error} isCentered />
                        <Button
                            label="Unlock"
                            isPill
                            disabled={isLockedOut}
                            onPress={handleUnlock}
                        />
                    </Card>
                </ScrollBody>
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
};

export default LockScreen;

const useStyles = createStylesHook(colors => ({
    screen: {
        flex: 1,
        backgroundColor: colors.header,
        backgroundImage: colors.gradient,
        experimental_backgroundImage: colors.gradient,
    },
    safeArea: { flex: 1 },
    content: {
        alignItems: "center",
        justifyContent: "center",
        padding: SPACE.section,
    },
    card: {
        width: "100%",
        maxWidth: 380,
        gap: SPACE.gutter,
        padding: SPACE.section,
        ...ELEVATION.dialog,
    },
    input: { paddingLeft: SPACE.gutter, borderRadius: RADIUS.pill },
}));
