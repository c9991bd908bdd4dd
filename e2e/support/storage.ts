import type { Page } from '@playwright/test';

/** Waits until a stored value contains `text`, so that a restart will find it. */
export async function waitForStoredText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) => Object.values(localStorage).some((value) => value.includes(expected)),
    text,
  );
}

export function waitForStoredCatalog(page: Page): Promise<void> {
  return waitForStoredText(page, 'subsidy_programs');
}
