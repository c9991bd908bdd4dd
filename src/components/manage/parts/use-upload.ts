import { useState } from 'react';

import type { LocalFile } from '@/api/device/local-file';
import type { MediaFile, MediaPurpose } from '@/api/media/types';
import { uploadMedia } from '@/api/media/upload';
import { useAccount } from '@/api/session/account';

export type Upload = {
  /** The share sent so far, or null while no file is being uploaded. */
  fraction: number | null;
  uploadFile: (file: LocalFile) => Promise<MediaFile>;
};

export function useUpload(purpose: MediaPurpose): Upload {
  const account = useAccount();
  const [fraction, setFraction] = useState<number | null>(null);

  function uploadFile(file: LocalFile): Promise<MediaFile> {
    setFraction(0);

    return uploadMedia(account, {
      file,
      purpose,
      // A progress event can arrive after the response.
      onProgress: (sent) => setFraction((current) => (current === null ? null : sent)),
    }).finally(() => setFraction(null));
  }

  return { fraction, uploadFile };
}
