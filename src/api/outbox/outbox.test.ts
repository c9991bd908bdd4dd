import { ApiError, buildResponseError } from '@/api/http/api-error';
import { createMemoryStore } from '@/api/testing/memory-store';
import { buildChange, OutboxHarness } from '@/api/testing/outbox-harness';

import type { OutboxChange } from './item';

const NETWORK_ERROR = new ApiError('network', 'offline');
const SERVER_ERROR = new ApiError('server', 'HTTP 500');
const REFUSAL = new ApiError('refused', 'HTTP 403', { code: 'forbidden' });

const createLead = buildChange('create lead:1');
const createQuote = buildChange('create quote:1');
const createAssignedQuote = buildChange('create quote:2', { dependencyKeys: ['lead:1'] });
const createTicket = buildChange('create ticket:1');
const createVideo = buildChange('create video:1', {
  parentKey: 'ticket:1',
  priority: 'background',
});

async function startWith(...changes: OutboxChange[]) {
  const store = createMemoryStore();
  const harness = await OutboxHarness.start(store);

  await harness.outbox.enqueue(...changes);

  return Object.assign(harness, { store });
}

describe('storage', () => {
  test('a lead, a quote and its assignment survive a restart and arrive in order', async () => {
    const assignQuote = buildChange('update quote:1', { dependencyKeys: ['lead:1'] });
    const { store } = await startWith(createLead, createQuote, assignQuote);

    const restarted = await OutboxHarness.start(store);

    expect(await restarted.acceptAll()).toEqual([
      'create lead:1',
      'create quote:1',
      'update quote:1',
    ]);
    expect(await store.readAll()).toEqual([]);
  });

  test('enqueue rejects and queues nothing when the store is full', async () => {
    const harness = await startWith();
    jest.spyOn(harness.store, 'write').mockRejectedValue(new Error('disk full'));

    await expect(harness.outbox.enqueue(createQuote)).rejects.toThrow('disk full');

    expect(harness.getQueued()).toEqual([]);
  });

  test('an item whose removal from the store failed is replayed after a delay', async () => {
    const harness = await startWith(createQuote);
    jest.spyOn(harness.store, 'remove').mockRejectedValueOnce(new Error('I/O error'));
    await harness.answer();
    expect(harness.getInFlight()).toEqual([]);

    await harness.clock.advance(1_000);

    expect(harness.getInFlight()).toEqual(['create quote:1']);
  });

  test('an item in an unknown format is neither removed nor overwritten', async () => {
    const values = new Map([['1', '{"version":2}']]);
    const harness = await OutboxHarness.start(createMemoryStore(values));

    await harness.outbox.enqueue(createQuote);
    await harness.acceptAll();

    expect([...values]).toEqual([['1', '{"version":2}']]);
  });

  test('a stopped outbox sends nothing more and keeps its items', async () => {
    const harness = await startWith(createLead, createQuote);

    await harness.outbox.stop();

    expect(await harness.acceptAll()).toEqual(['create lead:1']);
    expect(await harness.store.readAll()).toHaveLength(2);
  });
});

describe('transient errors', () => {
  test.each([401, 408, 429])('%i pauses the queue and fails nothing', async (status) => {
    const harness = await startWith(createLead, createQuote);
    await harness.answer(buildResponseError(status, '', null));
    expect(harness.getInFlight()).toEqual([]);

    await harness.clock.advance(1_000);

    expect(await harness.acceptAll()).toEqual(['create lead:1', 'create quote:1']);
  });

  test('network errors are retried without limit, at most a minute apart', async () => {
    const harness = await startWith(createQuote);

    for (let attemptIndex = 0; attemptIndex < 50; attemptIndex++) {
      await harness.answer(NETWORK_ERROR);
      await harness.clock.advance(60_000);
    }

    expect(harness.getInFlight()).toEqual(['create quote:1']);
  });

  test('the delay doubles after a second failure', async () => {
    const harness = await startWith(createQuote);
    await harness.answer(NETWORK_ERROR);
    await harness.clock.advance(1_000);
    await harness.answer(NETWORK_ERROR);

    await harness.clock.advance(1_999);

    expect(harness.getInFlight()).toEqual([]);
  });

  test('Retry-After extends the delay', async () => {
    const harness = await startWith(createQuote);
    await harness.answer(buildResponseError(429, '', '120'));

    await harness.clock.advance(119_000);

    expect(harness.getInFlight()).toEqual([]);
  });

  test('sendNow skips the delay', async () => {
    const harness = await startWith(createQuote);
    await harness.answer(NETWORK_ERROR);

    harness.outbox.sendNow();

    expect(harness.getInFlight()).toEqual(['create quote:1']);
  });

  test('a 5xx holds back only the items that depend on it', async () => {
    const harness = await startWith(createLead, createAssignedQuote, createQuote);

    await harness.answer(SERVER_ERROR);

    expect(await harness.acceptAll()).toEqual(['create quote:1']);
  });
});

