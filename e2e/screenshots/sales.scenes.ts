import { goOffline, goOnline } from '../support/device';
import { getButton, getField, getVisibleText } from '../support/locators';
import { blockApi, refuseRequests } from '../support/network';
import { createQuote } from '../support/quotes';
import {
  assignLead,
  createContactRequest,
  createLead,
  fillLeadForm,
  setQuoteStatus,
} from '../support/sales';
import { scene } from '../support/scene';
import { takeSharedItem } from '../support/stand-ins';
import { getDemoUser } from '../support/users';
import { pressNext } from '../support/wizard';

const LONG_NAME = 'Przedsiębiorstwo Handlowo-Usługowe Zażółć & <Syn>';

scene('salesperson', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('sales') });
  await getVisibleText(page, t('leads.askedForContact')).waitFor();
  await capture(page, 'sales-home', { fullHeight: true });

  await page.getByRole('tab', { name: t('shell.tabs.quotes') }).click();
  await capture(page, 'sales-quotes', { fullHeight: true });

  await page.getByRole('tab', { name: t('shell.tabs.leads') }).click();
  await page.getByRole('searchbox').waitFor();
  await capture(page, 'leads');
  await page.getByRole('searchbox').fill('xyz');
  await getButton(page, t('leads.noMatch.action')).waitFor();
  await capture(page, 'leads-no-match');
  await getButton(page, t('leads.noMatch.action')).click();

  await page.getByRole('button', { name: /Ewa Nowak/ }).click();
  await getVisibleText(page, 'ewa.nowak@example.com').waitFor();
  await capture(page, 'lead', { fullHeight: true });

  await page.getByRole('button', { name: /11[.,]5.kW/ }).click();
  await getButton(page, t('offer.send')).waitFor();
  await capture(page, 'sales-result');
  await page.getByRole('button', { name: t('sales.status.title') }).click();
  await capture(page, 'sales-status-sheet');
  await page.reload();
  await getButton(page, t('offer.send')).click();
  await capture(page, 'share-sheet');
  await page.reload();

  await page.getByRole('button', { name: t('sales.discount.change') }).click();
  await capture(page, 'sales-discount');
  await getField(page, t('result.equipment.discount')).fill('900000');
  await capture(page, 'sales-discount-above-limit');
  await page.getByRole('radio', { name: t('sales.discount.percent') }).click();
  await capture(page, 'sales-discount-percent');
  await getButton(page, t('common.back')).click();
  await getButton(page, t('common.discard.confirm')).click();
  await page.getByRole('button', { name: t('sales.assign.change') }).click();
  await capture(page, 'sales-assign');
});

scene('new salesperson', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser({ role: 'sales' }) });
  await getVisibleText(page, t('sales.home.sentOffers')).waitFor();
  await capture(page, 'sales-home-empty');

  await page.getByRole('tab', { name: t('shell.tabs.leads') }).click();
  await getButton(page, t('leads.empty.action')).waitFor();
  await capture(page, 'leads-empty');

  await getButton(page, t('leads.empty.action')).click();
  await getButton(page, t('common.save')).click();
  await capture(page, 'lead-form-errors');

  await goOffline(page);
  await fillLeadForm(page, LONG_NAME, t);
  await getButton(page, t('common.save')).click();
  await page.getByRole('heading', { name: LONG_NAME }).waitFor();
  await capture(page, 'lead-pending');

  await refuseRequests(page, 'POST', '/leads');
  await goOnline(page);
  await getVisibleText(page, t('errors.codes.forbidden')).waitFor();
  await capture(page, 'lead-failed');
  await getButton(page, t('common.back')).click();
  await capture(page, 'leads-failed');
});

scene('offline assignment', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser({ role: 'sales' });
  await createLead(user, { name: LONG_NAME });
  const page = await openApp({ user, path: `/quotes/${(await createQuote(user)).id}` });
  await getButton(page, t('sales.assign.action')).waitFor();
  await capture(page, 'sales-result-unassigned');

  await goOffline(page);
  await getButton(page, t('sales.assign.action')).click();
  await page.getByRole('radio').click();
  await getButton(page, t('offer.send')).waitFor();
  await capture(page, 'sales-result-pending');
  await page.goto('/quotes');
  await getVisibleText(page, t('outbox.pending')).waitFor();
  await capture(page, 'sales-quotes-pending');
});

