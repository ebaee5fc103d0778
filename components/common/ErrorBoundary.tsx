import {Component, type ReactNode} from 'react';

interface ErrorBoundaryProps {
  /** `resetError` mounts `children` again. */
  renderFallback(resetError: () => void): ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Without it, an error during a render ends the process in a release build. */
class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({hasError: false}))
      : this.props.children;
  }
}

export default ErrorBoundary;
