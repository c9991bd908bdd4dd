import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { goOffline } from './support/device';
import { getButton } from './support/locators';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';

async function openContent(page: Page, title: string) {
  await page.getByRole('button', { name: title }).click();
}

test('an article opened once can be read after an offline restart', async ({
  createUser,
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });
  await openContent(page, 'How net-billing pays for your surplus');
  await waitForStoredText(page, 'How the deposit works');

  await goOffline(page);
  await page.goto('/learn');
  await openContent(page, 'How net-billing pays for your surplus');

  await expect(page.getByRole('heading', { name: 'How the deposit works' })).toBeVisible();
});

test('an article that was never opened offers a retry offline', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });
  await expect(page.getByText('What size of heat pump')).toBeVisible();

  await goOffline(page);
  await openContent(page, 'What size of heat pump');

  await expect(getButton(page, 'Try again')).toBeVisible();
});

test('an article leads a salesperson to its calculator', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser({ role: 'sales' }), path: '/learn' });

  await openContent(page, 'What size of heat pump');
  await getButton(page, 'Size a heat pump').click();

  await expect(page).toHaveURL(/calculator\/heat_pump/);
});

test('search finds inflected Polish words typed without diacritics', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ language: 'pl' });
  const page = await openApp({ user, language: 'pl', path: '/learn' });

  await page.getByRole('searchbox').fill('pompa ciepla');

  await expect(page.getByText('Jak działa pompa ciepła')).toBeVisible();
  await expect(page.getByText('Czy grzejniki wystarczą do pompy ciepła')).toBeVisible();
  await expect(page.getByText('Klimatyzacja: split czy multisplit')).toBeHidden();
});

test('a video plays in the app', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });
  await page.getByRole('radio', { name: 'Videos' }).click();
  await openContent(page, 'How a heat pump works');
  const video = page.locator('video[src]');

  await video.evaluate((element: HTMLVideoElement) => element.play());

  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(0);
});

test('a guide opened once opens after an offline restart', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });
  await page.getByRole('radio', { name: 'Guides' }).click();
  await openContent(page, 'Your heat pump before winter');
  await expect(page.locator('canvas')).toBeVisible();
  await waitForStoredText(page, '"file_key"');

  await goOffline(page);
  await page.reload();

  await expect(page.locator('canvas')).toBeVisible();
});

test('the reader has no accessibility violations', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });

  await openContent(page, 'Czyste Powietrze');
  await page.getByText('Three levels').waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
