import { Component, type ReactNode } from 'react';
import { useDevice } from '@/context/DeviceContext';
import { ConeArt } from './Artwork';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollScreen } from './ScrollScreen';

interface Props {
  children: ReactNode;
  onError(error: unknown): void;
}

class Boundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.failed) return this.props.children;

    return (
      <ScrollScreen title="Triplicate">
        <EmptyState
          art={ConeArt}
          title="This screen couldn’t load"
          message="Your saved work is still on this device."
        >
          <Button label="Try again" onPress={() => this.setState({ failed: false })} />
        </EmptyState>
      </ScrollScreen>
    );
  }
}

export function ErrorBoundary({ children }: { children: ReactNode }) {
  return <Boundary onError={useDevice().reportError}>{children}</Boundary>;
}