describe('refusals', () => {
  test('a refused item keeps its content and its reason across a restart', async () => {
    const harness = await startWith(createQuote);
    await harness.answer(REFUSAL);

    const restarted = await OutboxHarness.start(harness.store);

    expect(restarted.outbox.items.get()).toMatchObject([
      { payload: 'content', failure: { code: 'forbidden' } },
    ]);
    expect(restarted.getInFlight()).toEqual([]);
  });

  test('an exception in a sender fails the item visibly', async () => {
    const harness = await startWith(createQuote);

    await harness.answer(new TypeError('file is missing'));

    expect(harness.outbox.items.get()).toMatchObject([{ failure: { code: null } }]);
  });

  test('a retry sends the refused item and then those that waited for it', async () => {
    const harness = await startWith(createLead, createAssignedQuote);
    await harness.answer(REFUSAL);

    await harness.outbox.retry('lead:1');

    expect(await harness.acceptAll()).toEqual(['create lead:1', 'create quote:2']);
  });

  test('an edit replaces a refused create', async () => {
    const harness = await startWith(createQuote);
    await harness.answer(REFUSAL);

    await harness.outbox.enqueue(buildChange('update quote:1', { payload: 'corrected' }));

    expect(harness.openRequests).toMatchObject([
      { item: { action: 'create', payload: 'corrected' } },
    ]);
  });

  test('an edit made while the create is in flight survives its refusal', async () => {
    const harness = await startWith(createQuote);
    await harness.outbox.enqueue(buildChange('update quote:1', { payload: 'corrected' }));

    await harness.answer(REFUSAL);

    expect(harness.openRequests).toMatchObject([
      { item: { action: 'create', payload: 'corrected' } },
    ]);
  });

  test('a refused create does not block the delete that follows it', async () => {
    const harness = await startWith(createQuote, buildChange('delete quote:1'));

    await harness.answer(REFUSAL);

    expect(await harness.acceptAll()).toEqual(['delete quote:1']);
  });

  test('discarding a lead keeps the quote that refers to it', async () => {
    const harness = await startWith(createLead, createAssignedQuote);
    await harness.answer(REFUSAL);

    await harness.outbox.discard('lead:1');

    expect(harness.getQueued()).toEqual(['create quote:2']);
  });

  test('discarding a ticket discards its attachments', async () => {
    const harness = await startWith(createTicket, createVideo);
    await harness.answer(REFUSAL);

    await harness.outbox.discard('ticket:1');

    expect(harness.getQueued()).toEqual([]);
  });
});

describe('order', () => {
  test('an upload in flight does not hold back text', async () => {
    const harness = await startWith(createTicket, createVideo, buildChange('create message:1'));

    await harness.answer();

    expect(harness.getInFlight()).toEqual(['create message:1', 'create video:1']);
  });

  test('a quote waits for a lead that was created after it', async () => {
    const harness = await startWith(
      createQuote,
      createLead,
      buildChange('update quote:1', { dependencyKeys: ['lead:1'] }),
    );

    expect(await harness.acceptAll()).toEqual([
      'create lead:1',
      'create quote:1',
      'update quote:1',
    ]);
  });

  test('repeated edits queue one update', async () => {
    const edits = ['first', 'second'].map((payload) => buildChange('update quote:1', { payload }));

    const harness = await startWith(...edits);

    expect(harness.outbox.items.get()).toMatchObject([{ action: 'update', payload: 'second' }]);
  });
});
