// The two screens for when the app itself cannot go on.
import { hide as hideSplash } from 'expo-splash-screen';
import { Component, type ReactElement, type ReactNode } from 'react';

import { t } from '../src/i18n';
import { EmptyState, Screen, UiProvider } from '../src/ui';

/** Catches a screen that fails to draw. Syncing lives outside React, and carries on meanwhile. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  componentDidCatch(): void {
    hideSplash();
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const { title, text, restart } = t.sync.crash;
    const retry = {
      label: restart,
      testID: 'crash-retry',
      onPress: () => this.setState({ failed: false }),
    };
    return (
      <Screen testID="crash">
        <EmptyState icon="lightbulb-alert-outline" title={title} text={text} actions={[retry]} />
      </Screen>
    );
  }
}

export function NoServer(): ReactElement {
  return (
    <UiProvider>
      <Screen testID="no-server">
        <EmptyState icon="server-off" {...t.sync.noServer} />
      </Screen>
    </UiProvider>
  );
}
