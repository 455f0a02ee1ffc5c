/**
 * Catches what a screen throws, reports it, and offers a way back to Library.
 * Keep all that sees a player's data inside it: what it misses becomes a native
 * crash, whose report quotes the error's message.
 */
import { Component, type ReactNode } from 'react';

import { EmptyState } from '../components';
import { t } from '../i18n';
import { reportError } from '../lib/crashReports';

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon='alert'
        title={t('common.crashed.title')}
        hint={t('common.crashed.hint')}
        action={{
          label: t('common.crashed.action'),
          onPress: () => this.setState({ hasCrashed: false })
        }}
      />
    );
  }
}
