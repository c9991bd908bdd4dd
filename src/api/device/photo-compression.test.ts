import { ImageManipulator } from 'expo-image-manipulator';

import { compressPhoto } from './photo-compression';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const PHOTO = { uri: 'file:///cache/IMG_1.HEIC', name: 'IMG_1.HEIC' };

/** The URI of each saved image names its width and quality. */
function mockImage(width: number, height: number) {
  let currentWidth = width;
  const context = {
    resize(size: { width: number }) {
      currentWidth = size.width;
      return context;
    },
    renderAsync: async () => ({
      width,
      height,
      saveAsync: async ({ compress }: { compress: number }) => ({
        uri: `${currentWidth}@${compress}`,
      }),
      release: jest.fn(),
    }),
    release: jest.fn(),
  };

  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
}

test('re-encodes a portrait HEIC photo as a JPEG with a 2560-pixel long edge', async () => {
  mockImage(3024, 4032);

  const file = await compressPhoto(PHOTO, async () => 2_000_000);

  expect(file).toEqual({
    uri: '1920@0.8',
    name: 'IMG_1.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2_000_000,
  });
});

test('does not enlarge a small photo', async () => {
  mockImage(800, 600);

  const file = await compressPhoto(PHOTO, async () => 90_000);

  expect(file.uri).toBe('800@0.8');
});

test('lowers size and quality while the photo exceeds 2 MB', async () => {
  mockImage(4032, 3024);
  const getSizeBytes = jest.fn().mockResolvedValueOnce(2_000_001).mockResolvedValueOnce(900_000);

  const file = await compressPhoto(PHOTO, getSizeBytes);

  expect(file.uri).toBe('2048@0.6');
});

test('rejects a photo that never fits', async () => {
  mockImage(4032, 3024);

  await expect(compressPhoto(PHOTO, async () => 2_000_001)).rejects.toThrow('exceeds 2000000');
});
