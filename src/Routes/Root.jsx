import BrandCover, { IsCoveredContext } from "../Components/BrandCover";
import ErrorBoundary from "../Components/ErrorBoundary";
import FullScreenMessage from "../Components/FullScreenMessage";
import { useAutoLock } from "../Hooks/useAutoLock";
import { useLaunch } from "../Hooks/useLaunch";
import DialogHost from "../Screens/common/DialogHost";
import { closeDialog } from "../stores/dialogStore";
import { useListStore } from "../stores/listStore";
import { useSessionStore } from "../stores/sessionStore";
import { getUserMessage } from "../Utils/errors";
import RootStack from "./RootStack";

const resetViewState = () => {
    closeDialog();
    useListStore.getState().resetList();
};

const Root = () => {
    const { isReady, error } = useLaunch();
    const isUnlocked = useSessionStore(state => state.isUnlocked);
    const isCovered = useSessionStore(state => state.isCovered);
    useAutoLock();

    if (error) {
        return (
            <FullScreenMessage
                icon="database"
                title="Your address book could not be opened"
                message={getUserMessage(
                    error,
                    "Nothing was changed. Check that the phone has free space, then start Kithfolio again. Do not uninstall it: that erases your contacts.",
                )}
            />
        );
    }
    if (!isReady) {
        return <BrandCover />;
    }
    return (
        <IsCoveredContext value={isCovered}>
            <ErrorBoundary onReset={resetViewState}>
                {/* The key unmounts every screen at once, with no transition. */}
                <RootStack key={String(isUnlocked)} isUnlocked={isUnlocked} />
                {isUnlocked && <DialogHost />}
            </ErrorBoundary>
            {isCovered && <BrandCover />}
        </IsCoveredContext>
    );
};

export default Root;
