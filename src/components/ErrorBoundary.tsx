import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Catches a render error, and remounts its children from their initial state on request. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private readonly resetError = () => {
    this.setState({ hasError: false });
  };

  override render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          title="Something went wrong"
          message="This screen could not be shown. Your saved exhibitions and routes are safe."
          action={{ label: 'Back to Home', onPress: this.resetError }}
        />
      </Screen>
    );
  }
}
