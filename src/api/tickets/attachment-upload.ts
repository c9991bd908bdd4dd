import { skipToken, useQuery } from '@tanstack/react-query';

import type { LocalFile } from '@/api/device/local-file';
import { uploadMedia } from '@/api/media/upload';
import type { SenderContext } from '@/api/outbox/resource';

function getProgressKey(attachmentId: string): string[] {
  return ['upload-progress', attachmentId];
}

/** Null unless the attachment is being uploaded right now. */
export function useUploadPercent(attachmentId: string): number | null {
  const queryKey = getProgressKey(attachmentId);

  return useQuery<number | null>({ queryKey, queryFn: skipToken }).data ?? null;
}

export async function uploadAttachment(
  context: SenderContext,
  id: string,
  file: LocalFile,
): Promise<string> {
  const setPercent = (percent: number | null): void =>
    void context.queryClient.setQueryData(getProgressKey(id), percent);

  try {
    const { file_key } = await uploadMedia(context, {
      file,
      purpose: 'ticket_attachment',
      uploadId: id,
      continuesInBackground: true,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    });

    return file_key;
  } finally {
    setPercent(null);
  }
}
