import { getButton, getField } from '../support/locators';
import { blockApi } from '../support/network';
import { createPvQuote } from '../support/quotes';
import { scene } from '../support/scene';
import { getQueueCards, pickDateTime } from '../support/staff';
import { pickFiles } from '../support/stand-ins';
import { changeStatus, createInstallation, createTicket } from '../support/tickets';
import { getDemoUser } from '../support/users';

const LONG_NAME = 'Małgorzata Wiśniewska-Szczepańska';

scene('staff queue', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff') });
  await getQueueCards(page).first().waitFor();
  await capture(page, 'staff-queue');

  await page.getByRole('radio', { name: t('staff.queue.views.scheduled') }).click();
  await getButton(page, t('staff.queue.categoryFilter')).click();
  await capture(page, 'staff-queue-categories');

  await page.getByRole('radio', { name: t('tickets.categories.error_code') }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await capture(page, 'staff-queue-filtered');

  await page.getByRole('searchbox').fill('xyzzy');
  await page.getByText(t('staff.noMatchTitle')).waitFor();
  await capture(page, 'staff-queue-no-match');

  await blockApi(page);
  await page.getByRole('searchbox').fill('Kowalska');
  await getButton(page, t('common.retry')).waitFor();
  await capture(page, 'staff-queue-unreachable');
});

scene('staff ticket with a reply', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff') });
  await page.getByRole('radio', { name: t('staff.queue.views.customer_replied') }).click();
  await getQueueCards(page)
    .filter({ hasText: t('staff.queue.customerReplied') })
    .first()
    .click();
  await page.getByText(t('tickets.live.live'), { exact: true }).waitFor();
  await capture(page, 'staff-ticket');

  await getButton(page, t('staff.ticket.history')).click();
  await capture(page, 'staff-ticket-history');
});

scene('staff queue with a reopened ticket', async ({ createUser, openApp, capture, t }) => {
  const staff = await createUser({ role: 'staff' });
  const customer = await createUser({ full_name: LONG_NAME });
  const installation = await createInstallation(staff, customer);
  const { id, number } = await createTicket(customer, installation.id);
  await changeStatus(staff, id, { expected_status: 'new', status: 'resolved' });
  await changeStatus(customer, id, { expected_status: 'resolved', status: 'assigned' });
  const page = await openApp({ user: staff });
  await page.getByRole('searchbox').fill(String(number));
  await page.getByText(t('staff.queue.searchScope')).waitFor();
  await capture(page, 'staff-queue-reopened');

  await changeStatus(staff, id, { expected_status: 'assigned', status: 'closed' });
});

scene('staff status change', async ({ createUser, openApp, capture, t }) => {
  const staff = await createUser({ role: 'staff' });
  const customer = await createUser({ full_name: LONG_NAME });
  const { id } = await createTicket(customer, (await createInstallation(staff, customer)).id);
  const page = await openApp({ user: staff, path: `/tickets/${id}` });
  await getButton(page, t('staff.status.change')).click();
  await page.getByRole('radio', { name: t('tickets.statuses.scheduled') }).click();
  await getField(page, t('staff.status.technician')).fill('Tomasz Bąk');
  await capture(page, 'staff-status', { fullHeight: true });

  await getButton(page, t('staff.status.save')).click();
  await getButton(page, t('staff.ticket.reschedule')).waitFor();
  await capture(page, 'staff-ticket-scheduled');

  await page.getByText(t('staff.status.saved')).waitFor({ state: 'hidden' });
  await getButton(page, t('staff.ticket.reschedule')).click();
  await pickDateTime(page, t('staff.status.visitTime'), '14:30');
  await capture(page, 'staff-reschedule', { fullHeight: true });

  await getButton(page, t('staff.status.save')).click();
  await page.getByText(t('staff.status.rescheduled')).waitFor();
  await page.getByText(t('staff.status.rescheduled')).waitFor({ state: 'hidden' });
  await capture(page, 'staff-ticket-rescheduled', { fullHeight: true });

  await getButton(page, t('staff.ticket.reschedule')).click();
  await getField(page, t('staff.status.note')).waitFor();
  await changeStatus(staff, id, { expected_status: 'scheduled', status: 'in_progress' });
  await page.getByText(t('staff.status.staleMessage')).waitFor();
  await capture(page, 'staff-status-stale');

  await changeStatus(staff, id, { expected_status: 'in_progress', status: 'closed' });
});

scene('staff customers', async ({ openApp, capture, t }) => {
  const { profile } = await getDemoUser('customer');
  const page = await openApp({ user: await getDemoUser('staff'), path: '/customers' });
  await page
    .getByRole('button', { name: /\d{3}\s\d{3}/ })
    .first()
    .waitFor();
  await capture(page, 'staff-customers');

  await page.goto(`/staff/customers/${profile.id}`);
  const installationRow = page
    .getByRole('button', { name: t('service.installation.types.heat_pump') })
    .first();
  await installationRow.waitFor();
  await capture(page, 'staff-customer', { fullHeight: true });

  await installationRow.click();
  await getButton(page, t('staff.documents.add')).waitFor();
  await capture(page, 'staff-installation', { fullHeight: true });

  await page
    .getByRole('button', { name: t('staff.documents.remove', { title: '' }) })
    .first()
    .click();
  await capture(page, 'staff-document-remove');

  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('staff.documents.add')).click();
  await pickFiles(
    getButton(page, t('staff.documents.chooseFile')),
    'server/dev/demo/service_files/warranty.pdf',
  );
  await capture(page, 'staff-new-document');
});

scene('staff ticket for a new caller', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('staff'), path: '/staff/tickets/new' });
  await page.getByRole('searchbox').fill('xyzzy');
  await page.getByText(t('staff.noMatchTitle')).waitFor();
  await capture(page, 'staff-caller');

  await getButton(page, t('staff.customers.add')).click();
  await getField(page, t('staff.newCustomer.phone')).fill('600 100');
  await getField(page, t('staff.newCustomer.fullName')).fill(LONG_NAME);
  await capture(page, 'staff-new-customer', { fullHeight: true });
});

scene('staff new installation', async ({ createUser, openApp, capture, t }) => {
  const staff = await createUser({ role: 'staff' });
  const customer = await createUser({ full_name: LONG_NAME, isVerified: false });
  await createPvQuote(customer);
  const page = await openApp({ user: staff, path: `/staff/customers/${customer.profile.id}` });
  await page.getByText(t('staff.customer.noTickets')).waitFor();
  await capture(page, 'staff-customer-new', { fullHeight: true });

  await getButton(page, `${t('staff.customer.add')}: ${t('staff.customer.tickets')}`).click();
  await getButton(page, t('staff.installation.add')).waitFor();
  await capture(page, 'staff-report-no-installation');

  await getButton(page, t('staff.installation.add')).click();
  await page.getByRole('button', { name: t('staff.installation.fromQuote') }).click();
  await capture(page, 'staff-installation-quotes');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('quotes.type.pv.name') })
    .click();
  await getField(page, t('staff.installation.address')).fill('ul. Leśna 7');
  await getField(page, t('staff.installation.city')).fill('Płock');
  await page.getByRole('radio', { name: t('staff.installation.years', { count: 5 }) }).click();
  await capture(page, 'staff-installation-form', { fullHeight: true });

  await getButton(page, t('staff.installation.save')).click();
  await getField(page, t('tickets.report.description')).waitFor();
  await capture(page, 'staff-report');
});
