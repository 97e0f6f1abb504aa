import { Component } from 'react';
import { Button } from './Button.jsx';
import { EmptyState } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

export class ErrorBoundary extends Component {
    state = { hasError: false };

    static getDerivedStateFromError() {
        return { hasError: true };
    }

    render() {
        if (!this.state.hasError) {
            return this.props.children;
        }
        return (
            <Screen>
                <EmptyState
                    icon="help-buoy-outline"
                    title="Something went wrong"
                    message="Swellback couldn’t show this screen. Your saved sessions are safe."
                >
                    <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
                </EmptyState>
            </Screen>
        );
    }
}
