import type { WizardDefinition } from '@/components/wizard/wizard-definition';
import { calculateHeatPumpQuote } from '@/core/heat-pump/quote';
import type { HeatPumpSnapshot } from '@/core/quotes/types';
import {
  heatPumpForm,
  INITIAL_HEAT_PUMP_VALUES,
  previewRequiredPowerW,
  type HeatPumpValues,
} from '@/core/wizard/heat-pump-form';

import { FuelStep } from './fuel-step';
import { HouseStep } from './house-step';
import { HouseholdStep } from './household-step';
import { UnitStep } from './unit-step';

export const heatPumpWizard: WizardDefinition<HeatPumpValues, HeatPumpSnapshot> = {
  type: 'heat_pump',
  form: heatPumpForm,
  steps: [
    { Content: HouseStep, fields: ['heated_area_m2', 'building_standard', 'hot_water_user_count'] },
    { Content: FuelStep, fields: ['current_fuel', 'annual_fuel_use', 'emitter'] },
    { Content: HouseholdStep, fields: ['climate_zone', 'tariff', 'income_tier'] },
    { Content: UnitStep, fields: ['product_id'] },
  ],
  createInitialValues: () => INITIAL_HEAT_PUMP_VALUES,
  calculate: calculateHeatPumpQuote,
  getSizeW: ({ values }) => previewRequiredPowerW(values),
};
