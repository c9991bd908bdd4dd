import {
  type MediaPicker,
  type MediaPickResult,
  type PickedMedia,
  readPickedMedia,
} from '@/api/device/media-picker';
import { compressPhoto } from '@/api/device/photo-compression';

import { readBlob, toLocalFile } from './blobs';
import { MEDIA_DENIED_STORAGE_KEY } from './test-hooks';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');

  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

function readDurationSeconds(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');

    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => reject(new Error(`Cannot decode the video at ${uri}`));
    video.src = uri;
  });
}

async function readFile(file: File): Promise<PickedMedia> {
  const localFile = toLocalFile(file, file.name, file.type);

  if (file.type.startsWith('video/')) {
    const durationSeconds = await readDurationSeconds(localFile.uri);

    return { kind: 'video', ...localFile, durationSeconds };
  }

  const photo = await compressPhoto(localFile, async (uri) => (await readBlob(uri)).size);

  return { kind: 'photo', ...photo };
}

async function pickMedia(accept: string, multiple: boolean): Promise<MediaPickResult> {
  if (localStorage.getItem(MEDIA_DENIED_STORAGE_KEY) !== null) {
    return { status: 'denied' };
  }

  const files = await chooseFiles(accept, multiple);

  return files.length === 0 ? { status: 'canceled' } : readPickedMedia(files, readFile);
}

/** The browser's file dialog stands in for both the camera and the library. */
export const browserMediaPicker: MediaPicker = {
  takePhoto: () => pickMedia('image/*', false),
  recordVideo: () => pickMedia('video/*', false),
  pickFromLibrary: ({ includeVideos, maxCount }) =>
    pickMedia(includeVideos ? 'image/*,video/*' : 'image/*', maxCount > 1),
};
