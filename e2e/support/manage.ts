import type { Page } from '@playwright/test';

import type { Catalog } from '@/core/catalog/types';

import { getUrl } from './stack';

export function buildCsvFile(lines: string[]): { name: string; mimeType: string; buffer: Buffer } {
  const text = ['Kategoria;Marka;Model;Cena brutto;volume_l', ...lines].join('\r\n');

  return { name: 'cennik.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

/** Restarts the app with a changed catalog. The real one is shared by all specs. */
export async function overrideCatalog(page: Page, overrides: Partial<Catalog>): Promise<void> {
  await page.route(`${getUrl('api')}/catalog`, async (route) => {
    const headers = { ...route.request().headers(), 'if-none-match': '' };
    const response = await route.fetch({ headers });

    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await restartLater(page);
}

/** Restarts the app late enough for its cached catalog to be revalidated. */
export async function restartLater(page: Page): Promise<void> {
  const url = page.url();

  // A clock installed in a running page reads 1970 until its time is set.
  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + 6 * 60_000);
  await page.goto(url);
}
