import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { overrideCatalog, saveHeatPump } from './support/catalog';
import { restartWithStaleCache } from './support/clock';
import { fillField, getButton, getVisibleText } from './support/locators';
import { buildCsvFile } from './support/price-list';
import { pickFiles, takeSharedItem } from './support/stand-ins';
import { waitForStoredCatalog } from './support/storage';
import { expect, test } from './support/test';
import { expectData, type TestUser } from './support/users';
import { answerHeatPumpSteps, pressSeeQuote } from './support/wizard';

async function findProducts(staff: TestUser, search: string): Promise<unknown[]> {
  const request = staff.api.GET('/staff/products', { params: { query: { search } } });

  return (await expectData(request)).items;
}

async function saveForm(page: Page): Promise<void> {
  await getButton(page, 'Save').click();
  await expect(page.getByRole('status')).toContainText('Saved');
}

// Only the 131 kW unit of this spec covers a house of this size.
async function calculateLargeHouse(page: Page): Promise<void> {
  await answerHeatPumpSteps(page, { area: '1080', standard: 'old', fuel: 'natural_gas' });
  await pressSeeQuote(page);
}

test("a changed price reaches another phone's calculator and leaves its saved quote as it was", async ({
  createUser,
  openApp,
}) => {
  const id = '00000000-0000-4000-8000-000000000131';
  const [staff, customer] = await Promise.all([createUser({ role: 'staff' }), createUser()]);
  await saveHeatPump(staff, { id, powerKw: 131, pricePln: 111_000 });
  const customerPage = await openApp({ user: customer });
  await calculateLargeHouse(customerPage);
  await customerPage.getByRole('button', { name: 'Save', exact: true }).click();
  await expect.poll(async () => (await customer.api.GET('/quotes')).data?.items).toHaveLength(1);

  const staffPage = await openApp({ user: staff, path: '/manage/products' });
  await staffPage.getByRole('searchbox').fill('brand 131');
  await staffPage.getByRole('button', { name: 'Brand 131' }).click();
  await fillField(staffPage, 'Price', '122 000,50');
  await saveForm(staffPage);
  await restartWithStaleCache(customerPage);

  await expect(customerPage.getByText('Prices have changed')).toBeVisible();
  await expect(getVisibleText(customerPage, '111,000 zł')).toBeVisible();
  await customerPage.goto('/');
  await calculateLargeHouse(customerPage);
  await expect(getVisibleText(customerPage, '122,000.50 zł')).toBeVisible();
});

async function fillNewTank(page: Page, model: string): Promise<void> {
  await page.getByRole('button', { name: 'Equipment, labour and prices' }).click();
  await page.getByRole('searchbox').fill(model);
  await page.getByRole('button', { name: 'Add a product' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'tank' }).click();
  await fillField(page, 'Brand', 'Galmet');
  await fillField(page, 'Model', model);
  await fillField(page, 'Price', '99 000');
}

test('a new product asks for the specs of its category', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser({ role: 'staff' }), path: '/manage' });
  await fillNewTank(page, randomUUID());

  await getButton(page, 'Save').click();

  await expect(page.getByText('Fill in this field.')).toBeVisible();
});

test('a saved product is listed', async ({ createUser, openApp }) => {
  const model = randomUUID();
  const page = await openApp({ user: await createUser({ role: 'staff' }), path: '/manage' });
  await fillNewTank(page, model);
  await fillField(page, 'Volume', '4900');

  await saveForm(page);

  await expect(page.getByRole('button', { name: model })).toContainText('99,000');
});

test('a second product with the same brand and model is refused at its field', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'staff' });
  const page = await openApp({ user, path: '/manage/products/new/battery' });
  await fillField(page, 'Brand', 'huawei');
  await fillField(page, 'Model', 'LUNA2000-S1 5 kWh');
  await fillField(page, 'Price', '1');
  await fillField(page, 'Capacity', '5');

  await getButton(page, 'Save').click();

  await expect(page.getByText('This brand and model are already in this category.')).toBeVisible();
});

