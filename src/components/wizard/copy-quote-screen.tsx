import type { ReactElement } from 'react';

import { QuoteGate } from '@/components/quotes/quote-gate';
import { CatalogGate } from '@/components/shared/catalog-gate';
import { useLocalizer } from '@/ui/i18n/localizer';

import { NewQuoteWizard } from './new-quote-wizard';
import { renderWizard } from './render-wizard';

/** A new quote that starts from the answers, energy prices and lead of another. */
export function CopyQuoteScreen(): ReactElement {
  const { formatInputNumber } = useLocalizer();

  return (
    <QuoteGate>
      {({ snapshot, lead_id, lead_name, lead_city }) => (
        <CatalogGate>
          {(context) =>
            renderWizard(snapshot, (definition, { inputs }) => (
              <NewQuoteWizard
                definition={definition}
                context={{ ...context, energyPriceOverrides: snapshot.energy_price_overrides }}
                lead={{ lead_id, lead_name, lead_city }}
                copiedValues={definition.form.toValues(inputs, formatInputNumber)}
              />
            ))
          }
        </CatalogGate>
      )}
    </QuoteGate>
  );
}
