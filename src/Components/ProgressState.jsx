import EmptyState from "./EmptyState";
import ProgressBar from "./ProgressBar";

const ProgressState = ({ title, fraction, ...emptyStateProps }) => (
    <EmptyState title={title} iconColor="link" {...emptyStateProps}>
        <ProgressBar label={title} fraction={fraction} />
    </EmptyState>
);

export default ProgressState;
