import { selectCoveringUnits, type UnitSelection } from '@/core/catalog/products';
import type { RadiatorProduct } from '@/core/catalog/types';
import type { WaterTemperatureC } from '@/core/quotes/types';
import { toWatts } from '@/core/units';

export const WATER_TEMPERATURES_C: readonly WaterTemperatureC[] = [45, 55, 75];

/** Output at 45/35 °C and 55/45 °C relative to the catalog rating at 75/65/20 °C. */
const OUTPUT_PERCENT_BY_WATER_TEMPERATURE: Record<WaterTemperatureC, number> = {
  45: 29,
  55: 50,
  75: 100,
};

export type RadiatorSelection = UnitSelection<RadiatorProduct> & {
  /** Of all the room's radiators together. */
  outputW: number;
};

function calculateOutputW(radiator: RadiatorProduct, waterTemperatureC: WaterTemperatureC): number {
  return Math.floor(
    (toWatts(radiator.power_kw) * OUTPUT_PERCENT_BY_WATER_TEMPERATURE[waterTemperatureC]) / 100,
  );
}

/** Selects the fewest identical radiators that cover `loadW`, then the cheapest. */
export function selectRadiators(
  radiators: readonly RadiatorProduct[],
  loadW: number,
  waterTemperatureC: WaterTemperatureC,
): RadiatorSelection | undefined {
  const selection = selectCoveringUnits(
    radiators,
    (radiator) => calculateOutputW(radiator, waterTemperatureC),
    loadW,
  );

  return (
    selection && {
      ...selection,
      outputW: selection.quantity * calculateOutputW(selection.product, waterTemperatureC),
    }
  );
}
