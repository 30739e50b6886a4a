import { nativeDatePicker } from "./native/datePicker";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import DateScroller from "../../src/Device/DateScroller";
import { WINDOW_METRICS } from "../support/screenEnvironment";

// Otherwise the dialog's fade would update state outside act().
jest.useFakeTimers();

const INITIAL_DATE = new Date(2027, 0, 15, 10, 0);
const PICKED_DAY = new Date(2027, 2, 1, 10, 0);
const PICKED_TIME = new Date(2027, 2, 1, 14, 30);

const renderScroller = props => {
    const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(
        <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
            <DateScroller
                title="Renewal"
                mode="date"
                initialDate={INITIAL_DATE}
                {...handlers}
                {...props}
            />
        </SafeAreaProvider>,
    );
    return handlers;
};

const defineAndroidTests = () => {
    const pickInDialog = date =>
        act(async () => nativeDatePicker.dialog.pick(date));

    test("opens as a spinner", () => {
        renderScroller();
        expect(nativeDatePicker.dialog.options.display).toBe("spinner");
    });

    test("confirms the picked day", async () => {
        const { onConfirm } = renderScroller();
        await pickInDialog(PICKED_DAY);
        expect(onConfirm.mock.calls).toEqual([[PICKED_DAY]]);
    });

    test("asks for the time on the picked day", async () => {
        const { onConfirm } = renderScroller({ mode: "datetime" });
        await pickInDialog(PICKED_DAY);
        expect(nativeDatePicker.dialog).toMatchObject({
            mode: "time",
            options: { value: PICKED_DAY.getTime() },
        });
        await pickInDialog(PICKED_TIME);
        expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
    });

    test("canceling the time cancels the day too", async () => {
        const { onConfirm, onCancel } = renderScroller({ mode: "datetime" });
        await pickInDialog(PICKED_DAY);
        await act(async () => nativeDatePicker.dialog.cancel());
        expect(onCancel).toHaveBeenCalledTimes(1);
        expect(onConfirm).not.toHaveBeenCalled();
    });

    test("unmounting closes the native dialog", () => {
        renderScroller();
        screen.unmount();
        expect(nativeDatePicker.dialog).toBeNull();
    });

    test("a date before 1900 opens at 1900", () => {
        renderScroller({ initialDate: new Date(1850, 5, 1) });
        expect(
            new Date(nativeDatePicker.dialog.options.value).getFullYear(),
        ).toBe(1900);
    });
};

const defineIosTests = () => {
    const pressButton = name =>
        fireEvent.press(screen.getByRole("button", { name }));

    test("confirms the initial date if the wheel never moves", () => {
        const { onConfirm } = renderScroller();
        pressButton("Done");
        expect(onConfirm.mock.calls).toEqual([[INITIAL_DATE]]);
    });

    test("confirms where the wheel stopped", () => {
        const { onConfirm } = renderScroller({ mode: "datetime" });
        fireEvent(screen.getByTestId("date-scroller"), "change", {
            nativeEvent: { timestamp: PICKED_TIME.getTime() },
        });
        pressButton("Done");
        expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
    });

    test("Cancel confirms nothing", () => {
        const { onConfirm, onCancel } = renderScroller();
        pressButton("Cancel");
        expect(onCancel).toHaveBeenCalledTimes(1);
        expect(onConfirm).not.toHaveBeenCalled();
    });
};

describe(
    "DateScroller",
    Platform.select({ android: defineAndroidTests, ios: defineIosTests }),
);
