import { fillField, getVisibleText } from './support/locators';
import { expect, test } from './support/test';

test('edited personal details show in the profile', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/profile' });
  await page.getByRole('button', { name: 'Personal details' }).click();

  await fillField(page, 'name', 'Anna Nowak-Żak');
  await fillField(page, 'Phone', '+48 512-345-678');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Anna Nowak-Żak' })).toBeVisible();
  await expect(getVisibleText(page, '512 345 678')).toBeVisible();
});

test('turning off email notifications is saved to the account', async ({ createUser, openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/profile' });

  await page.getByRole('switch', { name: 'By email' }).click();

  await expect
    .poll(async () => (await user.api.GET('/me')).data)
    .toMatchObject({ email_notifications_enabled: false, push_notifications_enabled: true });
});

test('the privacy notice can be read while registering, and the form keeps its text', async ({
  openApp,
}) => {
  const page = await openApp({ path: '/register' });
  await fillField(page, 'name', 'Jan Lis');

  await page.getByRole('button', { name: 'How we use your data' }).click();
  await expect(page.getByText('is the controller of your data')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('textbox', { name: 'name' })).toHaveValue('Jan Lis');
});
