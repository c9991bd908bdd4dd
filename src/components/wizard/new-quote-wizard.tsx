import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useProfile } from '@/api/profile/hooks';
import { useUnsavedQuotes, type UnsavedQuote } from '@/api/quotes/unsaved-quotes';
import { useWizardDraft, type WizardDraft } from '@/api/quotes/wizard-draft';
import type { QuoteContext, QuoteSnapshot } from '@/core/quotes/types';
import { Banner } from '@/ui/feedback/banner';
import { useLocalizer } from '@/ui/i18n/localizer';

import { Wizard, type WizardProgress } from './wizard';
import type { WizardDefinition } from './wizard-definition';

export type QuoteLead = Pick<UnsavedQuote, 'lead_id' | 'lead_name' | 'lead_city'>;

const NO_LEAD: QuoteLead = { lead_id: null, lead_name: null, lead_city: null };

type WizardStart<Values> = WizardProgress<Values> & { isResumed: boolean };

type NewQuoteWizardProps<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  definition: WizardDefinition<Values, Snapshot>;
  context: QuoteContext;
  /** Ignored unless the user is a salesperson: the server refuses anyone else's quote with a lead. */
  lead: QuoteLead;
  /** Answers that the caller supplies, which a resumed draft must not replace. */
  presetValues?: Partial<Values>;
  /** Another quote's answers, to start from instead of the draft. */
  copiedValues?: Values;
};

/** Resumes the calculator's draft, and ends on a result that is not saved yet. */
export function NewQuoteWizard<Values extends FieldValues, Snapshot extends QuoteSnapshot>({
  definition,
  context,
  lead,
  presetValues,
  copiedValues,
}: NewQuoteWizardProps<Values, Snapshot>): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isSalesperson = useProfile().role === 'sales';
  const { readDraft, saveDraft, clearDraft } = useWizardDraft(definition.type);
  const { putUnsavedQuote } = useUnsavedQuotes();

  function buildStart(resumedDraft: WizardDraft | null): WizardStart<Values> {
    return {
      isResumed: resumedDraft !== null,
      stepIndex: Math.min(resumedDraft?.stepIndex ?? 0, definition.steps.length - 1),
      values: {
        ...(copiedValues ?? definition.createInitialValues(localizer)),
        ...resumedDraft?.values,
        ...presetValues,
      },
    };
  }

  const [start, setStart] = useState(() => buildStart(copiedValues ? null : readDraft()));

  function restartWizard(): void {
    clearDraft();
    setStart(buildStart(null));
  }

  function openResult(snapshot: Snapshot): void {
    const id = randomUUID();

    putUnsavedQuote({ id, ...(isSalesperson ? lead : NO_LEAD), status: 'draft', snapshot });
    router.push(`/quotes/${id}`);
  }

  return (
    <Wizard
      key={String(start.isResumed)}
      definition={definition}
      context={context}
      initialProgress={start}
      finishLabel={t('wizard.seeQuote')}
      notice={
        start.isResumed && (
          <Banner
            icon="history"
            message={t('wizard.resumed')}
            action={{ label: t('wizard.restart'), onPress: restartWizard }}
          />
        )
      }
      onProgress={saveDraft}
      onFinish={openResult}
    />
  );
}
