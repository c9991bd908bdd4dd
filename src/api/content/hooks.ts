import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { PERSISTED } from '@/api/cache/persistence';
import { readData } from '@/api/http/client';
import { buildPagedQuery, type PagedList, usePagedList } from '@/api/paged-list';
import type { components } from '@/api/schema';
import { useAccount } from '@/api/session/account';

type Schemas = components['schemas'];

export type Content = Schemas['Content'];
export type ContentSummary = Schemas['ContentSummary'];
export type ContentKind = Schemas['ContentKind'];
export type ContentCover = Schemas['ContentCover'];

type ContentFilter = { language: Schemas['Language'] } & (
  { kind: ContentKind } | { search: string }
);

const CONTENT_KEY = ['content'];

/** The list of a kind stays on the phone. A search covers every kind and needs a connection. */
export function useContentList(filter: ContentFilter): PagedList<ContentSummary> {
  const { client } = useAccount();

  return usePagedList({
    ...buildPagedQuery([...CONTENT_KEY, 'list', filter], (cursor) =>
      readData(client.GET('/content', { params: { query: { ...filter, cursor } } })),
    ),
    ...('search' in filter ? { placeholderData: keepPreviousData } : PERSISTED),
  });
}

/** Works offline once it has been opened. */
export function useContent(id: string): UseQueryResult<Content> {
  const { client } = useAccount();

  return useQuery({
    queryKey: [...CONTENT_KEY, 'detail', id],
    queryFn: () =>
      readData(client.GET('/content/{content_id}', { params: { path: { content_id: id } } })),
    ...PERSISTED,
  });
}
