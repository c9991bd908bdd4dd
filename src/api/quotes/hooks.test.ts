import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, waitFor } from '@testing-library/react-native';

import { buildErrorResponse, FakeApi } from '@/api/testing/fake-api';
import { flushPromises } from '@/api/testing/manual-clock';
import { buildQuote } from '@/api/testing/records';
import { TestDevice } from '@/api/testing/test-device';

import { useDeleteQuote, useQuote, useQuotes, useSaveQuote } from './hooks';
import { type Quote, quoteKeys, summarizeQuote } from './queries';

const device = new TestDevice();
const storedQuote = buildQuote();
const { snapshot } = storedQuote;

let api: FakeApi;
let serverQuotes: Map<string, Quote>;

function createServerQuote(body: unknown) {
  const quote = buildQuote(body as Partial<Quote>);

  serverQuotes.set(quote.id, quote);
  api.setHandler(`GET /quotes/${quote.id}`, () => quote);

  return quote;
}

function listServerQuotes() {
  return { items: [...serverQuotes.values()].reverse().map(summarizeQuote), next_cursor: null };
}

function setOnline(isOnline: boolean) {
  api.isReachable = isOnline;
  act(() => onlineManager.setOnline(isOnline));
}

async function renderQuotes(leadId?: string) {
  const renderedCounts: number[] = [];
  const { result } = device.renderHook(() => {
    const list = useQuotes({ leadId });

    renderedCounts.push(list.items.length);

    return { ...list, saveQuote: useSaveQuote(), deleteQuote: useDeleteQuote() };
  });

  await waitFor(() => expect(result.current.isLoading).toBe(false));

  return { result, renderedCounts };
}

function waitForEmptyOutbox() {
  return waitFor(() => expect(device.getAccount().outbox.items.get()).toEqual([]));
}

beforeEach(async () => {
  api = new FakeApi();
  serverQuotes = new Map();
  createServerQuote(storedQuote);
  api.setHandler('POST /quotes', ({ body }) => createServerQuote(body));
  api.setHandler('GET /quotes', listServerQuotes);
  setOnline(true);
  await device.signIn();
});

afterEach(() => device.reset());

test('a quote saved offline is listed first, as pending', async () => {
  const { result } = await renderQuotes();
  setOnline(false);

  await act(() => result.current.saveQuote({ snapshot }));

  expect(result.current.items.map(({ sync }) => sync.status)).toEqual(['pending', 'synced']);
});

test('a saved quote is in the list in every render while it is sent', async () => {
  const { result, renderedCounts } = await renderQuotes();
  setOnline(false);
  await act(() => result.current.saveQuote({ snapshot }));
  renderedCounts.length = 0;

  setOnline(true);
  await waitForEmptyOutbox();

  expect(new Set(renderedCounts)).toEqual(new Set([2]));
});

test('a response lost after the commit, then three retries, leaves one row', async () => {
  api.setHandler('POST /quotes', ({ body }) => {
    const quote = createServerQuote(body);

    return api.getRequests('POST /quotes').length <= 3 ? Promise.reject(new Error('reset')) : quote;
  });
  const { result } = await renderQuotes();
  await act(() => result.current.saveQuote({ snapshot }));

  await waitFor(() => {
    device.getAccount().outbox.sendNow();
    expect(api.getRequests('POST /quotes')).toHaveLength(4);
  });
  await waitForEmptyOutbox();

  expect([serverQuotes.size, result.current.items.length]).toEqual([2, 2]);
});

test('a quote created and deleted offline never reappears', async () => {
  const { result, renderedCounts } = await renderQuotes();
  setOnline(false);
  const id = await act(() => result.current.saveQuote({ snapshot }));
  await act(() => result.current.deleteQuote(id));
  api.setHandler(`DELETE /quotes/${id}`, () => void serverQuotes.delete(id));
  renderedCounts.length = 0;

  setOnline(true);
  await waitForEmptyOutbox();

  expect(new Set(renderedCounts)).toEqual(new Set([1]));
  expect([...serverQuotes.keys()]).toEqual(['quote-1']);
});

test('a replayed create of a quote that was deleted elsewhere is dropped', async () => {
  api.setHandler('POST /quotes', () => buildErrorResponse(410, 'deleted'));
  const { result } = await renderQuotes();

  await act(() => result.current.saveQuote({ snapshot }));
  await waitForEmptyOutbox();

  expect(result.current.items).toHaveLength(1);
});

