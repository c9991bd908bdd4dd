import { focusManager } from '@tanstack/react-query';

import type { UploadRequest } from '@/api/device/file-uploader';
import { buildErrorResponse, FakeApi } from '@/api/testing/fake-api';
import { TestDevice } from '@/api/testing/test-device';

import { uploadMedia } from './upload';

const FILE = { uri: 'file:///a.pdf', name: 'Żółć.pdf', mimeType: 'application/pdf', sizeBytes: 5 };

const device = new TestDevice();
const uploadFile = device.services.fileUploader.uploadFile as jest.Mock;

beforeEach(async () => {
  new FakeApi().isReachable = false;
  await device.signIn();
  jest.useFakeTimers();
});

afterEach(async () => {
  jest.useRealTimers();
  await device.reset();
});

function startUpload() {
  const upload = { file: FILE, purpose: 'document', uploadId: 'u1' } as const;

  return uploadMedia(device.getAccount(), upload).catch((error: unknown) => error);
}

function waitForAbort({ signal }: UploadRequest) {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', reject));
}

test('sends the purpose, the name and the upload ID', async () => {
  uploadFile.mockResolvedValue(new Response('{}'));

  await startUpload();

  expect(uploadFile.mock.lastCall[0].fields).toEqual({
    purpose: 'document',
    name: 'Żółć.pdf',
    upload_id: 'u1',
  });
});

test("a refusal carries the server's code", async () => {
  uploadFile.mockResolvedValue(buildErrorResponse(413, 'payload_too_large'));

  expect(await startUpload()).toMatchObject({ kind: 'refused', code: 'payload_too_large' });
});

test('a stalled upload times out, so that it is retried', async () => {
  uploadFile.mockImplementation(waitForAbort);
  const outcome = startUpload();

  await jest.advanceTimersByTimeAsync(90_000);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});

test('a slow upload goes on while it makes progress', async () => {
  uploadFile.mockImplementation(waitForAbort);
  void startUpload();
  await jest.advanceTimersByTimeAsync(80_000);
  const request: UploadRequest = uploadFile.mock.lastCall[0];

  request.onProgress?.(0.1);
  await jest.advanceTimersByTimeAsync(80_000);

  expect(request.signal?.aborted).toBe(false);
});

test('time in the background is not a stall', async () => {
  uploadFile.mockImplementation(waitForAbort);
  void startUpload();

  focusManager.setFocused(false);
  await jest.advanceTimersByTimeAsync(600_000);
  focusManager.setFocused(true);

  expect(uploadFile.mock.lastCall[0].signal.aborted).toBe(false);
});
