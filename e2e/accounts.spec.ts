import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { createInvite, openMailedLink, submitSignIn } from './support/accounts';
import { queryDatabase } from './support/database';
import { goOffline } from './support/device';
import { getButton, getField } from './support/locators';
import { blockApi } from './support/network';
import { getUrl } from './support/stack';
import { expect, test } from './support/test';
import { expectData, generateEmail } from './support/users';

const NEW_PASSWORD = 'a brand new password';

const getHomeTab = (page: Page) => page.getByRole('tab', { name: 'Home' });

async function submitRegistration(page: Page, email: string) {
  await getField(page, 'Full name').fill('Żaneta Łęcka');
  await getField(page, 'Phone').fill('+48 600-000-001');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Create account').click();
}

async function submitInvite(page: Page, email: string, code: string) {
  await page.getByRole('radio', { name: /Salesperson/ }).click();
  await getField(page, 'Invite code').fill(code);
  await submitRegistration(page, email);
}

function findProfiles(email: string) {
  return queryDatabase('SELECT role, phone, language FROM profiles WHERE email = $1', [email]);
}

test('a new customer registers and lands on Home', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await getButton(page, 'Create account').click();

  await submitRegistration(page, ` ${email.toUpperCase()} `);

  await expect(getHomeTab(page)).toBeVisible();
  expect(await findProfiles(email)).toEqual([
    { role: 'customer', phone: '600000001', language: 'en' },
  ]);
});

test('a salesperson registers with an invite typed in lower case', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp({ path: '/register' });

  await submitInvite(page, email, (await createInvite()).toLowerCase());

  await expect(getHomeTab(page)).toBeVisible();
  expect(await findProfiles(email)).toMatchObject([{ role: 'sales' }]);
});

test('a wrong invite code is an inline error and creates no account', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp({ path: '/register' });

  await submitInvite(page, email, 'WRONG');

  await expect(page.getByRole('alert')).toContainText('This invite code is incorrect');
  expect(await findProfiles(email)).toEqual([]);
});

test('an empty invite code does not block a customer', async ({ openApp }) => {
  const page = await openApp({ path: '/register' });
  await submitInvite(page, generateEmail(), '');
  await expect(page.getByRole('alert')).toContainText('Fill in this field.');

  await page.getByRole('radio', { name: /Customer/ }).click();
  await getButton(page, 'Create account').click();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a taken email is an inline error that keeps the input', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ path: '/register' });

  await submitRegistration(page, user.email);

  await expect(page.getByRole('alert')).toContainText('This email already has an account.');
  await expect(getField(page, 'Full name')).toHaveValue('Żaneta Łęcka');
});

test('a wrong password is an inline error', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ path: '/sign-in' });

  await submitSignIn(page, user.email, 'not the password');

  await expect(page.getByRole('alert')).toContainText('The email or password is incorrect.');
});

test('an unreachable server offers a retry that signs in', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ path: '/sign-in' });
  const unblockApi = await blockApi(page);
  await submitSignIn(page, user.email, user.password);
  await expect(page.getByRole('alert')).toContainText('We cannot reach the server.');

  await unblockApi();
  await getButton(page, 'Try again').click();

  await expect(getHomeTab(page)).toBeVisible();
});

test('a rate limit says how long to wait', async ({ openApp }) => {
  const page = await openApp({ path: '/sign-in' });
  const headers = { 'Retry-After': '540', 'Access-Control-Expose-Headers': '*' };
  await page.route(`${getUrl('api')}/auth/login`, (route) =>
    route.fulfill({ status: 429, headers, json: { code: 'rate_limited', message: '' } }),
  );

  await submitSignIn(page, generateEmail(), 'any password');

  await expect(page.getByRole('alert')).toContainText('Try again in 9 minutes.');
});

test('a mailed link recovers a forgotten password', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ path: '/sign-in' });
  await getField(page, 'Email').fill(user.email);
  await page.getByRole('button', { name: /Forgot your password/ }).click();
  await getButton(page, 'Send link').click();
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible();

  await openMailedLink(page, user.email, /sign-in link/);
  await getButton(page, 'Set a new password').click();
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();

  await expect(getHomeTab(page)).toBeVisible();
  const body = { email: user.email, password: NEW_PASSWORD };
  expect((await user.api.POST('/auth/login', { body })).response.status).toBe(200);
});

test('a link works only once', async ({ createUser, openApp }) => {
  const user = await createUser();
  await user.api.POST('/auth/magic', { body: { email: user.email } });
  const [firstPage, secondPage] = [await openApp(), await openApp()];
  await openMailedLink(firstPage, user.email, /sign-in link/);
  await expect(firstPage.getByRole('heading', { name: 'You are signed in' })).toBeVisible();

  await openMailedLink(secondPage, user.email, /sign-in link/);

  await expect(
    secondPage.getByRole('heading', { name: 'This link no longer works' }),
  ).toBeVisible();
});

test("confirming the address on the account's own phone keeps the password", async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ isVerified: false });
  const page = await openApp({ user });
  await expect(getHomeTab(page)).toBeVisible();

  await openMailedLink(page, user.email, /Confirm/);
  await getButton(page, 'Continue').click();

  await expect(getHomeTab(page)).toBeVisible();
  expect(await expectData(user.api.GET('/me'))).toMatchObject({
    is_email_verified: true,
    has_password: true,
  });
});

test('confirming the address on another phone asks for a new password', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ isVerified: false });
  const page = await openApp();

  await openMailedLink(page, user.email, /Confirm/);

  await expect(page.getByText(/removed the old password/)).toBeVisible();
});

test("another account's link switches to that account", async ({ createUser, openApp }) => {
  const other = await createUser({ full_name: 'Ewa Nowak' });
  await other.api.POST('/auth/magic', { body: { email: other.email } });
  const page = await openApp({ user: await createUser() });
  await expect(getHomeTab(page)).toBeVisible();

  await openMailedLink(page, other.email, /sign-in link/);
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'Ewa' })).toBeVisible();
});

test('a cold start with no network opens signed in', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser() });
  await expect(getHomeTab(page)).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(getHomeTab(page)).toBeVisible();
});

for (const path of ['/welcome', '/register', '/sign-in', '/request-link']) {
  test(`${path} has no accessibility violations`, async ({ openApp }) => {
    const page = await openApp({ path });
    await page.getByRole('heading').waitFor();

    expect(await findAccessibilityViolations(page)).toEqual([]);
  });
}
