import type { EnergyPrices } from '@/core/catalog/types';
import { roundPln } from '@/core/money';
import type { EnergyBalance } from '@/core/pv/energy-balance';

const MAX_REFUND_SHARE = 0.3;

export type NetBilling = {
  selfConsumptionSavingsPln: number;
  depositUsedPln: number;
  refundPln: number;
  savingsPln: number;
};

/**
 * Values a year on G11. Exports earn a deposit that pays only the energy part of imports, and a
 * limited share of it is refunded. `priceFactor` scales the price of imported electricity.
 */
export function calculateNetBilling(
  { selfConsumedKwh, exportedKwh, importedKwh }: EnergyBalance,
  prices: EnergyPrices,
  priceFactor = 1,
): NetBilling {
  const depositPln = exportedKwh * prices.export_pln_per_kwh;
  const importedEnergyPln = importedKwh * prices.g11_energy_pln_per_kwh * priceFactor;
  const unusedDepositPln = Math.max(depositPln - importedEnergyPln, 0);

  const selfConsumptionSavingsPln = roundPln(
    selfConsumedKwh * prices.g11_pln_per_kwh * priceFactor,
  );
  const depositUsedPln = roundPln(depositPln - unusedDepositPln);
  const refundPln = roundPln(Math.min(unusedDepositPln, MAX_REFUND_SHARE * depositPln));

  return {
    selfConsumptionSavingsPln,
    depositUsedPln,
    refundPln,
    savingsPln: roundPln(selfConsumptionSavingsPln + depositUsedPln + refundPln),
  };
}
