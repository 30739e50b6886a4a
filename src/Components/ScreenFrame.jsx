import { createContext, useContext } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createStylesHook, SPACE } from "../Config/theme";
import TitleBar from "./TitleBar";

/** An element that every screen shows below its content, such as the undo bar. */
export const BottomBarContext = createContext(null);

/** A title bar over content that stays clear of system bars and the keyboard. */
const ScreenFrame = ({ footer, children, ...titleBarProps }) => {
    const bottomBar = useContext(BottomBarContext);
    const { bottom, left, right } = useSafeAreaInsets();
    const styles = useStyles();
    return (
        <View style={styles.screen}>
            <KeyboardAvoidingView behavior="padding" style={styles.screen}>
                <TitleBar {...titleBarProps} />
                <View
                    style={[
                        styles.screen,
                        { marginLeft: left, marginRight: right },
                    ]}
                >
                    <View style={styles.screen}>{children}</View>
                    {bottomBar}
                    {footer && <View style={styles.footer}>{footer}</View>}
                </View>
            </KeyboardAvoidingView>
            <View style={[{ height: bottom }, footer && styles.footerInset]} />
        </View>
    );
};

export default ScreenFrame;

const useStyles = createStylesHook(colors => ({
    screen: { flex: 1, backgroundColor: colors.page },
    footer: {
        gap: SPACE.gap,
        paddingHorizontal: SPACE.gutter,
        paddingVertical: SPACE.gap,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
        backgroundColor: colors.card,
    },
    footerInset: { backgroundColor: colors.card },
}));
