import { roundToDecimals } from '@/core/math';
import { toGrosze, toPln } from '@/core/money';

export const BALANCE_YEAR_COUNT = 20;

/** The likely range assumes that the replaced energy is this much dearer or cheaper. */
const ENERGY_PRICE_UNCERTAINTY = 0.2;

/** Returns null when the savings are not positive. A net cost of 0 pays back in 0 years. */
export function calculatePaybackYears(netPln: number, annualSavingsPln: number): number | null {
  const savingsGrosze = toGrosze(annualSavingsPln);

  return savingsGrosze > 0 ? roundToDecimals(toGrosze(netPln) / savingsGrosze, 2) : null;
}

export type PaybackRange = {
  minYears: number | null;
  /** Null beside a minimum means "or longer": the worse case saves nothing. */
  maxYears: number | null;
};

export function calculatePaybackRange(
  netPln: number,
  estimateSavingsPln: (priceFactor: number) => number,
): PaybackRange {
  if (calculatePaybackYears(netPln, estimateSavingsPln(1)) === null) {
    return { minYears: null, maxYears: null };
  }

  return {
    minYears: calculatePaybackYears(netPln, estimateSavingsPln(1 + ENERGY_PRICE_UNCERTAINTY)),
    maxYears: calculatePaybackYears(netPln, estimateSavingsPln(1 - ENERGY_PRICE_UNCERTAINTY)),
  };
}

/** Returns the cumulative balance in PLN, indexed by year: from today (0) to year 20. */
export function calculateBalanceByYear(netPln: number, annualSavingsPln: number): number[] {
  return Array.from({ length: BALANCE_YEAR_COUNT + 1 }, (_, year) =>
    toPln(year * toGrosze(annualSavingsPln) - toGrosze(netPln)),
  );
}
