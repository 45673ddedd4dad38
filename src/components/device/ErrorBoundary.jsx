import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { EmptyState } from '../ui/EmptyState';
import { FullScreenMessage } from './FullScreenMessage';

/** Passes a render error to `onError`, and offers to mount its children again from the first screen. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <FullScreenMessage>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Your saved work and any waiting uploads are safe."
          action={{
            label: 'Reopen Attesta',
            icon: RotateCw,
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </FullScreenMessage>
    );
  }
}
