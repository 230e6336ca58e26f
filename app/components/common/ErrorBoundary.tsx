import { Component, type ReactNode } from 'react';
import { reportError } from '../../services/crashes';
import { Button } from './Button';
import { Message } from './Message';

interface ErrorBoundaryProps {
  onLeave: () => void;
  children: ReactNode;
}

/** One around each screen, so that a fault in one map never locks the user out of the others. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Message icon="error-outline" title="Something went wrong" text="Your maps are safe on this device.">
        <Button label="Go to my maps" look="filled" onPress={this.props.onLeave} />
      </Message>
    );
  }
}
