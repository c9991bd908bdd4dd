import { once } from 'node:events';

import type { Page, Route } from '@playwright/test';

import { getUrl } from './stack';

// The app needs these responses to start, whatever state a screen is in.
const STARTUP_PATHS = ['/health', '/me', '/catalog'];

const EMPTY_PAGE = { items: [], next_cursor: null };

type RouteHandler = (route: Route) => Promise<void>;

/** Passes the screens' API reads to `handleRead`, in place of any earlier handler. */
async function interceptReads(page: Page, handleRead: RouteHandler): Promise<void> {
  await page.route(`${getUrl('api')}/**`, (route) => {
    const request = route.request();
    const isStartupRead = STARTUP_PATHS.includes(new URL(request.url()).pathname);

    return request.method() === 'GET' && !isStartupRead ? handleRead(route) : route.continue();
  });
}

/** Leaves API reads pending. Once `signal` aborts, they fail, and so does every later read. */
export async function suspendReads(page: Page, signal: AbortSignal): Promise<void> {
  const failure = once(signal, 'abort');

  await interceptReads(page, async (route) => {
    await failure;
    await route.abort('connectionrefused');
  });
}

/** Replaces the response of each API read with `transform` of its JSON body. */
export function transformReads(page: Page, transform: (body: object) => object): Promise<void> {
  return interceptReads(page, async (route) => {
    const response = await route.fetch();

    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/** Answers like a database without rows: lists have no items, and the queue counts are zero. */
export function stubEmptyResponses(page: Page): Promise<void> {
  return transformReads(page, (body) => {
    if ('next_cursor' in body) return EMPTY_PAGE;
    if ('by_view' in body) return { ...body, urgent: 0, by_view: {}, by_category: {} };

    return body;
  });
}
