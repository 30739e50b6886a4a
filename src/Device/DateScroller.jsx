import DateTimePicker, {
    DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { max } from "date-fns/max";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform } from "react-native";
import Dialog from "../Components/Dialog";
import { createStylesHook } from "../Config/theme";

// Android's spinner starts at 1900, and misplaces any earlier date.
const MINIMUM_DATE = new Date(1900, 0, 1);

/** Android has no "datetime" mode, so a time dialog follows the date dialog. */
const AndroidScroller = ({ mode, initialDate, onConfirm, onCancel }) => {
    const [step, setStep] = useState({ mode: "date", value: initialDate });

    const handleResult = useEffectEvent(date => {
        if (!date) {
            onCancel();
        } else if (mode === "datetime" && step.mode === "date") {
            setStep({ mode: "time", value: date });
        } else {
            onConfirm(date);
        }
    });

    useEffect(() => {
        let isOpen = true;
        const closeStep = date => {
            if (isOpen) {
                isOpen = false;
                handleResult(date);
            }
        };
        DateTimePickerAndroid.open({
            ...step,
            display: "spinner",
            minimumDate: MINIMUM_DATE,
            onValueChange: (event, date) => closeStep(date),
            onDismiss: () => closeStep(null),
            onError: () => closeStep(null),
        });
        // The dialog has its own window, which would stay above the lock screen.
        return () => {
            if (isOpen) {
                isOpen = false;
                DateTimePickerAndroid.dismiss(step.mode);
            }
        };
    }, [step]);

    return null;
};

/** iOS reports nothing until the wheel moves, so the date is held here. */
const IosScroller = ({ title, mode, initialDate, onConfirm, onCancel }) => {
    const [date, setDate] = useState(initialDate);
    const styles = useStyles();
    return (
        <Dialog
            title={title}
            confirmLabel="Done"
            onCancel={onCancel}
            onConfirm={() => onConfirm(date)}
        >
            <DateTimePicker
                testID="date-scroller"
                display="spinner"
                mode={mode}
                value={date}
                minimumDate={MINIMUM_DATE}
                style={styles.picker}
                onValueChange={(event, pickedDate) => setDate(pickedDate)}
            />
        </Dialog>
    );
};

const PlatformScroller =
    Platform.OS === "android" ? AndroidScroller : IosScroller;

const DateScroller = ({ initialDate, ...props }) => (
    <PlatformScroller
        initialDate={max([initialDate, MINIMUM_DATE])}
        {...props}
    />
);

export default DateScroller;

const useStyles = createStylesHook(() => ({ picker: { alignSelf: "center" } }));
