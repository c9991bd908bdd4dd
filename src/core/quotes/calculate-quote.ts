import { calculateAcQuote } from '@/core/ac/quote';
import { calculateHeatPumpQuote } from '@/core/heat-pump/quote';
import { calculateHeatingQuote } from '@/core/heating/quote';
import { calculatePvQuote } from '@/core/pv/quote';
import type { QuoteContext, QuoteRequest, QuoteSnapshot } from '@/core/quotes/types';

export type QuoteChanges = Pick<QuoteContext, 'discountPln' | 'energyPriceOverrides'>;

const COMPARED_FIELDS = [
  'individual_design_reason',
  'size_w',
  'gross_pln',
  'subsidy_pln',
  'net_pln',
  'annual_savings_pln',
  'payback_years',
] as const;

/** Sizes and prices validated inputs. The result is the snapshot that the server stores. */
export function calculateQuote(request: QuoteRequest, context: QuoteContext): QuoteSnapshot {
  switch (request.type) {
    case 'heat_pump':
      return calculateHeatPumpQuote(request.inputs, context);
    case 'pv':
      return calculatePvQuote(request.inputs, context);
    case 'ac':
      return calculateAcQuote(request.inputs, context);
    case 'heating':
      return calculateHeatingQuote(request.inputs, context);
  }
}

/** Returns the quote's discount as a positive amount, or 0. */
export function getDiscountPln(snapshot: QuoteSnapshot): number {
  return Math.abs(snapshot.items.find((item) => item.kind === 'discount')?.total_pln ?? 0);
}

/**
 * Prices a saved quote against `catalog`. It keeps the chosen products while they fit, and its
 * discount and energy price overrides unless `changes` replaces them.
 */
export function recalculateQuote(
  snapshot: QuoteSnapshot,
  { catalog, today }: Pick<QuoteContext, 'catalog' | 'today'>,
  changes: QuoteChanges = {},
): QuoteSnapshot {
  return calculateQuote(snapshot, {
    catalog,
    today,
    discountPln: changes.discountPln ?? getDiscountPln(snapshot),
    energyPriceOverrides: changes.energyPriceOverrides ?? snapshot.energy_price_overrides,
    keepsSavedUnit: true,
  });
}

/** Returns the totals of the whole investment, which in a combined quote includes the heat pump. */
export function getInvestmentTotals(
  snapshot: QuoteSnapshot,
): Pick<QuoteSnapshot, 'net_pln' | 'annual_savings_pln'> {
  const combined = snapshot.type === 'pv' ? snapshot.details?.combined : null;

  return combined ?? snapshot;
}

export function haveTotalsChanged(first: QuoteSnapshot, second: QuoteSnapshot): boolean {
  const firstTotals = getInvestmentTotals(first);
  const secondTotals = getInvestmentTotals(second);

  return (
    COMPARED_FIELDS.some((field) => first[field] !== second[field]) ||
    firstTotals.net_pln !== secondTotals.net_pln ||
    firstTotals.annual_savings_pln !== secondTotals.annual_savings_pln
  );
}
