import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { fillField } from './support/locators';
import { takeSharedItem } from './support/stand-ins';
import { expect, test } from './support/test';

/** Creates an invite from the list of invites, and returns the code that it shared. */
async function shareInvite(page: Page, label: string): Promise<string> {
  await page.getByRole('button', { name: 'Invite a salesperson' }).first().click();
  await fillField(page, 'Who is it for?', label);
  await page.getByRole('button', { name: 'Create a code' }).click();
  await page.getByRole('button', { name: 'Share the code' }).click();

  const sharedItem = await takeSharedItem(page);

  return /code (\w+)\./.exec(sharedItem?.text ?? '')?.[1] ?? '';
}

test('a shared invite lets a salesperson register', async ({ createUser, openApp }) => {
  const staff = await createUser({ role: 'staff' });
  const code = await shareInvite(await openApp({ user: staff, path: '/manage/invites' }), 'Ewa');

  const { data } = await staff.api.POST('/auth/register', {
    body: {
      role: 'sales',
      invite_code: code,
      email: `${randomUUID()}@example.com`,
      password: 'correct horse battery',
      full_name: 'Ewa Lis',
      phone: '600100200',
    },
  });

  expect(data?.profile.role).toBe('sales');
});

test('a revoked invite leaves the list', async ({ createUser, openApp }) => {
  const label = randomUUID();
  const page = await openApp({
    user: await createUser({ role: 'staff' }),
    path: '/manage/invites',
  });
  await shareInvite(page, label);
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: `Revoke: ${label}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click();

  await expect(page.getByText(label)).toBeHidden();
});

test('a disabled account is signed out and marked in the list', async ({ createUser, openApp }) => {
  const [staff, salesperson] = await Promise.all([
    createUser({ role: 'staff' }),
    createUser({ role: 'sales' }),
  ]);
  const page = await openApp({ user: staff, path: '/manage/accounts' });
  await page.getByRole('searchbox').fill(salesperson.email);

  await page.getByRole('button', { name: salesperson.email }).click();
  await page.getByRole('button', { name: 'Disable account' }).click();

  await expect(page.getByRole('button', { name: salesperson.email })).toContainText('Disabled');
  expect((await salesperson.api.GET('/me')).response.status).toBe(401);
});
