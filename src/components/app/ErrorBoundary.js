import { Component } from 'react';

/** After a render error, shows `renderFallback(retry)` in place of `children`. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRetry = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError
      ? this.props.renderFallback(this.handleRetry)
      : this.props.children;
  }
}
