import type { Page } from '@playwright/test';

import { getUrl } from './stack';

/** Makes the API refuse `method` requests to `path` with 403. Returns a function that undoes it. */
export async function refuseRequests(
  page: Page,
  method: string,
  path: string,
): Promise<() => Promise<void>> {
  const url = getUrl('api') + path;

  await page.route(url, (route) =>
    route.request().method() === method
      ? route.fulfill({
          status: 403,
          json: { code: 'forbidden', message: 'Refused by the test' },
          headers: { 'Access-Control-Allow-Origin': '*' },
        })
      : route.fallback(),
  );

  return () => page.unroute(url);
}
