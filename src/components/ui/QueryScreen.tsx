import type { ReactNode } from 'react';
import { getVisibleData, QueryFallback, type QueryState } from './QueryView';
import { Screen } from './Screen';

interface QueryScreenProps<Data> {
  /** The header's title until there is data. */
  title: string;
  query: QueryState<Data>;
  /** Renders a `Screen` of its own, whose title and footer may depend on the data. */
  children(data: Data): ReactNode;
}

export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  return (
    <Screen title={title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
