import { ApiError } from '@/api/http/api-error';
import { ObservableValue } from '@/api/observable-value';
import type { KeyValueStore } from '@/api/storage/key-value-store';
import { TaskQueue } from '@/api/storage/task-queue';

import { type Backoff, extendBackoff } from './backoff';
import type { Clock } from './clock';
import {
  type OutboxChange,
  type OutboxItem,
  type OutboxPriority,
  parseItem,
  serializeItem,
} from './item';
import {
  addItem,
  clearFailures,
  failItem,
  getDiscardedItems,
  isBlocked,
  removeItem,
} from './queue-rules';

const PRIORITIES: OutboxPriority[] = ['normal', 'background'];

type Items = readonly OutboxItem[];

type OutboxOptions = {
  store: KeyValueStore;
  clock: Clock;
  /** Resolves once the server has accepted `item`. It must be safe to repeat. */
  sendItem(item: OutboxItem): Promise<void>;
};

/** One account's persisted queue of writes. Each priority sends one item at a time, in order. */
export class Outbox {
  /** The waiting items in replay order. It changes only after the store has changed. */
  readonly items = new ObservableValue<Items>([]);

  private readonly storeTasks = new TaskQueue();
  private readonly busyPriorities = new Set<OutboxPriority>();
  /** Keyed by a priority when all of its items wait, and by a sequence when one item does. */
  private readonly backoffs = new Map<OutboxPriority | number, Backoff>();
  private cancelTimer: (() => void) | null = null;
  private nextSequence = 1;
  private isRunning = false;

  constructor(private readonly options: OutboxOptions) {}

  /** Reads the stored items. One that this release cannot read stays in the store untouched. */
  async load(): Promise<void> {
    const entries = await this.options.store.readAll();
    const items = entries.flatMap(([, text]) => parseItem(text) ?? []);

    this.nextSequence = Math.max(0, ...entries.map(([key]) => Number(key))) + 1;
    this.items.set(items.sort((first, second) => first.sequence - second.sequence));
  }

  start(): void {
    this.isRunning = true;
    this.sendReadyItems();
  }

  /** Stops sending. An item in flight stays in the store and is replayed after the next `start`. */
  async stop(): Promise<void> {
    this.isRunning = false;
    this.cancelTimer?.();

    await this.storeTasks.run(() => Promise.resolve());
  }

  /** Resolves once `changes` are all in the store, and rejects if they could not be written. */
  async enqueue(...changes: OutboxChange[]): Promise<void> {
    const enqueuedAt = new Date(this.options.clock.getTimeMs()).toISOString();
    const newItems = changes.map((change): OutboxItem => ({
      ...change,
      sequence: this.nextSequence++,
      enqueuedAt,
      failure: null,
    }));

    await this.updateItems((items) => newItems.reduce(addItem, items));
    this.sendNow();
  }

  /** Skips every backoff delay: for a reconnection, a return to the foreground or a user's retry. */
  sendNow(): void {
    this.backoffs.forEach((backoff, key) => this.backoffs.set(key, { ...backoff, retryAtMs: 0 }));
    this.sendReadyItems();
  }

  async retry(entityKey: string): Promise<void> {
    await this.updateItems((items) => clearFailures(items, entityKey));
    this.sendNow();
  }

  /** Removes the entity's items, with those of its children, and returns them. */
  async discard(entityKey: string): Promise<Items> {
    let discardedItems: Items = [];

    await this.updateItems((items) => {
      discardedItems = getDiscardedItems(items, entityKey);

      return discardedItems.reduce(removeItem, items);
    });
    this.sendReadyItems();

    return discardedItems;
  }

  private updateItems(getNextItems: (items: Items) => Items): Promise<void> {
    return this.storeTasks.run(async () => {
      const items = this.items.get();
      const nextItems = getNextItems(items);
      const nextSequences = new Set(nextItems.map((item) => item.sequence));
      const changedItems = nextItems.filter((item) => !items.includes(item));
      const removedItems = items.filter((item) => !nextSequences.has(item.sequence));

      // Writing first means that a crash between the two calls loses nothing.
      await this.options.store.write(changedItems.map(serializeItem));
      await this.options.store.remove(removedItems.map((item) => String(item.sequence)));

      removedItems.forEach((item) => this.backoffs.delete(item.sequence));
      this.items.set(nextItems);
    });
  }

  private sendReadyItems(): void {
    if (!this.isRunning) {
      return;
    }

    const nowMs = this.options.clock.getTimeMs();

    for (const priority of PRIORITIES) {
      const item = this.findReadyItem(priority, nowMs);

      if (item) {
        void this.processItem(item);
      }
    }

    this.scheduleRetry(nowMs);
  }

  private findReadyItem(priority: OutboxPriority, nowMs: number): OutboxItem | undefined {
    const isDelayed = (key: OutboxPriority | number): boolean =>
      (this.backoffs.get(key)?.retryAtMs ?? 0) > nowMs;

    if (this.busyPriorities.has(priority) || isDelayed(priority)) {
      return undefined;
    }

    const items = this.items.get();

    return items.find(
      (item) =>
        item.priority === priority &&
        item.failure === null &&
        !isDelayed(item.sequence) &&
        !isBlocked(items, item),
    );
  }

  private scheduleRetry(nowMs: number): void {
    const delaysMs = [...this.backoffs.values()]
      .map((backoff) => backoff.retryAtMs - nowMs)
      .filter((delayMs) => delayMs > 0);

    this.cancelTimer?.();
    this.cancelTimer =
      delaysMs.length > 0
        ? this.options.clock.schedule(() => this.sendReadyItems(), Math.min(...delaysMs))
        : null;
  }

  private async processItem(item: OutboxItem): Promise<void> {
    this.busyPriorities.add(item.priority);

    try {
      await this.options.sendItem(item).then(
        () => this.settleItem(item, (items) => removeItem(items, item)),
        (error: unknown) => this.handleSendError(item, error),
      );
    } catch {
      // The store could not record the answer, so the item is still queued and will be replayed.
      this.delaySending(item.priority);
    }

    this.busyPriorities.delete(item.priority);
    this.sendReadyItems();
  }

  private async handleSendError(item: OutboxItem, error: unknown): Promise<void> {
    if (!(error instanceof ApiError) || error.kind === 'refused') {
      const code = error instanceof ApiError ? error.code : null;

      await this.settleItem(item, (items) => failItem(items, item, { code }));
    } else if (error.kind === 'server') {
      this.delaySending(item.sequence, error.retryAfterSeconds);
    } else {
      this.delaySending(item.priority, error.retryAfterSeconds);
    }
  }

  /** Records the server's final answer. An item edited in flight is a new object and stays queued. */
  private async settleItem(item: OutboxItem, getNextItems: (items: Items) => Items): Promise<void> {
    if (this.isRunning) {
      await this.updateItems(getNextItems);
      this.backoffs.delete(item.priority);
    }
  }

  private delaySending(
    key: OutboxPriority | number,
    retryAfterSeconds: number | null = null,
  ): void {
    const nowMs = this.options.clock.getTimeMs();
    const minDelayMs = (retryAfterSeconds ?? 0) * 1000;

    this.backoffs.set(key, extendBackoff(this.backoffs.get(key), nowMs, minDelayMs));
  }
}
