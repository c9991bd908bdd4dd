import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { buildSaveChange } from '@/api/outbox/resource';
import { quoteResource } from '@/api/quotes/outbox-resource';
import { buildErrorResponse, FakeApi } from '@/api/testing/fake-api';
import { flushPromises } from '@/api/testing/manual-clock';
import { buildProfile, buildQuote } from '@/api/testing/records';
import { TestDevice } from '@/api/testing/test-device';

const device = new TestDevice();
const marek = buildProfile({ id: 'marek' });
const newTokens = { access_token: 'access-2', refresh_token: 'refresh-2' };

let api: FakeApi;

beforeEach(async () => {
  api = new FakeApi();
  api.setHandler('POST /quotes', () => buildQuote());
  await device.signIn();
});

afterEach(() => device.reset());

async function saveQuoteOffline() {
  api.isReachable = false;
  await device
    .getAccount()
    .outbox.enqueue(buildSaveChange(quoteResource, 'create', 'quote-1', buildQuote()));
  await flushPromises();
}

function expireAccessToken(route: string, body: unknown) {
  api.setHandler(route, ({ headers }) =>
    headers.get('Authorization') === 'Bearer access-2'
      ? body
      : buildErrorResponse(401, 'unauthenticated'),
  );
}

test('a cold start with no network opens signed in', async () => {
  api.isReachable = false;

  await device.restart();

  expect(device.getAccount().initialProfile.full_name).toBe('Anna Kowalska');
});

test('tokens that outlived an uninstall do not open a session', async () => {
  await device.store.stop();
  await AsyncStorage.clear();

  await device.restart();

  expect(device.store.session.get()).toEqual({ status: 'signed_out', reason: null });
});

test('an expired access token does not fail a waiting item', async () => {
  expireAccessToken('POST /quotes', buildQuote());
  api.setHandler('POST /auth/refresh', () => newTokens);
  await saveQuoteOffline();

  api.isReachable = true;
  await device.restart();

  await waitFor(() => expect(device.getAccount().outbox.items.get()).toEqual([]));
  expect(api.getRequests('POST /quotes')[1]?.body).toMatchObject({ id: 'quote-1' });
});

test('rotated tokens are used after a restart', async () => {
  expireAccessToken('GET /me', buildProfile());
  api.setHandler('POST /auth/refresh', () => newTokens);
  await device.getAccount().client.GET('/me');
  await device.restart();

  await device.getAccount().client.GET('/me');

  expect(api.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a revoked session signs out and says why', async () => {
  expireAccessToken('GET /me', buildProfile());
  api.setHandler('POST /auth/refresh', () => buildErrorResponse(401, 'unauthenticated'));

  await expect(device.getAccount().client.GET('/me')).rejects.toMatchObject({
    kind: 'unauthenticated',
  });

  expect(device.store.session.get()).toEqual({ status: 'signed_out', reason: 'expired' });
});

test('a refresh that finishes after the sign-out stores no tokens', async () => {
  expireAccessToken('GET /me', buildProfile());
  api.setHandler('POST /auth/refresh', () => device.store.signOut().then(() => newTokens));

  await device.getAccount().client.GET('/me');

  expect(await device.services.tokenStore.read()).not.toContain('access-2');
});

test('sign-out revokes the session on the server', async () => {
  await device.store.signOut();

  await waitFor(() =>
    expect(api.getRequests('POST /auth/logout')).toMatchObject([
      { body: { refresh_token: 'refresh-anna' } },
    ]),
  );
});

test('sign-out offline removes the cache and downloads and keeps the waiting items', async () => {
  await saveQuoteOffline();

  await device.store.signOut();

  expect(await AsyncStorage.getAllKeys()).toEqual(['account/anna/outbox/1']);
  expect(device.clearDownloads).toHaveBeenCalledTimes(1);
});

test('erasing an account removes its waiting items, files and tokens', async () => {
  await saveQuoteOffline();

  await device.store.eraseAccount('anna');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await device.services.tokenStore.read()).toBeNull();
  expect(device.clearAll).toHaveBeenCalledTimes(1);
});

test('erasing an account whose session has just closed still confirms the deletion', async () => {
  await device.store.signOut();

  await device.store.eraseAccount('anna');

  expect(device.store.session.get()).toEqual({ status: 'signed_out', reason: 'deleted' });
});

test('a sign-out made offline is revoked at the next start', async () => {
  api.setHandler('POST /auth/logout', () => undefined);
  api.isReachable = false;
  await device.store.signOut();
  await flushPromises();
  api.isReachable = true;

  await device.restart();

  await waitFor(async () => expect(await device.services.tokenStore.read()).toBeNull());
  expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
  expect(device.store.session.get().status).toBe('signed_out');
});

test('a late answer to a sign-out keeps the next account signed in', async () => {
  api.setHandler('POST /auth/logout', () => device.signIn(marek));
  await device.store.signOut();
  await flushPromises();

  await device.restart();

  expect(device.getAccount().id).toBe('marek');
});

test('a second account sees and sends nothing of the first', async () => {
  await saveQuoteOffline();
  await device.store.signOut();
  api.isReachable = true;

  await device.signIn(marek);
  await flushPromises();

  expect(device.getAccount().outbox.items.get()).toEqual([]);
  expect(device.getAccount().queryClient.getQueryData(['profile'])).toEqual(marek);
  expect(api.getRequests('POST /quotes')).toEqual([]);
});

test('waiting items are sent when their own account signs in again', async () => {
  await saveQuoteOffline();
  await device.signIn(marek);
  api.isReachable = true;

  await device.signIn();

  await waitFor(() => expect(api.getRequests('POST /quotes')).toHaveLength(1));
  expect(api.getRequests('POST /quotes')[0]?.headers.get('Authorization')).toBe(
    'Bearer access-anna',
  );
});
