// Playwright's clock reads 1970 between its installation and its first setting, so it must be
// installed while no app is running.
import type { Page } from '@playwright/test';

import { TODAY } from '@/core/testing/catalog';

const STALE_CACHE_AGE_MS = 6 * 60_000;

/** For `beforeLoad`: a date on which the starter catalog's programmes are in force. */
export function setStarterCatalogDate(page: Page): Promise<void> {
  return page.clock.setFixedTime(`${TODAY}T12:00:00Z`);
}

/** Restarts the app late enough for its cached catalog to be revalidated. */
export async function restartWithStaleCache(page: Page): Promise<void> {
  const url = page.url();

  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + STALE_CACHE_AGE_MS);
  await page.goto(url);
}
