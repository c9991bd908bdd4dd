import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A tab stays mounted, so only its focus can refresh stale lists. `queryKey` is a constant. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();

  useFocusEffect(
    useCallback(() => {
      const filters = { queryKey, type: 'active', stale: true } as const;

      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }, [queryClient, queryKey]),
  );
}
