import { useMemo, useSyncExternalStore } from 'react';

import { useAccount } from '@/api/session/account';

import { groupByEntity, isEntityOf, type PendingEntity } from './pending-entities';
import { getOutboxResource } from './registry';
import type { OutboxResource } from './resource';

type OutboxActions = {
  /** Tries the network at once, whatever the connectivity flag and the backoff say. */
  sendNow(): void;
  retry(entityKey: string): Promise<void>;
  discard(entityKey: string): Promise<void>;
};

/** Everything that waits to be sent or was refused, oldest first. */
export function useAllPendingEntities(): PendingEntity[] {
  const { outbox } = useAccount();
  const items = useSyncExternalStore(outbox.items.subscribe, outbox.items.get);

  return useMemo(() => groupByEntity(items), [items]);
}

export function usePendingEntities<Payload>(
  resource: OutboxResource<Payload>,
): PendingEntity<Payload>[] {
  const entities = useAllPendingEntities();

  return useMemo(
    () => entities.filter((entity) => isEntityOf(resource, entity)),
    [entities, resource],
  );
}

export function useOutboxActions(): OutboxActions {
  const account = useAccount();
  const { outbox } = account;

  async function discardEntity(entityKey: string): Promise<void> {
    for (const { resource, payload } of await outbox.discard(entityKey)) {
      if (payload !== null) {
        await getOutboxResource(resource).releasePayload?.(account, payload);
      }
    }
  }

  return {
    sendNow: () => outbox.sendNow(),
    retry: (entityKey) => outbox.retry(entityKey),
    discard: discardEntity,
  };
}
