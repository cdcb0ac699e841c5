import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { FullScreenState } from './FullScreenState';

/** Offers to restart the interface after a render error. It reports the error nowhere. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FullScreenState
        icon="construct"
        title="Something went wrong"
        message="Everything you logged is still saved on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </FullScreenState>
    );
  }
}
