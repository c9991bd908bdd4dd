import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { getButton, getField } from './support/locators';
import { dropResponses } from './support/network';
import { createPvQuote } from './support/quotes';
import { generateName, pickDateTime } from './support/staff';
import { pickFiles, waitForMail } from './support/stand-ins';
import { expect, test } from './support/test';
import { createInstallation } from './support/tickets';
import { expectData, generateEmail, type TestUser } from './support/users';

const PDF_FILE = {
  name: 'Protokół odbioru – Żółć.pdf',
  mimeType: 'application/pdf',
  buffer: readFileSync('server/dev/demo/service_files/handover.pdf'),
};

let staff: TestUser;
let customer: TestUser;

test.beforeEach(async ({ createUser }) => {
  staff = await createUser({ role: 'staff' });
  customer = await createUser({ full_name: `${generateName()} Żółć` });
});

async function fetchInstallations() {
  return (await expectData(customer.api.GET('/installations'))).items;
}

async function submitCustomer(page: Page, email: string) {
  await getField(page, 'Full name').fill('Jan Zieliński');
  await getField(page, 'Phone').fill('+48 600-100-200');
  await getField(page, 'Email').fill(email);
  await page.getByRole('radio', { name: 'English' }).click();
  await getButton(page, 'Add customer').click();
}

async function submitDocument(page: Page, file: typeof PDF_FILE) {
  await getButton(page, 'Add document').click();
  await pickFiles(getButton(page, 'Choose a file'), file);
  await page.getByText(file.name).waitFor();
  await getButton(page, 'Add document').click();
}

test('search ignores diacritics and opens the customer', async ({ openApp }) => {
  const name = customer.profile.full_name;
  const page = await openApp({ user: staff, path: '/customers' });

  await page.getByRole('searchbox').fill(name.replace('Żółć', 'zolc'));
  await expect(page.getByRole('button', { name: /\d{3}\s\d{3}\s\d{3}/ })).toHaveCount(1);
  await page.getByRole('button', { name }).click();

  await expect(page.getByText(customer.email)).toBeVisible();
});

