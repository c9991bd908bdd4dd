import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { BuildingStandard, Fuel, QuoteType } from '@/core/quotes/types';
import { i18n } from '@/ui/i18n/i18n';

import { fillField } from './locators';

const ENGLISH = i18n.getFixedT('en');

export async function openCalculator(
  page: Page,
  type: QuoteType,
  t: TFunction = ENGLISH,
): Promise<void> {
  await page.getByRole('button', { name: t(`quotes.type.${type}.tagline`) }).click();
}

export async function pressNext(page: Page, t: TFunction = ENGLISH): Promise<void> {
  await page.getByRole('button', { name: t('common.next') }).click();
}

export async function pressSeeQuote(page: Page, t: TFunction = ENGLISH): Promise<void> {
  await page.getByRole('button', { name: t('wizard.seeQuote') }).click();
}

export async function chooseOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name }).first().click();
}

type HeatPumpAnswers = {
  area?: string;
  standard?: BuildingStandard;
  fuel?: Fuel;
};

/** Goes from Home to the wizard's last step. */
export async function answerHeatPumpSteps(
  page: Page,
  { area = '150', standard = 'modernised', fuel = 'old_coal' }: HeatPumpAnswers = {},
  t: TFunction = ENGLISH,
): Promise<void> {
  await openCalculator(page, 'heat_pump', t);
  await fillField(page, t('wizard.heatPump.area'), area);
  await chooseOption(page, t(`quotes.standard.${standard}.description`));
  await pressNext(page, t);
  await chooseOption(page, t(`quotes.fuel.${fuel}.name`));
  await pressNext(page, t);
  await pressNext(page, t);
}