test('a refused quote shows its reason and keeps its content', async () => {
  api.setHandler('POST /quotes', () => buildErrorResponse(403, 'forbidden'));
  const list = await renderQuotes();
  const id = await act(() => list.result.current.saveQuote({ snapshot }));

  const { result } = device.renderHook(() => useQuote(id));

  await waitFor(() =>
    expect(result.current.quote).toMatchObject({
      snapshot,
      sync: { status: 'failed', reason: { code: 'forbidden' } },
    }),
  );
});

test('a quote whose deletion is refused comes back as failed', async () => {
  api.setHandler('DELETE /quotes/quote-1', () => buildErrorResponse(403, 'forbidden'));
  const { result } = await renderQuotes();

  await act(() => result.current.deleteQuote('quote-1'));

  await waitFor(() => expect(result.current.items).toMatchObject([{ sync: { status: 'failed' } }]));
});

test("a quote reassigned offline leaves its former lead's list", async () => {
  const assignedQuote = createServerQuote({ lead_id: 'lead-1' });
  const { result } = await renderQuotes('lead-1');
  setOnline(false);

  await act(() => result.current.saveQuote({ ...assignedQuote, lead_id: 'lead-2' }));

  expect(result.current.items).toEqual([]);
});

test('a sent quote opens after a restart with no network', async () => {
  const list = await renderQuotes();
  const id = await act(() => list.result.current.saveQuote({ snapshot }));
  await waitForEmptyOutbox();
  setOnline(false);
  await device.restart();

  const { result } = device.renderHook(() => useQuote(id));

  expect(result.current.quote).toMatchObject({ snapshot, sync: { status: 'synced' } });
});

test('a quote sent during the prefetch does not leave the stored list incomplete', async () => {
  const list = await renderQuotes();
  setOnline(false);
  await act(() => list.result.current.saveQuote({ snapshot }));
  await cleanupAsync();
  await device.store.signOut();
  setOnline(true);
  api.setHandler('GET /quotes', () => flushPromises().then(listServerQuotes));

  await device.signIn();

  await waitFor(() =>
    expect(device.getAccount().queryClient.getQueryData(quoteKeys.list())).toMatchObject({
      pages: [{ items: { length: 2 } }],
    }),
  );
});

test('offline, a quote that is not on the phone gives an error and not a skeleton', async () => {
  setOnline(false);

  const { result } = device.renderHook(() => useQuote('quote-1'));

  await waitFor(() =>
    expect(result.current).toMatchObject({ isLoading: false, error: { kind: 'network' } }),
  );
});

test('a cached quote that the server no longer has is not shown', async () => {
  const { result } = device.renderHook(() => useQuote('quote-1'));
  await waitFor(() => expect(result.current.quote).not.toBeNull());
  api.setHandler('GET /quotes/quote-1', () => buildErrorResponse(410, 'deleted'));

  await act(() => result.current.refresh());

  await waitFor(() =>
    expect(result.current).toMatchObject({ quote: null, error: { code: 'deleted' } }),
  );
});

test('the next page is requested with the cursor of the last one', async () => {
  api.setHandler('GET /quotes', ({ query }) => ({
    items: [summarizeQuote(buildQuote({ id: query.get('cursor') ?? 'first' }))],
    next_cursor: query.has('cursor') ? null : 'second',
  }));
  const { result } = await renderQuotes();
  act(() => result.current.refresh());
  await waitFor(() => expect(result.current.hasNextPage).toBe(true));

  act(() => result.current.fetchNextPage());

  await waitFor(() =>
    expect(result.current.items.map(({ id }) => id)).toEqual(['first', 'second']),
  );
});

test('a quote that was never opened on this phone opens after an offline restart', async () => {
  await waitFor(() => expect(api.getRequests(`GET /quotes/${storedQuote.id}`)).toHaveLength(1));
  await flushPromises();
  setOnline(false);

  await device.restart();

  const { result } = device.renderHook(() => useQuote(storedQuote.id));
  expect(result.current.quote?.snapshot).toEqual(snapshot);
});

test('an unchanged quote is not downloaded again at the next start', async () => {
  await waitFor(() => expect(api.getRequests(`GET /quotes/${storedQuote.id}`)).toHaveLength(1));
  await flushPromises();

  await device.restart();
  await flushPromises();

  expect(api.getRequests(`GET /quotes/${storedQuote.id}`)).toHaveLength(1);
});
