import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { components } from '@/api/schema';
import type { TicketCategory } from '@/core/tickets/types';
import { i18n } from '@/ui/i18n/i18n';

import { getButton, getField } from './locators';
import { getUrl } from './stack';
import { pickFiles } from './stand-ins';
import { expectData, type TestUser } from './users';

export function getDemoFilePath(name: string): string {
  return path.join(__dirname, '../../server/dev/demo/service_files', name);
}

export const PHOTO_PATHS = ['radiator.jpg', 'controller.jpg', 'tank.jpg'].map(getDemoFilePath);
export const SHORT_VIDEO_PATH = path.join(__dirname, '../fixtures/video-3-seconds.mp4');
export const LONG_VIDEO_PATH = path.join(__dirname, '../fixtures/video-61-seconds.mp4');

/** Attaches a demo file to the installation, under `title`. */
export async function addDocument(
  staff: TestUser,
  installationId: string,
  title: string,
  demoFileName: string,
): Promise<components['schemas']['MediaFile']> {
  const form = new FormData();

  form.append('purpose', 'document');
  form.append('file', new Blob([await readFile(getDemoFilePath(demoFileName))]), title);

  const url = `${getUrl('api')}/media`;
  const file = await (
    await fetch(url, { method: 'POST', headers: staff.headers, body: form })
  ).json();

  await expectData(
    staff.api.POST('/staff/installations/{installation_id}/documents', {
      params: { path: { installation_id: installationId } },
      body: { id: randomUUID(), title, file_key: file.file_key },
    }),
  );

  return file;
}

type ReportOptions = {
  category?: TicketCategory;
  filePaths?: string[];
  t?: TFunction;
};

/** Opens the report form from the Service tab and fills it in, without sending it. */
export async function fillReport(
  page: Page,
  { category = 'no_heat', filePaths = [], t = i18n.getFixedT('en') }: ReportOptions = {},
): Promise<void> {
  await getButton(page, t('tickets.report.title')).click();
  await page.getByRole('radio', { name: t(`tickets.categories.${category}`) }).click();
  await getField(page, t('tickets.report.description')).fill(
    'The radiators have been cold since last night.',
  );

  if (filePaths.length > 0) {
    await pickFiles(getButton(page, t('tickets.attachments.openLibrary')), filePaths);
    await getAttachmentTiles(page).first().waitFor();
  }
}

export function getAttachmentTiles(page: Page): Locator {
  return page.getByRole('button', { name: /^(Photo|Video|Zdjęcie|Film) \d$/ });
}

export function getCurrentStep(page: Page): Locator {
  return page.getByRole('listitem', { name: /current step/ });
}
