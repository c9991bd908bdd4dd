import { getElectricityPricePlnPerKwh } from '@/core/catalog/energy-prices';
import type { EnergyPrices } from '@/core/catalog/types';
import { GRID_CO2_KG_PER_KWH } from '@/core/emissions';
import {
  getFuelPricePlnPerUnit,
  getUsefulKwhPerUnit,
  PROPERTIES_BY_FUEL,
} from '@/core/heat-pump/fuels';
import { roundPln } from '@/core/money';
import type { Fuel, Tariff } from '@/core/quotes/types';

/** A year of heating: the heat that `fuel` delivers today, and the electricity that replaces it. */
export type FuelSwitch = {
  fuel: Fuel;
  heatKwh: number;
  electricityKwh: number;
};

export type HeatingCosts = {
  currentCostPln: number;
  heatPumpCostPln: number;
  savingsPln: number;
};

export function compareHeatingCosts(
  { fuel, heatKwh, electricityKwh }: FuelSwitch,
  prices: EnergyPrices,
  tariff: Tariff,
): HeatingCosts {
  const fuelUnitCount = heatKwh / getUsefulKwhPerUnit(fuel);
  const currentCostPln = roundPln(fuelUnitCount * getFuelPricePlnPerUnit(fuel, prices, tariff));
  const heatPumpCostPln = roundPln(electricityKwh * getElectricityPricePlnPerKwh(prices, tariff));

  return {
    currentCostPln,
    heatPumpCostPln,
    savingsPln: roundPln(currentCostPln - heatPumpCostPln),
  };
}

/** Returns the savings when the price of the replaced `fuel` is multiplied by `priceFactor`. */
export function calculateSavingsPln(fuel: Fuel, costs: HeatingCosts, priceFactor: number): number {
  // Replaced electricity and the heat pump's electricity have one price.
  const heatPumpPriceFactor = fuel === 'electric' ? priceFactor : 1;

  return costs.currentCostPln * priceFactor - costs.heatPumpCostPln * heatPumpPriceFactor;
}

export function calculateCo2AvoidedKg({ fuel, heatKwh, electricityKwh }: FuelSwitch): number {
  const { seasonalEfficiency, co2KgPerKwh } = PROPERTIES_BY_FUEL[fuel];

  return (heatKwh / seasonalEfficiency) * co2KgPerKwh - electricityKwh * GRID_CO2_KG_PER_KWH;
}
