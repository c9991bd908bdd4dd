import { stat } from 'node:fs/promises';

import { findAccessibilityViolations } from './support/accessibility';
import { openMailedLink } from './support/accounts';
import { goOffline } from './support/device';
import { getButton } from './support/locators';
import { addDocument, getDemoFilePath } from './support/service';
import { getUrl } from './support/stack';
import { takeSharedItem } from './support/stand-ins';
import { expect, test } from './support/test';
import { createInstallation } from './support/tickets';
import type { TestUser } from './support/users';

const PDF_TITLE = 'Protokół odbioru – Żółć';

let staff: TestUser;
let customer: TestUser;
let installationId: string;
let pdfKey: string;

test.beforeEach(async ({ createUser }) => {
  staff = await createUser({ role: 'staff' });
  customer = await createUser();
  installationId = (await createInstallation(staff, customer)).id;
  pdfKey = (await addDocument(staff, installationId, PDF_TITLE, 'handover.pdf')).file_key;
});

test('the installation shows its equipment, install date and warranty', async ({ openApp }) => {
  const page = await openApp({ user: customer, path: '/service' });

  await page.getByRole('button', { name: /Installed 14 May 2025.*until 14 May 2060/ }).click();

  await expect(page.getByText('LG Therma V')).toBeVisible();
});

test('the installation has no accessibility violations', async ({ openApp }) => {
  const page = await openApp({ user: customer, path: `/installations/${installationId}` });
  await page.getByText('LG Therma V').waitFor();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('a document opened once opens after an offline restart', async ({ openApp }) => {
  const page = await openApp({ user: customer, path: '/service' });
  await page.getByRole('button', { name: PDF_TITLE }).click();
  await page.locator('.pdf-viewer canvas').waitFor();

  await goOffline(page);
  await page.goto('/service');
  await page.getByRole('button', { name: /saved on this phone/ }).click();

  await expect(page.locator('.pdf-viewer canvas')).toBeVisible();
});

test('a document never opened explains why it does not open offline', async ({ openApp }) => {
  const page = await openApp({ user: customer, path: '/service' });
  await page.getByRole('button', { name: PDF_TITLE }).waitFor();
  await goOffline(page);

  await page.getByRole('button', { name: PDF_TITLE }).click();

  await expect(page.getByText('Open this file once with a connection.')).toBeVisible();
});

test('a document is shared with its Polish name and its size', async ({ openApp }) => {
  const page = await openApp({ user: customer, path: '/service' });
  await page.getByRole('button', { name: PDF_TITLE }).click();

  await getButton(page, 'Share').click();

  expect(await takeSharedItem(page)).toMatchObject({
    name: 'Protokół odbioru – Żółć.pdf',
    sizeBytes: (await stat(getDemoFilePath('handover.pdf'))).size,
  });
});

test('an image document opens in the viewer, which closes to the list', async ({ openApp }) => {
  await addDocument(staff, installationId, 'Wiring diagram', 'wiring.png');
  const page = await openApp({ user: customer, path: '/service' });
  await page.getByRole('button', { name: 'Wiring diagram' }).click();
  await expect(getButton(page, 'Zoom').locator('img')).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(page.getByRole('heading', { name: 'Documents' })).toBeVisible();
});

test("another customer is refused a document's key", async ({ createUser }) => {
  const user = await createUser();

  const response = await fetch(`${getUrl('api')}/media/${pdfKey}`, { headers: user.headers });

  expect(response.status).toBe(403);
});

test("another customer's installation is not shown", async ({ createUser, openApp }) => {
  const page = await openApp({
    user: await createUser(),
    path: `/installations/${installationId}`,
  });

  await expect(page.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
});

test('a customer without an installation is offered a call', async ({ createUser, openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/service' });

  await expect(page.getByRole('heading', { name: 'No installation here yet' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call 420\s000\s100$/ })).toBeVisible();
});

test('the installation appears once the address is verified', async ({ createUser, openApp }) => {
  const user = await createUser({ isVerified: false });
  await createInstallation(staff, user);
  const page = await openApp({ user, path: '/service' });
  await expect(page.getByRole('heading', { name: 'Confirm your email first' })).toBeVisible();

  await openMailedLink(page, user.email, /Confirm/);
  await page.getByRole('heading', { name: /confirmed/i }).waitFor();
  await page.goto('/service');

  await expect(getButton(page, 'Report a problem')).toBeVisible();
});
