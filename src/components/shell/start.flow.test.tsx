import { screen } from 'expo-router/testing-library';

import { FakeApi } from '@/api/testing/fake-api';
import { buildProfile } from '@/api/testing/records';
import { renderApp } from '@/components/testing/render-app';

beforeEach(() => {
  new FakeApi().isReachable = false;
});

test('a first start offers to create an account', async () => {
  await renderApp();

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('a stored session opens without the network', async () => {
  await renderApp({ profile: buildProfile({ language: 'en' }) });

  expect(await screen.findByRole('tab', { name: 'Quotes' })).toBeOnTheScreen();
});
