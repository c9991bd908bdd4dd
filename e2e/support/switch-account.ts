import type { Page } from '@playwright/test';

import { goOnline } from './device';
import { getButton, getField } from './locators';
import type { TestUser } from './users';

/** Signs out while offline with items waiting, then reconnects and signs in as `user`. */
export async function switchAccount(page: Page, user: TestUser): Promise<void> {
  await page.goto('/profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await goOnline(page);

  await getField(page, 'Email').fill(user.email);
  await getField(page, 'Password').fill(user.password);
  await getButton(page, 'Sign in').click();
}
