import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { findAccessibilityViolations } from './support/accessibility';
import { goOffline, goOnline } from './support/device';
import { getButton, getField } from './support/locators';
import { refuseRequests } from './support/network';
import {
  fillReport,
  getAttachmentTiles,
  getCurrentStep,
  LONG_VIDEO_PATH,
  PHOTO_PATHS,
  SHORT_VIDEO_PATH,
} from './support/service';
import { getUrl } from './support/stack';
import { denyMediaAccess, pickFiles } from './support/stand-ins';
import { waitForStoredText } from './support/storage';
import { expect, test } from './support/test';
import { createInstallation, fetchTicket } from './support/tickets';
import { expectData, type TestUser } from './support/users';

const MEDIA_URL = `${getUrl('api')}/media`;

let customer: TestUser;
let page: Page;

test.beforeEach(async ({ createUser, openApp }) => {
  customer = await createUser();
  await createInstallation(await createUser({ role: 'staff' }), customer);
  page = await openApp({ user: customer, path: '/service' });
  await getButton(page, 'Report a problem').waitFor();
});

/** Returns the number of attachments of each ticket on the server. */
async function fetchAttachmentCounts(): Promise<number[]> {
  const { items } = await expectData(customer.api.GET('/tickets'));
  const tickets = await Promise.all(items.map(({ id }) => fetchTicket(customer, id)));

  return tickets.map((ticket) => ticket.attachments.length);
}

async function pickAndReadRefusal(files: Parameters<typeof pickFiles>[1]): Promise<string> {
  await fillReport(page);
  await pickFiles(getButton(page, 'From library'), files);

  return page.getByRole('alert').innerText();
}

test('a report with three photos becomes a new ticket with three thumbnails', async () => {
  await fillReport(page, { filePaths: PHOTO_PATHS });
  await getButton(page, 'Send report').click();

  await expect(getCurrentStep(page)).toContainText('New');
  await expect.poll(fetchAttachmentCounts).toEqual([3]);
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  await expect(getAttachmentTiles(page).locator('img')).toHaveCount(3);
});

test('an offline report waits, and is sent once back online', async () => {
  await goOffline(page);
  await fillReport(page);
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();
  expect(await fetchAttachmentCounts()).toEqual([]);

  await goOnline(page);

  await expect(page.getByRole('heading', { name: /^Request \d+$/ })).toBeVisible();
  expect(await fetchAttachmentCounts()).toEqual([0]);
});

test('an app stopped during the second of three uploads ends with one ticket and three files', async () => {
  const pickerCachePaths = await Promise.all(
    PHOTO_PATHS.map(async (photoPath) => {
      const cachePath = test.info().outputPath(path.basename(photoPath));

      await copyFile(photoPath, cachePath);
      return cachePath;
    }),
  );
  let uploadCount = 0;
  // The second upload is never answered.
  await page.route(MEDIA_URL, (route) => (++uploadCount === 1 ? route.continue() : undefined));
  await fillReport(page, { filePaths: pickerCachePaths });
  await getButton(page, 'Send report').click();
  await expect.poll(() => uploadCount).toBe(2);

  await Promise.all(pickerCachePaths.map((cachePath) => rm(cachePath)));
  await goOffline(page);
  await page.goto('/service');
  await page.unroute(MEDIA_URL);
  await expect(
    page.getByRole('button', { name: /No heat.*2\sfiles.*Waiting to send/ }),
  ).toBeVisible();
  await goOnline(page);

  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  expect(await fetchAttachmentCounts()).toEqual([3]);
});

test('the text reaches the company while its video is still uploading', async () => {
  await page.route(MEDIA_URL, () => undefined);
  await fillReport(page, { filePaths: [SHORT_VIDEO_PATH] });

  await getButton(page, 'Send report').click();

  await expect(page.getByText('1 file will follow')).toBeVisible();
  expect(await fetchAttachmentCounts()).toEqual([0]);
});

