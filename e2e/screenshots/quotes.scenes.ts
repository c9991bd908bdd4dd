import { goOffline } from '../support/device';
import { blockApi } from '../support/network';
import { scene } from '../support/scene';
import { waitForStoredCatalog } from '../support/storage';
import { getDemoUser } from '../support/users';
import { answerHeatPumpSteps, pressSeeQuote } from '../support/wizard';

scene('quotes list', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('customer'), path: '/quotes' });
  await page.getByRole('heading', { name: t('quotes.list.title') }).waitFor();

  await capture(page, 'quotes-list');
});

scene('empty quotes list', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/quotes' });
  await page.getByRole('heading', { name: t('quotes.list.emptyTitle') }).waitFor();
  await capture(page, 'quotes-empty');

  await page.getByRole('button', { name: t('quotes.list.start') }).click();
  await capture(page, 'quotes-choose-calculator');
});

scene('quote saved offline', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  await waitForStoredCatalog(page);
  await goOffline(page);
  await answerHeatPumpSteps(page, {}, t);
  await pressSeeQuote(page, t);
  await page.getByRole('button', { name: t('common.save'), exact: true }).click();
  await capture(page, 'quote-saved-offline');

  await page.getByRole('button', { name: t('quotes.delete.action') }).click();
  await capture(page, 'quote-confirm-delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('tab', { name: t('shell.tabs.quotes') }).click();
  await capture(page, 'quotes-pending');
});

scene('quote that cannot be loaded', async ({ createUser, openApp, capture, t }) => {
  const path = '/quotes/00000000-0000-4000-8000-000000000000';
  const page = await openApp({ user: await createUser(), path });
  await page.getByRole('heading', { name: t('shell.notFound.title') }).waitFor();
  await capture(page, 'not-found');

  await blockApi(page);
  await page.reload();
  await page.getByRole('button', { name: t('common.retry') }).waitFor();
  await capture(page, 'quote-load-error');
});
