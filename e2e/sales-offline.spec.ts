import type { Page } from '@playwright/test';

import { switchAccount } from './support/accounts';
import { goOffline, goOnline } from './support/device';
import { getButton, getField, getVisibleText } from './support/locators';
import { dropResponses } from './support/network';
import { listQuotes } from './support/quotes';
import { assignLead, createLead, fillLeadForm, listLeads } from './support/sales';
import { getUrl } from './support/stack';
import { waitForStoredCatalog } from './support/storage';
import { expect, test } from './support/test';
import { answerHeatPumpSteps, pressSeeQuote } from './support/wizard';

/** Records each write that the API answers, such as "POST /leads 201". */
function recordWrites(page: Page) {
  const writes: string[] = [];

  page.on('response', (response) => {
    const method = response.request().method();
    const [, collection] = new URL(response.url()).pathname.split('/');

    if (['POST', 'PUT', 'DELETE'].includes(method)) {
      writes.push(`${method} /${collection} ${response.status()}`);
    }
  });

  return writes;
}

async function calculateOffline(page: Page) {
  await waitForStoredCatalog(page);
  await goOffline(page);
  await page.goto('/quotes');
  await getButton(page, 'New quote').click();
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);
}

async function saveNewLead(page: Page) {
  await fillLeadForm(page, 'Ewa Nowak');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Ewa Nowak' }).waitFor();
}

test('a quote, a lead and the assignment survive a restart and arrive in order', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user });
  await calculateOffline(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Assign to lead').click();
  await getButton(page, 'New lead').click();
  await fillLeadForm(page, 'Ewa Nowak');
  await getButton(page, 'Save and assign').click();
  await getButton(page, 'Send offer').waitFor();
  await page.goto('/quotes');
  await expect(page.getByRole('button', { name: /Ewa Nowak.*Waiting to send/ })).toBeVisible();
  const writes = recordWrites(page);

  await goOnline(page);

  await expect
    .poll(() => writes)
    .toEqual(['POST /leads 201', 'POST /quotes 201', 'PUT /quotes 200']);
  expect(await listQuotes(user)).toMatchObject([{ lead_name: 'Ewa Nowak' }]);
});

test('a response lost after the commit, then three retries, leaves one lead', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user, path: '/leads/new' });
  const statuses = await dropResponses(page, '/leads', 3);

  await saveNewLead(page);

  await expect.poll(() => statuses, { timeout: 30_000 }).toEqual([201, 201, 201, 201]);
  expect(await listLeads(user)).toHaveLength(1);
});

test('a quote created and deleted offline stays deleted', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user });
  await calculateOffline(page);
  await getButton(page, 'Save').click();
  await page.getByRole('button', { name: 'Delete quote' }).click();
  await getButton(page, 'Delete').click();
  await getVisibleText(page, 'Quote deleted').waitFor();
  const writes = recordWrites(page);

  await goOnline(page);

  await expect.poll(() => writes).toContain('DELETE /quotes 204');
  await expect(page.getByRole('heading', { name: 'No quotes yet' })).toBeVisible();
  expect(await listQuotes(user)).toEqual([]);
});

test('an expired token does not fail a waiting lead', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user, path: '/leads/new' });
  await getField(page, 'Name').waitFor();
  const writes = recordWrites(page);
  await page.route(
    `${getUrl('api')}/leads`,
    (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer expired' },
      }),
    { times: 1 },
  );

  await saveNewLead(page);

  await expect.poll(() => writes).toEqual(['POST /leads 401', 'POST /auth 200', 'POST /leads 201']);
  await expect(getVisibleText(page, /Waiting to send|Not sent/)).toBeHidden();
});

test('a refused edit of a lead shows its reason and keeps its content', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'sales' });
  const lead = await createLead(user);
  const page = await openApp({ user, path: `/leads/${lead.id}` });
  await getButton(page, 'Edit lead').click();
  await goOffline(page);
  await getField(page, 'Notes').fill('Call after the holidays');
  await getButton(page, 'Save').click();
  await assignLead(
    await createUser({ role: 'staff' }),
    lead.id,
    await createUser({ role: 'sales' }),
  );

  await goOnline(page);

  await expect(getVisibleText(page, 'Your account does not have access to this.')).toBeVisible();
  await expect(getVisibleText(page, 'Call after the holidays')).toBeVisible();
});

test('a second salesperson on the phone sees and sends no lead of the first', async ({
  createUser,
  openApp,
}) => {
  const [first, second] = [
    await createUser({ role: 'sales' }),
    await createUser({ role: 'sales' }),
  ];
  await createLead(first, { name: 'Jan Zieliński' });
  const page = await openApp({ user: first, path: '/leads' });
  await getVisibleText(page, 'Jan Zieliński').waitFor();
  await goOffline(page);
  await getButton(page, 'New lead').click();
  await saveNewLead(page);

  await switchAccount(page, second);
  await page.getByRole('tab', { name: 'Leads' }).click();

  await expect(page.getByRole('heading', { name: 'No leads yet' })).toBeVisible();
  expect(await listLeads(first)).toMatchObject([{ name: 'Jan Zieliński' }]);
  expect(await listLeads(second)).toEqual([]);
});
