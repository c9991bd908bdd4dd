import path from 'node:path';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/ui/i18n/i18n';

import { findAccessibilityViolations } from './accessibility';
import { expect, test } from './test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MAX_HEIGHT_PIXELS = 6000;

// An axe run is slow, so it is limited to two variants that cover each theme, language and width.
const AUDITED_VARIANTS = ['pl-light-390', 'en-dark-320'];

// Spring animations and image fades run in JavaScript, where Playwright cannot stop them.
const SETTLE_MS = 400;

type CaptureOptions = {
  /** Makes the phone tall enough to show a scrolling screen whole. */
  fullHeight?: boolean;
};

type SceneFixtures = {
  /** The app's translations in the variant's language, for locators. */
  t: TFunction;
  /** Writes screenshots/<variant>/<name>.png. In AUDITED_VARIANTS, an axe violation fails the scene. */
  capture(page: Page, name: string, options?: CaptureOptions): Promise<void>;
};

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const hiddenHeights = Array.from(document.querySelectorAll('div'))
      .filter((element) => /auto|scroll/.test(getComputedStyle(element).overflowY))
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .map((element) => element.scrollHeight - element.clientHeight);

    return Math.max(0, ...hiddenHeights);
  });
}

async function saveScreenshot(page: Page, filePath: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

async function saveFullHeightScreenshot(page: Page, filePath: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);

  const viewport = await page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
  const height = Math.min(viewport.height + (await measureHiddenHeight(page)), MAX_HEIGHT_PIXELS);

  await page.setViewportSize({ ...viewport, height });
  await saveScreenshot(page, filePath);
  await page.setViewportSize(viewport);
}

export const scene = test.extend<SceneFixtures>({
  t: async ({ language }, provide) => {
    await provide(i18n.getFixedT(language));
  },

  capture: async ({ language, theme, screenWidth }, provide) => {
    const variant = `${language}-${theme}-${screenWidth}`;

    await provide(async (page, name, { fullHeight = process.env.FULL_HEIGHT === '1' } = {}) => {
      const save = fullHeight ? saveFullHeightScreenshot : saveScreenshot;

      await save(page, path.join(OUTPUT_DIRECTORY, variant, `${name}.png`));

      if (AUDITED_VARIANTS.includes(variant)) {
        expect.soft(await findAccessibilityViolations(page), `axe on ${name}`).toEqual([]);
      }
    });
  },
});
