import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { useDraftStore } from '@/api/drafts';
import type { Installation } from '@/api/installations/queries';
import { type Report, reportSchema } from '@/core/tickets/report';

const draftSchema = reportSchema.partial().extend({ description: z.string() });

/**
 * Keeps the form's values for as long as it is open, because Android may end the app while the
 * camera is in front. The form closes only after it is sent or discarded.
 */
export function useReportDraft(
  form: UseFormReturn<Report, unknown, Report>,
  installations: Installation[],
): void {
  const { readDraft, saveDraft, clearDraft } = useDraftStore('report', draftSchema);

  const restoreDraft = useEffectEvent(() => {
    const draft = readDraft();

    // A coordinator's draft may be about another caller.
    if (draft && installations.some(({ id }) => id === draft.installation_id)) {
      form.reset(draft, { keepDefaultValues: true });
    }
  });

  useEffect(() => {
    restoreDraft();
    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback: ({ values }) => saveDraft({ ...values }),
    });

    return () => {
      unsubscribe();
      clearDraft();
    };
  }, [form, saveDraft, clearDraft]);
}
