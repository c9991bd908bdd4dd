import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useQuoteEditor, type OpenQuote } from '@/api/quotes/open-quote';
import { QuoteGate } from '@/components/quotes/quote-gate';
import { CatalogGate } from '@/components/shared/catalog-gate';
import { useRunAction } from '@/components/shared/use-run-action';
import { getDiscountPln } from '@/core/quotes/calculate-quote';
import type { QuoteContext, QuoteSnapshot } from '@/core/quotes/types';
import { useLocalizer } from '@/ui/i18n/localizer';
import { navigateBack } from '@/ui/layout/navigation-header';

import { renderWizard } from './render-wizard';
import { Wizard } from './wizard';
import type { WizardDefinition } from './wizard-definition';

export function EditAnswersScreen(): ReactElement {
  return (
    <QuoteGate>
      {(quote) => (
        <CatalogGate>
          {(context) =>
            renderWizard(quote.snapshot, (definition, snapshot) => (
              <EditWizard
                quote={quote}
                snapshot={snapshot}
                definition={definition}
                context={context}
              />
            ))
          }
        </CatalogGate>
      )}
    </QuoteGate>
  );
}

type EditWizardProps<Values extends FieldValues, Snapshot extends QuoteSnapshot> = {
  quote: OpenQuote;
  snapshot: Snapshot;
  definition: WizardDefinition<Values, Snapshot>;
  context: QuoteContext;
};

function EditWizard<Values extends FieldValues, Snapshot extends QuoteSnapshot>({
  quote,
  snapshot,
  definition,
  context,
}: EditWizardProps<Values, Snapshot>): ReactElement {
  const { t, formatInputNumber } = useLocalizer();
  const { updateQuote } = useQuoteEditor(quote);
  const runAction = useRunAction();
  const [values] = useState(() => definition.form.toValues(snapshot.inputs, formatInputNumber));

  async function applyAnswers(updatedSnapshot: Snapshot): Promise<void> {
    await updateQuote({ snapshot: updatedSnapshot });
    navigateBack();
  }

  return (
    <Wizard
      definition={definition}
      context={{
        ...context,
        discountPln: getDiscountPln(snapshot),
        energyPriceOverrides: snapshot.energy_price_overrides,
      }}
      initialProgress={{ values, stepIndex: 0 }}
      finishLabel={t('common.save')}
      onFinish={(updatedSnapshot) =>
        runAction(() => applyAnswers(updatedSnapshot), t('result.updated'))
      }
    />
  );
}
