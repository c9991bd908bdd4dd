import { calculateHeatPumpQuote } from '@/core/heat-pump/quote';
import type { HeatPumpInputs } from '@/core/quotes/types';
import { buildContext, getStarterProduct } from '@/core/testing/catalog';
import { buildHeatPumpInputs } from '@/core/testing/inputs';
import { listItems, listModels } from '@/core/testing/quotes';

function calculateTestQuote(overrides: Partial<HeatPumpInputs> = {}) {
  return calculateHeatPumpQuote(buildHeatPumpInputs(overrides), buildContext());
}

describe('equipment', () => {
  const smallestUnit = getStarterProduct('heat_pump', 'HM161HF');

  test('preselects the smallest sufficient unit and records it in the inputs', () => {
    expect(calculateTestQuote()).toMatchObject({
      size_w: 11_500,
      inputs: { product_id: smallestUnit.id },
    });
  });

  test('uses the unit that the user chose', () => {
    const unit = getStarterProduct('heat_pump', 'CS5800iAW 12');

    expect(listModels(calculateTestQuote({ product_id: unit.id }), 'heat_pump')).toEqual([
      unit.model,
    ]);
  });

  test.each(['HM093HFX', 'CS2000AWF 22'])(
    'replaces %s, which is not on offer for these answers',
    (model) => {
      const quote = calculateTestQuote({ product_id: getStarterProduct('heat_pump', model).id });

      expect(quote.inputs.product_id).toBe(smallestUnit.id);
    },
  );

  test.each([
    [0, []],
    [1, [150]],
    [4, [200]],
    [7, [400]],
  ])('%d hot water users get tanks of %j litres', (userCount, expected) => {
    const tanks = listItems(calculateTestQuote({ hot_water_user_count: userCount }), 'tank');

    expect(tanks).toMatchObject(
      expected.map((volumeL) => ({ product: { specs: { volume_l: volumeL } } })),
    );
  });

  test('2,000 m² old shows the required power and no price', () => {
    expect(calculateTestQuote({ heated_area_m2: 2000, building_standard: 'old' })).toMatchObject({
      individual_design_reason: 'power_exceeds_catalog',
      size_w: 241_000,
      items: [],
      gross_pln: 0,
      details: null,
    });
  });
});

describe('savings', () => {
  // 22,708 kWh of heat, which takes 7,048 kWh of electricity.
  test.each([
    ['old_coal', 9175],
    ['modern_coal', 5937],
    ['old_wood', 11_354],
    ['pellet', 12_093],
    ['natural_gas', 8450],
    ['lpg', 11_298],
    ['heating_oil', 14_356],
    ['district_heat', 11_678],
    ['electric', 24_084],
  ] as const)('heating with %s costs about %d zł a year', (fuel, expected) => {
    expect(calculateTestQuote({ current_fuel: fuel }).details?.current_cost_pln).toBeCloseTo(
      expected,
      -0.5,
    );
  });

  test.each([
    ['g11', 7400],
    ['g12w', 6104],
  ] as const)('the heat pump on %s costs about %d zł a year', (tariff, expected) => {
    expect(calculateTestQuote({ tariff }).details?.heat_pump_cost_pln).toBeCloseTo(expected, -0.5);
  });

  test('a G11 quote tells what the savings would be on G12w', () => {
    expect(calculateTestQuote().details?.g12w_savings_pln).toBe(
      calculateTestQuote({ tariff: 'g12w' }).annual_savings_pln,
    );
  });

  test('negative savings against cheap coal give no payback', () => {
    const quote = calculateTestQuote({ current_fuel: 'modern_coal' });

    expect(quote.annual_savings_pln).toBeCloseTo(-1463, -0.5);
    expect(quote.payback_years).toBeNull();
  });

  test('the payback range is open-ended when 20% cheaper coal saves nothing', () => {
    expect(calculateTestQuote()).toMatchObject({
      payback_min_years: expect.any(Number),
      payback_max_years: null,
    });
  });

  test('replacing coal avoids about 10.2 t of CO₂', () => {
    expect(calculateTestQuote().co2_avoided_kg).toBeCloseTo(10_181, -1);
  });

  test('replacing wood avoids no CO₂', () => {
    expect(calculateTestQuote({ current_fuel: 'old_wood' }).co2_avoided_kg).toBe(0);
  });
});

describe("last year's fuel use", () => {
  test('scales space heat and hot water to the heat that it delivered', () => {
    expect(calculateTestQuote({ annual_fuel_use: 4 }).details).toMatchObject({
      space_heat_kwh: 12_631,
      hot_water_heat_kwh: 3209,
      current_cost_pln: 6400,
    });
  });

  test('does not change the required power', () => {
    expect(calculateTestQuote({ annual_fuel_use: 4 }).size_w).toBe(11_500);
  });

  test.each([
    [4, -30],
    [5, null],
    [8, 40],
  ])('of %d t is reported as a deviation of %j percent', (fuelUse, expected) => {
    expect(
      calculateTestQuote({ annual_fuel_use: fuelUse }).details?.fuel_use_deviation_percent,
    ).toBe(expected);
  });
});

describe('Czyste Powietrze', () => {
  test.each([
    ['basic', 'modernised', 14_080],
    ['raised', 'modernised', 24_640],
    ['highest', 'modernised', 24_640],
    ['highest', 'old', 35_200],
    ['above_limits', 'old', 0],
  ] as const)('pays the %s tier in a %s house %d zł', (tier, standard, expected) => {
    expect(calculateTestQuote({ income_tier: tier, building_standard: standard }).subsidy_pln).toBe(
      expected,
    );
  });

  test.each([
    [{ current_fuel: 'natural_gas' }, 'current_fuel'],
    [{ building_standard: 'new_build' }, 'building_standard'],
    [{ income_tier: 'above_limits' }, 'income_tier'],
  ] as const)('is refused once for %j', (overrides, expected) => {
    const rejections = calculateTestQuote(overrides).rejected_subsidies.filter(
      ({ name }) => name === 'Czyste Powietrze',
    );

    expect(rejections.map(({ reason }) => reason)).toEqual([expected]);
  });
});

test('a new house gets no tax relief', () => {
  expect(calculateTestQuote({ building_standard: 'new_build' }).tax_relief_pln).toBe(0);
});
