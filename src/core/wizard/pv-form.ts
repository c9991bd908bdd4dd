import { z } from 'zod';

import { MONTHS_PER_YEAR } from '@/core/calendar';
import type { EnergyPrices } from '@/core/catalog/types';
import { createDecimalField } from '@/core/input/fields';
import { ANNUAL_CONSUMPTION_KWH, TILT_DEGREES, type Range } from '@/core/limits';
import { convertBillToAnnualKwh } from '@/core/pv/bill';
import type { HeatPumpInputs, PvInputs } from '@/core/quotes/types';
import { selectionField } from '@/core/wizard/fields';
import type { QuoteForm } from '@/core/wizard/quote-form';

export type PvValues = Omit<
  PvInputs,
  'annual_consumption_kwh' | 'monthly_bill_pln' | 'tilt_degrees'
> & {
  consumption_source: 'annual_kwh' | 'monthly_bill';
  annual_consumption_kwh: string;
  monthly_bill_pln: string;
  tilt_degrees: string;
};

export const INITIAL_PV_VALUES: PvValues = {
  consumption_source: 'annual_kwh',
  annual_consumption_kwh: '',
  monthly_bill_pln: '',
  is_existing_house: true,
  orientation: 'south',
  tilt_degrees: '35',
  has_storage: false,
  panel_id: null,
  battery_id: null,
  heat_pump: null,
};

const baseSchema = z.object({
  consumption_source: z.enum(['annual_kwh', 'monthly_bill']),
  // Only the visible one of these two is validated.
  annual_consumption_kwh: z.string(),
  monthly_bill_pln: z.string(),
  is_existing_house: z.boolean(),
  orientation: z.enum(['south', 'south_east', 'south_west', 'east', 'west', 'north']),
  tilt_degrees: createDecimalField(TILT_DEGREES),
  has_storage: z.boolean(),
  panel_id: selectionField,
  battery_id: selectionField,
  heat_pump: z.custom<HeatPumpInputs | null>(),
});

const annualKwhSchema = baseSchema
  .extend({ annual_consumption_kwh: createDecimalField(ANNUAL_CONSUMPTION_KWH) })
  .transform(({ consumption_source, ...inputs }) => ({ ...inputs, monthly_bill_pln: null }));

/** The whole-złoty bills whose consumption is within the limits. */
function calculateBillRange(prices: EnergyPrices): Range {
  function convertToBillPln(annualKwh: number): number {
    const usagePln = (annualKwh * prices.g11_pln_per_kwh) / MONTHS_PER_YEAR;
    return prices.fixed_charge_pln_per_month + usagePln;
  }

  return {
    min: Math.ceil(convertToBillPln(ANNUAL_CONSUMPTION_KWH.min)),
    max: Math.floor(convertToBillPln(ANNUAL_CONSUMPTION_KWH.max)),
  };
}

export const pvForm: QuoteForm<PvValues, PvInputs> = {
  buildSchema(values, { energy_prices: prices }) {
    if (values.consumption_source === 'annual_kwh') return annualKwhSchema;

    return baseSchema
      .extend({ monthly_bill_pln: createDecimalField(calculateBillRange(prices)) })
      .transform(({ consumption_source, ...inputs }) => ({
        ...inputs,
        annual_consumption_kwh: convertBillToAnnualKwh(inputs.monthly_bill_pln, prices),
      }));
  },

  toValues(inputs, formatInput) {
    const billPln = inputs.monthly_bill_pln;

    return {
      ...inputs,
      consumption_source: billPln === null ? 'annual_kwh' : 'monthly_bill',
      annual_consumption_kwh: formatInput(inputs.annual_consumption_kwh),
      monthly_bill_pln: billPln === null ? '' : formatInput(billPln),
      tilt_degrees: formatInput(inputs.tilt_degrees),
    };
  },
};
