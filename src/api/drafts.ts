import { skipToken, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { z } from 'zod';

import { PINNED } from './cache/persistence';
import { setCachedData } from './cache/set-cached-data';

export type DraftStore<Draft> = {
  /** Returns null if there is no draft, or if it no longer fits the schema. */
  readDraft(): Draft | null;
  saveDraft(draft: Draft): void;
  clearDraft(): void;
};

type StoredDraft<Draft> = DraftStore<Draft> & { draft: Draft | null };

function buildDraftQuery(name: string): UseQueryOptions {
  return { ...PINNED, queryKey: ['drafts', name], queryFn: skipToken };
}

/**
 * Keeps unfinished input on the phone until it is cleared or the user signs out. Saving renders
 * nothing, so a form can save each keystroke. `name` comes from a small fixed set, and `schema` is a
 * module constant.
 */
export function useDraftStore<Draft>(name: string, schema: z.ZodType<Draft>): DraftStore<Draft> {
  const queryClient = useQueryClient();

  return useMemo(() => {
    const query = buildDraftQuery(name);

    return {
      readDraft: () => schema.safeParse(queryClient.getQueryData(query.queryKey)).data ?? null,
      saveDraft: (draft) => setCachedData(queryClient, query, draft),
      clearDraft: () => setCachedData(queryClient, query, null),
    };
  }, [queryClient, name, schema]);
}

/** Like `useDraftStore`, with a `draft` that is there on the first render and follows each save. */
export function useStoredDraft<Draft>(name: string, schema: z.ZodType<Draft>): StoredDraft<Draft> {
  const store = useDraftStore(name, schema);
  const { data } = useQuery(buildDraftQuery(name));
  const draft = useMemo(() => schema.safeParse(data).data ?? null, [schema, data]);

  return { ...store, draft };
}
