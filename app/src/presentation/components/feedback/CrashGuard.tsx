import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { reportError } from '../../store/services';
import { Empty } from './Empty';

interface State {
  hasCrashed: boolean;
}

/** The error boundary: reports what failed to render, and offers another try. */
export class CrashGuard extends Component<PropsWithChildren, State> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Empty
        icon="alert-circle-outline"
        tone="bad"
        title="Something went wrong"
        message="Your installation keeps running, and your data is safe."
        action={{
          label: 'Try again',
          onPress: () => this.setState({ hasCrashed: false }),
        }}
      />
    );
  }
}
