import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

/** All specs share the queue and the customer list, so a test finds its own rows by this name. */
export function generateName(): string {
  return `Ewa ${randomUUID()
    .replace(/[^a-f]/g, (digit) => 'ghijklmnop'.charAt(Number(digit)))
    .slice(0, 10)}`;
}

export function getQueueCards(page: Page): Locator {
  return page.getByRole('button', { name: /^\D+\s· \d{4}/ });
}

/** Opens the picker of a date or time field, enters `value` and closes the picker. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  const field = page.getByRole('button', { name: `${label}:` });

  await field.click();
  await page.getByLabel(label, { exact: true }).fill(value);
  await field.click();
}
