import { z } from 'zod';

import { CLIMATE_ZONES } from '@/core/heat-pump/climate-zones';
import { FUELS, getAnnualFuelUseRange } from '@/core/heat-pump/fuels';
import { calculateRequiredPowerW } from '@/core/heat-pump/sizing';
import { encodeFieldError } from '@/core/input/field-error';
import { createDecimalField, createNullableField } from '@/core/input/fields';
import type { Fuel, HeatPumpInputs } from '@/core/quotes/types';
import {
  areaField,
  buildingStandardField,
  emitterField,
  hotWaterUserCountField,
  selectionField,
} from '@/core/wizard/fields';
import type { QuoteForm } from '@/core/wizard/quote-form';

export type HeatPumpValues = Omit<
  HeatPumpInputs,
  'heated_area_m2' | 'annual_fuel_use' | 'current_fuel'
> & { heated_area_m2: string; annual_fuel_use: string; current_fuel: Fuel | null };

export const INITIAL_HEAT_PUMP_VALUES: HeatPumpValues = {
  heated_area_m2: '',
  building_standard: 'modernised',
  hot_water_user_count: 4,
  // The fuel decides the subsidy, so it has no default that could promise one by accident.
  current_fuel: null,
  annual_fuel_use: '',
  emitter: 'radiators',
  climate_zone: 'III',
  tariff: 'g11',
  income_tier: 'basic',
  product_id: null,
};

const baseSchema = z.object({
  heated_area_m2: areaField,
  building_standard: buildingStandardField,
  hot_water_user_count: hotWaterUserCountField,
  current_fuel: z
    .custom<Fuel | null>()
    .pipe(z.enum(FUELS, { error: encodeFieldError('required') })),
  annual_fuel_use: z.string().transform(() => null),
  emitter: emitterField,
  climate_zone: z.enum(CLIMATE_ZONES),
  tariff: z.enum(['g11', 'g12w']),
  income_tier: z.enum(['basic', 'raised', 'highest', 'above_limits']),
  product_id: selectionField,
});

export const heatPumpForm: QuoteForm<HeatPumpValues, HeatPumpInputs> = {
  buildSchema({ current_fuel: fuel }) {
    if (fuel === null) return baseSchema;

    return baseSchema.extend({
      annual_fuel_use: createNullableField(createDecimalField(getAnnualFuelUseRange(fuel))),
    });
  },

  toValues(inputs, formatInput) {
    return {
      ...inputs,
      heated_area_m2: formatInput(inputs.heated_area_m2),
      annual_fuel_use: inputs.annual_fuel_use === null ? '' : formatInput(inputs.annual_fuel_use),
    };
  },
};

/** Returns the headline power as soon as the area is valid, before the other answers exist. */
export function previewRequiredPowerW(values: HeatPumpValues): number | null {
  const heatedAreaM2 = areaField.safeParse(values.heated_area_m2).data;
  if (heatedAreaM2 === undefined) return null;

  return calculateRequiredPowerW({
    heatedAreaM2,
    buildingStandard: values.building_standard,
    hotWaterUserCount: values.hot_water_user_count,
  });
}
