import { getEntityKey, getSyncState, type OutboxItem, SYNCED, type SyncState } from './item';
import type { OutboxResource } from './resource';

/** Everything that waits in the outbox for one entity. */
export type PendingEntity<Payload = unknown> = {
  key: string;
  resource: string;
  id: string;
  /** `create` until the server has confirmed the entity, unless it was deleted since. */
  action: OutboxItem['action'];
  /** The latest content; null once the entity is deleted. */
  payload: Payload | null;
  enqueuedAt: string;
  sync: SyncState;
};

export type WithSync<Row> = Row & { sync: SyncState };

/** Groups `items` by entity, oldest first. */
export function groupByEntity(items: readonly OutboxItem[]): PendingEntity[] {
  const entities = new Map<string, PendingEntity>();

  for (const item of items) {
    const key = getEntityKey(item);
    const previousEntity = entities.get(key);

    entities.set(key, {
      key,
      resource: item.resource,
      id: item.entityId,
      action: previousEntity && item.action === 'update' ? previousEntity.action : item.action,
      payload: previousEntity?.action === 'delete' ? null : item.payload,
      enqueuedAt: previousEntity?.enqueuedAt ?? item.enqueuedAt,
      sync: previousEntity?.sync.status === 'failed' ? previousEntity.sync : getSyncState([item]),
    });
  }

  return [...entities.values()];
}

/** Narrows the payload type: only `resource` writes items under its name. */
export function isEntityOf<Payload>(
  resource: OutboxResource<Payload>,
  entity: PendingEntity,
): entity is PendingEntity<Payload> {
  return entity.resource === resource.name;
}

/**
 * Returns `row` as the user last saved it, or null if it is deleted or unknown. A refused delete
 * shows the row again, as failed.
 */
export function mergeRow<Row extends object, Payload>(
  row: Row | undefined,
  entity: PendingEntity<Payload> | undefined,
  buildRow: (payload: Payload, entity: PendingEntity<Payload>, row: Row | undefined) => Row,
): WithSync<Row> | null {
  if (!entity) {
    return row ? { ...row, sync: SYNCED } : null;
  }

  if (entity.payload !== null) {
    return { ...buildRow(entity.payload, entity, row), sync: entity.sync };
  }

  return row && entity.sync.status === 'failed' ? { ...row, sync: entity.sync } : null;
}

/** Merges by ID. Entities that `rows` lacks come first, newest first. */
export function mergeRows<Row extends { id: string }, Payload>(
  rows: readonly Row[],
  entities: readonly PendingEntity<Payload>[],
  buildRow: (payload: Payload, entity: PendingEntity<Payload>, row: Row | undefined) => Row,
): WithSync<Row>[] {
  const rowIds = new Set(rows.map((row) => row.id));
  const entitiesById = new Map(entities.map((entity) => [entity.id, entity]));
  const unlistedEntities = entities.filter((entity) => !rowIds.has(entity.id)).reverse();

  return [
    ...unlistedEntities.flatMap((entity) => mergeRow(undefined, entity, buildRow) ?? []),
    ...rows.flatMap((row) => mergeRow(row, entitiesById.get(row.id), buildRow) ?? []),
  ];
}
