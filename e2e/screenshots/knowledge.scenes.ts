import { getButton } from '../support/locators';
import { blockApi } from '../support/network';
import { scene } from '../support/scene';

scene('articles', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser() });
  const firstArticle = page.getByRole('button', { name: /Czyste Powietrze/ });

  await firstArticle.waitFor();
  await capture(page, 'home-points-and-articles', { fullHeight: true });

  await page.goto('/learn');
  await firstArticle.waitFor();
  await capture(page, 'learn-articles');

  await firstArticle.click();
  await page.getByText(t('knowledge.calculator.title')).waitFor();
  await capture(page, 'article', { fullHeight: true });
});

scene('videos and guides', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });

  for (const [kind, viewer] of [
    ['video', 'video[src]'],
    ['guide', 'canvas'],
  ] as const) {
    const firstCard = page.getByText(t(`knowledge.caption.${kind}`), { exact: true }).first();

    await page.getByRole('radio', { name: t(`knowledge.kind.${kind}`) }).click();
    await firstCard.waitFor();
    await capture(page, `learn-${kind}s`);

    await firstCard.click();
    await page.locator(viewer).waitFor();
    await capture(page, kind);
    await getButton(page, t('common.back')).click();
  }
});

scene('search', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });
  const searchField = page.getByPlaceholder(t('knowledge.search'));

  await searchField.fill(t('quotes.type.heat_pump.name'));
  await page.getByText(t('knowledge.caption.guide')).waitFor({ state: 'attached' });
  await capture(page, 'learn-search');

  await searchField.fill('zeppelin');
  await page.getByText(t('knowledge.noResults.title')).waitFor();
  await capture(page, 'learn-search-empty');
});

scene('library without a server', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/learn' });
  const videosChip = page.getByRole('radio', { name: t('knowledge.kind.video') });

  await videosChip.waitFor();
  await blockApi(page);
  await videosChip.click();
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'learn-error');
});
