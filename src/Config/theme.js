import { createContext, useContext } from "react";
import { StyleSheet, useColorScheme } from "react-native";

const LIGHT_COLORS = {
    header: "#1976D2",
    brand: "#1976D2",
    onBrand: "#FFFFFF",
    link: "#1565C0",
    stripe: "#2196F3",
    tint: "#E9F4FE",
    danger: "#C62828",
    dangerFill: "#C62828",
    dangerTint: "#FDECEC",
    success: "#2E7D32",
    text: "#212121",
    muted: "#616161",
    placeholder: "#757575",
    page: "#FAFAFA",
    card: "#FFFFFF",
    inset: "#F5F5F5",
    divider: "#EEEEEE",
    outline: "#E0E0E0",
    snackbar: "#263238",
    snackbarAction: "#90CAF9",
    scrim: "rgba(0, 0, 0, 0.5)",
    gradient: "linear-gradient(160deg, #1976D2, #0D47A1)",
};

const DARK_COLORS = {
    ...LIGHT_COLORS,
    header: "#123A61",
    link: "#90CAF9",
    stripe: "#42A5F5",
    tint: "#1F3447",
    danger: "#EF9A9A",
    dangerTint: "#3E2628",
    success: "#81C784",
    text: "#ECEFF1",
    muted: "#B4BCC3",
    placeholder: "#98A1A9",
    page: "#111417",
    card: "#1D2227",
    inset: "#262C32",
    divider: "#2E353C",
    outline: "#414A53",
    snackbar: "#37424B",
    scrim: "rgba(0, 0, 0, 0.7)",
    gradient: "linear-gradient(160deg, #123A61, #081B2E)",
};

export const SPACE = {
    hair: 2,
    tight: 4,
    gap: 8,
    gutter: 16,
    section: 24,
    wide: 32,
};

export const RADIUS = { input: 8, row: 12, card: 16, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const ELEVATION = {
    row: { boxShadow: "0 2px 3px rgba(0, 0, 0, 0.1)" },
    hero: { boxShadow: "0 4px 6px rgba(0, 0, 0, 0.15)" },
    dialog: { boxShadow: "0 6px 8px rgba(0, 0, 0, 0.2)" },
};

// Weight comes from the face: a bold fontWeight selects Android's system font.
const createTextStyle = (face, fontSize, lineHeight) => ({
    fontFamily: `Poppins-${face}`,
    fontSize,
    lineHeight,
});

export const TEXT_STYLES = StyleSheet.create({
    caption: createTextStyle("Regular", 12, 16),
    captionStrong: createTextStyle("SemiBold", 12, 16),
    small: createTextStyle("Regular", 14, 20),
    smallStrong: createTextStyle("Medium", 14, 20),
    body: createTextStyle("Regular", 16, 24),
    title: createTextStyle("SemiBold", 16, 24),
    heading: createTextStyle("SemiBold", 18, 24),
    display: createTextStyle("Bold", 20, 28),
    button: {
        ...createTextStyle("SemiBold", 14, 20),
        textTransform: "uppercase",
    },
});

/** App provides this once, so that the whole tree changes scheme together. */
export const ColorsContext = createContext(LIGHT_COLORS);

export const useColors = () => useContext(ColorsContext);

export const useSystemColors = () =>
    useColorScheme() === "dark" ? DARK_COLORS : LIGHT_COLORS;

/** Returns a hook that gives the stylesheet for the current color scheme. */
export const createStylesHook = buildStyles => {
    const stylesByColors = new Map(
        [LIGHT_COLORS, DARK_COLORS].map(colors => [
            colors,
            StyleSheet.create(buildStyles(colors)),
        ]),
    );
    return function useStyles() {
        return stylesByColors.get(useColors());
    };
};
