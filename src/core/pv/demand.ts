import { calculateHeatPumpQuote, estimateHeatPumpLoadKwh } from '@/core/heat-pump/quote';
import { sumBy } from '@/core/math';
import { splitHouseholdLoadByMonth } from '@/core/pv/day-profiles';
import { calculateRequiredPeakPowerW } from '@/core/pv/sizing';
import type { HeatPumpSnapshot, PvInputs, QuoteContext } from '@/core/quotes/types';

export type PvDemand = {
  /** The household's and the heat pump's consumption together, as is the monthly split. */
  annualConsumptionKwh: number;
  monthlyConsumptionKwh: number[];
  monthlyHeatPumpKwh: number[] | undefined;
  /** Null for a north roof. */
  requiredPowerW: number | null;
};

export function estimatePvDemand(inputs: PvInputs, context: QuoteContext): PvDemand {
  const monthlyHeatPumpKwh = inputs.heat_pump
    ? estimateHeatPumpLoadKwh(inputs.heat_pump, context)
    : undefined;
  const heatPumpKwh = Math.round(sumBy(monthlyHeatPumpKwh ?? [], (monthKwh) => monthKwh));
  const annualConsumptionKwh = inputs.annual_consumption_kwh + heatPumpKwh;

  return {
    annualConsumptionKwh,
    monthlyConsumptionKwh: splitHouseholdLoadByMonth(inputs.annual_consumption_kwh).map(
      (householdKwh, monthIndex) => householdKwh + (monthlyHeatPumpKwh?.[monthIndex] ?? 0),
    ),
    monthlyHeatPumpKwh,
    requiredPowerW: calculateRequiredPeakPowerW({
      annualConsumptionKwh,
      orientation: inputs.orientation,
    }),
  };
}

/** Quotes the heat pump of a combined quote. The discount belongs to the PV quote alone. */
export function quoteCombinedHeatPump(
  inputs: Pick<PvInputs, 'heat_pump'>,
  context: QuoteContext,
): HeatPumpSnapshot | null {
  return (
    inputs.heat_pump && calculateHeatPumpQuote(inputs.heat_pump, { ...context, discountPln: 0 })
  );
}
