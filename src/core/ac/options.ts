import { calculateCoolingLoadW, calculateMinOutdoorPowerW } from '@/core/ac/sizing';
import { resolveEnergyPrices } from '@/core/catalog/energy-prices';
import { findLabor, findSmallest, groupByBrand, listProducts } from '@/core/catalog/products';
import type { AcIndoorProduct, AcOutdoorProduct, Catalog } from '@/core/catalog/types';
import { sumBy } from '@/core/math';
import { roundPln, toPln } from '@/core/money';
import { priceLines, sumLinesGrosze, type PricedLine } from '@/core/pricing/lines';
import type {
  AcDetails,
  AcInputs,
  AcRoom,
  IndividualDesignReason,
  QuoteContext,
} from '@/core/quotes/types';
import { toWatts, WATTS_PER_KW } from '@/core/units';

/** Equivalent full-load hours of a cooling season, as in EN 14825. */
export const COOLING_SEASON_HOURS = 350;

type CooledRoom = {
  name: string;
  loadW: number;
  indoorUnit: AcIndoorProduct;
};

type AcSystem = {
  rooms: CooledRoom[];
  outdoorUnit: AcOutdoorProduct;
};

export type AcBrandOption = AcSystem & {
  brand: string;
  system: AcDetails['system'];
  lines: PricedLine[];
  /** The whole installed system, before subsidies. */
  systemPricePln: number;
  seasonElectricityKwh: number;
  seasonCostPln: number;
};

/** Lists, per brand that can cool every room, each room with its smallest sufficient unit. */
function listIndoorSets(rooms: readonly AcRoom[], catalog: Catalog): [string, CooledRoom[]][] {
  return [...groupByBrand(listProducts(catalog, 'ac_indoor'))]
    .map(([brand, units]): [string, CooledRoom[]] => [
      brand,
      rooms.flatMap((room) => selectIndoorUnit(room, units) ?? []),
    ])
    .filter(([, cooledRooms]) => cooledRooms.length === rooms.length);
}

function selectIndoorUnit(room: AcRoom, units: readonly AcIndoorProduct[]): CooledRoom | undefined {
  const loadW = calculateCoolingLoadW(room);
  const indoorUnit = findSmallest(units.filter((unit) => toWatts(unit.power_kw) >= loadW));

  return indoorUnit && { name: room.name, loadW, indoorUnit };
}

function selectOutdoorUnit(
  rooms: readonly CooledRoom[],
  units: readonly AcOutdoorProduct[],
): AcOutdoorProduct | undefined {
  const totalIndoorPowerW = sumBy(rooms, (room) => toWatts(room.indoorUnit.power_kw));
  const minPowerW = calculateMinOutdoorPowerW(totalIndoorPowerW, rooms.length);

  return findSmallest(
    units.filter(({ power_kw: powerKw, specs }) => {
      // A multi-split outdoor unit does not run with a single indoor unit.
      const hasMatchingPorts =
        rooms.length === 1 ? specs.port_count === 1 : specs.port_count >= rooms.length;
      return hasMatchingPorts && toWatts(powerKw) >= minPowerW;
    }),
  );
}

function listSystems(rooms: readonly AcRoom[], catalog: Catalog): AcSystem[] {
  const outdoorUnitsByBrand = groupByBrand(listProducts(catalog, 'ac_outdoor'));

  return listIndoorSets(rooms, catalog).flatMap(([brand, cooledRooms]) => {
    const outdoorUnit = selectOutdoorUnit(cooledRooms, outdoorUnitsByBrand.get(brand) ?? []);
    return outdoorUnit ? { rooms: cooledRooms, outdoorUnit } : [];
  });
}

/** Lists each brand's system for the rooms by ascending price. The first is preselected. */
export function listAcBrandOptions(inputs: AcInputs, context: QuoteContext): AcBrandOption[] {
  const system = inputs.rooms.length === 1 ? 'split' : 'multi_split';
  const installation = findLabor(context.catalog, `${system}_installation`);
  const pricePlnPerKwh = resolveEnergyPrices(context).g11_pln_per_kwh;

  const options = listSystems(inputs.rooms, context.catalog).flatMap(
    ({ rooms, outdoorUnit }): AcBrandOption | [] => {
      const lines = priceLines([
        ...rooms.map((room) => ({ product: room.indoorUnit, quantity: 1, roomName: room.name })),
        { product: outdoorUnit, quantity: 1 },
        { product: installation, quantity: rooms.length },
      ]);
      if (!lines) {
        return [];
      }

      const inputPowerW = sumBy(rooms, (room) => room.loadW / room.indoorUnit.specs.seer);
      const seasonElectricityKwh = (inputPowerW * COOLING_SEASON_HOURS) / WATTS_PER_KW;
      return {
        brand: outdoorUnit.brand,
        system,
        rooms,
        outdoorUnit,
        lines,
        systemPricePln: toPln(sumLinesGrosze(lines)),
        seasonElectricityKwh: Math.round(seasonElectricityKwh),
        seasonCostPln: roundPln(seasonElectricityKwh * pricePlnPerKwh),
      };
    },
  );

  return options.sort((first, second) => first.systemPricePln - second.systemPricePln);
}

/** Names the reason why no brand has an option for `rooms`. */
export function explainMissingOptions(
  rooms: readonly AcRoom[],
  catalog: Catalog,
): IndividualDesignReason {
  const hasIndoorUnits = listProducts(catalog, 'ac_indoor').length > 0;
  if (!hasIndoorUnits || listSystems(rooms, catalog).length > 0) {
    return 'catalog_incomplete';
  }

  return listIndoorSets(rooms, catalog).length > 0
    ? 'no_matching_outdoor_unit'
    : 'room_exceeds_catalog';
}
