import { getElectricityPricePlnPerKwh } from '@/core/catalog/energy-prices';
import type { EnergyPrices } from '@/core/catalog/types';
import { GRID_CO2_KG_PER_KWH } from '@/core/emissions';
import type { Range } from '@/core/limits';
import type { Fuel, Tariff } from '@/core/quotes/types';

export type TradeUnit = 't' | 'm3' | 'kwh' | 'l' | 'gj';

type FuelProperties = {
  tradeUnit: TradeUnit;
  /** The energy price per trade unit. Electricity on G12w uses that tariff's prices instead. */
  priceKey: keyof EnergyPrices;
  energyKwhPerUnit: number;
  seasonalEfficiency: number;
  /** Per kWh of fuel. Biomass counts as zero. */
  co2KgPerKwh: number;
};

const COAL = {
  tradeUnit: 't',
  priceKey: 'coal_pln_per_t',
  energyKwhPerUnit: 7200,
  co2KgPerKwh: 0.341,
} as const;

export const FUELS: readonly Fuel[] = [
  'old_coal',
  'modern_coal',
  'old_wood',
  'pellet',
  'natural_gas',
  'lpg',
  'heating_oil',
  'district_heat',
  'electric',
];

export const PROPERTIES_BY_FUEL: Record<Fuel, FuelProperties> = {
  old_coal: { ...COAL, seasonalEfficiency: 0.55 },
  modern_coal: { ...COAL, seasonalEfficiency: 0.85 },
  old_wood: {
    tradeUnit: 'm3',
    priceKey: 'wood_pln_per_m3',
    energyKwhPerUnit: 2000,
    seasonalEfficiency: 0.5,
    co2KgPerKwh: 0,
  },
  pellet: {
    tradeUnit: 't',
    priceKey: 'pellet_pln_per_t',
    energyKwhPerUnit: 4860,
    seasonalEfficiency: 0.85,
    co2KgPerKwh: 0,
  },
  natural_gas: {
    tradeUnit: 'kwh',
    priceKey: 'natural_gas_pln_per_kwh',
    energyKwhPerUnit: 1,
    seasonalEfficiency: 0.86,
    co2KgPerKwh: 0.202,
  },
  lpg: {
    tradeUnit: 'l',
    priceKey: 'lpg_pln_per_l',
    energyKwhPerUnit: 6.7,
    seasonalEfficiency: 0.9,
    co2KgPerKwh: 0.227,
  },
  heating_oil: {
    tradeUnit: 'l',
    priceKey: 'heating_oil_pln_per_l',
    energyKwhPerUnit: 10,
    seasonalEfficiency: 0.87,
    co2KgPerKwh: 0.277,
  },
  district_heat: {
    tradeUnit: 'gj',
    priceKey: 'district_heat_pln_per_gj',
    energyKwhPerUnit: 277.8,
    seasonalEfficiency: 0.98,
    co2KgPerKwh: 0.34,
  },
  electric: {
    tradeUnit: 'kwh',
    priceKey: 'g11_pln_per_kwh',
    energyKwhPerUnit: 1,
    seasonalEfficiency: 0.99,
    co2KgPerKwh: GRID_CO2_KG_PER_KWH,
  },
};

/** Plausible annual use. The bounds catch a wrong unit, such as kilograms typed as tonnes. */
const ANNUAL_USE_BY_TRADE_UNIT: Record<TradeUnit, Range> = {
  t: { min: 0.1, max: 100 },
  m3: { min: 0.5, max: 300 },
  kwh: { min: 500, max: 500_000 },
  l: { min: 50, max: 50_000 },
  gj: { min: 2, max: 2000 },
};

export function getAnnualFuelUseRange(fuel: Fuel): Range {
  return ANNUAL_USE_BY_TRADE_UNIT[PROPERTIES_BY_FUEL[fuel].tradeUnit];
}

/** Returns the heat that one trade unit delivers to the house. */
export function getUsefulKwhPerUnit(fuel: Fuel): number {
  const { energyKwhPerUnit, seasonalEfficiency } = PROPERTIES_BY_FUEL[fuel];

  return energyKwhPerUnit * seasonalEfficiency;
}

export function getFuelPricePlnPerUnit(fuel: Fuel, prices: EnergyPrices, tariff: Tariff): number {
  return fuel === 'electric'
    ? getElectricityPricePlnPerKwh(prices, tariff)
    : prices[PROPERTIES_BY_FUEL[fuel].priceKey];
}
