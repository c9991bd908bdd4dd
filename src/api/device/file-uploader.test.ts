import { File, UploadType } from 'expo-file-system';

import { expoFileUploader } from './file-uploader';

const REQUEST = {
  url: 'https://api.example.com/media',
  file: { uri: 'file:///cache/a.jpg', name: 'a.jpg', mimeType: 'image/jpeg', sizeBytes: 200 },
  fields: { purpose: 'ticket_attachment' },
  headers: { Authorization: 'Bearer token' },
};
const CREATED = { status: 201, body: '{}', headers: {} };

const upload = jest.spyOn(File.prototype, 'upload');

test('sends the file as multipart with the fields and headers', async () => {
  upload.mockResolvedValue(CREATED);

  await expoFileUploader.uploadFile(REQUEST);

  expect(upload).toHaveBeenCalledWith(
    'https://api.example.com/media',
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      parameters: { purpose: 'ticket_attachment' },
      headers: { Authorization: 'Bearer token' },
    }),
  );
});

test('resolves with the response of a refused upload', async () => {
  upload.mockResolvedValue({ status: 413, body: '{"code":"too_large"}', headers: {} });

  const response = await expoFileUploader.uploadFile(REQUEST);

  expect([response.status, await response.json()]).toEqual([413, { code: 'too_large' }]);
});

test('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  upload.mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 50, totalBytes: 200 });
    return CREATED;
  });

  await expoFileUploader.uploadFile({ ...REQUEST, onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});
