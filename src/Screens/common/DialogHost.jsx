import Dialog from "../../Components/Dialog";
import { closeDialog, useDialogStore } from "../../stores/dialogStore";

const DialogHost = () => {
    const request = useDialogStore(state => state.request);
    return (
        request && (
            <Dialog
                {...request.dialogProps}
                onCancel={() => closeDialog(false)}
                onConfirm={() => closeDialog(true)}
            />
        )
    );
};

export default DialogHost;
