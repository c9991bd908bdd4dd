import { useAccount } from './session/account';

/** Returns a function for pull to refresh: it sends the waiting items and refetches every query. */
export function useRefreshAll(): () => Promise<void> {
  const { outbox, queryClient } = useAccount();

  return () => {
    outbox.sendNow();

    return queryClient.invalidateQueries();
  };
}
