import { z } from 'zod';

import { useStoredDraft } from '@/api/drafts';

import type { QuotePayload } from './outbox-resource';

export type UnsavedQuote = QuotePayload & { id: string };

const unsavedQuotesSchema = z.array(z.custom<UnsavedQuote>());

type UnsavedQuotes = {
  unsavedQuotes: UnsavedQuote[];
  putUnsavedQuote: (quote: UnsavedQuote) => void;
  removeUnsavedQuote: (id: string) => void;
};

/** The latest result of each calculator, for as long as the user has not saved it. */
export function useUnsavedQuotes(): UnsavedQuotes {
  const { draft, saveDraft } = useStoredDraft('unsaved-quotes', unsavedQuotesSchema);
  const unsavedQuotes = draft ?? [];

  return {
    unsavedQuotes,
    putUnsavedQuote: (quote) =>
      saveDraft([
        ...unsavedQuotes.filter(({ snapshot }) => snapshot.type !== quote.snapshot.type),
        quote,
      ]),
    removeUnsavedQuote: (id) => saveDraft(unsavedQuotes.filter((quote) => quote.id !== id)),
  };
}
