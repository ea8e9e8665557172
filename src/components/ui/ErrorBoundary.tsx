import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '@/services/crashReporting';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="alert-triangle"
        tone="danger"
        title={t('common.states.crashTitle')}
        message={t('common.states.crashMessage')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    reportError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
