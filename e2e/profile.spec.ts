import type { Page } from '@playwright/test';

import { queryDatabase } from './support/database';
import { goOffline, goOnline } from './support/device';
import { getButton, getField } from './support/locators';
import { refuseRequests } from './support/network';
import { expect, test } from './support/test';
import { expectData, type TestUser } from './support/users';

async function fetchLanguage(user: TestUser) {
  return (await expectData(user.api.GET('/me'))).language;
}

/** Choosing a language is the simplest write that goes through the outbox. */
async function openRefusedItem(page: Page) {
  const acceptRequests = await refuseRequests(page, 'PATCH', '/me');

  await page.getByRole('radio', { name: 'English' }).click();
  await page.getByRole('button', { name: /Waiting to send/ }).click();
  await expect(page.getByText('Your account does not have access to this.')).toBeVisible();

  return acceptRequests;
}

test('a language chosen offline applies at once and reaches the server later', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile' });
  await expect(page.getByText(user.email)).toBeVisible();
  await goOffline(page);

  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('heading', { name: 'Profil', exact: true })).toBeVisible();
  await goOnline(page);

  await expect.poll(() => fetchLanguage(user)).toBe('pl');
});

test('changing the password needs the current one', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/profile/password' });

  await getField(page, 'Current password').fill('not the password');
  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('alert')).toContainText('This is not your current password.');
});

test('a link that is too old to set a password asks for the current one', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), path: '/profile/password?via=link' });

  await getField(page, 'New password').fill('a brand new password');
  await getButton(page, 'Save password').click();

  await expect(getField(page, 'Current password')).toBeVisible();
});

test('sign-out warns about waiting items and returns to the welcome screen', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile' });
  await expect(page.getByText(user.email)).toBeVisible();
  await goOffline(page);
  await page.getByRole('radio', { name: 'English' }).click();

  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not been sent yet.');
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Create account')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a revoked session returns to the welcome screen and says why', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile' });
  await expect(page.getByText(user.email)).toBeVisible();
  // Offline, so that no background request discovers the revocation before the click.
  await goOffline(page);
  await page.getByRole('radio', { name: 'English' }).click();
  await queryDatabase('DELETE FROM auth_sessions WHERE profile_id = $1', [user.profile.id]);

  await goOnline(page);

  await expect(page.getByText(/Your session has ended/)).toBeVisible();
});

test('a refused item is sent after a retry', async ({ createUser, openApp }) => {
  const user = await createUser({ language: 'pl' });
  const page = await openApp({ user, path: '/profile' });
  const acceptRequests = await openRefusedItem(page);
  await acceptRequests();

  await getButton(page, 'Try again').click();

  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
  expect(await fetchLanguage(user)).toBe('en');
});

test('a refused item is discarded after a confirmation', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/profile' });
  await openRefusedItem(page);

  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Everything is sent' })).toBeVisible();
});
