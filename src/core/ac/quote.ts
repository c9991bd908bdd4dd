import { explainMissingOptions, listAcBrandOptions } from '@/core/ac/options';
import { calculateCoolingLoadW } from '@/core/ac/sizing';
import { sumRoomAreaM2 } from '@/core/building/rooms';
import { sumBy } from '@/core/math';
import { buildIndividualDesign, buildPricedResult } from '@/core/quotes/result';
import type { AcInputs, AcSnapshot, QuoteContext } from '@/core/quotes/types';
import { toWatts } from '@/core/units';

export function calculateAcQuote(inputs: AcInputs, context: QuoteContext): AcSnapshot {
  const sizeW = sumBy(inputs.rooms, calculateCoolingLoadW);
  const options = listAcBrandOptions(inputs, context);

  const option = options.find(({ brand }) => brand === inputs.brand) ?? options[0];
  if (!option) {
    const reason = explainMissingOptions(inputs.rooms, context.catalog);
    return { type: 'ac', inputs, ...buildIndividualDesign(reason, sizeW, context) };
  }

  const floorAreaM2 = sumRoomAreaM2(inputs.rooms);
  return {
    type: 'ac',
    inputs: { ...inputs, brand: option.brand },
    details: {
      system: option.system,
      rooms: option.rooms.map((room) => ({
        name: room.name,
        load_w: room.loadW,
        indoor_power_w: toWatts(room.indoorUnit.power_kw),
      })),
      season_electricity_kwh: option.seasonElectricityKwh,
      season_cost_pln: option.seasonCostPln,
    },
    ...buildPricedResult(
      { type: 'ac', sizeW, lines: option.lines, floorAreaM2, hasTaxRelief: false },
      context,
    ),
  };
}
