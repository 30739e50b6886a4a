import { useState } from "react";
import { Keyboard } from "react-native";
import Checkbox from "../../Components/Checkbox";
import Icon from "../../Components/Icon";
import IconButton from "../../Components/IconButton";
import InputBox from "../../Components/InputBox";
import LabeledInput from "../../Components/LabeledInput";
import Row from "../../Components/Row";
import ThemedText from "../../Components/ThemedText";
import Touchable from "../../Components/Touchable";
import { createStylesHook, SPACE } from "../../Config/theme";
import { useServices } from "../../Hooks/useServices";
import { FIELD_TYPES } from "../../Rules/fields/fieldTypes";
import {
    hasKnownYear,
    parseCalendarDay,
    replaceYear,
    toCalendarDay,
    toMinuteInstant,
    UNKNOWN_YEAR,
} from "../../Rules/values/date";

// Where the scroller opens for a day with no year. A leap year, for 29 February.
const SUBSTITUTE_YEAR = 2000;

const toScrollerDate = (type, value) => {
    if (type === "datetime") {
        return new Date(value);
    }
    return parseCalendarDay(
        hasKnownYear(value) ? value : replaceYear(value, SUBSTITUTE_YEAR),
    );
};

/** `type` is "date" or "datetime", and `value` is its stored form or "". */
const DateInput = ({
    label,
    type,
    value,
    error,
    isYearOptional,
    containerRef,
    onChange,
}) => {
    const { clock, datePicker } = useServices();
    // Null while the scroller is closed.
    const [picking, setPicking] = useState(null);
    const styles = useStyles();
    const { icon, format } = FIELD_TYPES[type];
    const isFilled = value !== "";
    const isYearUnknown = isFilled && !hasKnownYear(value);
    const text = isFilled ? format(value) : "Choose…";

    const openScroller = omitsYear => {
        Keyboard.dismiss();
        const initialDate = isFilled
            ? toScrollerDate(type, value)
            : new Date(clock.now());
        setPicking({ initialDate, omitsYear });
    };

    const handleConfirm = date => {
        setPicking(null);
        if (type === "datetime") {
            onChange(toMinuteInstant(date));
        } else {
            const day = toCalendarDay(date);
            onChange(picking.omitsYear ? replaceYear(day, UNKNOWN_YEAR) : day);
        }
    };

    return (
        <LabeledInput label={label} error={error} containerRef={containerRef}>
            <InputBox hasError={Boolean(error)}>
                <Touchable
                    label={isFilled ? `${label}, ${text}` : label}
                    style={styles.button}
                    onPress={() => openScroller(isYearUnknown)}
                >
                    <Row>
                        <Icon name={icon} color="link" />
                        <ThemedText
                            color={isFilled ? "text" : "placeholder"}
                            isFlexible
                        >
                            {text}
                        </ThemedText>
                    </Row>
                </Touchable>
                {isFilled && (
                    <IconButton
                        label={`Clear ${label}`}
                        icon="x"
                        onPress={() => onChange("")}
                    />
                )}
            </InputBox>
            {isFilled && (isYearOptional || isYearUnknown) && (
                <Checkbox
                    label="Year unknown"
                    isChecked={isYearUnknown}
                    onChange={isChecked =>
                        isChecked
                            ? onChange(replaceYear(value, UNKNOWN_YEAR))
                            : openScroller(false)
                    }
                />
            )}
            {picking && (
                <datePicker.DateScroller
                    title={label}
                    mode={type}
                    initialDate={picking.initialDate}
                    onConfirm={handleConfirm}
                    onCancel={() => setPicking(null)}
                />
            )}
        </LabeledInput>
    );
};

export default DateInput;

const useStyles = createStylesHook(() => ({
    button: { flex: 1, paddingLeft: SPACE.gap + SPACE.tight },
}));
