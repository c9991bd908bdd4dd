import type { LaborTask, ProductCategory } from '@/core/catalog/types';
import { sumBy } from '@/core/math';
import type { PricedLine } from '@/core/pricing/lines';
import type { Price } from '@/core/pricing/price';
import type { BuildingStandard, Fuel, IncomeTier, QuoteType } from '@/core/quotes/types';
import { toWatts } from '@/core/units';

/** A fact that a calculator does not ask for is absent, and then meets no rule that names it. */
export type Applicant = {
  incomeTier?: IncomeTier;
  buildingStandard?: BuildingStandard;
  currentFuel?: Fuel;
};

/** A priced quote before subsidies. */
export type QuoteDraft = Price &
  Applicant & {
    type: QuoteType;
    today: string;
  };

const INSTALLED_CATEGORIES: Record<LaborTask, readonly ProductCategory[]> = {
  heat_pump_installation: ['heat_pump'],
  pv_installation: ['panel', 'inverter'],
  panel_mounting: ['panel'],
  battery_installation: ['battery'],
  split_installation: ['ac_indoor', 'ac_outdoor'],
  multi_split_installation: ['ac_indoor', 'ac_outdoor'],
  radiator_installation: ['radiator'],
  underfloor_installation: ['ufh'],
  tank_installation: ['tank'],
};

/** Lists the lines of `categories` and the labor that installs them. */
export function listEligibleLines(
  lines: readonly PricedLine[],
  categories: readonly ProductCategory[],
): PricedLine[] {
  return lines.filter(
    ({ product }) =>
      categories.includes(product.category) ||
      (product.category === 'labor' &&
        INSTALLED_CATEGORIES[product.specs.task].some((category) => categories.includes(category))),
  );
}

export function sumBatteryCapacityWh({ lines }: QuoteDraft): number {
  return sumBy(lines, ({ product, quantity }) =>
    product.category === 'battery' ? toWatts(product.specs.capacity_kwh) * quantity : 0,
  );
}

export function sumPanelPowerW({ lines }: QuoteDraft): number {
  return sumBy(lines, ({ product, quantity }) =>
    product.category === 'panel' ? toWatts(product.power_kw) * quantity : 0,
  );
}
