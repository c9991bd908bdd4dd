import { sumLinesGrosze, type PricedLine } from '@/core/pricing/lines';
import { estimatePvDemand, type PvDemand } from '@/core/pv/demand';
import {
  findSuggestedSystem,
  findSystemWithoutStorage,
  listPanelLayouts,
  listPvProducts,
  listStorageSystems,
  priceSystem,
  type PanelLayout,
  type PvProducts,
  type PvSystem,
} from '@/core/pv/equipment';
import { MAX_INSTALLED_POWER_W, suggestBatteryKwh } from '@/core/pv/sizing';
import type { IndividualDesignReason, PvInputs, QuoteContext } from '@/core/quotes/types';

export interface PricedSystem extends PvSystem {
  lines: PricedLine[];
}

export interface PvSelection {
  demand: PvDemand;
  products: PvProducts;
  suggestedBatteryKwh: number;
  layouts: PanelLayout[];
  /** One buildable system per panel model, the cheapest first. */
  candidates: PricedSystem[];
  /** The candidate with the panel of `inputs.panel_id`, else the cheapest. */
  system: PricedSystem | undefined;
}

function completeSystem(
  layout: PanelLayout,
  inputs: PvInputs,
  { products, suggestedBatteryKwh }: Pick<PvSelection, 'products' | 'suggestedBatteryKwh'>,
): PvSystem | undefined {
  if (!inputs.has_storage) {
    return findSystemWithoutStorage(layout, products);
  }

  const systems = listStorageSystems(layout, products);
  return (
    systems.find(({ battery }) => battery.id === inputs.battery_id) ??
    findSuggestedSystem(systems, suggestedBatteryKwh)
  );
}

export function selectPvSystem(inputs: PvInputs, context: QuoteContext): PvSelection {
  const demand = estimatePvDemand(inputs, context);
  const products = listPvProducts(context.catalog);
  const suggestedBatteryKwh = suggestBatteryKwh(demand.requiredPowerW ?? 0);
  const layouts = listPanelLayouts(inputs, demand.annualConsumptionKwh, products);

  const candidates = layouts
    .flatMap((layout) => {
      const system = completeSystem(layout, inputs, { products, suggestedBatteryKwh });
      const lines = system && priceSystem(system, products);
      return system && lines ? { ...system, lines } : [];
    })
    .sort((first, second) => sumLinesGrosze(first.lines) - sumLinesGrosze(second.lines));
  const system =
    candidates.find(({ layout }) => layout.product.id === inputs.panel_id) ?? candidates[0];

  return { demand, products, suggestedBatteryKwh, layouts, candidates, system };
}

/** Names the reason why `selection` holds no system. */
export function explainMissingSystem(
  inputs: PvInputs,
  selection: PvSelection,
): IndividualDesignReason {
  const { demand, products, layouts } = selection;
  if (demand.requiredPowerW === null) {
    return 'north_roof';
  }

  const isRoundedAboveLimit = products.panels.length > 0 && layouts.length === 0;
  if (demand.requiredPowerW > MAX_INSTALLED_POWER_W || isRoundedAboveLimit) {
    return 'pv_exceeds_50_kwp';
  }

  const hasEveryCategory =
    layouts.length > 0 &&
    products.inverters.length > 0 &&
    (!inputs.has_storage || products.batteries.length > 0);
  const hasSufficientInverter = layouts.some((layout) => completeSystem(layout, inputs, selection));
  return hasEveryCategory && !hasSufficientInverter
    ? 'power_exceeds_catalog'
    : 'catalog_incomplete';
}
