import type { EnergyPrices } from '@/core/catalog/types';
import { PROPERTIES_BY_FUEL } from '@/core/heat-pump/fuels';
import type { HeatPumpInputs, QuoteRequest } from '@/core/quotes/types';

export type EnergyPriceKey = keyof EnergyPrices;

const PV_KEYS: EnergyPriceKey[] = [
  'g11_pln_per_kwh',
  'g11_energy_pln_per_kwh',
  'export_pln_per_kwh',
];

function listHeatPumpKeys({ current_fuel: fuel, tariff }: HeatPumpInputs): EnergyPriceKey[] {
  const tariffKeys: EnergyPriceKey[] =
    tariff === 'g11' ? ['g11_pln_per_kwh'] : ['g12w_peak_pln_per_kwh', 'g12w_off_peak_pln_per_kwh'];

  return fuel === 'electric' ? tariffKeys : [PROPERTIES_BY_FUEL[fuel].priceKey, ...tariffKeys];
}

/** Lists the energy prices that affect the figures of a quote. */
export function listEnergyPriceKeys(request: QuoteRequest): EnergyPriceKey[] {
  switch (request.type) {
    case 'heat_pump':
      return listHeatPumpKeys(request.inputs);
    case 'pv': {
      const heatPump = request.inputs.heat_pump;
      return [...new Set([...PV_KEYS, ...(heatPump ? listHeatPumpKeys(heatPump) : [])])];
    }
    case 'ac':
      return ['g11_pln_per_kwh'];
    case 'heating':
      return [];
  }
}
