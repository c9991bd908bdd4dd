import { CachePersister } from '@/api/cache/cache-persister';
import { createQueryClient } from '@/api/cache/query-client';
import { setCachedData } from '@/api/cache/set-cached-data';
import { buildCatalogQuery } from '@/api/catalog';
import { subscribeToResume } from '@/api/connectivity';
import { type AccessTokenSource, createApiClient } from '@/api/http/client';
import { buildInstallationListQuery } from '@/api/installations/queries';
import { prefetchLeads } from '@/api/leads/queries';
import { systemClock } from '@/api/outbox/clock';
import { Outbox } from '@/api/outbox/outbox';
import { getOutboxResource } from '@/api/outbox/registry';
import { type SenderContext, sendResourceItem } from '@/api/outbox/resource';
import { buildProfileQuery, type Profile } from '@/api/profile/queries';
import { prefetchQuotes } from '@/api/quotes/queries';
import type { ApiServices } from '@/api/services';
import { createAccountStore } from '@/api/storage/key-value-store';

import type { Account } from './account';

export type OpenAccount = {
  account: Account;
  /** Stops all background work and keeps the stored data. */
  stop(): Promise<void>;
  /** Stops the account and removes what it has on the phone, except for its waiting items. */
  close(): Promise<void>;
};

/** Fetches what must be on the phone before it loses its signal. */
function prefetchOfflineData(account: Account): void {
  const { client, queryClient, initialProfile } = account;

  void queryClient.prefetchQuery(buildCatalogQuery(client));

  if (initialProfile.role !== 'staff') {
    void prefetchQuotes(account);
  }

  if (initialProfile.role === 'sales') {
    void prefetchLeads(account);
  }

  if (initialProfile.role === 'customer' && initialProfile.is_email_verified) {
    void queryClient.prefetchInfiniteQuery(buildInstallationListQuery(client));
  }
}

/**
 * Opens an account from the phone's storage and never waits for the network. Without `freshProfile`
 * it uses the cached one, and returns null if there is none.
 */
export async function openAccount(
  services: ApiServices,
  id: string,
  tokens: AccessTokenSource,
  freshProfile?: Profile,
): Promise<OpenAccount | null> {
  const client = createApiClient(services.apiUrl, tokens);
  const queryClient = createQueryClient();
  const fileStore = services.openFileStore(id);
  const context: SenderContext = { client, queryClient, services, fileStore, tokens };
  const cacheStore = createAccountStore(id, 'cache');
  const persister = new CachePersister(queryClient, cacheStore);
  const outbox = new Outbox({
    store: createAccountStore(id, 'outbox'),
    clock: systemClock,
    sendItem: async (item) => sendResourceItem(context, getOutboxResource(item.resource), item),
  });

  await Promise.all([persister.start(), outbox.load()]);

  const profileQuery = buildProfileQuery(client);

  if (freshProfile) {
    setCachedData(queryClient, profileQuery, freshProfile);
    await persister.flush();
  }

  const initialProfile = queryClient.getQueryData<Profile>(profileQuery.queryKey);

  if (!initialProfile) {
    return null;
  }

  const account: Account = { ...context, id, outbox, initialProfile };
  const unsubscribeFromResume = subscribeToResume(() => outbox.sendNow());

  prefetchOfflineData(account);
  outbox.start();

  async function stopAccount(): Promise<void> {
    unsubscribeFromResume();
    await Promise.all([outbox.stop(), persister.stop()]);
    queryClient.clear();
  }

  async function closeAccount(): Promise<void> {
    await stopAccount();
    await Promise.all([cacheStore.clear(), fileStore.clearDownloads()]);
  }

  return { account, stop: stopAccount, close: closeAccount };
}
