import type { Page } from '@playwright/test';

import { queryDatabase } from './support/database';
import { getButton } from './support/locators';
import { blockApi } from './support/network';
import { takeSharedItem } from './support/stand-ins';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';
import { answerHeatPumpSteps, pressSeeQuote } from './support/wizard';

async function confirmDeletion(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
}

function listDeletionRequests(userId: string): Promise<unknown[]> {
  return queryDatabase('SELECT id FROM deletion_requests WHERE user_id = $1', [userId]);
}

test('a customer with a quote deletes the account, sees a confirmation and is signed out', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user });
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);
  await getButton(page, 'Save').click();
  await expect.poll(async () => (await user.api.GET('/quotes')).data?.items).toHaveLength(1);
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('heading', { name: 'Delete your account?' }).waitFor();

  await confirmDeletion(page);

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(await listDeletionRequests(user.profile.id)).toHaveLength(1);
});

test('a deleted account leaves nothing on the phone', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user, path: '/profile/delete' });
  await waitForStoredText(page, user.email);

  await confirmDeletion(page);

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.profile.id);
});

test('a deletion without a connection is reported and changes nothing', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile/delete' });
  await page.getByRole('heading', { name: 'Delete your account?' }).waitFor();
  await blockApi(page);

  await confirmDeletion(page);

  await expect(page.getByText('We cannot reach the server.')).toBeVisible();
  expect(await listDeletionRequests(user.profile.id)).toEqual([]);
});

test('the data can be exported before deleting', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile/delete' });

  await page.getByRole('button', { name: 'Export my data' }).click();

  expect(await takeSharedItem(page)).toMatchObject({
    mimeType: 'application/json',
    text: expect.stringContaining(user.email),
  });
});
