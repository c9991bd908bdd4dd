import { z } from 'zod';

import { type DraftStore, useDraftStore } from '@/api/drafts';
import type { QuoteType } from '@/core/quotes/types';

// The wizard's own schema validates the values, which are unfinished by nature.
const wizardDraftSchema = z.object({
  stepIndex: z.int().min(0),
  values: z.record(z.string(), z.unknown()),
});

export type WizardDraft = z.infer<typeof wizardDraftSchema>;

/** The unfinished answers of one calculator. */
export function useWizardDraft(type: QuoteType): DraftStore<WizardDraft> {
  return useDraftStore(`wizard/${type}`, wizardDraftSchema);
}
