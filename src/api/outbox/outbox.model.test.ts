import * as fc from 'fast-check';

import { ApiError } from '@/api/http/api-error';
import { createMemoryStore } from '@/api/testing/memory-store';
import { buildChange, OutboxHarness } from '@/api/testing/outbox-harness';

import { getEntityKey, type OutboxItem } from './item';

const OUTCOMES = [
  'accept',
  'lose_response',
  'network',
  'unauthenticated',
  'server',
  'refused',
] as const;

type Outcome = (typeof OUTCOMES)[number];

/** The API's contract: a replayed create changes nothing, and a deleted row stays deleted. */
class ServerModel {
  readonly rows = new Map<string, unknown>();
  readonly deletedKeys = new Set<string>();
  readonly orderViolations: string[] = [];

  apply(item: OutboxItem): void {
    const key = getEntityKey(item);
    const requiredKeys =
      item.action === 'update' ? [key, ...item.dependencyKeys] : item.dependencyKeys;
    const isKnown = (other: string) => this.rows.has(other) || this.deletedKeys.has(other);

    if (!requiredKeys.every(isKnown)) {
      this.orderViolations.push(`${item.action} ${key}`);
    }

    if (item.action === 'delete') {
      this.rows.delete(key);
      this.deletedKeys.add(key);
    } else if (item.action === 'update' || !isKnown(key)) {
      this.rows.set(key, item.payload);
    }
  }
}

/** Drives an outbox and records what the user was told is saved. */
class Simulation {
  readonly server = new ServerModel();
  readonly expectedRows = new Map<string, unknown>();
  private readonly values = new Map<string, string>();
  private revision = 0;
  harness!: OutboxHarness;

  /** Abandons the running outbox, as a killed process does. */
  async restart(isInFlightApplied = false): Promise<void> {
    if (isInFlightApplied) {
      this.harness.openRequests.forEach(({ item }) => this.server.apply(item));
    }

    this.harness = await OutboxHarness.start(createMemoryStore(this.values));
  }

  async create(resource: string, index: number): Promise<void> {
    await this.save('create', `${resource}:${this.revision}`, index);
  }

  async edit(index: number): Promise<void> {
    const key = this.selectKey(/./, index);

    if (key) {
      await this.save('update', key, index);
    }
  }

  async delete(index: number): Promise<void> {
    const key = this.selectKey(/^(quote|video)/, index);

    if (key) {
      await this.harness.outbox.enqueue(
        buildChange(`delete ${key}`, { priority: getPriority(key) }),
      );
      this.expectedRows.delete(key);
    }
  }

  async answer(outcome: Outcome, index: number): Promise<void> {
    const requestIndex = index % this.harness.openRequests.length;
    const request = this.harness.openRequests[requestIndex];

    if (!request) {
      return;
    }

    if (outcome === 'accept' || outcome === 'lose_response') {
      this.server.apply(request.item);
    }

    const kind = outcome === 'lose_response' ? 'timeout' : outcome;

    await this.harness.answer(
      kind === 'accept' ? undefined : new ApiError(kind, outcome),
      requestIndex,
    );
  }

  async retryFailed(): Promise<void> {
    for (const item of this.harness.outbox.items.get()) {
      await this.harness.outbox.retry(getEntityKey(item));
    }
  }

  /** Lets a healthy server answer until the outbox has nothing more to send. */
  async drain(): Promise<void> {
    await this.harness.clock.advance(60_000);

    while (this.harness.openRequests.length > 0) {
      await this.answer('accept', 0);
    }
  }

  private async save(action: string, key: string, index: number): Promise<void> {
    const leadKey = key.startsWith('lead') ? undefined : this.selectKey(/^lead/, index);
    const payload = this.revision++;
    const overrides = {
      payload,
      dependencyKeys: leadKey ? [leadKey] : [],
      priority: getPriority(key),
    };

    await this.harness.outbox.enqueue(buildChange(`${action} ${key}`, overrides));
    this.expectedRows.set(key, payload);
  }

  private selectKey(pattern: RegExp, index: number): string | undefined {
    const keys = [...this.expectedRows.keys()].filter((key) => pattern.test(key));

    return keys[index % keys.length];
  }
}

function getPriority(key: string) {
  return key.startsWith('video') ? ('background' as const) : ('normal' as const);
}

const index = fc.nat(9);
const step = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(fc.constant('create'), fc.constantFrom('lead', 'quote', 'video'), index),
  },
  { weight: 2, arbitrary: fc.tuple(fc.constantFrom('edit', 'delete'), index) },
  { weight: 6, arbitrary: fc.tuple(fc.constant('answer'), fc.constantFrom(...OUTCOMES), index) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('restart'), fc.boolean()) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('wait'), fc.nat(5_000)) },
);

async function checkAfterRandomSteps(check: (simulation: Simulation) => Promise<void>) {
  const property = fc.asyncProperty(
    fc.array(step, { maxLength: 60, size: 'max' }),
    async (steps) => {
      const simulation = new Simulation();
      await simulation.restart();

      for (const current of steps) {
        if (current[0] === 'create') await simulation.create(current[1], current[2]);
        if (current[0] === 'edit') await simulation.edit(current[1]);
        if (current[0] === 'delete') await simulation.delete(current[1]);
        if (current[0] === 'answer') await simulation.answer(current[1], current[2]);
        if (current[0] === 'restart') await simulation.restart(current[1]);
        if (current[0] === 'wait') await simulation.harness.clock.advance(current[1]);
      }

      await simulation.drain();
      await check(simulation);
    },
  );

  await fc.assert(property, { seed: 20270110, numRuns: 300 });
}

test('each change reaches the server, is visibly failed, or waits for a failed one', async () => {
  await checkAfterRandomSteps(async ({ harness, server, expectedRows }) => {
    const items = harness.outbox.items.get();
    const failedKeys = items.filter((item) => item.failure).map(getEntityKey);
    const explainedKeys = items
      .filter((item) =>
        [getEntityKey(item), ...item.dependencyKeys].some((key) => failedKeys.includes(key)),
      )
      .map(getEntityKey);

    const lostKeys = [
      ...expectedRows.keys(),
      ...server.rows.keys(),
      ...items.map(getEntityKey),
    ].filter(
      (key) => server.rows.get(key) !== expectedRows.get(key) && !explainedKeys.includes(key),
    );

    expect(lostKeys).toEqual([]);
  });
});

test('after failed items are retried, the server holds exactly what the user saved', async () => {
  await checkAfterRandomSteps(async (simulation) => {
    await simulation.retryFailed();
    await simulation.drain();

    expect(simulation.server.rows).toEqual(simulation.expectedRows);
    expect(simulation.harness.getQueued()).toEqual([]);
  });
});

test('no item arrives before the entities that it depends on', async () => {
  await checkAfterRandomSteps(async ({ server }) => {
    expect(server.orderViolations).toEqual([]);
  });
});
