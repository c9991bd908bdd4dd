import type { Query, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { KeyValueStore } from '@/api/storage/key-value-store';
import { parseJson } from '@/api/storage/parse-json';
import { TaskQueue } from '@/api/storage/task-queue';

import { setCachedData } from './set-cached-data';

// Android's AsyncStorage reads at most 2 MB a value and holds 6 MB in all. The rest is the outbox's.
const MAX_TOTAL_BYTES = 2_000_000;
const MAX_ENTRY_BYTES = 1_000_000;
const MAX_PAGE_COUNT = 5;

const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAtMs: z.number(),
  persistence: z.enum(['evictable', 'pinned']),
});

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

type StoredQuery = z.infer<typeof storedQuerySchema>;
type EntryInfo = Pick<StoredQuery, 'updatedAtMs' | 'persistence'> & { byteCount: number };

function limitPages(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;

  if (!pagedData) {
    return data;
  }

  return {
    pages: pagedData.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: pagedData.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

function getEntryInfo({ updatedAtMs, persistence }: StoredQuery, text: string): EntryInfo {
  return { updatedAtMs, persistence, byteCount: new TextEncoder().encode(text).length };
}

/** Mirrors the queries marked `PERSISTED` or `PINNED` to a store, one entry a query. */
export class CachePersister {
  private readonly storeTasks = new TaskQueue();
  private readonly entries = new Map<string, EntryInfo>();
  private readonly changedHashes = new Set<string>();
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly queryClient: QueryClient,
    private readonly store: KeyValueStore,
  ) {}

  /** Restores the stored queries, then follows the cache. */
  async start(): Promise<void> {
    const unreadableHashes: string[] = [];

    for (const [queryHash, text] of await this.store.readAll()) {
      const storedQuery = parseJson(text, storedQuerySchema);

      if (storedQuery) {
        this.restoreQuery(storedQuery);
        this.entries.set(queryHash, getEntryInfo(storedQuery, text));
      } else {
        unreadableHashes.push(queryHash);
      }
    }

    await this.store.remove(unreadableHashes);
    this.unsubscribe = this.queryClient
      .getQueryCache()
      .subscribe((event) => this.handleEvent(event));
  }

  /** Resolves once every change so far is written. */
  async flush(): Promise<void> {
    await this.storeTasks.run(() => Promise.resolve());
  }

  async stop(): Promise<void> {
    this.unsubscribe?.();
    await this.flush();
  }

  private restoreQuery({ queryKey, data, updatedAtMs, persistence }: StoredQuery): void {
    const options = { queryKey, gcTime: Infinity, meta: { persistence } };

    setCachedData(this.queryClient, options, data, updatedAtMs);
  }

  private handleEvent(event: QueryCacheNotifyEvent): void {
    const { queryHash, meta } = event.query;
    const isDataChange =
      event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');

    if (!isDataChange || !meta?.persistence || this.changedHashes.has(queryHash)) {
      return;
    }

    this.changedHashes.add(queryHash);
    this.storeTasks
      .run(() => this.saveQuery(queryHash))
      .catch((error: unknown) => console.warn(`Could not persist query ${queryHash}`, error));
  }

  private async saveQuery(queryHash: string): Promise<void> {
    this.changedHashes.delete(queryHash);

    const query = this.queryClient.getQueryCache().get(queryHash);
    const storedQuery = query && buildStoredQuery(query);

    if (!storedQuery) {
      return this.removeEntries([queryHash]);
    }

    const text = JSON.stringify(storedQuery);
    const entry = getEntryInfo(storedQuery, text);

    if (entry.byteCount > MAX_ENTRY_BYTES) {
      await this.removeEntries([queryHash]);
      throw new Error(`Entry of ${entry.byteCount} bytes exceeds the limit of ${MAX_ENTRY_BYTES}`);
    }

    this.entries.set(queryHash, entry);
    await this.removeEntries(this.selectEvictedHashes());

    if (this.entries.has(queryHash)) {
      await this.store.write([[queryHash, text]]);
    }
  }

  /** Returns the least recently updated entries whose removal brings the total within the limit. */
  private selectEvictedHashes(): string[] {
    const entries = [...this.entries];
    const evictableEntries = entries
      .filter(([, entry]) => entry.persistence === 'evictable')
      .sort(([, first], [, second]) => first.updatedAtMs - second.updatedAtMs);

    const evictedHashes: string[] = [];
    let totalBytes = entries.reduce((sum, [, entry]) => sum + entry.byteCount, 0);

    for (const [queryHash, entry] of evictableEntries) {
      if (totalBytes > MAX_TOTAL_BYTES) {
        evictedHashes.push(queryHash);
        totalBytes -= entry.byteCount;
      }
    }

    return evictedHashes;
  }

  private async removeEntries(queryHashes: string[]): Promise<void> {
    await this.store.remove(queryHashes);
    queryHashes.forEach((queryHash) => this.entries.delete(queryHash));
  }
}

function buildStoredQuery({ queryKey, state, meta }: Query): StoredQuery | null {
  if (!meta?.persistence || state.data === undefined) {
    return null;
  }

  return {
    queryKey: [...queryKey],
    data: limitPages(state.data),
    updatedAtMs: state.dataUpdatedAt,
    persistence: meta.persistence,
  };
}
