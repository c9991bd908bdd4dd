import { onlineManager, QueryClient } from '@tanstack/react-query';

import { isErrorKind } from '@/api/http/api-error';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isTransient = isErrorKind(error, 'network', 'server');

  return isTransient && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  // The default network mode pauses requests while offline, which shows an endless skeleton and
  // trusts a connectivity flag that can lag.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
