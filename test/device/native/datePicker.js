import { NativeModules } from "react-native";

/** `dialog` is Android's open dialog: { mode, options, pick(date), cancel() }. */
export const nativeDatePicker = { dialog: null };

const createDialogModule = mode => ({
    open: options =>
        new Promise(resolve => {
            const closeDialog = result => {
                nativeDatePicker.dialog = null;
                resolve(result);
            };
            nativeDatePicker.dialog = {
                mode,
                options,
                pick: date =>
                    closeDialog({
                        action: `${mode}SetAction`,
                        timestamp: date.getTime(),
                    }),
                cancel: () => closeDialog({ action: "dismissedAction" }),
            };
        }),
    dismiss: async () =>
        nativeDatePicker.dialog?.mode === mode &&
        nativeDatePicker.dialog.cancel(),
});

Object.assign(NativeModules, {
    RNCDatePicker: createDialogModule("date"),
    RNCTimePicker: createDialogModule("time"),
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
});
