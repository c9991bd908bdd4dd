import { findAccessibilityViolations } from './support/accessibility';
import { getButton, getField } from './support/locators';
import { blockApi } from './support/network';
import { generateName, pickDateTime } from './support/staff';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';
import { changeStatus, createInstallation, createTicket, fetchTicket } from './support/tickets';
import { expectData, type TestUser } from './support/users';

const SAVE_LABEL = 'Save and notify the customer';

let staff: TestUser;
let customer: TestUser;
let ticketId: string;

test.beforeEach(async ({ createUser }) => {
  staff = await createUser({ role: 'staff' });
  customer = await createUser({ full_name: generateName() });
  ticketId = (await createTicket(customer, (await createInstallation(staff, customer)).id)).id;
});

test('a ticket shows whom to call and where to go', async ({ openApp }) => {
  const page = await openApp({ user: staff, path: `/tickets/${ticketId}` });

  await expect(getButton(page, `Call ${customer.profile.full_name}`)).toBeVisible();
  await expect(page.getByText(/ul\. Polna 4, Łódź\s+Under warranty/)).toBeVisible();
});

test('a ticket has no accessibility violations', async ({ openApp }) => {
  const page = await openApp({ user: staff, path: `/tickets/${ticketId}` });
  await getButton(page, `Call ${customer.profile.full_name}`).waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test("a booked visit reaches the customer's open screen with its note", async ({ openApp }) => {
  const customerPage = await openApp({ user: customer, path: `/tickets/${ticketId}` });
  const page = await openApp({ user: staff, path: `/tickets/${ticketId}` });

  await getButton(page, 'Change status').click();
  await page.getByRole('radio', { name: 'Scheduled' }).click();
  await pickDateTime(page, 'Visit date', '2060-07-12');
  await pickDateTime(page, 'Visit time', '14:30');
  await getField(page, 'Technician').fill('Piotr Lis');
  await getField(page, 'Note for the customer').fill('Please leave the unit on.');
  await expect(page.getByText('The customer sees this note.')).toBeVisible();
  await getButton(page, SAVE_LABEL).click();

  await expect(customerPage.getByText('Please leave the unit on.')).toBeVisible();
  expect(await fetchTicket(customer, ticketId)).toMatchObject({
    status: 'scheduled',
    technician_name: 'Piotr Lis',
    scheduled_at: '2060-07-12T12:30:00Z',
  });
});

test('rescheduling moves the visit and keeps the technician', async ({ openApp }) => {
  await changeStatus(staff, ticketId, {
    expected_status: 'new',
    status: 'scheduled',
    technician_name: 'Piotr Lis',
    scheduled_at: '2060-01-12T08:00:00Z',
  });
  const page = await openApp({ user: staff, path: `/tickets/${ticketId}` });

  await getButton(page, 'Reschedule').click();
  await pickDateTime(page, 'Visit date', '2060-01-15');
  await getButton(page, SAVE_LABEL).click();

  await expect(page.getByText('Visit rescheduled')).toBeVisible();
  expect(await fetchTicket(customer, ticketId)).toMatchObject({
    technician_name: 'Piotr Lis',
    scheduled_at: '2060-01-15T08:00:00Z',
  });
});

test('rescheduling asks for no status until a colleague moves the ticket on', async ({
  openApp,
}) => {
  await changeStatus(staff, ticketId, { expected_status: 'new', status: 'scheduled' });
  const path = `/staff/tickets/${ticketId}/status?intent=reschedule`;
  const page = await openApp({ user: staff, path });
  await page.getByRole('heading', { name: 'Reschedule' }).waitFor();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await changeStatus(staff, ticketId, { expected_status: 'scheduled', status: 'in_progress' });

  await expect(page.getByRole('heading', { name: 'Change status' })).toBeVisible();
  await expect(page.getByRole('radio')).toHaveText(['Resolved', 'Closed']);
});

test("a saved technician is offered on the coordinator's next ticket", async ({ openApp }) => {
  const nextTicket = await createTicket(customer, (await createInstallation(staff, customer)).id);
  const page = await openApp({ user: staff, path: `/staff/tickets/${ticketId}/status` });
  await getField(page, 'Technician').fill('Piotr Lis');
  await getButton(page, SAVE_LABEL).click();
  await waitForStoredText(page, '["Piotr Lis"]');
  await page.goto(`/staff/tickets/${nextTicket.id}/status`);

  await page.getByRole('radio', { name: 'Piotr Lis' }).click();

  await expect(getField(page, 'Technician')).toHaveValue('Piotr Lis');
});

test('a status that a colleague has just changed is reported, and the note is kept', async ({
  openApp,
}) => {
  const page = await openApp({ user: staff, path: `/staff/tickets/${ticketId}/status` });
  await getButton(page, SAVE_LABEL).waitFor();
  // With a silent live channel, only the server's refusal reveals the change.
  await page.routeWebSocket(/\/live$/, () => {});
  await page.reload();
  await getField(page, 'Note for the customer').fill('We will call you today.');
  await changeStatus(staff, ticketId, { expected_status: 'new', status: 'in_progress' });

  await getButton(page, SAVE_LABEL).click();

  await expect(page.getByText('The status has just changed to “In progress”')).toBeVisible();
  await expect(getField(page, 'Note for the customer')).toHaveValue('We will call you today.');
  await expect(page.getByRole('radio')).toHaveText(['Resolved', 'Closed']);
  expect((await fetchTicket(customer, ticketId)).status).toBe('in_progress');
});

test('a status change that cannot be sent keeps its note and succeeds on retry', async ({
  openApp,
}) => {
  const page = await openApp({ user: staff, path: `/staff/tickets/${ticketId}/status` });
  await getField(page, 'Note for the customer').fill('We will call you today.');
  const unblockApi = await blockApi(page);
  await getButton(page, SAVE_LABEL).click();
  await getButton(page, 'Try again').waitFor();

  await unblockApi();
  await getButton(page, 'Try again').click();

  await expect(page.getByText('Status changed')).toBeVisible();
  expect((await fetchTicket(customer, ticketId)).events.at(-1)).toMatchObject({
    status: 'assigned',
    body: 'We will call you today.',
  });
});

test('a message from staff reaches the customer', async ({ openApp }) => {
  const customerPage = await openApp({ user: customer, path: `/tickets/${ticketId}` });
  const page = await openApp({ user: staff, path: `/tickets/${ticketId}` });

  await getField(page, 'Write a message').fill('Does the display show a code?');
  await getButton(page, 'Send message').click();

  await expect(customerPage.getByText('Does the display show a code?')).toBeVisible();
});

test('a ticket taken by phone belongs to the caller', async ({ openApp }) => {
  const page = await openApp({ user: staff });

  await getButton(page, 'New ticket').click();
  await page.getByRole('searchbox', { name: 'Name, phone or email' }).fill(customer.profile.phone);
  await page.getByRole('button', { name: customer.profile.full_name }).click();
  await page.getByRole('radio', { name: 'No heat' }).click();
  await getField(page, 'Description').fill('Cold radiators since last night.');
  await getButton(page, 'Send report').click();

  await expect(getButton(page, 'Change status')).toBeVisible();
  const { items } = await expectData(customer.api.GET('/tickets'));
  expect(items.map((ticket) => ticket.category)).toEqual(['no_heat', 'noise']);
});

test('a customer cannot open the status form', async ({ openApp }) => {
  const page = await openApp({ user: customer, path: `/staff/tickets/${ticketId}/status` });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getButton(page, SAVE_LABEL)).toHaveCount(0);
});
