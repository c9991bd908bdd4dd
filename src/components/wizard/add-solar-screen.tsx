import type { ReactElement } from 'react';

import { QuoteGate } from '@/components/quotes/quote-gate';
import { CatalogGate } from '@/components/shared/catalog-gate';
import { NotFoundScreen } from '@/components/shared/not-found-screen';
import { isExistingHouse } from '@/core/building/standards';

import { NewQuoteWizard } from './new-quote-wizard';
import { pvWizard } from './pv/definition';

/** The PV wizard with the electricity of a heat pump quote added to the household's. */
export function AddSolarScreen(): ReactElement {
  return (
    <QuoteGate>
      {({ snapshot, lead_id, lead_name, lead_city }) => {
        if (snapshot.type !== 'heat_pump') return <NotFoundScreen />;

        const presetValues = {
          heat_pump: snapshot.inputs,
          is_existing_house: isExistingHouse(snapshot.inputs.building_standard),
        };

        return (
          <CatalogGate>
            {(context) => (
              <NewQuoteWizard
                definition={pvWizard}
                context={{ ...context, energyPriceOverrides: snapshot.energy_price_overrides }}
                lead={{ lead_id, lead_name, lead_city }}
                presetValues={presetValues}
              />
            )}
          </CatalogGate>
        );
      }}
    </QuoteGate>
  );
}
