import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RenderErrorScreen } from '../screens/RenderErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits below the Redux provider, so that a render error loses no cart and interrupts no request. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{ onError(error: unknown): void }>,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <RenderErrorScreen onContinue={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
