import { calculatePercentGrosze, toGrosze } from '@/core/money';

// Ulga termomodernizacyjna: a deduction from income, valued at the lower income tax rate.
export const TAX_RELIEF_PERCENT = 12;
export const MAX_TAX_RELIEF_BASE_PLN = 53_000;

export function estimateTaxReliefGrosze(netGrosze: number): number {
  const baseGrosze = Math.min(netGrosze, toGrosze(MAX_TAX_RELIEF_BASE_PLN));

  return calculatePercentGrosze(baseGrosze, TAX_RELIEF_PERCENT);
}
