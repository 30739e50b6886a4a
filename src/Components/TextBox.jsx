import { useState } from "react";
import { Platform, TextInput } from "react-native";
import {
    createStylesHook,
    SPACE,
    TEXT_STYLES,
    useColors,
} from "../Config/theme";
import InputBox from "./InputBox";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const INPUT_TYPE_PROPS = {
    text: { autoCapitalize: "sentences" },
    name: { autoCapitalize: "words", autoCorrect: false },
    code: { autoCapitalize: "characters", autoCorrect: false },
    search: { ...VERBATIM, enterKeyHint: "search" },
    phone: { inputMode: "tel" },
    email: { ...VERBATIM, inputMode: "email" },
    url: { ...VERBATIM, inputMode: "url" },
    integer: { inputMode: "numeric" },
    // The numeric keypad of iOS has no minus sign.
    number: {
        ...VERBATIM,
        keyboardType:
            Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
    },
    password: { ...VERBATIM, secureTextEntry: true },
};

/** A text input in its frame. `prefix` and `suffix` are elements inside it. */
const TextBox = ({
    label,
    inputType = "text",
    isMultiline,
    hasError,
    prefix,
    suffix,
    style,
    onFocus,
    ...inputProps
}) => {
    const [isFocused, setIsFocused] = useState(false);
    const colors = useColors();
    const styles = useStyles();

    const handleFocus = () => {
        setIsFocused(true);
        onFocus?.();
    };

    return (
        <InputBox hasError={hasError} isFocused={isFocused} style={style}>
            {prefix}
            <TextInput
                aria-label={label}
                aria-invalid={hasError}
                autoComplete="off"
                multiline={isMultiline}
                // iOS keeps the caret above the keyboard only if the input grows.
                scrollEnabled={!isMultiline}
                placeholderTextColor={colors.placeholder}
                style={[styles.input, isMultiline && styles.multiline]}
                onFocus={handleFocus}
                onBlur={() => setIsFocused(false)}
                {...INPUT_TYPE_PROPS[inputType]}
                {...inputProps}
            />
            {suffix}
        </InputBox>
    );
};

export default TextBox;

const useStyles = createStylesHook(colors => ({
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingHorizontal: SPACE.gap + SPACE.tight,
        paddingVertical: SPACE.gap,
        // A lineHeight would push single-line text off center on iOS.
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
        color: colors.text,
        // The frame shows the focus.
        outlineStyle: "solid",
        outlineWidth: 0,
    },
    multiline: { minHeight: 72, textAlignVertical: "top" },
}));
