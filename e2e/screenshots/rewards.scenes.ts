import { goOffline } from '../support/device';
import { getButton, getField } from '../support/locators';
import { fetchCheapestReward, redeemCheapestReward, setPointsBalance } from '../support/rewards';
import { scene } from '../support/scene';
import { getDemoUser } from '../support/users';

const SECTIONS = ['store', 'referrals', 'orders', 'history'] as const;

scene('rewards tab', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('customer'), path: '/rewards' });

  await page.locator('img').first().waitFor();
  for (const section of SECTIONS) {
    await page.getByRole('radio', { name: t(`rewards.section.${section}`) }).click();
    await capture(page, `rewards-${section}`, { fullHeight: true });
  }
});

scene('rewards tab of a new customer', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/rewards' });

  await page.locator('img').first().waitFor();
  await goOffline(page);
  for (const section of SECTIONS) {
    await page.getByRole('radio', { name: t(`rewards.section.${section}`) }).click();
    await capture(page, `rewards-${section}-${section === 'store' ? 'offline' : 'empty'}`);
  }
});

scene('refer a friend', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/refer' });

  await getField(page, t('referrals.form.name')).waitFor();
  await capture(page, 'refer');

  await getField(page, t('referrals.form.phone')).fill('600 12');
  await getButton(page, t('referrals.form.send')).click();
  await capture(page, 'refer-errors');
});

scene('referral code at registration', async ({ openApp, capture, t }) => {
  const page = await openApp({ path: '/register' });

  await getField(page, t('referrals.registration.code')).fill('K7M4QXAB');
  await page.getByRole('checkbox').click();
  await capture(page, 'register-referral-code');
});

scene('redeem and cancel', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  await setPointsBalance(user, 1_200_500);
  const redemption = await redeemCheapestReward(user);
  const page = await openApp({ user, path: `/redeem/${redemption.reward_id}` });

  await getField(page, t('rewards.redeem.city')).waitFor();
  await capture(page, 'redeem');

  await page.goto(`/orders/${redemption.id}`);
  await page.getByText(t('rewards.order.headline.pending')).waitFor();
  await capture(page, 'order-pending');

  await getButton(page, t('rewards.order.cancel.action')).click();
  await capture(page, 'order-cancel');

  await page.getByRole('dialog').getByText(t('rewards.order.cancel.action')).click();
  await page.getByText(t('rewards.order.headline.cancelled'), { exact: true }).waitFor();
  await capture(page, 'order-cancelled');

  await page.goto('/rewards?section=history');
  await page.getByText('+500').waitFor();
  await capture(page, 'rewards-large-balance');
});

scene('reward out of reach', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  const page = await openApp({ user, path: `/redeem/${(await fetchCheapestReward(user)).id}` });

  await page.getByText(t('rewards.redeem.cost')).waitFor();
  await capture(page, 'redeem-points-missing');
});

scene('staff rewards tab', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/rewards' });
  const signedButton = page.getByRole('button', {
    name: `${t('referrals.staff.action.contracted')}:`,
  });

  await signedButton.first().waitFor();
  await capture(page, 'staff-referrals');

  await signedButton.first().click();
  await capture(page, 'staff-referral-confirm');
  await getButton(page, t('common.cancel')).click();

  await page.getByRole('radio', { name: t('rewards.section.orders') }).click();
  await page.locator('img').first().waitFor();
  await capture(page, 'staff-orders');

  await page.getByRole('radio', { name: t('rewards.staff.filter.shipped') }).click();
  await capture(page, 'staff-orders-shipped');
});
