import type { StoredFile } from '../device/file-store';
import type { LocalFile } from '../device/local-file';
import type { components, operations } from '../schema';

export type MediaFile = components['schemas']['MediaFile'];

export type MediaPurpose =
  operations['upload_file']['requestBody']['content']['multipart/form-data']['purpose'];

/** Where a file is on its way from the picker, through the outbox, to the server. */
export type MediaSource =
  | { origin: 'picker'; file: LocalFile }
  | { origin: 'outbox'; file: StoredFile }
  | { origin: 'server'; file: MediaFile };
