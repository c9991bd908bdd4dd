import type { Orientation } from '@/core/quotes/types';
import { toHundredths, WATTS_PER_KW } from '@/core/units';

/** The legal limit of a micro-installation, which net-billing requires. */
export const MAX_INSTALLED_POWER_W = 50_000;
const MAX_SUGGESTED_BATTERY_KWH = 20;

/** A north roof has no standard yield and needs an individual design. */
const SIZING_YIELD_KWH_PER_KWP: Record<Orientation, number | null> = {
  south: 1000,
  south_east: 925,
  south_west: 925,
  east: 850,
  west: 850,
  north: null,
};

type Demand = {
  annualConsumptionKwh: number;
  orientation: Orientation;
};

/** Returns the peak power that covers the consumption, rounded up to a watt; null for north. */
export function calculateRequiredPeakPowerW({
  annualConsumptionKwh,
  orientation,
}: Demand): number | null {
  const yieldKwhPerKwp = SIZING_YIELD_KWH_PER_KWP[orientation];
  if (yieldKwhPerKwp === null) {
    return null;
  }

  return Math.ceil((toHundredths(annualConsumptionKwh) * WATTS_PER_KW) / (100 * yieldKwhPerKwp));
}

/** Returns null for north. */
export function calculatePanelCount({
  panelPowerW,
  ...demand
}: Demand & { panelPowerW: number }): number | null {
  const requiredPowerW = calculateRequiredPeakPowerW(demand);

  return requiredPowerW === null ? null : Math.ceil(requiredPowerW / panelPowerW);
}

/** Suggests 1 kWh per kWp, up to a cap. */
export function suggestBatteryKwh(requiredPowerW: number): number {
  return Math.min(requiredPowerW / WATTS_PER_KW, MAX_SUGGESTED_BATTERY_KWH);
}

/** An inverter may be loaded with up to 1.2 times its power in panels. */
export function calculateMinInverterPowerW(installedPowerW: number): number {
  return Math.ceil((installedPowerW * 10) / 12);
}