test('the customer screen has no accessibility violations', async ({ openApp }) => {
  const page = await openApp({ user: staff, path: `/staff/customers/${customer.profile.id}` });
  await page.getByText(customer.email).waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('adding a customer whom the search did not find keeps the text', async ({ openApp }) => {
  const email = generateEmail().replace('@', '+home@');
  const page = await openApp({ user: staff, path: '/customers' });
  await page.getByRole('searchbox').fill(email);

  await getButton(page, 'Add customer').click();

  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a customer added by email gets a sign-in link', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp({ user: staff, path: '/customers' });

  await getButton(page, 'New customer').click();
  await submitCustomer(page, email);

  await expect(page.getByText('Email not confirmed yet')).toBeVisible();
  expect((await waitForMail(email, /./)).links).not.toEqual([]);
});

test('an email that already has an account is refused beside its field', async ({ openApp }) => {
  const page = await openApp({ user: staff, path: '/staff/customers/new' });

  await submitCustomer(page, customer.email.toUpperCase());

  await expect(page.getByRole('alert')).toContainText('Search for it among the customers.');
});

test("an installation is prefilled from the customer's quote", async ({ openApp }) => {
  await createPvQuote(customer);
  const page = await openApp({ user: staff, path: `/staff/customers/${customer.profile.id}` });

  await getButton(page, 'Add: Installations').click();
  await page.getByRole('button', { name: 'Fill in from a quote' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Solar' }).click();
  await getField(page.getByRole('group', { name: 'Device 2' }), 'Serial number').fill('SN-42');
  await getField(page, 'Street and number').fill('ul. Leśna 7');
  await getField(page, 'City').fill('Płock');
  await pickDateTime(page, 'Installed on', '2026-06-01');
  await page.getByRole('radio', { name: /^10\syears/ }).click();
  await getButton(page, 'Save installation').click();

  await expect(page.getByRole('button', { name: 'ul. Leśna 7, Płock' })).toBeVisible();
  expect(await fetchInstallations()).toMatchObject([
    {
      type: 'pv',
      warranty_until: '2036-06-01',
      equipment: [
        { category: 'panel' },
        { category: 'inverter', quantity: 1, serial_number: 'SN-42' },
      ],
    },
  ]);
});

test('an installation edited after a lost answer is stored once, with the edit', async ({
  openApp,
}) => {
  const page = await openApp({
    user: staff,
    path: `/staff/customers/${customer.profile.id}/new-installation`,
  });
  await getField(page, 'Street and number').fill('ul. Leśna 7');
  await getField(page, 'City').fill('Płock');
  await page.getByRole('radio', { name: /^5\syears/ }).click();
  await getButton(page, 'Add device').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Heat pump' }).click();
  await getField(page, 'Brand and model').fill('LG Therma V');
  await dropResponses(page, '/staff/installations', 1);
  await getButton(page, 'Save installation').click();
  await getButton(page, 'Try again').waitFor();

  await getField(page, 'City').fill('Radom');
  await getButton(page, 'Try again').click();

  await expect(page.getByText('Installation saved')).toBeVisible();
  expect(await fetchInstallations()).toMatchObject([{ city: 'Radom' }]);
});

test('an incomplete installation names what is missing', async ({ openApp }) => {
  const page = await openApp({
    user: staff,
    path: `/staff/customers/${customer.profile.id}/new-installation`,
  });

  await pickDateTime(page, 'Warranty until', '2020-01-01');
  await getButton(page, 'Save installation').click();

  await expect(page.getByRole('alert')).toContainText([
    'Fill in this field.',
    'Fill in this field.',
    'The end date cannot be earlier than the start date.',
    'Add at least one device.',
  ]);
});

test('a device added to an installation shows after saving', async ({ openApp }) => {
  const { id } = await createInstallation(staff, customer);
  const page = await openApp({ user: staff, path: `/installations/${id}` });

  await getButton(page, 'Edit installation').click();
  await getButton(page, 'Add device').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hot water tank' }).click();
  await getField(page.getByRole('group', { name: 'Device 2' }), 'Brand and model').fill(
    'Galmet 300',
  );
  await getButton(page, 'Save installation').click();

  await expect(page.getByText('Galmet 300')).toBeVisible();
});

test('an uploaded document reaches the customer under its name', async ({ openApp }) => {
  const { id } = await createInstallation(staff, customer);
  const page = await openApp({ user: staff, path: `/installations/${id}` });

  await submitDocument(page, PDF_FILE);

  await expect(getButton(page, 'Remove Protokół odbioru – Żółć')).toBeVisible();
  expect(await fetchInstallations()).toMatchObject([
    { documents: [{ title: 'Protokół odbioru – Żółć', file: { name: PDF_FILE.name } }] },
  ]);
});

test('a removed document is gone for the customer', async ({ openApp }) => {
  const { id } = await createInstallation(staff, customer);
  const page = await openApp({ user: staff, path: `/installations/${id}` });
  await submitDocument(page, PDF_FILE);

  await getButton(page, 'Remove Protokół odbioru – Żółć').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText('No documents yet.')).toBeVisible();
  expect(await fetchInstallations()).toMatchObject([{ documents: [] }]);
});

for (const [name, buffer, expectedReason] of [
  ['text named .pdf', Buffer.from('not a PDF'), /damaged/],
  ['one byte over 20 MB', Buffer.alloc(20 * 1024 * 1024 + 1), /larger than 20\sMB/],
] as const) {
  test(`a document that is ${name} is refused with the reason`, async ({ openApp }) => {
    const { id } = await createInstallation(staff, customer);
    const page = await openApp({ user: staff, path: `/installations/${id}` });

    await submitDocument(page, { ...PDF_FILE, buffer });

    await expect(page.getByRole('alert')).toContainText(expectedReason);
  });
}
