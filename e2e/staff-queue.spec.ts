import { randomUUID } from 'node:crypto';

import { findAccessibilityViolations } from './support/accessibility';
import { goOffline } from './support/device';
import { getButton } from './support/locators';
import { generateName, getQueueCards } from './support/staff';
import { expect, test } from './support/test';
import { changeStatus, createInstallation, createTicket, insertTickets } from './support/tickets';
import type { TestUser } from './support/users';

let staff: TestUser;
let customer: TestUser;
let installation: Awaited<ReturnType<typeof createInstallation>>;

test.beforeEach(async ({ createUser }) => {
  staff = await createUser({ role: 'staff' });
  customer = await createUser({ full_name: generateName() });
  installation = await createInstallation(staff, customer);
});

test('staff start on the queue, without Home and Quotes', async ({ openApp }) => {
  const page = await openApp({ user: staff });

  await expect(getQueueCards(page).first()).toBeVisible();

  await expect(page.getByRole('tab', { name: 'Tickets' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('tab', { name: /Home|Quotes/ })).toHaveCount(0);
});

test('the queue has no accessibility violations', async ({ openApp }) => {
  const page = await openApp({ user: staff });
  await getQueueCards(page).first().waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('an urgent ticket comes before a newer one', async ({ openApp }) => {
  await createTicket(customer, installation.id, 'leak');
  await createTicket(customer, installation.id, 'noise');
  const page = await openApp({ user: staff });

  await page.getByRole('searchbox').fill(customer.profile.full_name);

  await expect(getQueueCards(page)).toHaveCount(2);
  await expect(getQueueCards(page)).toContainText(['Leak', 'Noise']);
});

test('search finds a closed ticket by its number', async ({ openApp }) => {
  const { id, number } = await createTicket(customer, installation.id);
  await changeStatus(staff, id, { expected_status: 'new', status: 'closed' });
  const page = await openApp({ user: staff });

  await page.getByRole('searchbox').fill(String(number));

  await expect(getQueueCards(page)).toHaveCount(1);
  await expect(getQueueCards(page)).toContainText('Closed');
});

test('the status and category filters combine', async ({ openApp }) => {
  const expected = await createTicket(customer, installation.id, 'error_code');
  const otherCategory = await createTicket(customer, installation.id, 'noise');
  await createTicket(customer, installation.id, 'error_code');
  await changeStatus(staff, expected.id, { expected_status: 'new', status: 'assigned' });
  await changeStatus(staff, otherCategory.id, { expected_status: 'new', status: 'assigned' });
  const page = await openApp({ user: staff });

  await page.getByRole('radio', { name: /^Assigned \d+/ }).click();
  await getButton(page, 'Filter by problem').click();
  await page.getByRole('radio', { name: /^Error code\D+\d+/ }).click();

  await expect(page.getByText('Only: Error code')).toBeVisible();
  await expect(getQueueCards(page).filter({ hasText: customer.profile.full_name })).toHaveText([
    new RegExp(`${expected.number}`),
  ]);
});

test("a customer's reply appears in the open queue without a refresh", async ({ openApp }) => {
  const { id, number } = await createTicket(customer, installation.id, 'leak');
  const page = await openApp({ user: staff });
  await page.getByRole('searchbox').fill(String(number));
  await expect(getQueueCards(page)).toHaveCount(1);

  await customer.api.POST('/tickets/{ticket_id}/messages', {
    params: { path: { ticket_id: id } },
    body: { id: randomUUID(), body: 'It is dripping again.' },
  });

  await expect(page.getByText('Customer replied: It is dripping again.')).toBeVisible({
    timeout: 30_000,
  });
});

test('the last of 300 open tickets is reached, and keeps its position after a change', async ({
  openApp,
}) => {
  await insertTickets(installation, 300);
  const page = await openApp({ user: staff });
  const lastCard = getQueueCards(page)
    .filter({ hasText: customer.profile.full_name })
    .filter({ hasText: 'Report 300' });
  await page.getByRole('searchbox').fill(customer.profile.full_name);
  await page.getByText('Report 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 6000);
    await expect(lastCard).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await getQueueCards(page).count()).toBeLessThan(60);

  await lastCard.click();
  await getButton(page, 'Change status').click();
  await getButton(page, 'Save and notify the customer').click();
  await page.getByRole('heading', { name: 'Resolved' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(lastCard).toContainText('Resolved');
  await expect(lastCard).toBeInViewport();
});

test('the open queue stays readable after an offline restart', async ({ openApp }) => {
  const page = await openApp({ user: staff });
  await getQueueCards(page).first().waitFor();
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('"queue"')),
  );

  await goOffline(page);
  await page.reload();

  await expect(getQueueCards(page).first()).toBeVisible();
});
