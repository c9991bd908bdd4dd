import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { QuoteSnapshot } from '@/core/quotes/types';

import { acWizard } from './ac/definition';
import { heatPumpWizard } from './heat-pump/definition';
import { heatingWizard } from './heating/definition';
import { pvWizard } from './pv/definition';
import type { WizardDefinition } from './wizard-definition';

type WizardRenderer = <Values extends FieldValues, Snapshot extends QuoteSnapshot>(
  definition: WizardDefinition<Values, Snapshot>,
  snapshot: Snapshot,
) => ReactElement;

/** Calls `render` with the definition of the calculator that produced `snapshot`. */
export function renderWizard(snapshot: QuoteSnapshot, render: WizardRenderer): ReactElement {
  switch (snapshot.type) {
    case 'heat_pump':
      return render(heatPumpWizard, snapshot);
    case 'pv':
      return render(pvWizard, snapshot);
    case 'ac':
      return render(acWizard, snapshot);
    case 'heating':
      return render(heatingWizard, snapshot);
  }
}
