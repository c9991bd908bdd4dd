import { buildErrorResponse, FakeApi } from '@/api/testing/fake-api';

import { createApiClient, readData } from './client';

const client = createApiClient('https://api.example.com');

let api: FakeApi;

beforeEach(() => {
  api = new FakeApi();
});

afterEach(() => jest.useRealTimers());

test.each([
  [401, 'unauthenticated'],
  [403, 'refused'],
  [408, 'timeout'],
  [422, 'refused'],
  [429, 'rate_limited'],
  [503, 'server'],
])('status %i is an error of kind %s', async (status, kind) => {
  api.setHandler('GET /me', () => buildErrorResponse(status, 'conflict'));

  await expect(client.GET('/me')).rejects.toMatchObject({ kind, code: 'conflict' });
});

test("a proxy's HTML error page is an error without a code", async () => {
  api.setHandler('GET /me', () => new Response('<h1>Bad Gateway</h1>', { status: 502 }));

  await expect(client.GET('/me')).rejects.toMatchObject({ kind: 'server', code: null });
});

test('a success status with a body that is not JSON is a server error', async () => {
  api.setHandler('GET /me', () => new Response('<h1>Maintenance</h1>'));

  await expect(readData(client.GET('/me'))).rejects.toMatchObject({ kind: 'server' });
});

test('an unreachable server is a network error', async () => {
  api.isReachable = false;

  await expect(client.GET('/me')).rejects.toMatchObject({ kind: 'network' });
});

test('a request without an answer times out after 15 seconds', async () => {
  jest.useFakeTimers();
  globalThis.fetch = (_url, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));

  const outcome = client.GET('/me').catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});
