import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CatalogGate } from '@/components/shared/catalog-gate';
import { NotFoundScreen } from '@/components/shared/not-found-screen';

import { acWizard } from './ac/definition';
import { heatPumpWizard } from './heat-pump/definition';
import { heatingWizard } from './heating/definition';
import { NewQuoteWizard, type QuoteLead } from './new-quote-wizard';
import { pvWizard } from './pv/definition';

type CalculatorParams = {
  type: string;
  leadId?: string;
  leadName?: string;
  leadCity?: string;
};

export function CalculatorScreen(): ReactElement {
  const { type, leadId, leadName, leadCity } = useLocalSearchParams<CalculatorParams>();
  const lead: QuoteLead = {
    lead_id: leadId ?? null,
    lead_name: leadName ?? null,
    lead_city: leadCity ?? null,
  };

  return (
    <CatalogGate>
      {(context) => {
        const props = { context, lead };

        switch (type) {
          case 'heat_pump':
            return <NewQuoteWizard {...props} definition={heatPumpWizard} />;
          case 'pv':
            return (
              <NewQuoteWizard {...props} definition={pvWizard} presetValues={{ heat_pump: null }} />
            );
          case 'ac':
            return <NewQuoteWizard {...props} definition={acWizard} />;
          case 'heating':
            return <NewQuoteWizard {...props} definition={heatingWizard} />;
          default:
            return <NotFoundScreen />;
        }
      }}
    </CatalogGate>
  );
}
