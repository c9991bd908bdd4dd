import { goOffline } from './support/device';
import { expect, test } from './support/test';

test('stays signed in after an offline restart', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser({ role: 'sales' }) });

  await goOffline(page);
  await page.reload();

  await expect(page.getByRole('tab', { name: 'Quotes' })).toBeVisible();
});
