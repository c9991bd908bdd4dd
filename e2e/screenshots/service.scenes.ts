import { goOffline, goOnline } from '../support/device';
import { getButton, getField } from '../support/locators';
import { refuseRequests } from '../support/network';
import { scene } from '../support/scene';
import {
  fillReport,
  getAttachmentTiles,
  LONG_VIDEO_PATH,
  PHOTO_PATHS,
  SHORT_VIDEO_PATH,
} from '../support/service';
import { getUrl } from '../support/stack';
import { denyMediaAccess, pickFiles } from '../support/stand-ins';
import { changeStatus, createInstallation, createTicket } from '../support/tickets';
import { getDemoUser } from '../support/users';

scene('installation and documents', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('customer') });
  await page.getByRole('button', { name: t('tickets.categories.no_heat') }).waitFor();
  await capture(page, 'service-home');

  await page.getByRole('tab', { name: t('shell.tabs.service') }).click();
  await page.getByRole('button', { name: 'Karta gwarancyjna' }).click();
  await page.locator('.pdf-viewer canvas').waitFor();
  await capture(page, 'service-document-pdf');

  await getButton(page, t('common.back')).click();
  await page.getByRole('button', { name: 'Schemat instalacji' }).click();
  await getButton(page, t('common.close')).waitFor();
  await capture(page, 'service-document-image');

  await getButton(page, t('common.close')).click();
  await capture(page, 'service-tab', { fullHeight: true });

  await page.getByRole('button', { name: t('service.installation.title') }).click();
  await capture(page, 'service-installation', { fullHeight: true });
});

scene('tickets', async ({ openApp, capture, t }) => {
  const page = await openApp({ user: await getDemoUser('customer'), path: '/tickets' });
  const ticketCard = page.getByRole('button', { name: t('tickets.categories.no_heat') });
  await ticketCard.waitFor();
  await capture(page, 'service-tickets');

  await ticketCard.click();
  await page.getByText(t('tickets.live.live')).waitFor();
  await getButton(page, t('tickets.thread.staffMessage')).waitFor();
  await capture(page, 'service-ticket-message-cue');
  await capture(page, 'service-ticket-scheduled', { fullHeight: true });
});

scene('resolving a ticket', async ({ createUser, openApp, capture, t }) => {
  const staff = await createUser({ role: 'staff' });
  const user = await createUser();
  const { id } = await createTicket(user, (await createInstallation(staff, user)).id);
  await changeStatus(staff, id, { expected_status: 'new', status: 'resolved' });
  const page = await openApp({ user, path: `/tickets/${id}` });
  await page.getByText(t('tickets.live.live')).waitFor();
  await capture(page, 'service-ticket-resolved');

  await getButton(page, t('tickets.resolution.close')).click();
  await capture(page, 'service-ticket-close');

  await getButton(page, t('tickets.resolution.confirm')).click();
  await page.getByRole('heading', { name: t('tickets.progress.closed.title') }).waitFor();
  await capture(page, 'service-ticket-closed');
});

scene('reporting offline', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  await createInstallation(await createUser({ role: 'staff' }), user);
  const page = await openApp({ user, path: '/service' });
  await fillReport(page, { t, filePaths: [...PHOTO_PATHS, SHORT_VIDEO_PATH, LONG_VIDEO_PATH] });
  await capture(page, 'service-report-filled', { fullHeight: true });

  await goOffline(page);
  await getButton(page, t('tickets.report.submit')).click();
  await getField(page, t('tickets.thread.write')).fill('CH14');
  await getButton(page, t('tickets.thread.send')).click();
  await capture(page, 'service-ticket-waiting', { fullHeight: true });

  await getButton(page, t('common.back')).click();
  await capture(page, 'service-tab-offline', { fullHeight: true });

  await page.route(`${getUrl('api')}/media`, () => undefined);
  await goOnline(page);
  await page.getByRole('button', { name: t('tickets.categories.no_heat') }).click();
  await page.getByText(t('tickets.live.live')).waitFor();
  await capture(page, 'service-ticket-uploading', { fullHeight: true });

  await getAttachmentTiles(page).last().click();
  await capture(page, 'service-video');
});

scene('a report that fails', async ({ createUser, openApp, capture, t }) => {
  const user = await createUser();
  await createInstallation(await createUser({ role: 'staff' }), user);
  const page = await openApp({ user, path: '/tickets/new' });
  await getButton(page, t('tickets.report.submit')).waitFor();
  await capture(page, 'service-report');

  await pickFiles(getButton(page, t('tickets.attachments.openLibrary')), PHOTO_PATHS.slice(0, 1));
  await denyMediaAccess(page);
  await getButton(page, t('tickets.attachments.takePhoto')).click();
  await getButton(page, t('tickets.report.submit')).click();
  await capture(page, 'service-report-errors', { fullHeight: true });

  await refuseRequests(page, 'POST', '/tickets');
  await page.getByRole('radio', { name: t('tickets.categories.noise') }).click();
  await getField(page, t('tickets.report.description')).fill('The unit rattles at night.');
  await getButton(page, t('tickets.report.submit')).click();
  await page.getByRole('heading', { name: t('outbox.failed') }).waitFor();
  await capture(page, 'service-ticket-failed');
});

scene('nothing to show', async ({ createUser, openApp, capture, t }) => {
  const page = await openApp({ user: await createUser(), path: '/service' });
  await page.getByText(t('service.empty.title')).waitFor();
  await capture(page, 'service-no-installation');

  await page.goto('/tickets');
  await page.getByText(t('tickets.list.emptyTitle')).waitFor();
  await capture(page, 'service-no-tickets');

  const user = await createUser({ isVerified: false });
  const unverifiedPage = await openApp({ user, path: '/service' });
  await unverifiedPage.getByText(t('service.unverified.title')).waitFor();
  await capture(unverifiedPage, 'service-unverified');
});
