import type { Page } from '@playwright/test';

import { switchAccount } from './support/accounts';
import { goOffline, goOnline } from './support/device';
import { getButton, getVisibleText } from './support/locators';
import { dropResponses, refuseRequests } from './support/network';
import { listQuotes } from './support/quotes';
import { expect, test } from './support/test';
import type { TestUser } from './support/users';
import { answerHeatPumpSteps, pressSeeQuote } from './support/wizard';

async function calculateQuote(page: Page) {
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);
}

async function saveQuote(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
}

async function countQuotes(user: TestUser) {
  return (await listQuotes(user)).length;
}

test('a quote saved offline survives a restart and is sent on reconnection', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user });
  await calculateQuote(page);
  await goOffline(page);
  await saveQuote(page);
  await page.goto('/quotes');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();

  await goOnline(page);

  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  expect(await countQuotes(user)).toBe(1);
});

test('a response lost after the commit, then three retries, leaves one row', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user });
  await calculateQuote(page);
  const statuses = await dropResponses(page, '/quotes', 3);

  await saveQuote(page);

  await expect.poll(() => statuses, { timeout: 30_000 }).toEqual([201, 201, 201, 201]);
  expect(await countQuotes(user)).toBe(1);
});

test('a refused quote shows its reason and opens with its content', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });
  await calculateQuote(page);
  await refuseRequests(page, 'POST', '/quotes');
  await saveQuote(page);

  await getButton(page, 'View').click();
  await expect(page.getByText('Your account does not have access to this.')).toBeVisible();
  await page.getByRole('button', { name: /New quote/ }).click();

  await expect(getVisibleText(page, /11\.5.kW · 150.m²/)).toBeVisible();
});

test('a second account on the phone sees and sends nothing of the first', async ({
  createUser,
  openApp,
}) => {
  const [first, second] = [await createUser(), await createUser()];
  const page = await openApp({ user: first });
  await calculateQuote(page);
  await goOffline(page);
  await saveQuote(page);

  await switchAccount(page, second);
  await page.getByRole('tab', { name: 'Quotes' }).click();

  await expect(page.getByRole('heading', { name: 'No quotes yet' })).toBeVisible();
  expect([await countQuotes(first), await countQuotes(second)]).toEqual([0, 0]);
});
