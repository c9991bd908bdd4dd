import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { LocalFile } from './local-file';

/** Opens the system share sheet. Neither platform reports reliably whether anything was sent. */
export type ShareSheet = {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
};

export const systemShareSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
