import { useEffect, useEffectEvent } from "react";
import EmptyState from "../../Components/EmptyState";
import ProgressState from "../../Components/ProgressState";

/** Opens the file picker on mount, and again on request. `pickAction` is from useAction. */
const FilePrompt = ({ title, message, pickAction, onPicked }) => {
    const { errorMessage, isPending, progress } = pickAction;
    const handlePick = () => pickAction.run(null, onPicked);
    const pickOnMount = useEffectEvent(handlePick);
    useEffect(() => {
        pickOnMount();
    }, []);

    if (isPending && progress > 0) {
        return (
            <ProgressState
                icon="file-text"
                title="Reading the file…"
                fraction={progress}
            />
        );
    }
    return (
        <EmptyState
            icon={errorMessage ? "alert-triangle" : "file-text"}
            iconColor={errorMessage ? "danger" : "link"}
            title={errorMessage ? "This file cannot be used" : title}
            message={errorMessage ?? message}
            actions={[
                {
                    label: "Choose file",
                    icon: "folder",
                    isBusy: isPending,
                    onPress: handlePick,
                },
            ]}
        />
    );
};

export default FilePrompt;
