import { fillField } from '../support/locators';
import { scene } from '../support/scene';
import {
  answerHeatPumpSteps,
  chooseOption,
  openCalculator,
  pressNext,
  pressSeeQuote,
} from '../support/wizard';

const FULL_HEIGHT = { fullHeight: true };

scene('heat pump wizard and result', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await page.getByRole('heading', { name: t('quotes.getQuote') }).waitFor();
  await capture(page, 'home-new-customer');

  await openCalculator(page, 'heat_pump', t);
  await capture(page, 'heat-pump-1-empty');
  await fillField(page, t('wizard.heatPump.area'), '150');
  await capture(page, 'heat-pump-1-house');
  await pressNext(page, t);
  await chooseOption(page, t('quotes.fuel.old_coal.name'));
  await capture(page, 'heat-pump-2-fuel');
  await pressNext(page, t);
  await capture(page, 'heat-pump-3-household', FULL_HEIGHT);
  await pressNext(page, t);
  await capture(page, 'heat-pump-4-unit');
  await pressSeeQuote(page, t);
  await capture(page, 'heat-pump-result');
  await capture(page, 'heat-pump-result-full', FULL_HEIGHT);

  await page.getByRole('button', { name: t('result.energyPrices.open') }).click();
  await capture(page, 'energy-prices');
});

scene('heat pump with solar', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await answerHeatPumpSteps(page, { fuel: 'modern_coal' }, t);
  await pressSeeQuote(page, t);
  await capture(page, 'heat-pump-result-no-payback');

  await page.getByRole('button', { name: t('result.heatPump.addSolar') }).click();
  await fillField(page, t('wizard.pv.annualConsumption'), '3500');
  await capture(page, 'combined-1-consumption');
  await pressNext(page, t);
  await pressNext(page, t);
  await pressNext(page, t);
  await pressSeeQuote(page, t);
  await capture(page, 'combined-result');
});

scene('individual design', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await answerHeatPumpSteps(page, { area: '2000', standard: 'old' }, t);
  await capture(page, 'individual-design-step');
  await pressSeeQuote(page, t);
  await capture(page, 'individual-design-result');
});

scene('PV wizard and result', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await openCalculator(page, 'pv', t);
  await chooseOption(page, t('wizard.pv.sourceBill'));
  await fillField(page, t('wizard.pv.monthlyBill'), '480');
  await capture(page, 'pv-1-consumption');
  await pressNext(page, t);
  await chooseOption(page, t('quotes.orientation.south_west.name'));
  await capture(page, 'pv-2-roof');
  await pressNext(page, t);
  await capture(page, 'pv-3-panels');
  await pressNext(page, t);
  await chooseOption(page, t('wizard.pv.withStorage'));
  await capture(page, 'pv-4-storage');
  await pressSeeQuote(page, t);
  await capture(page, 'pv-result-full', FULL_HEIGHT);
});

scene('AC wizard and result', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await openCalculator(page, 'ac', t);
  await fillField(page, t('wizard.rooms.area'), '28');
  await chooseOption(page, t('wizard.ac.sunny'));
  await page.getByRole('button', { name: t('wizard.rooms.add') }).click();
  await fillField(page, t('wizard.rooms.area'), '14,5');
  await capture(page, 'ac-1-rooms');
  await pressNext(page, t);
  await capture(page, 'ac-2-brand');
  await pressSeeQuote(page, t);
  await capture(page, 'ac-result-full', FULL_HEIGHT);
});

scene('heating wizard and result', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await openCalculator(page, 'heating', t);
  await capture(page, 'heating-1-building');
  await pressNext(page, t);
  await chooseOption(page, t('quotes.emitter.radiators'));
  await fillField(page, t('wizard.rooms.area'), '32');
  await page.getByRole('button', { name: t('wizard.rooms.add') }).click();
  await fillField(page, t('wizard.rooms.area'), '18');
  await page
    .getByRole('radio', { name: t('quotes.emitter.underfloor') })
    .last()
    .click();
  await capture(page, 'heating-2-rooms');
  await pressSeeQuote(page, t);
  await capture(page, 'heating-result-full', FULL_HEIGHT);
});
