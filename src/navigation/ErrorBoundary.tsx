import {Component, type PropsWithChildren, type ReactNode} from 'react';

import {RecoveryScreen} from './RecoveryScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** In a release build, an uncaught render error would terminate the app. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (this.state.hasError) {
      return <RecoveryScreen onRestart={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
