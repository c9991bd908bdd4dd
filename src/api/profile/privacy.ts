import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '@/api/http/client';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';
import { useSessionStore } from '@/api/session/session-provider';
import { getWarsawDate } from '@/core/calendar';

/** Needs no account. Fails with `not_found` until staff have written the notice. */
export function usePrivacyNotice(): UseQueryResult<components['schemas']['PrivacyNotice']> {
  const { anonymousClient } = useSessionStore();

  return useQuery({
    queryKey: ['privacy-notice'],
    queryFn: () => readData(anonymousClient.GET('/privacy-notice')),
  });
}

/** Returns a function that downloads the user's data and opens the share sheet with it. */
export function useExportData(): () => Promise<void> {
  const { client, fileStore, services } = useAccount();

  return async () => {
    const text = JSON.stringify(await readData(client.GET('/me/export')), null, 2);
    const name = `promyk-${getWarsawDate(new Date())}.json`;

    await services.shareSheet.shareFile(await fileStore.writeFile(name, 'application/json', text));
  };
}

export function useDeleteAccount(): () => Promise<void> {
  const { id, client } = useAccount();
  const store = useSessionStore();

  return async () => {
    await client.DELETE('/me');
    await store.eraseAccount(id);
  };
}
