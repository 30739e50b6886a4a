import { createContext } from "react";
import { StyleSheet, View } from "react-native";
import { createStylesHook } from "../Config/theme";
import Logo from "./Logo";

/** True while the app's content must be hidden from the app switcher. */
export const IsCoveredContext = createContext(false);

/** Fills its parent with the launch screen's look. */
const BrandCover = () => {
    const styles = useStyles();
    return (
        <View
            testID="brand-cover"
            style={[StyleSheet.absoluteFill, styles.cover]}
        >
            <Logo />
        </View>
    );
};

export default BrandCover;

const useStyles = createStylesHook(colors => ({
    cover: { justifyContent: "center", backgroundColor: colors.brand },
}));
