import { Component } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Keeps a crash inside one screen, and offers the way back. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    const { navigation, children } = this.props;
    if (!this.state.crashed) return children;

    const canGoBack = navigation?.canGoBack();
    const recover = () => {
      if (canGoBack) navigation.goBack();
      this.setState({ crashed: false });
    };

    return (
      <Screen>
        <EmptyState
          icon="bandage"
          title="This screen ran into trouble"
          message="Your account and all that you have saved are safe."
          action={{ label: canGoBack ? 'Go back' : 'Try again', onPress: recover }}
        />
      </Screen>
    );
  }
}

/** A navigator's `screenLayout`. */
export const withCrashBoundary = ({ navigation, children }) => (
  <CrashBoundary navigation={navigation}>{children}</CrashBoundary>
);
