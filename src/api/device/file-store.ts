import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { getExportDirectory, prepareExportFile } from './export-files';
import { type LocalFile, toSafeFileName } from './local-file';

/**
 * A reference that is safe to persist. `path` is relative to the account's directory, because iOS
 * moves the app's container on every update.
 */
export type StoredFile = Omit<LocalFile, 'uri'> & {
  path: string;
};

export type DownloadRequest = {
  /** Identifies content that never changes, such as a file key. */
  key: string;
  name: string;
  mimeType: string;
  /** Called only when no copy is stored. Its errors pass through. */
  fetchContent(): Promise<ReadableStream<Uint8Array>>;
};

/** The files of one account. */
export type FileStore = {
  /** Copies a picked file out of the purgeable cache, to keep until `removeFile`. */
  importFile(file: LocalFile): Promise<StoredFile>;
  /** Resolves to null when the file no longer exists. */
  openFile(file: StoredFile): Promise<LocalFile | null>;
  removeFile(file: StoredFile): Promise<void>;
  /** Returns the stored copy, and downloads it first if there is none. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Writes a temporary file for sharing. */
  writeFile(name: string, mimeType: string, content: string | Uint8Array): Promise<LocalFile>;
  /** Removes downloads, exports, picker copies and cached images. Imported files stay for the outbox. */
  clearDownloads(): Promise<void>;
  /** Removes imported files too. */
  clearAll(): Promise<void>;
};

// Expo's pickers and image manipulator leave their copies in these directories of the cache.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

function toLocalFile(file: File, name: string, mimeType: string): LocalFile {
  return { uri: file.uri, name, mimeType, sizeBytes: file.size };
}

/** Writes under a temporary name, so that an interrupted download is never taken for the file. */
async function saveStream(content: ReadableStream<Uint8Array>, destination: File): Promise<void> {
  const partialFile = new File(destination.parentDirectory, `${randomUUID()}.part`);

  try {
    partialFile.create();
    await content.pipeTo(partialFile.writableStream());
  } catch (error) {
    deleteIfExists(partialFile);
    throw error;
  }

  await partialFile.move(destination, { overwrite: true });
}

export function openExpoFileStore(accountId: string): FileStore {
  const accountDirectory = new Directory(Paths.document, 'accounts', accountId);
  const downloadDirectory = new Directory(accountDirectory, 'downloads');

  async function clearDownloads(): Promise<void> {
    deleteIfExists(downloadDirectory);
    deleteIfExists(getExportDirectory());
    PICKER_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  }

  return {
    async importFile({ uri, name, mimeType, sizeBytes }) {
      const path = `imports/${randomUUID()}/${toSafeFileName(name)}`;
      const destination = new File(accountDirectory, path);

      destination.parentDirectory.create({ intermediates: true });
      await new File(uri).copy(destination);

      return { path, name, mimeType, sizeBytes };
    },

    async openFile({ path, name, mimeType }) {
      const file = new File(accountDirectory, path);

      return file.exists ? toLocalFile(file, name, mimeType) : null;
    },

    async removeFile({ path }) {
      deleteIfExists(new File(accountDirectory, path).parentDirectory);
    },

    async downloadFile({ key, name, mimeType, fetchContent }) {
      const file = new File(downloadDirectory, encodeURIComponent(key), toSafeFileName(name));

      if (!file.exists) {
        // Created before the request, so that a sign-out meanwhile makes the write fail.
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        await saveStream(await fetchContent(), file);
      }

      return toLocalFile(file, name, mimeType);
    },

    async writeFile(name, mimeType, content) {
      const file = prepareExportFile(name);

      file.create({ overwrite: true });
      file.write(content);

      return toLocalFile(file, name, mimeType);
    },

    clearDownloads,

    async clearAll() {
      deleteIfExists(accountDirectory);
      await clearDownloads();
    },
  };
}
