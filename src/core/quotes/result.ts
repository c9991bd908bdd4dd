import { resolveEnergyPrices } from '@/core/catalog/energy-prices';
import { roundPln, toPln } from '@/core/money';
import type { PricedLine } from '@/core/pricing/lines';
import { calculatePaybackRange, calculatePaybackYears } from '@/core/pricing/payback';
import { calculatePrice, listQuoteItems } from '@/core/pricing/price';
import { estimateTaxReliefGrosze } from '@/core/pricing/tax-relief';
import type {
  IndividualDesignReason,
  QuoteContext,
  QuoteSnapshot,
  QuoteType,
} from '@/core/quotes/types';
import { calculateSubsidies } from '@/core/subsidies/calculate-subsidies';
import type { Applicant, QuoteDraft } from '@/core/subsidies/quote-draft';

/** The fields that snapshots of every type share. */
type QuoteResult = Omit<QuoteSnapshot, 'type' | 'inputs' | 'details'>;

type Assumptions = Pick<
  QuoteResult,
  'energy_prices' | 'energy_price_overrides' | 'catalog_date' | 'calculated_on'
>;

/** What decides the price and the subsidies of a system. */
type Order = {
  type: QuoteType;
  lines: readonly PricedLine[];
  floorAreaM2?: number;
  applicant?: Applicant;
};

type Design = Order & {
  sizeW: number;
  hasTaxRelief: boolean;
  /** Annual savings with the replaced energy's price multiplied by `priceFactor`; 0 if absent. */
  estimateSavingsPln?: (priceFactor: number) => number;
  co2AvoidedKg?: number;
};

function recordAssumptions(context: QuoteContext): Assumptions {
  return {
    energy_prices: resolveEnergyPrices(context),
    energy_price_overrides: context.energyPriceOverrides ?? {},
    catalog_date: context.catalog.updated_on,
    calculated_on: context.today,
  };
}

export function buildPricedDraft(
  { type, lines, floorAreaM2, applicant }: Order,
  { today, discountPln }: QuoteContext,
): QuoteDraft {
  return { type, today, ...applicant, ...calculatePrice(lines, { floorAreaM2, discountPln }) };
}

export function buildPricedResult(design: Design, context: QuoteContext): QuoteResult {
  const { estimateSavingsPln = () => 0, co2AvoidedKg = 0 } = design;

  const draft = buildPricedDraft(design, context);
  const subsidies = calculateSubsidies(draft, context.catalog.subsidy_programs);
  const netGrosze = draft.grossGrosze - subsidies.totalGrosze;

  const netPln = toPln(netGrosze);
  const annualSavingsPln = roundPln(estimateSavingsPln(1));
  const paybackRange = calculatePaybackRange(netPln, estimateSavingsPln);

  return {
    individual_design_reason: null,
    size_w: design.sizeW,
    items: listQuoteItems(draft),
    subsidies: subsidies.applied,
    rejected_subsidies: subsidies.rejected,
    gross_pln: toPln(draft.grossGrosze),
    subsidy_pln: toPln(subsidies.totalGrosze),
    net_pln: netPln,
    annual_savings_pln: annualSavingsPln,
    payback_years: calculatePaybackYears(netPln, annualSavingsPln),
    payback_min_years: paybackRange.minYears,
    payback_max_years: paybackRange.maxYears,
    tax_relief_pln: design.hasTaxRelief ? toPln(estimateTaxReliefGrosze(netGrosze)) : 0,
    co2_avoided_kg: Math.max(Math.round(co2AvoidedKg), 0),
    ...recordAssumptions(context),
  };
}

/** The result for valid inputs that the catalog cannot serve: the required size and no price. */
export function buildIndividualDesign(
  reason: IndividualDesignReason,
  sizeW: number,
  context: QuoteContext,
): QuoteResult & { details: null } {
  return {
    details: null,
    individual_design_reason: reason,
    size_w: sizeW,
    items: [],
    subsidies: [],
    rejected_subsidies: [],
    gross_pln: 0,
    subsidy_pln: 0,
    net_pln: 0,
    annual_savings_pln: 0,
    payback_years: null,
    payback_min_years: null,
    payback_max_years: null,
    tax_relief_pln: 0,
    co2_avoided_kg: 0,
    ...recordAssumptions(context),
  };
}
