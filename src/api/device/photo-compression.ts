import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { type LocalFile, replaceExtension } from './local-file';

const MAX_PHOTO_BYTES = 2_000_000;

// Tried in order until the photo fits. The first keeps a rating plate legible.
const ENCODINGS = [
  { maxEdgePixels: 2560, quality: 0.8 },
  { maxEdgePixels: 2048, quality: 0.6 },
  { maxEdgePixels: 1280, quality: 0.5 },
];

function limitEdge(image: ImageRef, maxEdgePixels: number): { width: number } {
  const scale = Math.min(1, maxEdgePixels / Math.max(image.width, image.height));

  return { width: Math.max(1, Math.round(image.width * scale)) };
}

/** Re-encodes any image as an upright JPEG of at most 2 MB without metadata. */
export async function compressPhoto(
  photo: Pick<LocalFile, 'uri' | 'name'>,
  getSizeBytes: (uri: string) => Promise<number>,
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(photo.uri);
  const images: ImageRef[] = [];

  try {
    const original = await context.renderAsync();
    images.push(original);

    for (const { maxEdgePixels, quality } of ENCODINGS) {
      const resized = await context.resize(limitEdge(original, maxEdgePixels)).renderAsync();
      images.push(resized);

      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const sizeBytes = await getSizeBytes(uri);

      if (sizeBytes <= MAX_PHOTO_BYTES) {
        const name = replaceExtension(photo.name, 'jpg');

        return { uri, name, mimeType: 'image/jpeg', sizeBytes };
      }
    }

    throw new Error(`Photo "${photo.name}" exceeds ${MAX_PHOTO_BYTES} bytes at the lowest quality`);
  } finally {
    // A decoded 48-megapixel photo holds about 200 MB until it is released.
    images.forEach((image) => image.release());
    context.release();
  }
}
