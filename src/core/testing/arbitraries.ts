import * as fc from 'fast-check';

import { BUILDING_STANDARDS } from '@/core/building/standards';
import { CLIMATE_ZONES } from '@/core/heat-pump/climate-zones';
import { FUELS, getAnnualFuelUseRange } from '@/core/heat-pump/fuels';
import { WATER_TEMPERATURES_C } from '@/core/heating/radiators';
import {
  AC_ROOM_COUNT,
  ANNUAL_CONSUMPTION_KWH,
  AREA_M2,
  HEATING_ROOM_COUNT,
  HOT_WATER_USER_COUNT,
  TILT_DEGREES,
  type Range,
} from '@/core/limits';
import type {
  AcInputs,
  HeatingInputs,
  HeatPumpInputs,
  PvInputs,
  QuoteRequest,
} from '@/core/quotes/types';
import { STARTER_CATALOG } from '@/core/testing/catalog';
import { toHundredths } from '@/core/units';

export const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

export function generateDecimal({ min, max }: Range): fc.Arbitrary<number> {
  return fc
    .integer({ min: toHundredths(min), max: toHundredths(max) })
    .map((hundredths) => hundredths / 100);
}

/** Covers the whole range, but mostly its lower part, where quotes are priced. */
function generateMostlyBelow(typicalMax: number, range: Range): fc.Arbitrary<number> {
  return fc.oneof(
    { weight: 9, arbitrary: generateDecimal({ min: range.min, max: typicalMax }) },
    { weight: 1, arbitrary: generateDecimal(range) },
  );
}

function generateProductId(category: string): fc.Arbitrary<string | null> {
  const products = STARTER_CATALOG.products.filter((product) => product.category === category);

  return fc.option(fc.constantFrom(...products.map((product) => product.id)));
}

const buildingStandard = fc.constantFrom(...BUILDING_STANDARDS);
const hotWaterUserCount = fc.integer(HOT_WATER_USER_COUNT);
const emitter = fc.constantFrom('radiators', 'underfloor');
const roomName = fc.constantFrom('Salon', 'Łazienka');

export const heatPumpInputsArbitrary: fc.Arbitrary<HeatPumpInputs> = fc
  .constantFrom(...FUELS)
  .chain((fuel) =>
    fc.record({
      heated_area_m2: generateMostlyBelow(400, AREA_M2),
      building_standard: buildingStandard,
      hot_water_user_count: hotWaterUserCount,
      climate_zone: fc.constantFrom(...CLIMATE_ZONES),
      emitter,
      current_fuel: fc.constant(fuel),
      annual_fuel_use: fc.option(generateDecimal(getAnnualFuelUseRange(fuel)), { freq: 2 }),
      tariff: fc.constantFrom('g11', 'g12w'),
      income_tier: fc.constantFrom('basic', 'raised', 'highest', 'above_limits'),
      product_id: generateProductId('heat_pump'),
    }),
  );

export const pvInputsArbitrary: fc.Arbitrary<PvInputs> = fc.record({
  annual_consumption_kwh: generateMostlyBelow(30_000, ANNUAL_CONSUMPTION_KWH),
  monthly_bill_pln: fc.constant(null),
  orientation: fc.constantFrom('south', 'south_east', 'south_west', 'east', 'west', 'north'),
  tilt_degrees: generateDecimal(TILT_DEGREES),
  has_storage: fc.boolean(),
  is_existing_house: fc.boolean(),
  panel_id: generateProductId('panel'),
  battery_id: generateProductId('battery'),
  heat_pump: fc.option(heatPumpInputsArbitrary, { freq: 2 }),
});

export const acInputsArbitrary: fc.Arbitrary<AcInputs> = fc.record({
  rooms: fc.array(
    fc.record({
      name: roomName,
      area_m2: generateMostlyBelow(40, AREA_M2),
      is_sunny: fc.boolean(),
    }),
    {
      minLength: AC_ROOM_COUNT.min,
      maxLength: AC_ROOM_COUNT.max,
    },
  ),
  brand: fc.constantFrom(null, 'Daikin', 'Panasonic'),
});

export const heatingInputsArbitrary: fc.Arbitrary<HeatingInputs> = fc.record({
  building_standard: buildingStandard,
  water_temperature_c: fc.constantFrom(...WATER_TEMPERATURES_C),
  hot_water_user_count: hotWaterUserCount,
  rooms: fc.constantFrom(60, AREA_M2.max).chain((maxAreaM2) =>
    fc.array(
      fc.record({
        name: roomName,
        area_m2: generateMostlyBelow(60, { min: AREA_M2.min, max: maxAreaM2 }),
        emitter,
      }),
      {
        minLength: HEATING_ROOM_COUNT.min,
        maxLength: HEATING_ROOM_COUNT.max,
        size: 'max',
      },
    ),
  ),
});

export const quoteRequestArbitrary: fc.Arbitrary<QuoteRequest> = fc.oneof(
  fc.record({ type: fc.constant('heat_pump'), inputs: heatPumpInputsArbitrary }),
  fc.record({ type: fc.constant('pv'), inputs: pvInputsArbitrary }),
  fc.record({ type: fc.constant('ac'), inputs: acInputsArbitrary }),
  fc.record({ type: fc.constant('heating'), inputs: heatingInputsArbitrary }),
);
