import type { BatteryProduct } from '@/core/catalog/types';
import { toPln } from '@/core/money';
import { sumLinesGrosze } from '@/core/pricing/lines';
import {
  listStorageSystems,
  priceSystem,
  type PvProducts,
  type PvSystem,
  type StorageSystem,
} from '@/core/pv/equipment';
import { buildPricedDraft } from '@/core/quotes/result';
import type { GrantBattery, PvInputs, QuoteContext } from '@/core/quotes/types';
import { calculateSubsidies } from '@/core/subsidies/calculate-subsidies';
import { isBatteryRule } from '@/core/subsidies/eligibility';
import { listEligibleLines } from '@/core/subsidies/quote-draft';

/** The prices are those of the battery and its installation, before any discount. */
export type BatteryOffer = {
  product: BatteryProduct;
  installedPricePln: number;
  /** Null when the battery qualifies for no battery programme. */
  programName: string | null;
  subsidyPln: number;
  priceAfterSubsidyPln: number;
};

type OfferContext = {
  inputs: PvInputs;
  products: PvProducts;
  context: QuoteContext;
};

/** Returns null when the catalog lacks a labor line of `system`. */
export function priceBattery(
  system: StorageSystem,
  { inputs, products, context }: OfferContext,
): BatteryOffer | null {
  const lines = priceSystem(system, products);
  if (!lines) {
    return null;
  }

  const draft = buildPricedDraft(
    { type: 'pv', lines, floorAreaM2: inputs.heat_pump?.heated_area_m2 },
    { ...context, discountPln: 0 },
  );
  const batteryPrograms = context.catalog.subsidy_programs.filter(({ rule }) =>
    isBatteryRule(rule),
  );
  const subsidies = calculateSubsidies(draft, batteryPrograms);
  const installedGrosze = sumLinesGrosze(listEligibleLines(lines, ['battery']));

  return {
    product: system.battery,
    installedPricePln: toPln(installedGrosze),
    programName: subsidies.applied[0]?.name ?? null,
    subsidyPln: toPln(subsidies.totalGrosze),
    priceAfterSubsidyPln: toPln(Math.max(installedGrosze - subsidies.totalGrosze, 0)),
  };
}

/** Finds the smallest battery that gets a grant. Null when none does, or the chosen one does. */
export function findGrantBattery(
  system: PvSystem,
  offerContext: OfferContext,
): GrantBattery | null {
  const { battery } = system;
  if (battery && priceBattery({ ...system, battery }, offerContext)?.programName) {
    return null;
  }

  for (const storageSystem of listStorageSystems(system.layout, offerContext.products)) {
    const offer = priceBattery(storageSystem, offerContext);
    if (offer?.programName) {
      return {
        product: offer.product,
        program_name: offer.programName,
        subsidy_pln: offer.subsidyPln,
        price_after_subsidy_pln: offer.priceAfterSubsidyPln,
      };
    }
  }

  return null;
}
