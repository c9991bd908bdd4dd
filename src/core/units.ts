// Sizes and prices are compared and added as integers. In floating point 6.15 / 0.41 exceeds 15,
// which would add a sixteenth panel.

export const WATTS_PER_KW = 1000;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function toWatts(powerKw: number): number {
  return Math.round(powerKw * WATTS_PER_KW);
}

/** Converts a typed value, which has at most two decimals, to an exact integer. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Returns the load of an area, rounded up to a whole watt so that nothing is undersized. */
export function calculateLoadW(areaM2: number, loadWPerM2: number): number {
  return Math.ceil((toHundredths(areaM2) * loadWPerM2) / 100);
}
