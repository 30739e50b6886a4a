import EmptyState from "./EmptyState";
import ScreenFrame from "./ScreenFrame";

const FullScreenMessage = emptyStateProps => (
    <ScreenFrame title="Kithfolio">
        <EmptyState {...emptyStateProps} />
    </ScreenFrame>
);

export default FullScreenMessage;
