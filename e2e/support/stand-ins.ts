import { expect, type Locator, type Page } from '@playwright/test';

import { queryDatabase } from './database';
import { fetchJson, getUrl } from './stack';
import type { TestUser } from './users';
import { MEDIA_DENIED_STORAGE_KEY, type SharedItem } from '../../dev/browser/test-hooks';

type Mail = {
  subject: string;
  text: string;
  html: string;
  links: string[];
};

type InputFiles = Parameters<Locator['setInputFiles']>[0];

/** Waits for a mail to `address` whose subject matches, and returns the newest. */
export async function waitForMail(address: string, subject: RegExp): Promise<Mail> {
  const url = `${getUrl('mailInbox')}/messages?to=${encodeURIComponent(address)}`;
  const findMail = async (): Promise<Mail | undefined> =>
    (await fetchJson<Mail[]>(url)).find((mail) => subject.test(mail.subject));

  await expect.poll(findMail, `a mail to ${address} matching ${subject}`).toBeDefined();

  return (await findMail()) as Mail;
}

/** Presses `button`, which opens the camera, library or document picker, and picks `files`. */
export async function pickFiles(button: Locator, files: InputFiles): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);

  await chooser.setFiles(files);
}

export async function denyMediaAccess(page: Page): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'true'), MEDIA_DENIED_STORAGE_KEY);
}

/** Waits for the share sheet, closes it and returns what it held. */
export async function takeSharedItem(page: Page): Promise<SharedItem | undefined> {
  const sheet = page.getByRole('dialog', { name: 'Share sheet' });

  await sheet.getByRole('button', { name: 'Close' }).click();

  return page.evaluate(() => window.sharedItems?.pop());
}

/** Click it to tap the notification. It is visible for six seconds. */
export function getPushBanner(page: Page): Locator {
  return page.getByTestId('push-banner');
}

export async function waitForPushRegistration(user: TestUser): Promise<void> {
  const sql = `SELECT FROM push_devices JOIN auth_sessions ON id = auth_session_id
               WHERE profile_id = $1`;

  await expect.poll(() => queryDatabase(sql, [user.profile.id])).toHaveLength(1);
}
