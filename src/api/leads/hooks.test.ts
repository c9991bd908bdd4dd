import { waitFor } from '@testing-library/react-native';

import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile } from '@/api/testing/records';
import { TestDevice } from '@/api/testing/test-device';

import { useLeads } from './hooks';

const device = new TestDevice();
const storedLead = { id: 'stored', name: 'Ewa Nowak', phone: '600100200', city: 'Łódź' };
const olderLead = { ...storedLead, id: 'older', name: 'Jan Nowak' };

let api: FakeApi;

async function searchLeads(search: string) {
  await device.signIn(buildProfile({ role: 'sales' }));
  const { result } = device.renderHook(() => useLeads({ search }));

  return () => result.current.items.map((lead) => lead.id);
}

/** The server always has another page after those that the phone stores. */
function serveLongList(searchOnServer: () => unknown) {
  api.setHandler('GET /leads', ({ query }) =>
    query.get('search')
      ? searchOnServer()
      : { items: query.has('cursor') ? [] : [storedLead], next_cursor: 'next' },
  );
}

beforeEach(() => {
  api = new FakeApi();
});

afterEach(() => device.reset());

test('searches the server when it has more leads than the phone', async () => {
  serveLongList(() => ({ items: [storedLead, olderLead], next_cursor: null }));

  const getIds = await searchLeads('nowak');

  await waitFor(() => expect(getIds()).toEqual(['stored', 'older']));
});

test('shows the stored matches while the server does not answer the search', async () => {
  serveLongList(() => Promise.reject(new TypeError('Network request failed')));

  const getIds = await searchLeads('nowak');

  await waitFor(() => expect(getIds()).toEqual(['stored']));
});

test('sends no search when the phone has every lead', async () => {
  api.setHandler('GET /leads', () => ({ items: [storedLead, olderLead], next_cursor: null }));

  const getIds = await searchLeads('jan');

  await waitFor(() => expect(getIds()).toEqual(['older']));
  expect(api.getRequests('GET /leads').filter(({ query }) => query.get('search'))).toEqual([]);
});
