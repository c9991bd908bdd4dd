import { getElectricityPricePlnPerKwh, resolveEnergyPrices } from '@/core/catalog/energy-prices';
import { compareByPower, findSmallest, groupByBrand, listProducts } from '@/core/catalog/products';
import type { HeatPumpProduct } from '@/core/catalog/types';
import { estimateHeatDemand } from '@/core/heat-pump/heat-demand';
import {
  estimateAnnualElectricityKwh,
  getRatedOutputW,
  getRating,
} from '@/core/heat-pump/performance';
import { isOversized } from '@/core/heat-pump/sizing';
import { findMinBy } from '@/core/math';
import { roundPln } from '@/core/money';
import type { Emitter, HeatPumpInputs, QuoteContext } from '@/core/quotes/types';
import { toWatts } from '@/core/units';

export type HeatPumpBadge = 'best_match' | 'lowest_price' | 'lowest_running_cost' | 'quietest';

export type HeatPumpOption = {
  product: HeatPumpProduct;
  /** At the water temperature of the chosen emitter, as is `outputW`. */
  scop: number;
  outputW: number;
  annualRunningCostPln: number;
  isOversized: boolean;
  badges: HeatPumpBadge[];
};

type RatedUnit = Omit<HeatPumpOption, 'badges'>;

/** Each badge goes to the unit with the lowest value. */
const BADGE_CRITERIA: readonly [HeatPumpBadge, (unit: RatedUnit) => number][] = [
  ['best_match', (unit) => unit.product.power_kw],
  ['lowest_price', (unit) => unit.product.price_pln],
  ['lowest_running_cost', (unit) => unit.annualRunningCostPln],
  ['quietest', (unit) => unit.product.specs.sound_power_dba],
];

function listSufficientUnits(
  context: QuoteContext,
  requiredPowerW: number,
  emitter: Emitter,
): HeatPumpProduct[] {
  return listProducts(context.catalog, 'heat_pump').filter(
    (unit) =>
      toWatts(unit.power_kw) >= requiredPowerW && getRatedOutputW(unit, emitter) >= requiredPowerW,
  );
}

function listSmallestPerBrand(units: readonly HeatPumpProduct[]): HeatPumpProduct[] {
  return [...groupByBrand(units).values()]
    .flatMap((brandUnits) => findSmallest(brandUnits) ?? [])
    .sort(compareByPower);
}

/** Returns the unit of `inputs.product_id` while it is on offer, else the smallest sufficient one. */
export function selectHeatPump(
  inputs: HeatPumpInputs,
  requiredPowerW: number,
  context: QuoteContext,
): HeatPumpProduct | undefined {
  const sufficientUnits = listSufficientUnits(context, requiredPowerW, inputs.emitter);
  const offeredUnits = listSmallestPerBrand(sufficientUnits);
  const selectableUnits = context.keepsSavedUnit ? sufficientUnits : offeredUnits;

  return selectableUnits.find((unit) => unit.id === inputs.product_id) ?? offeredUnits[0];
}

/** Lists each brand's smallest sufficient unit by ascending power. The first is preselected. */
export function listHeatPumpOptions(
  inputs: HeatPumpInputs,
  context: QuoteContext,
): HeatPumpOption[] {
  const demand = estimateHeatDemand(inputs);
  const pricePlnPerKwh = getElectricityPricePlnPerKwh(resolveEnergyPrices(context), inputs.tariff);
  const sufficientUnits = listSufficientUnits(context, demand.requiredPowerW, inputs.emitter);

  const ratedUnits = listSmallestPerBrand(sufficientUnits).map((product): RatedUnit => {
    const rating = getRating(product, inputs.emitter);
    return {
      product,
      scop: rating.scop,
      outputW: rating.outputW,
      annualRunningCostPln: roundPln(estimateAnnualElectricityKwh(demand, rating) * pricePlnPerKwh),
      isOversized: isOversized(toWatts(product.power_kw), demand.requiredPowerW),
    };
  });

  const awards = BADGE_CRITERIA.map(([badge, getValue]) => ({
    badge,
    unit: findMinBy(ratedUnits, getValue),
  }));
  return ratedUnits.map((unit) => ({
    ...unit,
    badges: awards.filter((award) => award.unit === unit).map((award) => award.badge),
  }));
}
