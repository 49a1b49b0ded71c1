import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { Button, EmptyState, Screen } from '../kit/index.js';

/** Catches a screen that fails to draw, and offers to start again from what the device holds. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="Your edits and your place in the show are safe on this device."
        >
          <Button title="Open Wingcall again" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}
