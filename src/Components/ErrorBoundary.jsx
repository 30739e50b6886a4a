import { Component } from "react";
import FullScreenMessage from "./FullScreenMessage";

/** Replaces a tree that throws with a way back. `onReset` runs before retrying. */
class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    handleReset = () => {
        this.props.onReset();
        this.setState({ hasError: false });
    };

    render() {
        return this.state.hasError ? (
            <FullScreenMessage
                icon="alert-triangle"
                title="Something went wrong"
                message="Everything you saved is still in your address book."
                actions={[
                    { label: "Back to contacts", onPress: this.handleReset },
                ]}
            />
        ) : (
            this.props.children
        );
    }
}

export default ErrorBoundary;
