import { resolveEnergyPrices } from '@/core/catalog/energy-prices';
import { toPln } from '@/core/money';
import { priceBattery, type BatteryOffer } from '@/core/pv/battery-grant';
import {
  calculateSelfSufficiencyPercent,
  listTypicalDays,
  sumEnergyBalance,
} from '@/core/pv/energy-balance';
import {
  findStorageSystem,
  listStorageSystems,
  rankBatteries,
  type PanelLayout,
} from '@/core/pv/equipment';
import { calculateNetBilling } from '@/core/pv/net-billing';
import { selectPvSystem } from '@/core/pv/selection';
import type { PvInputs, QuoteContext } from '@/core/quotes/types';

export type PanelOption = PanelLayout & {
  /** The whole installed system with this panel, before subsidies. */
  systemPricePln: number;
};

export type BatteryOption = BatteryOffer & {
  /** The preselected battery: the smallest that meets the suggestion, else the largest. */
  isSuggested: boolean;
  selfSufficiencyPercent: number;
  /** The savings of the whole system with this battery. */
  annualSavingsPln: number;
};

/** Lists the panels by ascending system price. The first is preselected. */
export function listPanelOptions(inputs: PvInputs, context: QuoteContext): PanelOption[] {
  return selectPvSystem(inputs, context).candidates.map(({ layout, priceGrosze }) => ({
    ...layout,
    systemPricePln: toPln(priceGrosze),
  }));
}

/** Lists the batteries that fit the selected panels, by ascending capacity. */
export function listBatteryOptions(inputs: PvInputs, context: QuoteContext): BatteryOption[] {
  const { demand, products, suggestedBatteryKwh, system } = selectPvSystem(inputs, context);
  if (!system) {
    return [];
  }

  const prices = resolveEnergyPrices(context);
  const storageSystems = listStorageSystems(system.layout, products);
  const rankedBatteries = rankBatteries(products, suggestedBatteryKwh);
  const suggestedBattery = findStorageSystem(system.layout, rankedBatteries, products)?.battery;
  const days = listTypicalDays({
    annualProductionKwh: system.layout.annualProductionKwh,
    annualConsumptionKwh: inputs.annual_consumption_kwh,
    monthlyHeatPumpKwh: demand.monthlyHeatPumpKwh,
  });

  return storageSystems.flatMap((storageSystem) => {
    const offer = priceBattery(storageSystem, { inputs, products, context });
    if (!offer) {
      return [];
    }

    const balance = sumEnergyBalance(days, storageSystem.battery.specs.capacity_kwh);
    return {
      ...offer,
      isSuggested: storageSystem.battery === suggestedBattery,
      selfSufficiencyPercent: calculateSelfSufficiencyPercent(
        balance.selfConsumedKwh,
        demand.annualConsumptionKwh,
      ),
      annualSavingsPln: calculateNetBilling(balance, prices).savingsPln,
    };
  });
}
