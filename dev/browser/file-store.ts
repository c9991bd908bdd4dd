import { randomUUID } from 'expo-crypto';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore } from '@/api/device/file-store';

import { readBlob, toLocalFile } from './blobs';

/** Keeps files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export function openBrowserFileStore(accountId: string): FileStore {
  const store = createStore(`files-${accountId}`, 'files');

  async function deleteByPrefix(prefix: string): Promise<void> {
    const paths = await keys<string>(store);

    await delMany(
      paths.filter((path) => path.startsWith(prefix)),
      store,
    );
  }

  return {
    async importFile({ uri, name, mimeType, sizeBytes }) {
      const path = `imports/${randomUUID()}`;
      const picked = await readBlob(uri);

      // A picked blob only refers to the file on disk, so its bytes are copied.
      await set(path, new Blob([await picked.arrayBuffer()], { type: mimeType }), store);

      return { path, name, mimeType, sizeBytes };
    },

    async openFile({ path, name, mimeType }) {
      const blob = await get<Blob>(path, store);

      return blob ? toLocalFile(blob, name, mimeType) : null;
    },

    removeFile: ({ path }) => del(path, store),

    async downloadFile({ key, name, mimeType, fetchContent }) {
      const path = `downloads/${key}`;
      let blob = await get<Blob>(path, store);

      if (blob === undefined) {
        const headers = { 'Content-Type': mimeType };

        blob = await new Response(await fetchContent(), { headers }).blob();
        await set(path, blob, store);
      }

      return toLocalFile(blob, name, mimeType);
    },

    async writeFile(name, mimeType, content) {
      const part = typeof content === 'string' ? content : new Uint8Array(content);

      return toLocalFile(new Blob([part], { type: mimeType }), name, mimeType);
    },

    clearDownloads: () => deleteByPrefix('downloads/'),
    clearAll: () => deleteByPrefix(''),
  };
}
