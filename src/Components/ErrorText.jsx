import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import ThemedText from "./ThemedText";

const ErrorText = ({ message, isCentered }) => {
    // The alert role alone makes no announcement on phones.
    useEffect(() => {
        if (message) {
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

    return message ? (
        <ThemedText
            role="alert"
            variant="small"
            color="danger"
            isCentered={isCentered}
        >
            {message}
        </ThemedText>
    ) : null;
};

export default ErrorText;
