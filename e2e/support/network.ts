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

/** The phone has a connection, but the API does not answer. Returns a function that undoes it. */
export async function blockApi(page: Page): Promise<() => Promise<void>> {
  const pattern = `${getUrl('api')}/**`;

  await page.route(pattern, (route) => route.abort('connectionrefused'));

  return () => page.unroute(pattern);
}

/** Drops the responses to the first `count` POSTs to `path`. Returns a live list of every status. */
export async function dropResponses(page: Page, path: string, count: number): Promise<number[]> {
  const statuses: number[] = [];

  await page.route(getUrl('api') + path, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();

    const response = await route.fetch();

    statuses.push(response.status());

    return statuses.length <= count ? route.abort('connectionreset') : route.fulfill({ response });
  });

  return statuses;
}
