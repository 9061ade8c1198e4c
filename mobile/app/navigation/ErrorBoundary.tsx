import {Component, type ReactNode} from 'react';

import {reportError} from '../services/crashReports/crashReports';
import {BrokenScreen} from './BrokenScreen';

interface Props {
  children: ReactNode;
  /** For what draws nothing: the fault is only reported. */
  silent?: boolean;
}

/** Keeps a fault inside its screen, so that the rest of the app goes on. */
export class ErrorBoundary extends Component<Props> {
  override state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  override componentDidCatch(error: unknown) {
    reportError(error);
  }

  retry = () => this.setState({hasFailed: false});

  override render() {
    return this.state.hasFailed
      ? !this.props.silent && <BrokenScreen onRetry={this.retry} />
      : this.props.children;
  }
}
