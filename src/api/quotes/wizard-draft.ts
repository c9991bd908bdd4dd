import { z } from 'zod';

import { useStoredDraft } from '@/api/drafts';
import type { QuoteType } from '@/core/quotes/types';

// The wizard's own schema validates the values, which are unfinished by nature.
const wizardDraftSchema = z.object({
  stepIndex: z.int().min(0),
  values: z.record(z.string(), z.unknown()),
});

type WizardDraft = z.infer<typeof wizardDraftSchema>;

/** The unfinished answers of one calculator. */
export function useWizardDraft(type: QuoteType): ReturnType<typeof useStoredDraft<WizardDraft>> {
  return useStoredDraft(`wizard/${type}`, wizardDraftSchema);
}
