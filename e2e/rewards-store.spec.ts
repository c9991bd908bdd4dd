import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { goOffline, goOnline } from './support/device';
import { getButton, getField } from './support/locators';
import {
  fetchCheapestReward,
  getBalance,
  moveToFrontOfQueue,
  redeemCheapestReward,
  restockReward,
  setPointsBalance,
} from './support/rewards';
import { expect, test as baseTest } from './support/test';
import { expectData, generatePhone, type TestUser } from './support/users';

const test = baseTest.extend<{ customer: TestUser }>({
  customer: async ({ createUser }, provide) => {
    const customer = await createUser({ full_name: `Customer ${generatePhone()}` });

    await setPointsBalance(customer, 800);
    await restockReward((await fetchCheapestReward(customer)).id);
    await provide(customer);
  },
});

async function fillOrderForm(page: Page) {
  await getButton(page, 'Redeem: Smart plug').click();
  await getField(page, 'Street and number').fill('Polna 3');
  await getField(page, 'Postcode').fill('90001');
  await getField(page, 'City').fill('Łódź');
}

test('a reward that costs more than the balance is disabled and shows the points missing', async ({
  customer,
  openApp,
}) => {
  await setPointsBalance(customer, 300);

  const page = await openApp({ user: customer, path: '/rewards' });

  const button = page.getByRole('button', { name: /missing: Smart plug/ });
  await expect(button).toBeDisabled();
  await expect(button).toHaveText('200 points missing');
});

test('redeeming shows the order and lowers the balance', async ({ customer, openApp }) => {
  const page = await openApp({ user: customer, path: '/rewards' });

  await fillOrderForm(page);
  await getButton(page, 'Redeem for 500 points').click();

  await expect(page.getByText('We are preparing your reward')).toBeVisible();
  await expect(page.getByText('90-001 Łódź')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getBalance(page, 300)).toBeVisible();
});

test('retrying after a lost response deducts once', async ({ customer, openApp }) => {
  const page = await openApp({ user: customer, path: '/rewards' });
  await fillOrderForm(page);
  await page.route('**/redemptions', async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();

    await route.fetch();
    return route.abort();
  });
  await getButton(page, 'Redeem for 500 points').click();
  await expect(page.getByText('300 points', { exact: true }).last()).toBeVisible();
  await page.unroute('**/redemptions');

  await getButton(page, 'Try again').click();

  await expect(page.getByText('We are preparing your reward')).toBeVisible();
  expect((await expectData(customer.api.GET('/me'))).points_balance).toBe(300);
});

test('the delivery address is remembered', async ({ customer, openApp }) => {
  await setPointsBalance(customer, 1000);
  await redeemCheapestReward(customer);
  const page = await openApp({ user: customer, path: '/rewards' });

  await getButton(page, 'Redeem: Smart plug').click();

  await expect(getField(page, 'Street and number')).toHaveValue('Lipowa 8/2');
  await expect(getField(page, 'Postcode')).toHaveValue('95-100');
});

test('cancelling an order returns the points', async ({ customer, openApp }) => {
  await redeemCheapestReward(customer);
  const page = await openApp({ user: customer, path: '/rewards?section=orders' });

  await page.getByRole('button', { name: /Smart plug/ }).click();
  await getButton(page, 'Cancel order').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();

  await expect(page.getByText('This order was cancelled')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getBalance(page, 800)).toBeVisible();
});

test('the customer sees an order that staff have shipped', async ({
  customer,
  createUser,
  openApp,
}) => {
  const redemption = await redeemCheapestReward(customer);
  await moveToFrontOfQueue('redemptions', redemption.id);
  const staffPage = await openApp({ user: await createUser({ role: 'staff' }), path: '/rewards' });

  await staffPage.getByRole('radio', { name: 'Orders' }).click();
  await getButton(staffPage, `Mark as shipped: ${customer.profile.full_name}`).click();
  await getButton(staffPage, 'Mark as shipped').click();

  await expect(staffPage.getByText(customer.profile.full_name)).toBeHidden();
  const page = await openApp({ user: customer, path: `/orders/${redemption.id}` });
  await expect(page.getByText('Your reward has been sent')).toBeVisible();
});

test('the store says that it needs a connection until it is back', async ({
  customer,
  openApp,
}) => {
  const page = await openApp({ user: customer, path: '/rewards' });
  await expect(getButton(page, 'Redeem: Smart plug')).toBeVisible();

  await goOffline(page);
  await expect(page.getByText('The store needs a connection')).toBeVisible();

  await goOnline(page);
  await expect(getButton(page, 'Redeem: Smart plug')).toBeVisible();
});

test('the store has no accessibility violations', async ({ customer, openApp }) => {
  const page = await openApp({ user: customer, path: '/rewards' });

  await getButton(page, 'Redeem: Smart plug').waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
