import {
  skipToken,
  type StaleTime,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PERSISTED } from '@/api/cache/persistence';
import { setCachedData } from '@/api/cache/set-cached-data';
import type { LocalFile } from '@/api/device/local-file';
import { type Account, useAccount } from '@/api/session/account';

import { downloadMedia, downloadThumbnail, openStream, type StreamSource } from './download';
import type { MediaSource } from './types';

/** A file never changes, so not even a refresh of every query reloads an open viewer. */
function getStaleTime({ state }: { state: { data: unknown } }): StaleTime {
  return state.data === undefined ? 0 : 'static';
}

function getSourceKey({ origin, file }: MediaSource): string {
  switch (origin) {
    case 'picker':
      return file.uri;
    case 'outbox':
      return file.path;
    case 'server':
      return file.file_key;
  }
}

function buildIsDownloadedQuery(fileKey: string): UseQueryOptions<boolean> {
  return { ...PERSISTED, queryKey: ['media', 'is-downloaded', fileKey], queryFn: skipToken };
}

async function openSource(account: Account, { origin, file }: MediaSource): Promise<LocalFile> {
  if (origin === 'picker') {
    return file;
  }

  if (origin === 'server') {
    const localFile = await downloadMedia(account, file);

    setCachedData(account.queryClient, buildIsDownloadedQuery(file.file_key), true);

    return localFile;
  }

  const storedFile = await account.fileStore.openFile(file);

  if (storedFile === null) {
    throw new Error(`The stored file "${file.path}" no longer exists`);
  }

  return storedFile;
}

function buildContentQuery(account: Account, source: MediaSource): UseQueryOptions<LocalFile> {
  return {
    queryKey: ['media', 'content', getSourceKey(source)],
    queryFn: () => openSource(account, source),
    staleTime: getStaleTime,
  };
}

function buildThumbnailQuery(account: Account, fileKey: string): UseQueryOptions<LocalFile> {
  return {
    queryKey: ['media', 'thumbnail', fileKey],
    queryFn: () => downloadThumbnail(account, fileKey),
    staleTime: getStaleTime,
  };
}

/** The file on this phone. One from the server is downloaded once, and then opens offline. */
export function useLocalFile(source: MediaSource): UseQueryResult<LocalFile> {
  return useQuery(buildContentQuery(useAccount(), source));
}

/** The URI of an image's or a video's thumbnail. Undefined while it loads or if it cannot. */
export function useThumbnailUri(fileKey: string): string | undefined {
  return useQuery(buildThumbnailQuery(useAccount(), fileKey)).data?.uri;
}

/** The URI of each image at full size, or of its thumbnail until that has arrived. */
export function useImageUris(sources: MediaSource[]): (string | undefined)[] {
  const account = useAccount();
  const contents = useQueries({
    queries: sources.map((source) => buildContentQuery(account, source)),
  });

  return sources.map((source, index) => {
    const { queryKey } = buildThumbnailQuery(account, getSourceKey(source));

    return (contents[index]?.data ?? account.queryClient.getQueryData<LocalFile>(queryKey))?.uri;
  });
}

/** What a video player needs. A video on the server is streamed, not downloaded. */
export function useVideoSource(source: MediaSource): UseQueryResult<StreamSource> {
  const account = useAccount();

  return useQuery({
    queryKey: ['media', 'video', getSourceKey(source)],
    queryFn: async () =>
      source.origin === 'server'
        ? openStream(account, source.file.file_key)
        : { uri: (await openSource(account, source)).uri, headers: {} },
    staleTime: getStaleTime,
    // The headers hold an access token that soon expires.
    gcTime: 0,
  });
}

export function useIsDownloaded(fileKey: string): boolean {
  return useQuery(buildIsDownloadedQuery(fileKey)).data ?? false;
}
