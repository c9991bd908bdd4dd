import { MONTHS_PER_YEAR } from '@/core/calendar';
import type { EnergyPrices } from '@/core/catalog/types';

/** Converts a monthly G11 bill to whole kWh a year. A bill below the fixed charge gives 0. */
export function convertBillToAnnualKwh(monthlyBillPln: number, prices: EnergyPrices): number {
  const monthlyUsagePln = Math.max(monthlyBillPln - prices.fixed_charge_pln_per_month, 0);

  return Math.round((monthlyUsagePln * MONTHS_PER_YEAR) / prices.g11_pln_per_kwh);
}
