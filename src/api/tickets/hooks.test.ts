import { act, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { FileUploader } from '@/api/device/file-uploader';
import { buildErrorResponse, FakeApi } from '@/api/testing/fake-api';
import { buildTicket, INSTALLATION, PHOTO_FILE } from '@/api/testing/service-records';
import { TestDevice } from '@/api/testing/test-device';
import type { Ticket } from '@/core/tickets/types';

import { useUploadPercent } from './attachment-upload';
import { useSubmitReport, useTicket, useTickets } from './hooks';
import type { AttachmentPayload } from './outbox-resources';

const device = new TestDevice();
const uploadFile = device.services.fileUploader.uploadFile as jest.MockedFunction<
  FileUploader['uploadFile']
>;

let api: FakeApi;
let serverTickets: Ticket[];

function storeTicket(id: string) {
  const ticket = buildTicket({ id });

  serverTickets.push(ticket);
  api.setHandler(`GET /tickets/${id}`, () => ticket);
  api.setHandler(`POST /tickets/${id}/attachments`, ({ body }) => {
    ticket.attachments.push({ id: (body as { id: string }).id, file: PHOTO_FILE });
    return ticket;
  });

  return ticket;
}

beforeEach(async () => {
  serverTickets = [];
  api = new FakeApi();
  api.setHandler('GET /tickets', () => ({ items: serverTickets, next_cursor: null }));
  api.setHandler('POST /tickets', ({ body }) => storeTicket((body as { id: string }).id));
  uploadFile.mockReset().mockImplementation(async () => new Response(JSON.stringify(PHOTO_FILE)));
  await device.signIn();
});

afterEach(() => device.reset());

async function submitReportWithPhoto() {
  const pickedFile = new File(Paths.cache, `${randomUUID()}.jpg`);
  pickedFile.write('photo');
  const photo = { uri: pickedFile.uri, name: 'leak.jpg', mimeType: 'image/jpeg', sizeBytes: 5 };
  const submitReport = device.renderHook(useSubmitReport).result.current;

  const ticketId = await submitReport({
    installation: INSTALLATION,
    category: 'leak',
    description: 'Water under the tank.',
    files: [{ kind: 'photo', ...photo }],
  });

  return { ticketId, pickedFile };
}

function getWaitingAttachment() {
  const item = device.getAccount().outbox.items.get().at(-1);

  return { id: String(item?.entityId), ...(item?.payload as AttachmentPayload) };
}

async function waitForTicket(ticketId: string, expected: object) {
  const { result } = device.renderHook(() => useTicket(ticketId));

  await waitFor(() => expect(result.current.ticket).toMatchObject(expected));

  return result.current.ticket;
}

test('an offline report is listed as waiting, without a number', async () => {
  api.isReachable = false;
  await submitReportWithPhoto();

  const { result } = device.renderHook(useTickets);

  await waitFor(() => expect(result.current.isLoading).toBe(false), { timeout: 5000 });
  expect(result.current.items).toMatchObject([
    { category: 'leak', number: null, waitingFileCount: 1, sync: { status: 'pending' } },
  ]);
});

test("a photo is sent after a restart, although the picker's cache was cleared", async () => {
  api.isReachable = false;
  const { ticketId, pickedFile } = await submitReportWithPhoto();
  pickedFile.delete();
  api.isReachable = true;

  await device.restart();

  const ticket = await waitForTicket(ticketId, { sync: { status: 'synced' } });
  expect(ticket?.attachments).toMatchObject([{ source: { origin: 'server' } }]);
});

test('a failed upload keeps the ticket waiting', async () => {
  uploadFile.mockRejectedValue(new Error('The connection was lost'));

  const { ticketId } = await submitReportWithPhoto();

  const ticket = await waitForTicket(ticketId, { number: 1042 });
  expect(ticket?.sync).toEqual({ status: 'pending' });
});

test("a refused file marks the ticket with the server's reason", async () => {
  uploadFile.mockResolvedValue(buildErrorResponse(415, 'unsupported_media_type'));

  const { ticketId } = await submitReportWithPhoto();

  const ticket = await waitForTicket(ticketId, { sync: { status: 'failed' } });
  expect(ticket?.sync).toMatchObject({ reason: { code: 'unsupported_media_type' } });
});

test('reports the progress of an upload', async () => {
  let finishUpload = (_response: Response) => {};
  uploadFile.mockImplementation(() => new Promise((resolve) => (finishUpload = resolve)));
  await submitReportWithPhoto();
  const { id } = getWaitingAttachment();
  const { result } = device.renderHook(() => useUploadPercent(id));
  await waitFor(() => expect(uploadFile).toHaveBeenCalled());

  act(() => uploadFile.mock.lastCall?.[0].onProgress?.(0.42));

  await waitFor(() => expect(result.current).toBe(42));
  await act(async () => finishUpload(new Response(JSON.stringify(PHOTO_FILE))));
});

test("removes the phone's copy once the file is attached", async () => {
  const { ticketId } = await submitReportWithPhoto();
  const { file } = getWaitingAttachment();

  await waitForTicket(ticketId, { sync: { status: 'synced' } });

  expect(await device.getAccount().fileStore.openFile(file)).toBeNull();
});

test('an attachment that arrived just before the app stopped is not sent again', async () => {
  api.isReachable = false;
  const { ticketId } = await submitReportWithPhoto();
  const { id, file } = getWaitingAttachment();
  await device.getAccount().fileStore.removeFile(file);
  const storedTicket = storeTicket(ticketId);
  storedTicket.attachments.push({ id, file: PHOTO_FILE });
  api.setHandler('POST /tickets', () => storedTicket);
  api.isReachable = true;

  await device.restart();

  await waitForTicket(ticketId, { sync: { status: 'synced' } });
  expect(uploadFile).not.toHaveBeenCalled();
});
