import { scene } from '../support/scene';

scene('personal details and privacy', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/profile' });
  const backButton = page.getByRole('button', { name: t('common.back') });
  const deleteButton = page.getByRole('button', { name: t('privacy.deletion.action') });

  await deleteButton.waitFor();
  await capture(page, 'profile-whole', { fullHeight: true });

  await page.getByRole('button', { name: t('profile.details.title') }).click();
  await capture(page, 'profile-details');

  await backButton.click();
  await page.getByRole('button', { name: t('privacy.notice.title') }).click();
  await page.getByText(t('privacy.notice.controller')).waitFor();
  await capture(page, 'privacy-notice');

  await backButton.click();
  await deleteButton.click();
  await page.getByText(t('privacy.deletion.title')).waitFor();
  await capture(page, 'account-deletion');

  await deleteButton.click();
  await capture(page, 'account-deletion-confirm');

  await page.getByRole('button', { name: t('privacy.deletion.confirm') }).click();
  await page.getByText(t('privacy.deletion.doneTitle')).waitFor();
  await capture(page, 'account-deleted');
});
