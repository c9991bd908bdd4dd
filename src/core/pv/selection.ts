import { sumLinesGrosze, type PricedLine } from '@/core/pricing/lines';
import { estimatePvDemand, type PvDemand } from '@/core/pv/demand';
import {
  findStorageSystem,
  findSystemWithoutStorage,
  listPanelLayouts,
  listPvProducts,
  priceSystem,
  rankBatteries,
  type PanelLayout,
  type PvProducts,
  type PvSystem,
} from '@/core/pv/equipment';
import { MAX_INSTALLED_POWER_W, suggestBatteryKwh } from '@/core/pv/sizing';
import type { IndividualDesignReason, PvInputs, QuoteContext } from '@/core/quotes/types';

export type PricedSystem = PvSystem & {
  lines: PricedLine[];
  priceGrosze: number;
};

export type PvSelection = {
  demand: PvDemand;
  products: PvProducts;
  suggestedBatteryKwh: number;
  layouts: PanelLayout[];
  /** One system per layout for which the catalog has an inverter and, if needed, a battery. */
  designs: PvSystem[];
  /** The designs that could be priced, the cheapest first. */
  candidates: PricedSystem[];
  /** The candidate with the panel of `inputs.panel_id`, else the cheapest. */
  system: PricedSystem | undefined;
};

export function selectPvSystem(inputs: PvInputs, context: QuoteContext): PvSelection {
  const demand = estimatePvDemand(inputs, context);
  const products = listPvProducts(context.catalog);
  const suggestedBatteryKwh = suggestBatteryKwh(demand.requiredPowerW ?? 0);
  const layouts = listPanelLayouts(inputs, demand.annualConsumptionKwh, products);

  const batteries = [
    ...products.batteries.filter((battery) => battery.id === inputs.battery_id),
    ...rankBatteries(products, suggestedBatteryKwh),
  ];
  const designs = layouts.flatMap((layout) => {
    const design = inputs.has_storage
      ? findStorageSystem(layout, batteries, products)
      : findSystemWithoutStorage(layout, products);
    return design ?? [];
  });

  const candidates = designs
    .flatMap((design) => {
      const lines = priceSystem(design, products);
      return lines ? { ...design, lines, priceGrosze: sumLinesGrosze(lines) } : [];
    })
    .sort((first, second) => first.priceGrosze - second.priceGrosze);
  const system =
    candidates.find(({ layout }) => layout.product.id === inputs.panel_id) ?? candidates[0];

  return { demand, products, suggestedBatteryKwh, layouts, designs, candidates, system };
}

/** Names the reason why `selection` holds no system. */
export function explainMissingSystem(
  inputs: PvInputs,
  selection: PvSelection,
): IndividualDesignReason {
  const { demand, products, layouts, designs } = selection;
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
  return hasEveryCategory && designs.length === 0 ? 'power_exceeds_catalog' : 'catalog_incomplete';
}
