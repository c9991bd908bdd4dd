import type { WizardDefinition } from '@/components/wizard/wizard-definition';
import { calculatePvQuote } from '@/core/pv/quote';
import type { PvSnapshot } from '@/core/quotes/types';
import { INITIAL_PV_VALUES, pvForm, type PvValues } from '@/core/wizard/pv-form';

import { ConsumptionStep } from './consumption-step';
import { PanelStep } from './panel-step';
import { RoofStep } from './roof-step';
import { StorageStep } from './storage-step';

export const pvWizard: WizardDefinition<PvValues, PvSnapshot> = {
  type: 'pv',
  form: pvForm,
  steps: [
    { Content: ConsumptionStep, fields: ['annual_consumption_kwh', 'monthly_bill_pln'] },
    {
      Content: RoofStep,
      fields: ['orientation', 'tilt_degrees'],
      isFinal: (values) => values.orientation === 'north',
    },
    { Content: PanelStep, fields: ['panel_id'] },
    { Content: StorageStep, fields: ['has_storage', 'battery_id'] },
  ],
  createInitialValues: () => INITIAL_PV_VALUES,
  calculate: calculatePvQuote,
  getSizeW: ({ snapshot }) => snapshot?.details?.required_power_w ?? snapshot?.size_w ?? null,
};
