import { useStore } from "zustand";
import { discardUndo, undoLastChange } from "../Api/changes";
import { useAction } from "./useAction";
import { useServices } from "./useServices";

/** `message` describes the undoable change, and is undefined without one. */
export const useUndo = () => {
    const services = useServices();
    const message = useStore(
        services.changeStore,
        state => state.undo?.message,
    );
    const { run, isPending } = useAction(undoLastChange);
    return {
        message,
        isPending,
        undo: run,
        dismiss: () => discardUndo(services),
    };
};
