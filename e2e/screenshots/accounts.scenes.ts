import { openMailedLink } from '../support/accounts';
import { goOffline } from '../support/device';
import { getButton, getField } from '../support/locators';
import { blockApi, refuseRequests } from '../support/network';
import { scene } from '../support/scene';
import { answerHeatPumpSteps, pressSeeQuote } from '../support/wizard';

scene('welcome and registration', async ({ openApp, capture, t }) => {
  const page = await openApp();
  await getButton(page, t('accounts.register.action')).waitFor();
  await capture(page, 'welcome');

  await getButton(page, t('accounts.register.action')).click();
  await capture(page, 'register');

  await page.getByRole('radio', { name: t('accounts.register.sales') }).click();
  await getField(page, t('accounts.register.phone')).fill('600 100');
  await getButton(page, t('accounts.register.action')).click();
  await capture(page, 'register-errors', { fullHeight: true });
});

scene('sign-in', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  const page = await openApp({ path: '/sign-in' });
  await getField(page, t('accounts.email')).fill(user.email);
  await getField(page, t('accounts.password')).fill('not the password');
  await getButton(page, t('accounts.signIn.action')).click();
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-wrong-password');

  await blockApi(page);
  await getButton(page, t('accounts.signIn.action')).click();
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'sign-in-unreachable');
});

scene('sign-in by link', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  const page = await openApp({ path: '/auth/link?token=expired' });
  await getButton(page, t('accounts.link.requestNew')).waitFor();
  await capture(page, 'link-invalid');

  await getButton(page, t('accounts.link.requestNew')).click();
  await getField(page, t('accounts.email')).fill(user.email);
  await capture(page, 'link-request');

  await getButton(page, t('accounts.requestLink.action')).click();
  await getButton(page, t('accounts.checkMail.resend')).waitFor();
  await capture(page, 'link-check-mail');

  await openMailedLink(page, user.email, /link/);
  await getButton(page, t('accounts.link.setPassword')).waitFor();
  await capture(page, 'link-signed-in');

  await getButton(page, t('accounts.link.setPassword')).click();
  await capture(page, 'new-password');
});

scene('profile and outbox', async ({ createUser, openApp, capture, t, language }) => {
  const user = await createUser({
    full_name: 'Aleksandra Wiśniewska-Brzęczyszczykiewicz',
    isVerified: false,
  });
  const page = await openApp({ user, path: '/profile' });
  const languageChip = page.getByRole('radio', { name: language === 'pl' ? 'Polski' : 'English' });
  const outboxRow = page.getByRole('button', { name: t('outbox.title') });
  await outboxRow.waitFor();
  await capture(page, 'profile', { fullHeight: true });

  await outboxRow.click();
  await capture(page, 'outbox-empty');

  await getButton(page, t('outbox.empty.action')).click();
  const acceptRequests = await refuseRequests(page, 'PATCH', '/me');
  await languageChip.click();
  await outboxRow.click();
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'outbox-failed');

  await acceptRequests();
  await goOffline(page);
  await getButton(page, t('common.retry')).click();
  await capture(page, 'outbox-pending');

  await getButton(page, t('common.back')).click();
  await getButton(page, t('profile.signOut.action')).click();
  await capture(page, 'sign-out-warning');
});

scene('outbox with quotes', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await answerHeatPumpSteps(page, {}, t);
  await pressSeeQuote(page, t);
  const acceptRequests = await refuseRequests(page, 'POST', '/quotes');
  await getButton(page, t('common.save')).click();
  await getButton(page, t('outbox.view')).waitFor();

  await acceptRequests();
  await goOffline(page);
  await page.goto('/');
  await answerHeatPumpSteps(page, { area: '90' }, t);
  await pressSeeQuote(page, t);
  await getButton(page, t('common.save')).click();
  await getButton(page, t('result.saved')).waitFor();
  await page.goto('/quotes');
  await getButton(page, t('outbox.view')).waitFor();
  await capture(page, 'quotes-unsent');

  await getButton(page, t('outbox.view')).click();
  await capture(page, 'outbox-quotes');
});
