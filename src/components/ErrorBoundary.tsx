import { Component, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';

export interface FallbackProps {
    /** True when an earlier error was already followed by a retry. */
    hasRetried: boolean;
    onRetry(): void;
}

interface ErrorBoundaryProps extends PropsWithChildren {
    Fallback: ComponentType<FallbackProps>;
}

interface ErrorBoundaryState {
    hasError: boolean;
    hasRetried: boolean;
}

/** Shows `Fallback` after a render error in `children`. A retry mounts `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
    override state: ErrorBoundaryState = { hasError: false, hasRetried: false };

    static getDerivedStateFromError(): Partial<ErrorBoundaryState> {
        return { hasError: true };
    }

    override render(): ReactNode {
        const { Fallback, children } = this.props;
        if (!this.state.hasError) {
            return children;
        }
        return (
            <Fallback
                hasRetried={this.state.hasRetried}
                onRetry={() => this.setState({ hasError: false, hasRetried: true })}
            />
        );
    }
}
