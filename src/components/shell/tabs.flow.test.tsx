import { act, fireEvent, screen } from 'expo-router/testing-library';

import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile } from '@/api/testing/records';
import { INSTALLATION } from '@/api/testing/service-records';
import { renderApp } from '@/components/testing/render-app';
import { STARTER_CATALOG } from '@/core/testing/catalog';

const profile = buildProfile();

let api: FakeApi;

function setListItems(route: string, items: object[]) {
  api.setHandler(route, () => ({ items, next_cursor: null }));
}

async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

beforeEach(() => {
  api = new FakeApi();
  api.setHandler('GET /me', () => profile);
  api.setHandler('GET /catalog', () => STARTER_CATALOG);
  setListItems('GET /quotes', []);
  setListItems('GET /installations', []);
});

test('returning to a tab shows what changed on the server meanwhile', async () => {
  await renderApp({ profile, path: '/service' });
  await screen.findByText('No installation here yet');
  await openTab('Home');
  setListItems('GET /installations', [INSTALLATION]);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  await openTab('Service');

  expect(await screen.findByRole('button', { name: 'Report a problem' })).toBeOnTheScreen();
});

test('the Quotes tab renders before it is opened', async () => {
  await renderApp({ profile });

  expect(
    await screen.findByText('No quotes yet', { includeHiddenElements: true }),
  ).not.toBeVisible();
});
