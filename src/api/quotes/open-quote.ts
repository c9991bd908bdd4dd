import type { WithSync } from '@/api/outbox/pending-entities';
import type { RecordState } from '@/api/record-state';
import { useAccount } from '@/api/session/account';

import { useQuote, useSaveQuote } from './hooks';
import type { QuotePayload } from './outbox-resource';
import type { Quote } from './queries';
import { isQuoteLocked } from './quote-lock';
import { useUnsavedQuotes, type UnsavedQuote } from './unsaved-quotes';
import { useWizardDraft } from './wizard-draft';

/** A quote on screen: either a calculator's fresh result or a saved one. */
export type OpenQuote = UnsavedQuote & {
  /** Null until the user saves it. */
  saved: WithSync<Quote> | null;
  /** False for a customer's quote that a salesperson or staff member is reading. */
  isOwn: boolean;
  /** Whether the user can change or delete it. */
  isEditable: boolean;
};

type OpenQuoteResult = RecordState & { quote: OpenQuote | null };

export function useOpenQuote(id: string): OpenQuoteResult {
  const account = useAccount();
  const unsaved = useUnsavedQuotes().unsavedQuotes.find((quote) => quote.id === id);
  const { quote: saved, ...state } = useQuote(id, { isOnServer: !unsaved });

  if (saved) {
    const isOwn = saved.owner_id === account.id;
    const isEditable = isOwn && !isQuoteLocked(saved, account.initialProfile.role);

    return { ...state, quote: { ...saved, saved, isOwn, isEditable } };
  }

  const quote = unsaved ? { ...unsaved, saved: null, isOwn: true, isEditable: true } : null;

  return { ...state, quote };
}

type QuoteEditor = {
  /** Saves the quote with `changes`, and resolves once it is on disk. */
  saveQuote: (changes?: Partial<QuotePayload>) => Promise<void>;
  /** Applies `changes`: a saved quote is saved again, and an unsaved one stays unsaved. */
  updateQuote: (changes: Partial<QuotePayload>) => Promise<void>;
};

export function useQuoteEditor(quote: OpenQuote): QuoteEditor {
  const enqueueQuote = useSaveQuote();
  const { putUnsavedQuote, removeUnsavedQuote } = useUnsavedQuotes();
  const { clearDraft } = useWizardDraft(quote.snapshot.type);

  const { id, saved, lead_id, lead_name, lead_city, status, snapshot } = quote;
  const payload = { lead_id, lead_name, lead_city, status, snapshot };

  async function saveQuote(changes?: Partial<QuotePayload>): Promise<void> {
    await enqueueQuote({ ...payload, ...changes, ...(saved ? { id } : { newId: id }) });

    if (!saved) {
      removeUnsavedQuote(id);
      clearDraft();
    }
  }

  async function updateQuote(changes: Partial<QuotePayload>): Promise<void> {
    if (saved) return saveQuote(changes);

    putUnsavedQuote({ id, ...payload, ...changes });
  }

  return { saveQuote, updateQuote };
}
