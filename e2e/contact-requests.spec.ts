import type { Page } from '@playwright/test';

import { goOffline, goOnline } from './support/device';
import { getButton, getField, getVisibleText } from './support/locators';
import { listQuotes } from './support/quotes';
import { assignLead, createContactRequest, listLeads, setQuoteStatus } from './support/sales';
import { takeSharedItem } from './support/stand-ins';
import { waitForStoredCatalog } from './support/storage';
import { expect, test } from './support/test';
import { answerHeatPumpSteps, pressNext, pressSeeQuote } from './support/wizard';

async function skipToLastStep(page: Page) {
  await pressNext(page);
  await pressNext(page);
  await pressNext(page);
}

test('a request for an individual design waits offline and is then shown as received', async ({
  createUser,
  openApp,
}) => {
  const [user, staff] = [await createUser(), await createUser({ role: 'staff' })];
  const page = await openApp({ user });
  await waitForStoredCatalog(page);
  await goOffline(page);
  await answerHeatPumpSteps(page, { area: '2000', standard: 'old' });
  await pressSeeQuote(page);
  await getButton(page, 'Request contact').click();
  await getField(page, 'Message').fill('After 5 pm');
  await getButton(page, 'Send request').click();
  await expect(getButton(page, 'Waiting to send')).toBeDisabled();

  await goOnline(page);

  await expect(getVisibleText(page, 'We have your request')).toBeVisible();
  expect(await listLeads(staff, user.profile.phone)).toMatchObject([
    { is_contact_request: true, sales_id: null, notes: 'After 5 pm', quote_count: 1 },
  ]);
});

test("a request that staff assign appears on the salesperson's Home", async ({
  createUser,
  openApp,
}) => {
  const customer = await createUser({ full_name: 'Piotr Lis' });
  // The name sorts first, so it is on the first page however many salespeople other tests add.
  const salesName = `Adam ${customer.profile.referral_code}`;
  const salesperson = await createUser({ role: 'sales', full_name: salesName });
  await createContactRequest(customer);
  const staffPage = await openApp({ user: await createUser({ role: 'staff' }), path: '/requests' });

  await staffPage.getByRole('searchbox').fill(customer.profile.phone);
  await expect(staffPage.getByRole('button', { name: /Not assigned/ })).toHaveCount(1);
  await staffPage.getByRole('button', { name: /Piotr Lis/ }).click();
  await getButton(staffPage, 'Assign a salesperson').click();
  await staffPage.getByRole('radio', { name: salesName }).click();
  await getButton(staffPage, 'Change the salesperson').waitFor();

  const page = await openApp({ user: salesperson });
  await expect(page.getByRole('button', { name: /Piotr Lis Asked for contact/ })).toBeVisible();
});

test("a salesperson can change only the status of a customer's quote", async ({
  createUser,
  openApp,
}) => {
  const [customer, user] = [await createUser(), await createUser({ role: 'sales' })];
  const quote = await createContactRequest(customer);
  await assignLead(await createUser({ role: 'staff' }), String(quote.lead_id), user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });
  await getButton(page, 'Quote status: Draft').click();
  await goOffline(page);

  await page.getByRole('radio', { name: /^Accepted/ }).click();
  await expect(getButton(page, 'Quote status: Accepted')).toBeVisible();
  await goOnline(page);

  await expect.poll(() => listQuotes(customer)).toMatchObject([{ status: 'accepted' }]);
  await expect(page.getByRole('button', { name: /discount|answers|Delete|Save/ })).toHaveCount(0);
});

test("sending the salesperson's own version of a quote handles the request", async ({
  createUser,
  openApp,
}) => {
  const [customer, user] = [await createUser(), await createUser({ role: 'sales' })];
  const quote = await createContactRequest(customer);
  await assignLead(await createUser({ role: 'staff' }), String(quote.lead_id), user);
  const page = await openApp({ user });
  await page.getByRole('button', { name: /Asked for contact/ }).click();
  await page.getByRole('button', { name: /11\.5.kW/ }).click();
  await page.getByRole('button', { name: 'Calculate as a new quote' }).click();
  await skipToLastStep(page);
  await pressSeeQuote(page);

  await getButton(page, 'Send offer').click();
  await getVisibleText(page, 'Short summary').click();
  await takeSharedItem(page);
  await getButton(page, 'Mark as sent').click();
  await getButton(page, 'Quote status: Sent').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Quote status: Draft').waitFor();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, /^Added on/)).toBeVisible();
});

test('an offline edit of a quote accepted meanwhile is refused and saved as a copy', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const quote = await createContactRequest(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });
  await page.getByRole('button', { name: 'Change the answers' }).click();
  await getField(page, 'Heated area').fill('90');
  await goOffline(page);
  await skipToLastStep(page);
  await getButton(page, 'Save').click();
  await setQuoteStatus(await createUser({ role: 'staff' }), quote.id, 'accepted');
  await goOnline(page);
  await getVisibleText(page, 'Your change was not accepted').waitFor();

  await page.getByRole('button', { name: 'Calculate as a new quote' }).click();
  await skipToLastStep(page);
  await pressSeeQuote(page);
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listQuotes(user))
    .toMatchObject([
      { status: 'draft', size_w: 7300 },
      { status: 'accepted', size_w: 11_500 },
    ]);
});
