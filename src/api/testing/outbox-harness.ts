import { getEntityKey, type OutboxChange, type OutboxItem } from '@/api/outbox/item';
import { Outbox } from '@/api/outbox/outbox';
import type { KeyValueStore } from '@/api/storage/key-value-store';

import { flushPromises, ManualClock } from './manual-clock';

/** Builds a change from a description such as `create quote:1`. */
export function buildChange(
  description: string,
  overrides: Partial<OutboxChange> = {},
): OutboxChange {
  const [action, resource = '', entityId = ''] = description.split(/[ :]/);

  return {
    action: action as OutboxChange['action'],
    resource,
    entityId,
    payload: action === 'delete' ? null : 'content',
    dependencyKeys: [],
    parentKey: null,
    priority: 'normal',
    ...overrides,
  };
}

function describeItem(item: OutboxItem): string {
  return `${item.action} ${getEntityKey(item)}`;
}

type OpenRequest = {
  item: OutboxItem;
  resolve(): void;
  reject(error: Error): void;
};

/** A running outbox whose requests stay open until the test answers them. */
export class OutboxHarness {
  readonly clock = new ManualClock();
  readonly openRequests: OpenRequest[] = [];
  readonly outbox: Outbox;

  private constructor(store: KeyValueStore) {
    this.outbox = new Outbox({
      store,
      clock: this.clock,
      sendItem: (item) =>
        new Promise((resolve, reject) => this.openRequests.push({ item, resolve, reject })),
    });
  }

  static async start(store: KeyValueStore): Promise<OutboxHarness> {
    const harness = new OutboxHarness(store);

    await harness.outbox.load();
    harness.outbox.start();

    return harness;
  }

  getInFlight(): string[] {
    return this.openRequests.map(({ item }) => describeItem(item));
  }

  getQueued(): string[] {
    return this.outbox.items.get().map(describeItem);
  }

  /** Accepts the open request at `requestIndex`, or fails it with `error`. */
  async answer(error?: Error, requestIndex = 0): Promise<void> {
    const [request] = this.openRequests.splice(requestIndex, 1);

    if (!request) {
      throw new Error(`No open request at index ${requestIndex}`);
    }

    if (error) {
      request.reject(error);
    } else {
      request.resolve();
    }

    await flushPromises();
  }

  /** Accepts requests until none is open, and returns them in order. */
  async acceptAll(): Promise<string[]> {
    const accepted: string[] = [];

    while (this.openRequests.length > 0) {
      accepted.push(...this.getInFlight().slice(0, 1));
      await this.answer();
    }

    return accepted;
  }
}
