// The loading, error, empty and offline states of each route that reads from the API.
import { stubEmptyResponses, suspendReads, transformReads } from '../support/api-state';
import { goOffline } from '../support/device';
import { getButton } from '../support/locators';
import { scene } from '../support/scene';
import { waitForStoredCatalog } from '../support/storage';
import { getDemoUser, type TestUser } from '../support/users';

type Role = TestUser['profile']['role'];
type RouteCase = [name: string, role: Role, path: string];

const RECORD_ID = '00000000-0000-4000-8000-000000000000';

const LIST_ROUTES: RouteCase[] = [
  ['quotes', 'customer', '/quotes'],
  ['service', 'customer', '/service'],
  ['tickets', 'customer', '/tickets'],
  ['store', 'customer', '/rewards'],
  ['learn', 'customer', '/learn'],
  ['leads', 'sales', '/leads'],
  ['queue', 'staff', '/'],
  ['customers', 'staff', '/customers'],
  ['requests', 'staff', '/requests'],
  ['referrals', 'staff', '/rewards'],
  ['products', 'staff', '/manage/products'],
  ['programs', 'staff', '/manage/programs'],
  ['rewards', 'staff', '/manage/rewards'],
  ['content', 'staff', '/manage/content'],
  ['invites', 'staff', '/manage/invites'],
  ['accounts', 'staff', '/manage/accounts'],
];

const HOME_ROUTES: RouteCase[] = [
  ['home', 'customer', '/'],
  ['sales-home', 'sales', '/'],
  ['manage', 'staff', '/manage'],
];

const DETAIL_ROUTES: RouteCase[] = [
  ['quote', 'customer', `/quotes/${RECORD_ID}`],
  ['installation', 'customer', `/installations/${RECORD_ID}`],
  ['ticket', 'customer', `/tickets/${RECORD_ID}`],
  ['order', 'customer', `/orders/${RECORD_ID}`],
  ['article', 'customer', `/content/${RECORD_ID}`],
  ['lead', 'sales', `/leads/${RECORD_ID}`],
  ['customer', 'staff', `/staff/customers/${RECORD_ID}`],
  ['product', 'staff', `/manage/products/${RECORD_ID}`],
];

for (const routeCase of [...LIST_ROUTES, ...DETAIL_ROUTES]) {
  const [name, role, path] = routeCase;

  scene(`states of ${name}`, async ({ createUser, openApp, capture, t }) => {
    const reads = new AbortController();
    const page = await openApp({
      user: await createUser({ role }),
      path,
      beforeLoad: (newPage) => suspendReads(newPage, reads.signal),
    });
    await page.getByRole('progressbar').first().waitFor();
    await capture(page, `state-${name}-loading`);

    reads.abort();
    const retryButton = getButton(page, t('common.retry')).first();
    await retryButton.waitFor();
    await capture(page, `state-${name}-error`);

    if (!LIST_ROUTES.includes(routeCase)) return;

    await stubEmptyResponses(page);
    await retryButton.click();
    await page.getByText(t('common.loadFailed.title')).waitFor({ state: 'hidden' });
    await page.getByRole('heading').nth(1).waitFor();
    await capture(page, `state-${name}-empty`);
  });
}

for (const [name, role, path] of HOME_ROUTES) {
  scene(`states of ${name}`, async ({ createUser, openApp, capture }) => {
    const reads = new AbortController();
    const page = await openApp({
      user: await createUser({ role }),
      path,
      beforeLoad: (newPage) => suspendReads(newPage, reads.signal),
    });
    await waitForStoredCatalog(page);
    await capture(page, `state-${name}-loading`, { fullHeight: true });

    reads.abort();
    await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await capture(page, `state-${name}-error`, { fullHeight: true });
  });
}

// A list shows what the phone stored before the restart. A detail route's record was never opened.
for (const [name, role, path] of [...HOME_ROUTES, ...LIST_ROUTES, ...DETAIL_ROUTES]) {
  scene(`${name} after an offline restart`, async ({ openApp, capture }) => {
    const page = await openApp({ user: await getDemoUser(role), path });
    const skeleton = page.getByRole('progressbar').first();
    await waitForStoredCatalog(page);
    await skeleton.waitFor({ state: 'hidden' });

    await goOffline(page);
    await page.reload();
    await page.getByRole('button').first().waitFor();
    await skeleton.waitFor({ state: 'hidden' });
    await capture(page, `state-${name}-offline`);
  });
}

scene('crash screen', async ({ createUser, openApp, capture, t }) => {
  // A row without its fields makes the list throw while it renders.
  const malformedPage = { items: [{ id: RECORD_ID }], next_cursor: null };
  const page = await openApp({
    user: await createUser(),
    path: '/quotes',
    beforeLoad: (newPage) => transformReads(newPage, () => malformedPage),
  });
  await page.getByText(t('shell.crash.title')).waitFor();
  await capture(page, 'crash');
});
