import { QueryClient } from '@tanstack/react-query';

import { createMemoryStore } from '@/api/testing/memory-store';

import { CachePersister } from './cache-persister';
import { PERSISTED, PINNED } from './persistence';
import { setCachedData } from './set-cached-data';

const LARGE_TEXT = 'ż'.repeat(400_000);

async function startCache(store = createMemoryStore()) {
  const queryClient = new QueryClient();
  const persister = new CachePersister(queryClient, store);

  await persister.start();

  async function restartPersister() {
    await persister.stop();

    return startCache(store);
  }

  return { queryClient, persister, store, restart: restartPersister };
}

test('restores a persisted query with its age', async () => {
  const cache = await startCache();
  setCachedData(cache.queryClient, { ...PERSISTED, queryKey: ['quote'] }, 'content', 1234);

  const { queryClient } = await cache.restart();

  expect(queryClient.getQueryState(['quote'])).toMatchObject({
    data: 'content',
    dataUpdatedAt: 1234,
  });
});

test('does not store a query that has not opted in', async () => {
  const { queryClient, persister, store } = await startCache();

  await queryClient.fetchQuery({ queryKey: ['search'], queryFn: () => 'rows', gcTime: Infinity });
  await persister.flush();

  expect(await store.readAll()).toEqual([]);
});

test('forgets a removed query', async () => {
  const cache = await startCache();
  setCachedData(cache.queryClient, { ...PERSISTED, queryKey: ['quote'] }, 'content');
  await cache.persister.flush();

  cache.queryClient.removeQueries({ queryKey: ['quote'] });

  const { queryClient } = await cache.restart();
  expect(queryClient.getQueryData(['quote'])).toBeUndefined();
});

test('evicts the oldest query past 2 MB, but never a pinned one', async () => {
  const cache = await startCache();
  setCachedData(cache.queryClient, { ...PINNED, queryKey: ['catalog'] }, LARGE_TEXT, 1);
  setCachedData(cache.queryClient, { ...PERSISTED, queryKey: ['older'] }, LARGE_TEXT, 2);
  setCachedData(cache.queryClient, { ...PERSISTED, queryKey: ['newer'] }, LARGE_TEXT, 3);

  const { queryClient } = await cache.restart();

  expect(queryClient.getQueriesData({}).map(([queryKey]) => queryKey)).toEqual([
    ['catalog'],
    ['newer'],
  ]);
});

test('does not store a value that Android could not read back', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const { queryClient, persister, store } = await startCache();

  setCachedData(queryClient, { ...PERSISTED, queryKey: ['large'] }, LARGE_TEXT.repeat(2));
  await persister.flush();

  expect(await store.readAll()).toEqual([]);
});

test('stores only the first five pages of a list', async () => {
  const cache = await startCache();
  const pages = [1, 2, 3, 4, 5, 6];
  setCachedData(
    cache.queryClient,
    { ...PERSISTED, queryKey: ['list'] },
    { pages, pageParams: pages },
  );

  const { queryClient } = await cache.restart();

  expect(queryClient.getQueryData(['list'])).toEqual({
    pages: [1, 2, 3, 4, 5],
    pageParams: [1, 2, 3, 4, 5],
  });
});

test('drops an unreadable entry', async () => {
  const { store } = await startCache(createMemoryStore(new Map([['["quote"]', '{"trunc']])));

  expect(await store.readAll()).toEqual([]);
});