scene('contact request', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  const page = await openApp({ user, path: `/quotes/${(await createQuote(user)).id}` });
  await getButton(page, t('sales.request.action')).waitFor();
  await capture(page, 'request-result');

  await getButton(page, t('sales.request.action')).click();
  await getField(page, t('leads.field.city')).fill('Zgierz');
  await capture(page, 'request-form');

  const unblockApi = await blockApi(page);
  await getButton(page, t('sales.request.send')).click();
  await getVisibleText(page, t('sales.request.pending')).waitFor();
  await capture(page, 'request-pending');

  await unblockApi();
  await getVisibleText(page, t('sales.request.progress.draft.title')).waitFor();
  await capture(page, 'request-received');
  await page.goto('/quotes');
  await getVisibleText(page, t('sales.request.progress.draft.badge')).waitFor();
  await capture(page, 'request-quotes');
});

scene('locked quote', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  const quote = await createContactRequest(user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });
  await page.getByRole('button', { name: t('result.editAnswers') }).click();
  await getField(page, t('wizard.heatPump.area')).fill('90');
  await pressNext(page, t);
  await pressNext(page, t);
  await pressNext(page, t);
  await setQuoteStatus(await getDemoUser('staff'), quote.id, 'accepted');
  await getButton(page, t('common.save')).click();
  await getVisibleText(page, t('sales.request.changeRefused')).scrollIntoViewIfNeeded();
  await capture(page, 'request-change-refused');

  const otherPhone = await openApp({ user, path: '/quotes' });
  await getVisibleText(otherPhone, t('sales.request.progress.accepted.badge')).waitFor();
  await capture(otherPhone, 'request-accepted-quotes');
  await getVisibleText(otherPhone, t('sales.request.progress.accepted.badge')).click();
  await getVisibleText(otherPhone, t('sales.request.progress.accepted.title')).waitFor();
  await capture(otherPhone, 'request-accepted');
  await getVisibleText(otherPhone, t('result.copy.hint.customer')).scrollIntoViewIfNeeded();
  await capture(otherPhone, 'request-accepted-copy');
});

scene('assigned request', async ({ createUser, openApp, capture, t }) => {
  const [customer, user] = [await createUser(), await createUser({ role: 'sales' })];
  const quote = await createContactRequest(customer);
  await assignLead(await getDemoUser('staff'), String(quote.lead_id), user);
  const page = await openApp({ user, path: `/quotes/${quote.id}` });
  await getVisibleText(page, t('result.copy.hint.sales')).scrollIntoViewIfNeeded();
  await capture(page, 'sales-copy');

  await getButton(page, t('offer.send')).click();
  await getVisibleText(page, t('offer.share.summary')).click();
  await takeSharedItem(page);
  await getButton(page, t('sales.markAsSent.confirm')).waitFor();
  await capture(page, 'sales-mark-as-sent');

  await page.goto('/leads');
  await page.getByRole('searchbox').fill(customer.profile.phone);
  await getButton(page, t('leads.new')).click();
  await getVisibleText(
    page,
    t('leads.duplicatePhone', { name: customer.profile.full_name }),
  ).waitFor();
  await capture(page, 'lead-form-duplicate');
});

scene('staff requests', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/requests' });
  await page.getByRole('radio', { name: t('leads.requests.filter.all') }).click();
  await getVisibleText(page, t('leads.requests.unassigned')).first().waitFor();
  await capture(page, 'requests');

  await getVisibleText(page, t('leads.requests.unassigned')).first().click();
  await getButton(page, t('leads.requests.assign')).waitFor();
  await capture(page, 'requests-detail', { fullHeight: true });

  await getButton(page, t('leads.requests.assign')).click();
  await page.getByRole('radio').first().waitFor();
  await capture(page, 'requests-assign');
});
