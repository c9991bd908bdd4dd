import { useAccount } from './session/account';

/** Returns a function that refetches the stale and failed queries of all mounted screens. */
export function useRefetchStale(): () => void {
  const { queryClient } = useAccount();

  return () =>
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
}
