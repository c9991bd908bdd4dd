import * as fc from 'fast-check';

import { listAcBrandOptions } from '@/core/ac/options';
import { calculateAcQuote } from '@/core/ac/quote';
import { calculateCoolingLoadW } from '@/core/ac/sizing';
import { sumBy } from '@/core/math';
import { acInputsArbitrary, PROPERTY_OPTIONS } from '@/core/testing/arbitraries';
import { buildContext, buildContextWithProducts } from '@/core/testing/catalog';
import { buildAcInputs } from '@/core/testing/inputs';
import { listItems, listModels } from '@/core/testing/quotes';
import { toWatts } from '@/core/units';

const context = buildContext();

test.each([
  [false, 2500],
  [true, 3000],
])('a room of 25 m² with is_sunny %s needs %d W', (isSunny, expected) => {
  expect(calculateCoolingLoadW({ area_m2: 25, is_sunny: isSunny })).toBe(expected);
});

test('one room gets a split system of the smallest sufficient size', () => {
  const quote = calculateAcQuote(buildAcInputs([25.01], 'Daikin'), context);

  expect(quote.details).toMatchObject({
    system: 'split',
    rooms: [{ load_w: 2501, indoor_power_w: 3500 }],
  });
  expect(listModels(quote, 'ac_outdoor')).toEqual(['RXM35']);
});

test('two 3.5 kW indoor units accept a 5.6 kW outdoor unit', () => {
  const resizedContext = buildContextWithProducts((product) =>
    product.model === '2MXM50' ? { ...product, power_kw: 5.6 } : product,
  );

  const quote = calculateAcQuote(buildAcInputs([35, 35], 'Daikin'), resizedContext);

  expect(listModels(quote, 'ac_outdoor')).toEqual(['2MXM50']);
});

test('the outdoor unit has a port for every room', () => {
  const quote = calculateAcQuote(buildAcInputs([10, 10, 10, 10, 10], 'Daikin'), context);

  expect(listModels(quote, 'ac_outdoor')).toEqual(['5MXM90']);
});

test('multi-split installation is priced per room', () => {
  expect(listItems(calculateAcQuote(buildAcInputs([20, 20, 20]), context), 'labor')).toMatchObject([
    { quantity: 3 },
  ]);
});

test('preselects the cheapest brand and records it in the inputs', () => {
  expect(calculateAcQuote(buildAcInputs([25]), context).inputs.brand).toBe('Mitsubishi Electric');
});

test('replaces a chosen brand that cannot cool the room', () => {
  expect(calculateAcQuote(buildAcInputs([60], 'Daikin'), context).inputs.brand).toBe('Panasonic');
});

test("shows the season's cost instead of savings, payback and tax relief", () => {
  expect(calculateAcQuote(buildAcInputs([19], 'Panasonic'), context)).toMatchObject({
    details: { season_electricity_kwh: 70, season_cost_pln: 73.5 },
    annual_savings_pln: 0,
    payback_years: null,
    tax_relief_pln: 0,
  });
});

test.each([
  [[2000], 'room_exceeds_catalog', 200_000],
  [[50, 50, 50, 50], 'no_matching_outdoor_unit', 20_000],
])('rooms of %j m² need an individual design because of %s', (areasM2, reason, sizeW) => {
  expect(calculateAcQuote(buildAcInputs(areasM2), context)).toMatchObject({
    individual_design_reason: reason,
    size_w: sizeW,
    items: [],
  });
});

test('every option is of one brand, and none of its units is undersized', () => {
  fc.assert(
    fc.property(acInputsArbitrary, (inputs) => {
      const invalidOptions = listAcBrandOptions(inputs, context).filter(
        ({ rooms, outdoorUnit }) => {
          const indoorPowerW = sumBy(rooms, (room) => toWatts(room.indoorUnit.power_kw));
          return (
            rooms.some(
              ({ indoorUnit, loadW }) =>
                indoorUnit.brand !== outdoorUnit.brand || toWatts(indoorUnit.power_kw) < loadW,
            ) ||
            outdoorUnit.specs.port_count < inputs.rooms.length ||
            toWatts(outdoorUnit.power_kw) * 10 < indoorPowerW * 8
          );
        },
      );

      expect(invalidOptions).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
