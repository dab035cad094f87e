import { Component } from 'react';
import FailureState from './FailureState';

/** Replaces a subtree that threw while rendering with the error state. */
class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? (
      <FailureState
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
