import { createContext, use } from 'react';

import type { Outbox } from '@/api/outbox/outbox';
import type { SenderContext } from '@/api/outbox/resource';
import type { Profile } from '@/api/profile/queries';

/** The signed-in account's client, cache and outbox. Nothing in it is shared with another account. */
export type Account = SenderContext & {
  id: string;
  outbox: Outbox;
  /** The profile at the time the account was opened. `useProfile` has the current one. */
  initialProfile: Profile;
};

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);

  if (account === null) {
    throw new Error('useAccount must be called in a screen that requires a signed-in session');
  }

  return account;
}
