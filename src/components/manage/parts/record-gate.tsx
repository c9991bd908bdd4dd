import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PlaceholderScreen } from '@/components/shared/placeholder-screen';

type RecordGateProps<Data> = {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
};

/** Renders a form once its record has loaded, and a loading or retry screen until then. */
export function RecordGate<Data>({ query, children }: RecordGateProps<Data>): ReactElement {
  const { data, isFetching, error, refetch } = query;

  if (data !== undefined) return children(data);
  return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;
}