test('a sent video plays', async () => {
  await fillReport(page, { filePaths: [SHORT_VIDEO_PATH] });
  await getButton(page, 'Send report').click();
  await getButton(page, 'Video 1').locator('img').click();

  await expect(page.locator('video')).toHaveJSProperty('duration', 3);
});

test('a refused report keeps its text and is sent on retry', async () => {
  const stopRefusing = await refuseRequests(page, 'POST', '/tickets');
  await fillReport(page);
  await getButton(page, 'Send report').click();
  await expect(page.getByRole('heading', { name: 'Not sent' })).toBeVisible();

  await stopRefusing();
  await getButton(page, 'View').click();
  await getButton(page, 'Try again').click();

  await expect.poll(fetchAttachmentCounts).toEqual([0]);
});

test('an urgent category shows the emergency phone after an offline restart', async () => {
  await fillReport(page);
  await page.getByText(/Emergency line/).waitFor();
  await goOffline(page);
  await page.goto('/service');

  await fillReport(page, { category: 'leak' });

  await expect(page.getByText(/Emergency line: 600\s000\s112/)).toBeVisible();
});

test('the form names what is missing', async () => {
  await getButton(page, 'Report a problem').click();
  await getField(page, 'Description').fill('Cold');

  await getButton(page, 'Send report').click();

  await expect(page.getByText('Choose one option.')).toBeVisible();
  await expect(page.getByText('Write at least 10 characters.')).toBeVisible();
});

test('the filled form is accessible', async () => {
  await fillReport(page, { filePaths: PHOTO_PATHS });

  expect(await findAccessibilityViolations(page)).toEqual([]);
});

test('leaving a filled form asks first', async () => {
  await fillReport(page);

  await getButton(page, 'Back').click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('a removed photo is not sent', async () => {
  await fillReport(page, { filePaths: PHOTO_PATHS });
  await getButton(page, 'Remove: Photo 2').click();

  await getButton(page, 'Send report').click();

  await getCurrentStep(page).waitFor();
  await expect(page.getByText('Waiting to send')).toHaveCount(0);
  expect(await fetchAttachmentCounts()).toEqual([2]);
});

test('denied photo access is explained, and the text-only report still works', async () => {
  await denyMediaAccess(page);
  await fillReport(page);
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('No access to the camera or photos')).toBeVisible();
  await expect(getButton(page, 'Settings')).toBeVisible();

  await getButton(page, 'Send report').click();

  await expect.poll(fetchAttachmentCounts).toEqual([0]);
});

test('a 61-second video is refused with the limit', async () => {
  expect(await pickAndReadRefusal(LONG_VIDEO_PATH)).toMatch(/is longer than 60\sseconds/);
});

test('a video one byte over 50 MB is refused with the limit', async () => {
  const videoPath = test.info().outputPath('large.mp4');
  await writeFile(videoPath, Buffer.concat([await readFile(SHORT_VIDEO_PATH)], 50 * 2 ** 20 + 1));

  expect(await pickAndReadRefusal(videoPath)).toMatch(/large\.mp4 is larger than 50\sMB/);
});

test('a sixth file is refused, and the first five are kept', async () => {
  expect(await pickAndReadRefusal([...PHOTO_PATHS, ...PHOTO_PATHS])).toMatch(/takes 5 files/);
  await expect(getAttachmentTiles(page)).toHaveCount(5);
});

test('a text file named .jpg is refused', async () => {
  const file = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Just notes') };

  expect(await pickAndReadRefusal(file)).toMatch(/notes\.jpg is not a photo or video/);
});

test('an unfinished report keeps its text when the app is ended', async () => {
  await fillReport(page);
  await waitForStoredText(page, 'cold since last night');

  await page.reload();

  await expect(page.getByRole('textbox')).toHaveValue(/cold since last night/);
});

test('a discarded report does not come back', async () => {
  await fillReport(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Report a problem').click();

  await expect(page.getByRole('textbox')).toHaveValue('');
});
