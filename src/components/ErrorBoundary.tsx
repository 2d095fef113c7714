import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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

function RecoveryScreen({ onReopen }: { onReopen: () => void }): ReactNode {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
      />
      <FooterAction primary={{ label: t('crash.action'), onPress: onReopen }} />
    </Screen>
  );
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
    return <RecoveryScreen onReopen={() => this.setState({ hasError: false })} />;
  }
}
