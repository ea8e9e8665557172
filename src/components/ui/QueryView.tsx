import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '@/services/offline/queryCache';
import { getErrorMessage } from '@/utils/errorMessages';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch(): Promise<unknown>;
}

/** Cached data stays visible through a failed refresh, but not once the server has refused access to it. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isRefusal(query.error) ? undefined : query.data;
}

/** The loading, offline or error state of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  if (isRefusal(query.error)) {
    return (
      <EmptyState
        icon="slash"
        tone="neutral"
        title={t('common.states.goneTitle')}
        message={getErrorMessage(query.error)}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        icon="wifi-off"
        tone="warning"
        title={t('common.states.offlineTitle')}
        message={t('common.states.offlineMessage')}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('common.states.errorTitle')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.retry'), icon: 'refresh-cw', onPress: query.refetch }}
      />
    );
  }
  return <Skeleton />;
}

export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}) {
  const data = getVisibleData(query);
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}
