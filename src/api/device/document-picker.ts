import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { LocalFile } from './local-file';

export type DocumentPicker = {
  /** Resolves to null when the user closes the picker. */
  pickDocument(mimeTypes: string[]): Promise<LocalFile | null>;
};

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, base64: false });
    const asset = result.assets?.[0];

    if (asset === undefined) {
      return null;
    }

    return {
      uri: asset.uri,
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
};
