import { Component, type ReactNode } from 'react';

import { i18n } from '@/i18n/i18n';

import { EmptyState } from './EmptyState';
import { FooterAction } from './FooterAction';
import { Screen } from './Screen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a rendering error, shows a recovery screen whose button mounts `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          tone="warning"
          title={i18n.t('errors:crash.title')}
          message={i18n.t('errors:crash.message')}
        />
        <FooterAction
          primary={{
            label: i18n.t('errors:crash.action'),
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
