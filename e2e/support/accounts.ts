import { createHash, randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { queryDatabase } from './database';
import { goOnline } from './device';
import { getButton, getField } from './locators';
import { getUrl } from './stack';
import { waitForMail } from './stand-ins';
import type { TestUser } from './users';

/** Stores an invite, as `promyk create-invite` does, and returns its code. */
export async function createInvite(): Promise<string> {
  const code = randomBytes(6).toString('hex').toUpperCase();

  await queryDatabase(
    `INSERT INTO invites (id, code_hash, expires_at, created_at)
     VALUES (gen_random_uuid(), $1, now() + interval '1 day', now())`,
    [createHash('sha256').update(code).digest('hex')],
  );

  return code;
}

/** Follows the link in a mail, which the server's page redirects into the app. */
export async function openMailedLink(page: Page, address: string, subject: RegExp): Promise<void> {
  const { links } = await waitForMail(address, subject);
  const { pathname, search } = new URL(String(links[0]));

  // The development stack mails the computer's network address, which is meant for a phone.
  await page.goto(getUrl('api') + pathname + search);
}

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Signs out while offline with items waiting, then reconnects and signs in as `user`. */
export async function switchAccount(page: Page, user: TestUser): Promise<void> {
  await page.goto('/profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await goOnline(page);

  await submitSignIn(page, user.email, user.password);
}
