import type { Page } from '@playwright/test';

import { STARTER_CATALOG } from '@/core/testing/catalog';

import { setStarterCatalogDate } from './support/clock';
import { fillField, getButton, getVisibleText } from './support/locators';
import { createHeatPumpQuote, listQuotes } from './support/quotes';
import { waitForStoredCatalog } from './support/storage';
import { expect, test } from './support/test';
import type { TestUser } from './support/users';
import { answerHeatPumpSteps, pressNext, pressSeeQuote } from './support/wizard';

async function listSizesW(user: TestUser) {
  return (await listQuotes(user)).map((quote) => quote.size_w);
}

async function swipeQuoteAway(page: Page) {
  await page.getByRole('button', { name: /11\.5/ }).hover({ position: { x: 300, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(40, 150, { steps: 12 });
  await page.mouse.up();
}

test('a saved quote reopens on another phone with the same figures', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user });
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);
  const gross = await page.getByText(/^Gross \d/).innerText();

  await getButton(page, 'Save').click();
  await expect.poll(() => listSizesW(user)).toEqual([11_500]);
  const otherPage = await openApp({ user, path: '/quotes' });
  await waitForStoredCatalog(otherPage);
  await otherPage.getByRole('button', { name: /11\.5/ }).click();

  await expect(otherPage.getByText(gross)).toBeVisible();
  await expect(otherPage.getByText('Prices have changed')).toBeHidden();
});

test('going back from a saved result returns to Home', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser() });
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Saved to your quotes')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Recent quotes' })).toBeVisible();
});

test('a swipe deletes a quote', async ({ createUser, openApp }) => {
  const user = await createUser();
  await createHeatPumpQuote(user);
  const page = await openApp({ user, path: '/quotes' });

  await swipeQuoteAway(page);

  await expect(page.getByRole('heading', { name: 'No quotes yet' })).toBeVisible();
  await expect.poll(() => listSizesW(user)).toEqual([]);
});

test('undo brings a swiped quote back', async ({ createUser, openApp }) => {
  const user = await createUser();
  await createHeatPumpQuote(user);
  const page = await openApp({ user, path: '/quotes' });
  await swipeQuoteAway(page);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: /11\.5/ })).toBeVisible();
});

test('changing the answers updates the saved quote', async ({ createUser, openApp }) => {
  const user = await createUser();
  const quote = await createHeatPumpQuote(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });

  await page.getByRole('button', { name: 'Change the answers' }).click();
  await fillField(page, 'Heated area', '100');
  await pressNext(page);
  await pressNext(page);
  await pressNext(page);
  await getButton(page, 'Save').click();

  await expect(page.getByText('8.0 kW · 100 m²')).toBeVisible();
  await expect.poll(() => listSizesW(user)).toEqual([8000]);
});

test('leaving changed answers asks first', async ({ createUser, openApp }) => {
  const user = await createUser();
  const quote = await createHeatPumpQuote(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });
  await page.getByRole('button', { name: 'Change the answers' }).click();
  await fillField(page, 'Heated area', '100');

  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test("the user's own coal price changes the heating cost", async ({ createUser, openApp }) => {
  const user = await createUser();
  const quote = await createHeatPumpQuote(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });

  await page.getByRole('button', { name: 'Use my own energy prices' }).click();
  await fillField(page, 'Coal', '2 000');
  await page.getByRole('button', { name: 'Recalculate' }).click();

  // 22,708 kWh from coal at 7,200 kWh/t and 55% efficiency.
  await expect(getVisibleText(page, '11,469 zł')).toBeVisible();
});

test("a stale quote can be updated to today's prices", async ({ createUser, openApp }) => {
  const user = await createUser();
  const quote = await createHeatPumpQuote(user, { ...STARTER_CATALOG, subsidy_programs: [] });
  const page = await openApp({
    user,
    path: `/quotes/${quote.id}`,
    beforeLoad: setStarterCatalogDate,
  });
  await expect(page.getByText('Prices have changed')).toBeVisible();

  await page.getByRole('button', { name: 'Update' }).click();

  await expect(page.getByText('Subsidy −14,080 zł')).toBeVisible();
  await expect(page.getByText('Prices have changed')).toBeHidden();
});
