import { Component, type ReactNode } from 'react';
import { Screen } from './Screen.tsx';
import { ErrorState } from './StateViews.tsx';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ErrorState
          title="Something went wrong"
          message="The app hit a problem. If you were in a conversation, you can pick it up again from Practice."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
