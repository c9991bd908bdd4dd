import type { Page } from '@playwright/test';

import type { Catalog, HeatPumpProduct, SubsidyProgram } from '@/core/catalog/types';
import { STARTER_CATALOG } from '@/core/testing/catalog';

import { restartWithStaleCache } from './clock';
import { getUrl } from './stack';
import { expectData, type TestUser } from './users';

/**
 * Adds or changes a heat pump. All specs share the catalog, so give it a power above the starter
 * catalog's 25 kW that no other spec asks for.
 */
export async function saveHeatPump(
  staff: TestUser,
  { id, powerKw, pricePln }: { id: string; powerKw: number; pricePln: number },
): Promise<void> {
  const template = STARTER_CATALOG.products.find((product) => product.category === 'heat_pump');
  if (!template) throw new Error('The starter catalog has no heat pump');

  const body: HeatPumpProduct = {
    ...template,
    id,
    brand: `Brand ${powerKw}`,
    model: id,
    power_kw: powerKw,
    price_pln: pricePln,
    specs: { ...template.specs, power_w55_kw: powerKw },
  };

  await expectData(
    staff.api.PUT('/staff/products/{product_id}', { params: { path: { product_id: id } }, body }),
  );
}

/** Adds or changes a heat pump programme that is in force today. */
export async function saveSubsidyProgram(
  staff: TestUser,
  { id, name, rule }: Pick<SubsidyProgram, 'id' | 'name' | 'rule'>,
): Promise<void> {
  const body: SubsidyProgram = {
    id,
    name,
    rule,
    applies_to: ['heat_pump'],
    valid_from: '2020-01-01',
    valid_to: '2099-12-31',
    active: true,
    conditions: null,
    income_limit: null,
  };

  await expectData(
    staff.api.PUT('/staff/subsidy-programs/{program_id}', {
      params: { path: { program_id: id } },
      body,
    }),
  );
}

/** Restarts the app with a changed catalog. The real one is shared by all specs. */
export async function overrideCatalog(page: Page, overrides: Partial<Catalog>): Promise<void> {
  await page.route(`${getUrl('api')}/catalog`, async (route) => {
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const response = await route.fetch({ headers });

    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await restartWithStaleCache(page);
}
