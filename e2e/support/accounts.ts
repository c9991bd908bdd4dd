import { createHash, randomBytes } from 'node:crypto';

import type { Page } from '@playwright/test';

import { queryDatabase } from './database';
import { getUrl } from './stack';
import { waitForMail } from './stand-ins';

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
