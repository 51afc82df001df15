import type { ReactNode } from 'react';

import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even if stale, or else its loading, error or offline state. */
export default function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  }
  return <LoadingState />;
}
