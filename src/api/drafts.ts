import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import type { z } from 'zod';

import { PINNED } from './cache/persistence';

type StoredDraft<Draft> = {
  /** Available on the first render. Null if there is none, or if it no longer fits the schema. */
  draft: Draft | null;
  saveDraft(draft: Draft): void;
  clearDraft(): void;
};

/**
 * Keeps unfinished input on the phone until it is cleared or the user signs out. `name` comes from
 * a small fixed set, and `schema` is a module constant.
 */
export function useStoredDraft<Draft>(name: string, schema: z.ZodType<Draft>): StoredDraft<Draft> {
  const queryClient = useQueryClient();
  const { data } = useQuery({ ...PINNED, queryKey: ['drafts', name], queryFn: skipToken });

  const draft = useMemo(() => schema.safeParse(data).data ?? null, [schema, data]);
  const saveDraft = useCallback(
    (value: Draft | null) => void queryClient.setQueryData(['drafts', name], value),
    [queryClient, name],
  );
  const clearDraft = useCallback(() => saveDraft(null), [saveDraft]);

  return { draft, saveDraft, clearDraft };
}
