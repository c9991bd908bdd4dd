import type { LocalFile } from '@/api/device/local-file';
import { ApiError, buildNoResponseError, buildResponseError } from '@/api/http/api-error';
import type { SenderContext } from '@/api/outbox/resource';

import type { MediaFile } from './types';

const RESPONSE_TIMEOUT_MS = 15_000;

export type StreamSource = {
  uri: string;
  headers: Record<string, string>;
};

/** Resolves with the headers of the response, so that its body can be streamed to disk. */
async function fetchMedia(url: string, headers: Record<string, string>): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
  const response = await fetch(url, { method: 'GET', headers, signal: controller.signal })
    .catch((cause: unknown) => {
      throw buildNoResponseError(`GET ${url}`, controller.signal, cause);
    })
    .finally(() => clearTimeout(timer));

  if (!response.ok) {
    throw buildResponseError(response.status, await response.text(), null);
  }

  return response;
}

/** Requests a `path` of the API whose response is not JSON. */
export function fetchFile({ services, tokens }: SenderContext, path: string): Promise<Response> {
  return tokens.withAccessToken((accessToken) =>
    fetchMedia(`${services.apiUrl}${path}`, { Authorization: `Bearer ${accessToken}` }),
  );
}

async function fetchContent(
  context: SenderContext,
  path: string,
): Promise<ReadableStream<Uint8Array>> {
  const { body } = await fetchFile(context, `/media/${path}`);

  if (body === null) {
    throw new ApiError('server', `The response for /media/${path} has no body`);
  }

  return body;
}

/** Returns the copy on this phone, and downloads it first if there is none. */
export function downloadMedia(
  context: SenderContext,
  { file_key, name, mime }: Pick<MediaFile, 'file_key' | 'name' | 'mime'>,
): Promise<LocalFile> {
  return context.fileStore.downloadFile({
    key: file_key,
    name,
    mimeType: mime,
    fetchContent: () => fetchContent(context, file_key),
  });
}

export function downloadThumbnail(context: SenderContext, fileKey: string): Promise<LocalFile> {
  return context.fileStore.downloadFile({
    key: `${fileKey}-thumbnail`,
    name: 'thumbnail.webp',
    mimeType: 'image/webp',
    fetchContent: () => fetchContent(context, `${fileKey}/thumbnail`),
  });
}

/** A player cannot refresh an expired token, so one byte is requested with it first. */
export function openStream(
  { services, tokens }: SenderContext,
  fileKey: string,
): Promise<StreamSource> {
  const uri = `${services.apiUrl}/media/${fileKey}`;

  return tokens.withAccessToken(async (accessToken) => {
    const headers = { Authorization: `Bearer ${accessToken}` };

    await fetchMedia(uri, { ...headers, Range: 'bytes=0-0' });

    return { uri, headers };
  });
}
