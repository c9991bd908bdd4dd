import { getDocumentAsync } from 'expo-document-picker';

import { expoDocumentPicker } from './document-picker';

jest.mock('expo-document-picker');

test('returns the picked document', async () => {
  const asset = { uri: 'file:///cache/1.pdf', name: 'Umowa.pdf', mimeType: 'application/pdf' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, size: 1200, lastModified: 0 }] });

  const file = await expoDocumentPicker.pickDocument(['application/pdf']);

  expect(file).toEqual({ ...asset, sizeBytes: 1200 });
});

test('returns null when the picker is closed', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocumentPicker.pickDocument(['application/pdf'])).toBeNull();
});
