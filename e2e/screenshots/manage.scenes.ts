import { overrideCatalog } from '../support/catalog';
import { fillField } from '../support/locators';
import { blockApi } from '../support/network';
import { buildCsvFile } from '../support/price-list';
import { scene } from '../support/scene';
import { denyMediaAccess, pickFiles } from '../support/stand-ins';
import { waitForStoredCatalog } from '../support/storage';
import { getDemoUser } from '../support/users';

const FULL_HEIGHT = { fullHeight: true };

scene('manage tab', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage' });

  await page.getByText(t('manage.hero.updated')).waitFor();
  await capture(page, 'manage', FULL_HEIGHT);

  await page.getByRole('button', { name: t('manage.energyPrices.summary') }).click();
  await page.getByText(t('manage.energyPrices.fuels')).waitFor();
  await capture(page, 'manage-energy-prices');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('manage.company.summary') }).click();
  await page.getByText(t('manage.company.explanation')).waitFor();
  await capture(page, 'manage-company', FULL_HEIGHT);

  await page.getByRole('button', { name: t('common.back') }).click();
  await blockApi(page);
  await page.getByRole('button', { name: t('manage.products.summary') }).click();
  await page.getByText(t('common.loadFailed.title')).waitFor();
  await capture(page, 'manage-list-failed');
});

scene('manage setup', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage' });

  await waitForStoredCatalog(page);
  await overrideCatalog(page, { products: [] });
  await page.getByText(t('manage.setup.catalog.action')).waitFor();
  await capture(page, 'manage-setup');
});

scene('manage products', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage/products' });

  await page.getByRole('radio', { name: t('quotes.category.heat_pump') }).click();
  await page.getByRole('button', { name: 'EDLA08E3V3' }).waitFor();
  await capture(page, 'manage-products');

  await page.getByRole('button', { name: 'EDLA08E3V3' }).click();
  await page.getByText(t('manage.products.efficiency')).waitFor();
  await capture(page, 'manage-product', FULL_HEIGHT);

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('searchbox').fill('nothing');
  await page.getByText(t('manage.noResults.title')).waitFor();
  await capture(page, 'manage-products-no-results');

  await page.getByRole('button', { name: t('manage.products.add') }).click();
  await capture(page, 'manage-product-category');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('quotes.category.ufh') })
    .click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture(page, 'manage-product-invalid', FULL_HEIGHT);
});

scene('manage programmes', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage/programs' });
  const program = page.getByRole('button', { name: 'Czyste Powietrze' }).first();

  await program.waitFor();
  await capture(page, 'manage-programs');

  await program.click();
  await page.getByText(t('manage.programs.eligibility')).waitFor();
  await capture(page, 'manage-program', FULL_HEIGHT);
});

scene('manage price list', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage/price-list' });
  const chooseButton = page.getByRole('button', { name: t('priceList.choose') });

  await chooseButton.waitFor();
  await capture(page, 'manage-price-list');

  await pickFiles(
    chooseButton,
    buildCsvFile(['heat_pump;Daikin;EDLA08E3V3;34.900;', 'pompa;LG;A;1;', 'panel;Jinko;B;400;']),
  );
  await page.getByText(t('priceList.blocked')).waitFor();
  await capture(page, 'manage-price-list-issues');

  await pickFiles(
    page.getByRole('button', { name: t('manage.file.change') }),
    buildCsvFile(['heat_pump;Daikin;EDLA08E3V3;22 900,50 zł;', 'tank;Galmet;SGW 500;7900;500']),
  );
  await page.getByText(t('priceList.apply')).waitFor();
  await capture(page, 'manage-price-list-changes');
});

scene('manage rewards', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage/rewards' });
  const reward = page.getByRole('button', { name: /Thermostat|Termostat/i }).first();

  await reward.waitFor();
  await capture(page, 'manage-rewards');

  await reward.click();
  await denyMediaAccess(page);
  await page.getByRole('button', { name: t('manage.rewards.fromPhotos') }).click();
  await capture(page, 'manage-reward', FULL_HEIGHT);
});

scene('manage content', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage/content' });
  const guide = page.getByRole('button', { name: `${t('manage.content.kinds.guide.name')} ·` });

  await page
    .getByText(`${t('manage.content.kinds.article.name')} ·`)
    .first()
    .waitFor();
  await capture(page, 'manage-content');

  await page.getByRole('radio', { name: t('knowledge.kind.guide') }).click();
  await guide.first().click();
  await page.getByText(t('manage.file.change')).waitFor();
  await capture(page, 'manage-guide', FULL_HEIGHT);

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('manage.content.add') }).click();
  await capture(page, 'manage-content-kind');

  await page.getByText(t('manage.content.kinds.article.description')).click();
  await page.getByText(t('manage.content.bodyHint')).waitFor();
  await capture(page, 'manage-article');
});

scene('manage invites', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/manage/invites' });

  await page
    .getByRole('button', { name: t('manage.invites.add') })
    .first()
    .click();
  await fillField(page, t('manage.invites.label'), 'Katarzyna Brzęczyszczykiewicz');
  await capture(page, 'manage-invite-form');

  await page.getByRole('button', { name: t('manage.invites.create') }).click();
  await page.getByText(t('manage.invites.shownOnce')).waitFor();
  await capture(page, 'manage-invite-code');

  await page.getByRole('button', { name: t('manage.invites.done') }).click();
  await capture(page, 'manage-invites');
});

scene('manage accounts', async ({ openApp, capture, t }) => {
  const [staff, salesperson] = await Promise.all([getDemoUser('staff'), getDemoUser('sales')]);
  const page = await openApp({ user: staff, path: '/manage/accounts' });

  await page.getByText('@example.com').first().waitFor();
  await capture(page, 'manage-accounts');

  await page.getByRole('searchbox').fill(salesperson.email);
  await page.getByRole('button', { name: salesperson.email }).click();
  await page.getByText(t('manage.accounts.disable.action')).waitFor();
  await capture(page, 'manage-account-disable');
});
