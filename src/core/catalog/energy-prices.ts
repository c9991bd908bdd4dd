import type { EnergyPrices } from '@/core/catalog/types';
import type { Range } from '@/core/limits';
import type { QuoteContext, Tariff } from '@/core/quotes/types';

/** The share of a heat pump's electricity that is assumed to fall in G12w's off-peak hours. */
const G12W_OFF_PEAK_SHARE = 0.6;

const PRICE_PER_KWH: Range = { min: 0.01, max: 100 };

/** What a user may type as an override. Zero is valid for fuel: some have their own firewood. */
export const ENERGY_PRICE_RANGES: Record<keyof EnergyPrices, Range> = {
  g11_pln_per_kwh: PRICE_PER_KWH,
  g11_energy_pln_per_kwh: PRICE_PER_KWH,
  g12w_peak_pln_per_kwh: PRICE_PER_KWH,
  g12w_off_peak_pln_per_kwh: PRICE_PER_KWH,
  fixed_charge_pln_per_month: { min: 0, max: 10_000 },
  export_pln_per_kwh: { min: 0, max: 100 },
  coal_pln_per_t: { min: 0, max: 100_000 },
  wood_pln_per_m3: { min: 0, max: 10_000 },
  pellet_pln_per_t: { min: 0, max: 100_000 },
  natural_gas_pln_per_kwh: PRICE_PER_KWH,
  lpg_pln_per_l: { min: 0, max: 100 },
  heating_oil_pln_per_l: { min: 0, max: 100 },
  district_heat_pln_per_gj: { min: 0, max: 10_000 },
};

/** Returns the catalog's energy prices with the user's overrides applied. */
export function resolveEnergyPrices({ catalog, energyPriceOverrides }: QuoteContext): EnergyPrices {
  const overrides = Object.entries(energyPriceOverrides ?? {}).filter(
    ([, price]) => price !== undefined,
  );

  return { ...catalog.energy_prices, ...Object.fromEntries(overrides) };
}

export function getElectricityPricePlnPerKwh(prices: EnergyPrices, tariff: Tariff): number {
  if (tariff === 'g11') {
    return prices.g11_pln_per_kwh;
  }

  return (
    G12W_OFF_PEAK_SHARE * prices.g12w_off_peak_pln_per_kwh +
    (1 - G12W_OFF_PEAK_SHARE) * prices.g12w_peak_pln_per_kwh
  );
}
