import type { StoredFile } from '@/api/device/file-store';
import type { LocalFile } from '@/api/device/local-file';
import type { components, operations } from '@/api/schema';

export type MediaFile = components['schemas']['MediaFile'];

export type MediaPurpose =
  operations['upload_file']['requestBody']['content']['multipart/form-data']['purpose'];

/** Where a file is on its way from the picker, through the outbox, to the server. */
export type MediaSource =
  | { origin: 'picker'; file: LocalFile }
  | { origin: 'outbox'; file: StoredFile }
  | { origin: 'server'; file: MediaFile };
