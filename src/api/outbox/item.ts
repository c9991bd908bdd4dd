import { z } from 'zod';

import type { StoreEntry } from '@/api/storage/key-value-store';
import { parseJson } from '@/api/storage/parse-json';

/** Raise it with a migration in `parseItem`: items written by older releases must still be sent. */
const FORMAT_VERSION = 1;

const itemSchema = z.object({
  /** The position in the replay order, and the storage key. */
  sequence: z.number().int(),
  resource: z.string(),
  entityId: z.string(),
  action: z.enum(['create', 'update', 'delete']),
  /** The entity's whole content; null for a delete. */
  payload: z.unknown(),
  /** Keys of the entities that the server must have first. */
  dependencyKeys: z.array(z.string()),
  /** The key of the entity without which this one is meaningless; it is a dependency too. */
  parentKey: z.string().nullable(),
  /** Background items are sent beside normal ones and never hold them back. */
  priority: z.enum(['normal', 'background']),
  enqueuedAt: z.iso.datetime(),
  /** Set once the item is refused. `code` is the server's error code, if it gave one. */
  failure: z.object({ code: z.string().nullable() }).nullable(),
});

const storedItemSchema = z.object({ version: z.literal(FORMAT_VERSION), item: itemSchema });

export type OutboxItem = z.infer<typeof itemSchema>;
export type OutboxChange = Omit<OutboxItem, 'sequence' | 'enqueuedAt' | 'failure'>;
export type OutboxFailure = NonNullable<OutboxItem['failure']>;
export type OutboxPriority = OutboxItem['priority'];

export type SyncState =
  { status: 'synced' } | { status: 'pending' } | { status: 'failed'; reason: OutboxFailure };

export const SYNCED: SyncState = { status: 'synced' };

export function getEntityKey(entity: { resource: string; entityId: string }): string {
  return `${entity.resource}:${entity.entityId}`;
}

/** Returns the state of an entity whose waiting items are `items`. */
export function getSyncState(items: readonly OutboxItem[]): SyncState {
  const reason = items.find((item) => item.failure !== null)?.failure;

  if (reason) {
    return { status: 'failed', reason };
  }

  return items.length > 0 ? { status: 'pending' } : SYNCED;
}

export function serializeItem(item: OutboxItem): StoreEntry {
  return [String(item.sequence), JSON.stringify({ version: FORMAT_VERSION, item })];
}

/** Returns null for text that this release cannot read. */
export function parseItem(text: string): OutboxItem | null {
  return parseJson(text, storedItemSchema)?.item ?? null;
}
