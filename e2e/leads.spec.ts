import { goOffline } from './support/device';
import { getButton, getField, getVisibleText } from './support/locators';
import { createQuote, listQuotes } from './support/quotes';
import { createLead, fillLeadForm, listLeads } from './support/sales';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';
import { answerHeatPumpSteps, pressSeeQuote } from './support/wizard';

test('a new lead is stored with a normalised phone number', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user, path: '/leads' });

  await getButton(page, 'Add a lead').click();
  await fillLeadForm(page, 'Ewa Nowak');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Ewa Nowak' })).toBeVisible();
  await expect
    .poll(() => listLeads(user))
    .toMatchObject([{ name: 'Ewa Nowak', phone: '600100200', email: null, city: 'Łódź' }]);
});

test('a lead needs a name and a valid phone number', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser({ role: 'sales' }), path: '/leads/new' });

  await getField(page, 'Phone').fill('600 100');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText([/Fill in|required/i, /9.digit/]);
});

test('an offline restart opens, searches and shows the leads with their quotes', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser({ role: 'sales' });
  await createQuote(user, { leadId: (await createLead(user)).id });
  await createLead(user, { name: 'Jan Zieliński', city: 'Płock' });
  const page = await openApp({ user });
  await waitForStoredText(page, 'Płock');
  await waitForStoredText(page, 'needs_individual_design');
  await goOffline(page);
  await page.goto('/leads');

  await page.getByRole('searchbox').fill('lodz');
  await expect(getVisibleText(page, 'Jan Zieliński')).toBeHidden();
  await getVisibleText(page, 'Ewa Nowak').click();

  await expect(getVisibleText(page, 'ewa@example.com')).toBeVisible();
  await expect(getVisibleText(page, /11\.5.kW/)).toBeVisible();
});

test('a quote started from a lead is linked to it', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const lead = await createLead(user, { name: 'Zażółć & <Syn> 100%' });
  const page = await openApp({ user, path: `/leads/${lead.id}` });

  await getButton(page, 'New quote').click();
  await answerHeatPumpSteps(page);
  await pressSeeQuote(page);
  await expect(getVisibleText(page, 'Zażółć & <Syn> 100%')).toBeVisible();
  await getButton(page, 'Save').click();
  await getButton(page, 'Saved').waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /11\.5.kW/ })).toBeVisible();
  await expect.poll(() => listQuotes(user)).toMatchObject([{ lead_id: lead.id }]);
});

test('a lead renamed offline is renamed on its quotes', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  await createQuote(user, { leadId: (await createLead(user)).id });
  const page = await openApp({ user });
  await page.getByRole('button', { name: /11\.5.kW/ }).waitFor();
  await page.getByRole('button', { name: /600.100.200/ }).click();
  await goOffline(page);

  await getButton(page, 'Edit lead').click();
  await getField(page, 'Name').fill('Ewa Lis');
  await getButton(page, 'Save').click();
  await page.getByRole('heading', { name: 'Ewa Lis' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /Ewa Lis.*11\.5.kW/ })).toBeVisible();
});

test('deleting a lead keeps its quotes', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const lead = await createLead(user);
  await createQuote(user, { leadId: lead.id });
  const page = await openApp({ user, path: `/leads/${lead.id}` });

  await page.getByRole('button', { name: 'Delete lead' }).click();
  await getButton(page, 'Delete').click();

  await expect.poll(() => listLeads(user)).toEqual([]);
  await expect(page.getByRole('button', { name: /Heat pump.*11\.5.kW/ })).toBeVisible();
});

test("another salesperson's lead does not open", async ({ createUser, openApp }) => {
  const lead = await createLead(await createUser({ role: 'sales' }));

  const user = await createUser({ role: 'sales' });
  const page = await openApp({ user, path: `/leads/${lead.id}` });

  await expect(page.getByRole('heading', { name: /Nothing here/ })).toBeVisible();
});

test('a percentage discount becomes a line of the quote', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  const quote = await createQuote(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });

  await page.getByRole('button', { name: 'Give a discount' }).click();
  await page.getByRole('radio', { name: 'Percent' }).click();
  await getField(page, 'Discount').fill('100');
  await getButton(page, 'Apply').click();

  await expect(page.getByRole('button', { name: 'Change the discount' })).toBeVisible();
  await expect.poll(() => listQuotes(user)).toMatchObject([{ net_pln: 0 }]);
});

test('a sent quote counts on Home', async ({ createUser, openApp }) => {
  const user = await createUser({ role: 'sales' });
  await createQuote(user);
  const page = await openApp({ user });
  await expect(getVisibleText(page, '0 sent')).toBeVisible();

  await page.getByRole('button', { name: /11\.5.kW/ }).click();
  await getButton(page, 'Quote status: Draft').click();
  await page.getByRole('radio', { name: /^Sent/ }).click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, '1 sent')).toBeVisible();
});
