import type { SyncState } from '@/api/outbox/item';
import type { WithSync } from '@/api/outbox/pending-entities';
import type { Profile } from '@/api/profile/queries';

import type { Quote } from './queries';

/** Returns whether the server refused the waiting change because the quote had left draft. */
export function isRefusedAsLocked(sync: SyncState): boolean {
  return sync.status === 'failed' && sync.reason.code === 'quote_locked';
}

/** A customer changes only a draft. A refused edit still carries the status that it was made on. */
export function isQuoteLocked(
  { status, sync }: WithSync<Pick<Quote, 'status'>>,
  role: Profile['role'],
): boolean {
  return role === 'customer' && (status !== 'draft' || isRefusedAsLocked(sync));
}
