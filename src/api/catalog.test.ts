import { act, waitFor } from '@testing-library/react-native';

import { FakeApi } from '@/api/testing/fake-api';

import { useCatalog } from './catalog';
import { TestDevice } from './testing/test-device';

const device = new TestDevice();
const catalog = { products: [], updated_on: '2027-01-10' };

let api: FakeApi;

beforeEach(async () => {
  api = new FakeApi();
  api.setHandler('GET /catalog', ({ headers }) =>
    headers.get('If-None-Match') === 'W/"1"'
      ? new Response(null, { status: 304 })
      : new Response(JSON.stringify(catalog), { headers: { ETag: 'W/"1"' } }),
  );
  await device.signIn();
  await waitFor(() => expect(device.getAccount().queryClient.isFetching()).toBe(0));
});

afterEach(() => device.reset());

test('the catalog fetched at sign-in is there after a restart with no network', async () => {
  api.isReachable = false;
  await device.restart();

  const { result } = device.renderHook(useCatalog);

  expect(result.current.data).toEqual(catalog);
});

test('a refresh sends the ETag and keeps the catalog on 304', async () => {
  const { result } = device.renderHook(useCatalog);

  const refreshed = await act(() => result.current.refetch());

  expect(
    api.getRequests('GET /catalog').map(({ headers }) => headers.get('If-None-Match')),
  ).toEqual([null, 'W/"1"']);
  expect(refreshed).toMatchObject({ data: catalog, error: null });
});
