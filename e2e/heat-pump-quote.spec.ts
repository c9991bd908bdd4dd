import { saveSubsidyProgram, saveHeatPump } from './support/catalog';
import { setStarterCatalogDate } from './support/clock';
import { fillField, getVisibleText } from './support/locators';
import { blockApi } from './support/network';
import { waitForStoredCatalog } from './support/storage';
import { expect, test } from './support/test';
import {
  answerHeatPumpSteps,
  chooseOption,
  openCalculator,
  pressNext,
  pressSeeQuote,
} from './support/wizard';

test('sizes a modernised 150 m² house for four at 11.5 kW and offers no smaller unit', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });

  await answerHeatPumpSteps(page, { area: '150', standard: 'modernised' });

  await expect(page.getByText('Each of these covers your 11.5 kW.')).toBeVisible();
  const powerTexts = await page
    .getByRole('radiogroup', { name: 'Choose a unit' })
    .getByText(/kW$/)
    .allTextContents();
  expect(Math.min(...powerTexts.map(parseFloat))).toBe(11.7);
});

test('caps a 40% subsidy on 60,000 zł at 20,000 zł', async ({ createUser, openApp }) => {
  const id = '00000000-0000-4000-8000-000000060000';
  const staff = await createUser({ role: 'staff' });
  // With its tank and installation this unit costs 60,000 zł. Only this spec heats with LPG.
  await saveHeatPump(staff, { id, powerKw: 91, pricePln: 46_400 });
  await saveSubsidyProgram(staff, {
    id,
    name: 'Capped programme',
    rule: { percent: 40, cap_pln: 20_000, current_fuels: ['lpg'] },
  });
  const page = await openApp({ user: await createUser() });

  await answerHeatPumpSteps(page, { area: '300', standard: 'old', fuel: 'lpg' });
  await chooseOption(page, 'Brand 91');
  await pressSeeQuote(page);

  await expect(page.getByText('Gross 60,000 zł')).toBeVisible();
  await expect(page.getByText('Subsidy −20,000 zł')).toBeVisible();
  await expect(getVisibleText(page, '40,000 zł').first()).toBeVisible();
});

test('reaches the result from Home in seven taps', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser() });

  await openCalculator(page, 'heat_pump');
  await page.getByRole('textbox', { name: 'Heated area' }).click();
  await page.keyboard.type('150');
  await pressNext(page);
  await chooseOption(page, 'Old coal boiler');
  await pressNext(page);
  await pressNext(page);
  await pressSeeQuote(page);

  await expect(page.getByRole('heading', { name: 'Your heat pump' })).toBeVisible();
});

test('updates the figures after going back and changing the area', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });
  await answerHeatPumpSteps(page, { area: '150' });
  await pressSeeQuote(page);
  await expect(getVisibleText(page, '22,708 kWh')).toBeVisible();

  for (const heading of ['Your heat pump', '4 of 4', '3 of 4', '2 of 4']) {
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await fillField(page, 'Heated area', '100');
  await pressNext(page);
  await pressNext(page);
  await pressNext(page);
  await pressSeeQuote(page);

  await expect(page.getByText('8.0 kW · 100 m²')).toBeVisible();
  await expect(getVisibleText(page, '16,672 kWh')).toBeVisible();
});

test('reads an area with a decimal comma', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/heat_pump' });

  await fillField(page, 'Heated area', '120,5');

  await expect(page.getByRole('status')).toContainText('9.44 kW');
});

test('blocks an area below 5 m² with a field error', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/heat_pump' });

  await fillField(page, 'Heated area', '4.99');

  await expect(page.getByRole('alert')).toContainText('Enter a value from 5 to 2,000.');
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('shows the size and no price for a house beyond the catalog', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });

  await answerHeatPumpSteps(page, { area: '2000', standard: 'old' });
  await pressSeeQuote(page);

  await expect(
    page.getByRole('heading', { name: 'This needs an individual design' }),
  ).toBeVisible();
  await expect(page.getByText('241.0 kW · 2,000 m²')).toBeVisible();
  await expect(getVisibleText(page, 'zł')).toHaveCount(0);
});

test('tells a gas-heated house why it gets no Czyste Powietrze', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), beforeLoad: setStarterCatalogDate });

  await answerHeatPumpSteps(page, { fuel: 'natural_gas' });
  await pressSeeQuote(page);

  await expect(
    page.getByText('Only when replacing: old coal boiler, old wood boiler'),
  ).toBeVisible();
});

test('keeps calculating after a restart while the server is unreachable', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), beforeLoad: setStarterCatalogDate });
  await waitForStoredCatalog(page);
  await blockApi(page);
  await page.reload();

  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);

  await expect(page.getByText('Subsidy −14,080 zł')).toBeVisible();
});
