import { toHundredths } from '@/core/units';

const GROSZE_PER_PLN = 100;

export function toGrosze(amountPln: number): number {
  return Math.round(amountPln * GROSZE_PER_PLN);
}

export function toPln(amountGrosze: number): number {
  return amountGrosze / GROSZE_PER_PLN;
}

export function roundPln(amountPln: number): number {
  return toPln(toGrosze(amountPln));
}

/** Multiplies by a `quantity` of at most two decimals and rounds half up. */
export function multiplyGrosze(amountGrosze: number, quantity: number): number {
  return Math.round((amountGrosze * toHundredths(quantity)) / 100);
}

/** Takes a `percent` of at most two decimals and rounds half up. */
export function calculatePercentGrosze(amountGrosze: number, percent: number): number {
  return Math.round((amountGrosze * toHundredths(percent)) / 10_000);
}
