import type { Page } from '@playwright/test';

import { queryDatabase } from './support/database';
import { getButton, getField } from './support/locators';
import { confirmReferral, getBalance, moveToFrontOfQueue, referFriend } from './support/rewards';
import { getPushBanner, takeSharedItem, waitForPushRegistration } from './support/stand-ins';
import { expect, test } from './support/test';
import { expectData, generateEmail, generatePhone } from './support/users';

async function fillReferral(page: Page, phone: string) {
  await getField(page, 'Friend’s name').fill('Ewa Nowak');
  await getField(page, 'Friend’s phone').fill(phone);
}

async function sendReferral(page: Page, phone: string) {
  await fillReferral(page, phone);
  await page.getByRole('checkbox').click();
  await getButton(page, 'Send referral').click();
}

test('a referral sent from Home appears in the list', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser() });

  await getButton(page, 'Refer').click();
  await sendReferral(page, generatePhone());

  await expect(page.getByRole('radio', { name: 'Referrals' })).toBeChecked();
  await expect(page.getByText('Ewa Nowak')).toBeVisible();
});

test('a referral needs the friend’s consent', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/refer' });

  await fillReferral(page, generatePhone());
  await getButton(page, 'Send referral').click();

  await expect(page.getByText('We need this consent to continue.')).toBeVisible();
});

test('resubmitting a referred number shows an error and creates no record', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const phone = generatePhone();
  await referFriend(user, { friend_phone: phone });
  const page = await openApp({ user, path: '/refer' });

  await sendReferral(page, `+48 ${phone.replace(/(\d{3})(?=\d)/g, '$1-')}`);

  await expect(page.getByText('This number has already been referred to us.')).toBeVisible();
  expect(
    await queryDatabase('SELECT FROM referrals WHERE friend_phone = $1', [phone]),
  ).toHaveLength(1);
});

test('marking a referral contracted twice credits 500 points once', async ({
  createUser,
  openApp,
}) => {
  const customer = await createUser();
  const friendName = `Friend ${generatePhone()}`;
  const referral = await referFriend(customer, { friend_name: friendName });
  await moveToFrontOfQueue('referrals', referral.id);
  const staff = await createUser({ role: 'staff' });
  const staffPages = [
    await openApp({ user: staff, path: '/rewards' }),
    await openApp({ user: staff, path: '/rewards' }),
  ];
  for (const page of staffPages) await getButton(page, `Signed: ${friendName}`).click();

  for (const page of staffPages) {
    await getButton(page, 'Confirm and award points').click();
    await expect(page.getByText('Contract confirmed')).toBeVisible();
  }

  const page = await openApp({ user: customer, path: '/rewards?section=history' });
  await expect(getBalance(page, 500)).toBeVisible();
  await expect(page.getByText('+500')).toHaveCount(1);
});

test('arriving points update Home and the push opens the Rewards tab', async ({
  createUser,
  openApp,
}) => {
  const customer = await createUser();
  const referral = await referFriend(customer);
  const page = await openApp({ user: customer });
  await waitForPushRegistration(customer);

  await confirmReferral(await createUser({ role: 'staff' }), referral.id);

  await expect(page.getByText('500 points', { exact: true })).toBeVisible();
  await getPushBanner(page).click();
  await expect(getBalance(page, 500)).toBeVisible();
});

test('the personal code can be copied', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/rewards' });

  await getButton(page, 'Copy code').click();

  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    user.profile.referral_code,
  );
});

test('the personal code can be shared', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/rewards' });

  await getButton(page, 'Share code').click();

  expect(JSON.stringify(await takeSharedItem(page))).toContain(user.profile.referral_code);
});

test('registering with a friend’s code creates a referral', async ({ createUser, openApp }) => {
  const referrer = await createUser();
  const page = await openApp({ path: '/register' });

  await getField(page, 'Full name').fill('Ewa Nowak');
  await getField(page, 'Phone').fill(generatePhone());
  await getField(page, 'Email').fill(generateEmail());
  await getField(page, 'Password').fill('correct horse battery');
  await getField(page, 'Referral code').fill(referrer.profile.referral_code.toLowerCase());
  await page.getByRole('checkbox').click();
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await expectData(referrer.api.GET('/referrals'))).items).toMatchObject([
    { friend_name: 'Ewa Nowak', friend_phone: null, status: 'submitted' },
  ]);
});
