import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Ticket } from '@/core/tickets/types';

import { findAccessibilityViolations } from './support/accessibility';
import { queryDatabase } from './support/database';
import { goOffline, goOnline } from './support/device';
import { getButton, getField } from './support/locators';
import { refuseRequests } from './support/network';
import { getCurrentStep } from './support/service';
import { getPushBanner, waitForMail, waitForPushRegistration } from './support/stand-ins';
import { expect, test } from './support/test';
import { changeStatus, createInstallation, createTicket, fetchTicket } from './support/tickets';
import type { TestUser } from './support/users';

let staff: TestUser;
let customer: TestUser;
let ticket: Ticket;

test.beforeEach(async ({ createUser }) => {
  staff = await createUser({ role: 'staff' });
  customer = await createUser();
  ticket = await createTicket(customer, (await createInstallation(staff, customer)).id);
});

function getTicketOptions(user = customer) {
  return { user, path: `/tickets/${ticket.id}` };
}

async function waitUntilLive(page: Page): Promise<void> {
  await page.getByText('Live', { exact: true }).waitFor();
}

function advanceTicket(status: Ticket['status']): Promise<Ticket> {
  return changeStatus(staff, ticket.id, { expected_status: 'new', status });
}

test('scheduling in the staff app updates the open timeline and sends a push', async ({
  openApp,
}) => {
  const page = await openApp(getTicketOptions());
  const staffPage = await openApp(getTicketOptions(staff));
  await waitUntilLive(page);
  await waitForPushRegistration(customer);

  await getButton(staffPage, 'Change status').click();
  await staffPage.getByRole('radio', { name: 'Scheduled' }).click();
  await getButton(staffPage, 'Save and notify the customer').click();

  await expect(getPushBanner(page)).toContainText('Your technician is booked');
  await expect(getCurrentStep(page)).toContainText('Scheduled');
});

test('the timeline is live although push registration failed', async ({ openApp }) => {
  const page = await openApp(getTicketOptions());
  await waitForPushRegistration(customer);
  await refuseRequests(page, 'PUT', '/me/push-token');
  await queryDatabase(
    'DELETE FROM push_devices USING auth_sessions WHERE id = auth_session_id AND profile_id = $1',
    [customer.profile.id],
  );
  await page.reload();
  await waitUntilLive(page);

  await advanceTicket('in_progress');

  await expect(getCurrentStep(page)).toContainText('In progress');
});

test('tapping a notification opens its ticket', async ({ openApp }) => {
  const page = await openApp({ user: customer });
  await waitForPushRegistration(customer);
  await advanceTicket('assigned');

  await getPushBanner(page).click();

  await expect(page.getByRole('heading', { name: `Request ${ticket.number}` })).toBeVisible();
});

test('a status change is mailed', async () => {
  await advanceTicket('resolved');

  const mail = await waitForMail(customer.email, /^Request \d+/);

  expect(mail.subject).toBe(`Request ${ticket.number}: The problem has been resolved`);
});

test('a message sent while disconnected appears after reconnecting', async ({ openApp }) => {
  await customer.api.PATCH('/me', { body: { push_notifications_enabled: false } });
  const page = await openApp(getTicketOptions());
  await waitUntilLive(page);
  let isChannelDown = true;
  await page.routeWebSocket(/\/live$/, (socket) =>
    isChannelDown ? socket.close() : void socket.connectToServer(),
  );
  await page.reload();
  await page.getByText('Connecting').waitFor();
  await staff.api.POST('/tickets/{ticket_id}/messages', {
    params: { path: { ticket_id: ticket.id } },
    body: { id: randomUUID(), body: 'Please leave the unit on.' },
  });

  isChannelDown = false;

  await waitUntilLive(page);
  await expect(page.getByText('Please leave the unit on.')).toBeVisible();
});

test('a cue leads to a message below the screen', async ({ openApp }) => {
  const note = 'We tightened the fan cover.';
  await changeStatus(staff, ticket.id, { expected_status: 'new', status: 'resolved', note });
  const page = await openApp(getTicketOptions());

  await getButton(page, 'Message from our team').click();

  await expect(page.getByText(note)).toBeInViewport();
});

test('a message on the screen has no cue', async ({ openApp }) => {
  const note = 'We will call you today.';
  await changeStatus(staff, ticket.id, { expected_status: 'new', status: 'assigned', note });

  const page = await openApp(getTicketOptions());

  await waitUntilLive(page);
  await expect(page.getByText(note)).toBeInViewport();
  await expect(getButton(page, 'Message from our team')).toBeHidden();
});

test('a message written offline is sent once', async ({ openApp }) => {
  const page = await openApp(getTicketOptions());
  await waitUntilLive(page);
  await goOffline(page);
  await getField(page, 'Write a message').fill('It shows CH14 again.');
  await getButton(page, 'Send message').click();
  await expect(page.getByText('Waiting to send')).toBeInViewport();

  await goOnline(page);

  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  const { events } = await fetchTicket(staff, ticket.id);
  expect(events.map((event) => event.body)).toEqual(['', 'It shows CH14 again.']);
});

test('Home leads to an open ticket, which is accessible', async ({ openApp }) => {
  const page = await openApp({ user: customer });

  await page.getByRole('button', { name: /Noise.*New/ }).click();

  await waitUntilLive(page);
  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('the customer closes a resolved ticket', async ({ openApp }) => {
  await advanceTicket('resolved');
  const page = await openApp(getTicketOptions());

  await getButton(page, 'Yes, close it').click();
  await getButton(page, 'Close request').click();

  await expect(page.getByRole('heading', { name: 'Request closed' })).toBeVisible();
  await expect(getField(page, 'Write a message')).toBeHidden();
});

test('the customer reopens a resolved ticket', async ({ openApp }) => {
  await advanceTicket('resolved');
  const page = await openApp(getTicketOptions());

  await getButton(page, 'No, reopen it').click();

  await expect(getCurrentStep(page)).toContainText('Assigned');
});

test('after 14 days a new report is offered instead of reopening', async ({ openApp }) => {
  await advanceTicket('resolved');
  await queryDatabase(`UPDATE tickets SET resolved_at = now() - interval '16 days' WHERE id = $1`, [
    ticket.id,
  ]);
  const page = await openApp(getTicketOptions());

  await getButton(page, 'No, report it again').click();

  await expect(page.getByRole('heading', { name: 'Report a problem' })).toBeVisible();
});

test("another customer's ticket is not shown", async ({ createUser, openApp }) => {
  const page = await openApp(getTicketOptions(await createUser()));

  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
});
