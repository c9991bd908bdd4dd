import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { type FileStore, openExpoFileStore } from './file-store';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const DOCUMENT = { key: 'k1', name: 'Protokół odbioru – Żółć.pdf', mimeType: 'application/pdf' };

let store: FileStore;

beforeEach(() => {
  store = openExpoFileStore(randomUUID());
});

function createPickedFile() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write('photo');

  return { uri: file.uri, name: 'leak.jpg', mimeType: 'image/jpeg', sizeBytes: 5 };
}

function createStream(text: string, error?: Error) {
  return new ReadableStream<Uint8Array>({
    start: (controller) => controller.enqueue(new TextEncoder().encode(text)),
    pull: (controller) => (error ? controller.error(error) : controller.close()),
  });
}

function downloadText(text: string, error?: Error) {
  return store.downloadFile({ ...DOCUMENT, fetchContent: async () => createStream(text, error) });
}

function readText(file: { uri: string } | null) {
  return file && new File(file.uri).textSync();
}

test('an imported file outlives its cached original', async () => {
  const picked = createPickedFile();
  const stored = await store.importFile(picked);

  new File(picked.uri).delete();

  expect(readText(await store.openFile(stored))).toBe('photo');
});

test('an imported file has a relative path', async () => {
  const stored = await store.importFile(createPickedFile());

  expect(stored.path).toMatch(/^imports\/[\w-]+\/leak\.jpg$/);
});

test('another account cannot open an imported file', async () => {
  const stored = await store.importFile(createPickedFile());

  expect(await openExpoFileStore('other').openFile(stored)).toBeNull();
});

test('removing a file keeps another one of the same name', async () => {
  const removed = await store.importFile(createPickedFile());
  const importedFile = await store.importFile(createPickedFile());

  await store.removeFile(removed);

  expect(await store.openFile(removed)).toBeNull();
  expect(readText(await store.openFile(importedFile))).toBe('photo');
});

test('a downloaded file opens again without the network', async () => {
  await downloadText('content');

  const file = await store.downloadFile({
    ...DOCUMENT,
    fetchContent: () => Promise.reject(new Error('offline')),
  });

  expect(readText(file)).toBe('content');
});

test('an interrupted download is not kept', async () => {
  await expect(downloadText('cont', new Error('connection lost'))).rejects.toThrow('lost');

  expect(readText(await downloadText('content'))).toBe('content');
});

test('writing a file again replaces its content', async () => {
  await store.writeFile('data.json', 'application/json', '{"old":true}');

  const file = await store.writeFile('data.json', 'application/json', '{}');

  expect(readText(file)).toBe('{}');
});

test('clearing downloads removes downloads, exports and cached images', async () => {
  const downloaded = await downloadText('content');
  const written = await store.writeFile('data.json', 'application/json', '{}');

  await store.clearDownloads();

  expect(new File(downloaded.uri).exists).toBe(false);
  expect(new File(written.uri).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test.each(['DocumentPicker', 'ImageManipulator', 'ImagePicker'])(
  'clearing downloads removes the copies in %s',
  async (directoryName) => {
    const copy = new File(Paths.cache, directoryName, 'leak.jpg');
    copy.create({ intermediates: true });

    await store.clearDownloads();

    expect(copy.exists).toBe(false);
  },
);

test('clearing downloads keeps imported files', async () => {
  const stored = await store.importFile(createPickedFile());

  await store.clearDownloads();

  expect(readText(await store.openFile(stored))).toBe('photo');
});

test('clearing everything removes imported files', async () => {
  const stored = await store.importFile(createPickedFile());

  await store.clearAll();

  expect(await store.openFile(stored)).toBeNull();
});
