import { distributeByWeight, getAt, interpolateLinearly, type Point } from '@/core/math';
import type { Orientation } from '@/core/quotes/types';
import { WATTS_PER_KW } from '@/core/units';

// Source: PVGIS 5.3 (European Commission). The factors at 0° and 60° are modelled.

/** South-facing at a tilt of 35°. */
const REFERENCE_YIELD_KWH_PER_KWP = 1060;

const MONTHLY_SHARES = [3.1, 4.9, 8.6, 11.3, 12.3, 12.5, 12.4, 11.8, 9.8, 7.0, 3.5, 2.6];
const TILTS_DEGREES = [0, 10, 20, 30, 35, 45, 60, 90];

const FACTORS_BY_ORIENTATION: Record<Orientation, readonly number[] | null> = {
  south: [0.85, 0.91, 0.96, 0.99, 1.0, 1.0, 0.93, 0.71],
  south_east: [0.85, 0.89, 0.92, 0.94, 0.95, 0.94, 0.86, 0.67],
  south_west: [0.85, 0.88, 0.92, 0.93, 0.93, 0.92, 0.86, 0.65],
  east: [0.85, 0.83, 0.82, 0.81, 0.8, 0.77, 0.68, 0.5],
  west: [0.85, 0.83, 0.81, 0.79, 0.78, 0.74, 0.68, 0.49],
  north: null,
};

type PanelArray = {
  installedPowerW: number;
  orientation: Orientation;
  tiltDegrees: number;
};

/** Returns null for north, which the yield table does not cover. */
export function estimateAnnualProductionKwh({
  installedPowerW,
  orientation,
  tiltDegrees,
}: PanelArray): number | null {
  const factors = FACTORS_BY_ORIENTATION[orientation];
  if (!factors) {
    return null;
  }

  const points = factors.map((factor, index): Point => [getAt(TILTS_DEGREES, index), factor]);
  const factor = interpolateLinearly(points, tiltDegrees);
  return (installedPowerW / WATTS_PER_KW) * REFERENCE_YIELD_KWH_PER_KWP * factor;
}

export function splitProductionByMonth(annualProductionKwh: number): number[] {
  return distributeByWeight(annualProductionKwh, MONTHLY_SHARES);
}
