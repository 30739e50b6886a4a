import { memo } from "react";
import CheckMark from "./CheckMark";
import Column from "./Column";
import Icon from "./Icon";
import SectionHeading from "./SectionHeading";
import StripedRow from "./StripedRow";
import ThemedText from "./ThemedText";

const LONG_PRESS_ACTIONS = [{ name: "longpress", label: "Select" }];

const OptionalLine = ({ text, ...textProps }) =>
    text ? (
        <ThemedText numberOfLines={1} {...textProps}>
            {text}
        </ThemedText>
    ) : null;

/** `isSelected` is undefined unless the list is selecting. */
const ContactRow = ({
    entry,
    heading,
    note,
    isSelected,
    onPress,
    onLongPress,
}) => {
    const isSelecting = isSelected !== undefined;
    const handleLongPress = onLongPress && (() => onLongPress(entry.id));
    return (
        <>
            {heading && <SectionHeading>{heading}</SectionHeading>}
            <StripedRow
                testID="contact-row"
                role={isSelecting ? "checkbox" : "button"}
                label={[entry.name, entry.company, entry.phone, note]
                    .filter(Boolean)
                    .join(", ")}
                aria-checked={isSelected}
                accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
                isSelected={isSelected}
                onPress={() => onPress(entry.id)}
                onLongPress={handleLongPress}
                onAccessibilityAction={handleLongPress}
            >
                <Column isFlexible>
                    <OptionalLine text={entry.name} variant="title" />
                    <OptionalLine
                        text={entry.company}
                        variant="caption"
                        color="muted"
                    />
                    <OptionalLine
                        text={entry.phone}
                        variant="smallStrong"
                        color="link"
                    />
                    <OptionalLine
                        text={note}
                        variant="captionStrong"
                        numberOfLines={2}
                    />
                </Column>
                {entry.isFavorite && (
                    <Icon name="star" size={16} color="link" />
                )}
                {isSelecting ? (
                    <CheckMark isChecked={isSelected} />
                ) : (
                    <Icon name="chevron-right" color="placeholder" />
                )}
            </StripedRow>
        </>
    );
};

export default memo(ContactRow);
