import type { Page } from '@playwright/test';

import { setStarterCatalogDate } from './support/clock';
import { fillField, getButton, getVisibleText } from './support/locators';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';
import { expectData } from './support/users';
import { answerHeatPumpSteps, chooseOption, pressNext, pressSeeQuote } from './support/wizard';

async function finishPvSteps(page: Page) {
  await pressNext(page);
  await pressNext(page);
  await pressNext(page);
  await pressSeeQuote(page);
}

async function addRoom(page: Page, area: string) {
  await page.getByRole('button', { name: 'Add a room' }).click();
  await fillField(page, 'Area', area);
}

test('an empty consumption disables Next and shows an error', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/pv' });

  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
  await expect(page.getByRole('alert')).toContainText('Fill in this field.');
});

test('an invalid kWh value does not block a valid bill', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/pv' });
  await fillField(page, 'Annual consumption', '12,3,4');

  await chooseOption(page, 'My bill');
  await fillField(page, 'Monthly bill', '475');

  await expect(page.getByText('That is about 4,800 kWh a year.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('a north roof goes straight to an explained individual design', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/pv' });
  await fillField(page, 'Annual consumption', '5000');
  await pressNext(page);

  await chooseOption(page, 'North');
  await pressSeeQuote(page);

  await expect(
    page.getByRole('heading', { name: 'This needs an individual design' }),
  ).toBeVisible();
  await expect(getVisibleText(page, 'A north-facing roof gets too little sun')).toBeVisible();
});

test('200,000 kWh is explained as more than a micro-installation', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/pv' });

  await fillField(page, 'Annual consumption', '200 000');
  await pressNext(page);

  await expect(page.getByText('no longer a micro-installation')).toBeVisible();
});

test('choosing the grant battery adds its subsidy to the quote', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({
    user: await createUser(),
    path: '/calculator/pv',
    beforeLoad: setStarterCatalogDate,
  });
  await fillField(page, 'Annual consumption', '4500');
  await finishPvSteps(page);

  await page.getByRole('button', { name: 'Choose this battery' }).click();

  await expect(page.getByText(/^Subsidy −\d/)).toBeVisible();
});

test('a combined heat pump and solar quote shows both investments and saves', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const page = await openApp({ user });
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);

  await page.getByRole('button', { name: 'Add solar for this heat pump' }).click();
  await fillField(page, 'Annual consumption', '3000');
  await finishPvSteps(page);
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Heat pump and solar together' })).toBeVisible();
  await expect(getVisibleText(page, /^10,048\skWh$/)).toBeVisible();
  await expect
    .poll(async () => (await expectData(user.api.GET('/quotes'))).items.map(({ type }) => type))
    .toEqual(['pv']);
});

test('a sixth AC room is answered with a second quote', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/ac' });
  for (const area of ['10', '11', '12', '13']) await addRoom(page, area);

  await page.getByRole('button', { name: 'Add a room' }).click();

  await expect(page.getByText('Create a second quote for the others.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Area' })).toHaveCount(5);
});

test('removing a room takes its load out of the total', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/ac' });
  await fillField(page, 'Area', '30');
  await addRoom(page, '20');
  await expect(page.getByRole('status')).toContainText('5.0 kW');

  await page.getByRole('button', { name: 'Remove room 1' }).click();

  await expect(page.getByRole('status')).toContainText('2.0 kW');
});

test('a 2,000 m² room is explained instead of priced', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/ac' });

  await fillField(page, 'Area', '2000');
  await pressNext(page);

  await expect(page.getByText('too large for our standard equipment')).toBeVisible();
});

test('a heating quote lists the pipe and loops of a renamed room', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/heating' });
  await pressNext(page);

  await fillField(page, 'Name', 'Workshop');
  await fillField(page, 'Area', '30');
  await pressSeeQuote(page);

  await expect(getVisibleText(page, 'Workshop')).toBeVisible();
  await expect(page.getByText('200 m of pipe')).toBeVisible();
  await expect(page.getByText('Needs 2,100 W · 2 loops')).toBeVisible();
});

test('an unfinished wizard resumes at its step after a restart', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/heat_pump' });
  await fillField(page, 'Heated area', '137');
  await pressNext(page);
  await waitForStoredText(page, '"stepIndex":1');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Heat pump · 2 of 4' })).toBeVisible();
  await expect(page.getByRole('status')).toContainText('10.59 kW');
});

test('starting over clears a resumed wizard', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/calculator/heat_pump' });
  await fillField(page, 'Heated area', '137');
  await waitForStoredText(page, '"137"');
  await page.reload();

  await page.getByRole('button', { name: 'Start over' }).click();

  await expect(page.getByRole('textbox', { name: 'Heated area' })).toHaveValue('');
});
