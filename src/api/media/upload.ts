import { focusManager } from '@tanstack/react-query';

import type { UploadRequest } from '@/api/device/file-uploader';
import type { LocalFile } from '@/api/device/local-file';
import { buildNoResponseError, buildResponseError } from '@/api/http/api-error';
import type { SenderContext } from '@/api/outbox/resource';

import type { MediaFile, MediaPurpose } from './types';

/** A slow upload may take any time. One that sends nothing for this long is abandoned. */
const STALL_TIMEOUT_MS = 90_000;

type MediaUpload = Pick<UploadRequest, 'onProgress' | 'continuesInBackground'> & {
  file: LocalFile;
  purpose: MediaPurpose;
  /** Repeating an upload with the same UUID returns the file that is already stored. */
  uploadId?: string;
};

async function sendFile({ services }: SenderContext, request: UploadRequest): Promise<Response> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  // A suspended app gets no progress events, so time in the background is not a stall.
  function restartTimer(): void {
    clearTimeout(timer);

    if (focusManager.isFocused()) {
      timer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    }
  }

  function handleProgress(fraction: number): void {
    restartTimer();
    request.onProgress?.(fraction);
  }

  const unsubscribeFromFocus = focusManager.subscribe(restartTimer);
  restartTimer();

  try {
    return await services.fileUploader.uploadFile({
      ...request,
      onProgress: handleProgress,
      signal: controller.signal,
    });
  } catch (cause) {
    throw buildNoResponseError(`POST ${request.url}`, controller.signal, cause);
  } finally {
    unsubscribeFromFocus();
    clearTimeout(timer);
  }
}

/** Sends a file to a `path` of the API and returns the JSON answer. */
export function postFile<Answer>(
  context: SenderContext,
  path: string,
  request: Omit<UploadRequest, 'url' | 'headers' | 'signal'>,
): Promise<Answer> {
  return context.tokens.withAccessToken(async (accessToken) => {
    const response = await sendFile(context, {
      ...request,
      url: `${context.services.apiUrl}${path}`,
      headers: { Authorization: `Bearer ${accessToken}` },
    });

    if (!response.ok) {
      const retryAfter = response.headers.get('Retry-After');

      throw buildResponseError(response.status, await response.text(), retryAfter);
    }

    return response.json();
  });
}

/** Stores a file on the server, to be attached to a record by its `file_key`. */
export function uploadMedia(
  context: SenderContext,
  { purpose, uploadId, ...request }: MediaUpload,
): Promise<MediaFile> {
  const fields = { purpose, name: request.file.name, ...(uploadId && { upload_id: uploadId }) };

  return postFile(context, '/media', { ...request, fields });
}
