import * as fc from 'fast-check';

import { calculateHeatingQuote } from '@/core/heating/quote';
import { sumBy } from '@/core/math';
import type { Emitter, HeatingInputs } from '@/core/quotes/types';
import { heatingInputsArbitrary, PROPERTY_OPTIONS } from '@/core/testing/arbitraries';
import { buildContext, buildContextWithProducts } from '@/core/testing/catalog';
import { buildHeatingInputs } from '@/core/testing/inputs';
import { listItems } from '@/core/testing/quotes';

function buildRooms(emitter: Emitter, ...areasM2: number[]) {
  return areasM2.map((areaM2) => ({ name: 'Room', area_m2: areaM2, emitter }));
}

function calculateTestQuote(overrides: Partial<HeatingInputs> = {}, context = buildContext()) {
  return calculateHeatingQuote(buildHeatingInputs(overrides), context);
}

describe('radiators', () => {
  test('a room needs its area times the heat factor', () => {
    expect(calculateTestQuote().details?.rooms).toMatchObject([
      { load_w: 1400, pipe_length_m: null },
    ]);
  });

  test.each([
    [75, 1, 2000],
    [55, 2, 2000],
    [45, 3, 1740],
  ] as const)(
    'at %d °C, 1,400 W takes %d radiators rated 2 kW',
    (waterTemperatureC, count, outputW) => {
      const context = buildContextWithProducts((product) =>
        product.category === 'radiator' ? { ...product, power_kw: 2 } : product,
      );

      const quote = calculateTestQuote({ water_temperature_c: waterTemperatureC }, context);

      expect(quote.details?.rooms).toMatchObject([
        { radiator_count: count, radiator_output_w: outputW },
      ]);
    },
  );

  test('a radiator line names its room', () => {
    expect(listItems(calculateTestQuote(), 'radiator')).toMatchObject([
      { room_name: 'Living room', quantity: 1 },
    ]);
  });

  test('always cover the load of their room', () => {
    fc.assert(
      fc.property(heatingInputsArbitrary, (inputs) => {
        const coldRooms = (calculateTestQuote(inputs).details?.rooms ?? []).filter(
          (room) => room.emitter === 'radiators' && (room.radiator_output_w ?? 0) < room.load_w,
        );

        expect(coldRooms).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('underfloor heating', () => {
  test.each([
    [15, 100, 1],
    [15.01, 101, 2],
    [21, 140, 2],
  ])('%d m² takes %d m of pipe in %d loops', (areaM2, pipeLengthM, loopCount) => {
    const quote = calculateTestQuote({ rooms: buildRooms('underfloor', areaM2) });

    expect(quote.details?.rooms).toMatchObject([
      { pipe_length_m: pipeLengthM, loop_count: loopCount },
    ]);
  });

  test('13 loops are shared between two manifolds of 7', () => {
    const items = listItems(
      calculateTestQuote({ rooms: buildRooms('underfloor', 180, 15) }),
      'ufh',
    );

    expect(items).toMatchObject([
      { quantity: 1300, product: { specs: { component: 'pipe' } } },
      { quantity: 195, product: { specs: { component: 'insulation' } } },
      { quantity: 2, product: { specs: { loop_count: 7 } } },
    ]);
  });

  test.each([
    ['modernised', false],
    ['old', true],
  ] as const)('in a %s house exceeds 100 W/m²: %s', (standard, expected) => {
    const quote = calculateTestQuote({
      building_standard: standard,
      rooms: buildRooms('underfloor', 20),
    });

    expect(quote.details?.rooms).toMatchObject([{ exceeds_underfloor_limit: expected }]);
  });

  test('the manifolds always have an outlet for every loop', () => {
    fc.assert(
      fc.property(heatingInputsArbitrary, (inputs) => {
        const quote = calculateTestQuote(inputs);

        const outletCount = sumBy(listItems(quote, 'ufh'), ({ product, quantity }) =>
          product.category === 'ufh' ? quantity * (product.specs.loop_count ?? 0) : 0,
        );

        expect(outletCount).toBeGreaterThanOrEqual(
          sumBy(quote.details?.rooms ?? [], (room) => room.loop_count ?? 0),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  [0, null],
  [2, 150],
  [5, 250],
])('%d hot water users get a tank of %j litres', (userCount, expected) => {
  expect(calculateTestQuote({ hot_water_user_count: userCount }).details?.tank_volume_l).toBe(
    expected,
  );
});

test('has no savings and no payback', () => {
  expect(calculateTestQuote()).toMatchObject({ annual_savings_pln: 0, payback_years: null });
});

test.each(['radiators', 'underfloor'] as const)(
  'a room of 2,000 m² with %s needs an individual design',
  (emitter) => {
    expect(calculateTestQuote({ rooms: buildRooms(emitter, 2000) })).toMatchObject({
      individual_design_reason: 'room_exceeds_catalog',
      size_w: 140_000,
      items: [],
    });
  },
);

test('a room that would take more than 12 radiators needs an individual design', () => {
  const quote = calculateTestQuote({
    building_standard: 'old',
    water_temperature_c: 45,
    rooms: buildRooms('radiators', 300),
  });

  expect(quote.individual_design_reason).toBe('room_exceeds_catalog');
});