test('a programme is added with its rule and dates', async ({ createUser, openApp }) => {
  const name = `A programme ${randomUUID()}`;
  const page = await openApp({
    user: await createUser({ role: 'staff' }),
    path: '/manage/programs',
  });
  await page.getByRole('button', { name: 'Add a programme' }).click();

  await fillField(page, 'Name', name);
  await page.getByRole('checkbox', { name: 'Air conditioning' }).click();
  for (const label of ['First day', 'Last day']) {
    await page.getByRole('button', { name: label }).click();
    await page.getByLabel(label, { exact: true }).fill('2040-05-01');
  }
  await page.getByRole('switch', { name: 'Turned on' }).click();
  await fillField(page, 'Share of the cost', '12,5');
  await fillField(page, 'Maximum amount', '3 000');
  await saveForm(page);

  await expect(page.getByRole('button', { name })).toContainText('12.5%, up to 3,000');
});

test('a price list changes nothing until its preview is applied', async ({
  createUser,
  openApp,
}) => {
  const model = randomUUID();
  const staff = await createUser({ role: 'staff' });
  const page = await openApp({ user: staff, path: '/manage/price-list' });
  const file = buildCsvFile([`tank;Galmet;${model};98 765,40 zł;4800`]);

  await pickFiles(page.getByRole('button', { name: 'Choose a file to import' }), file);
  await expect(page.getByRole('heading', { name: '1 change' })).toBeVisible();
  expect(await findProducts(staff, model)).toEqual([]);
  await page.getByRole('button', { name: 'Apply the changes' }).click();

  await expect(page.getByText('Price list updated')).toBeVisible();
  expect(await findProducts(staff, model)).toMatchObject([{ price_pln: 98_765.4 }]);
});

test('a price list with an error names its row and cannot be applied', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'staff' });
  const page = await openApp({ user, path: '/manage/price-list' });
  const file = buildCsvFile(['tank;Galmet;A;5000;4700', 'heat_pump;Daikin;EDLA08E3V3;34.900;']);

  await pickFiles(page.getByRole('button', { name: 'Choose a file to import' }), file);

  await expect(page.getByText('Row 3 · Price')).toBeVisible();
  await expect(page.getByText('“34.900” could mean thousands or decimals.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Apply the changes' })).toBeHidden();
});

test('the price list is exported to the share sheet', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'staff' });
  const page = await openApp({ user, path: '/manage/price-list' });

  await page.getByRole('button', { name: 'CSV' }).click();

  expect(await takeSharedItem(page)).toMatchObject({ text: expect.stringContaining('EDLA08E3V3') });
});

test('a new installation is told to enter the company details first', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser({ role: 'staff' }), path: '/manage' });
  await waitForStoredCatalog(page);
  await overrideCatalog(page, { company: null, products: [] });

  await page.getByRole('button', { name: 'Enter company details' }).click();

  await expect(page.getByRole('textbox', { name: 'Company name' })).toHaveValue('');
});

test('a customer cannot open the management screens', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/manage/products' });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Manage' })).toBeHidden();
});

// Every spec reads these two records, so they are saved with the values that they already have.
for (const [path, label, text, body] of [
  ['company', 'Emergency phone', '+48 600-000-112', { emergency_phone: '600000112' }],
  ['energy-prices', 'Coal', '1 600,00', { coal_pln_per_t: 1600 }],
] as const) {
  test(`the ${path} form saves a value as people type it`, async ({ createUser, openApp }) => {
    const page = await openApp({
      user: await createUser({ role: 'staff' }),
      path: `/manage/${path}`,
    });
    await fillField(page, label, text);
    const request = page.waitForRequest((candidate) => candidate.method() === 'PUT');

    await saveForm(page);

    expect((await request).postDataJSON()).toMatchObject(body);
  });
}

test('a new installation is offered the starter catalog', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser({ role: 'staff' }) });
  await waitForStoredCatalog(page);
  await overrideCatalog(page, { products: [] });
  await getButton(page, 'Start').click();

  await page.getByRole('button', { name: 'Add the starter catalog' }).click();

  await expect(page.getByRole('status')).toContainText('Starter catalog added');
});
