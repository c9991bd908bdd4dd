import * as fc from 'fast-check';

import { calculateHeatPumpQuote } from '@/core/heat-pump/quote';
import { calculatePvQuote } from '@/core/pv/quote';
import type { PvInputs } from '@/core/quotes/types';
import { PROPERTY_OPTIONS, pvInputsArbitrary } from '@/core/testing/arbitraries';
import { buildContext, buildContextWithProducts, getStarterProduct } from '@/core/testing/catalog';
import { buildHeatPumpInputs, buildPvInputs } from '@/core/testing/inputs';
import { listItems, listModels } from '@/core/testing/quotes';
import { toWatts } from '@/core/units';

const panel = getStarterProduct('panel', 'JAM54D40');

function calculateTestQuote(overrides: Partial<PvInputs> = {}, context = buildContext()) {
  return calculatePvQuote(buildPvInputs({ panel_id: panel.id, ...overrides }), context);
}

describe('equipment', () => {
  test('5,000 kWh takes twelve 450 W panels', () => {
    expect(calculateTestQuote()).toMatchObject({
      size_w: 5400,
      details: {
        required_power_w: 5000,
        panel_count: 12,
        suggested_battery_kwh: 5,
        annual_production_kwh: 5724,
      },
    });
  });

  test.each([
    [7200, 6],
    [7201, 8],
  ])('%d kWh gets an inverter of %d kW', (consumptionKwh, expected) => {
    const inverters = listItems(
      calculateTestQuote({ annual_consumption_kwh: consumptionKwh }),
      'inverter',
    );

    expect(inverters).toMatchObject([{ product: { power_kw: expected } }]);
  });

  test('pairs the chosen battery with a hybrid inverter of its brand', () => {
    const quote = calculateTestQuote({
      has_storage: true,
      battery_id: getStarterProduct('battery', 'BTS 10.24').id,
    });

    expect(listModels(quote, 'inverter')).toEqual(['HYD8KTL']);
  });

  test('takes the largest battery when none meets the suggestion', () => {
    const context = buildContextWithProducts((product) =>
      product.category === 'battery' && product.specs.capacity_kwh > 10 ? [] : product,
    );

    const quote = calculateTestQuote(
      { annual_consumption_kwh: 15_000, has_storage: true },
      context,
    );

    expect(listModels(quote, 'battery')).toEqual(['LUNA2000-S1 10 kWh']);
  });

  test('forgets the chosen battery when storage is switched off', () => {
    const quote = calculateTestQuote({ battery_id: getStarterProduct('battery', 'BTS 10.24').id });

    expect([quote.inputs.battery_id, listModels(quote, 'battery')]).toEqual([null, []]);
  });

  test('neither the panels nor the inverter are ever undersized', () => {
    fc.assert(
      fc.property(pvInputsArbitrary, (inputs) => {
        const quote = calculateTestQuote(inputs);
        fc.pre(quote.details !== null);

        const inverterPowerW = toWatts(listItems(quote, 'inverter')[0]?.product.power_kw ?? 0);

        expect(quote.size_w).toBeGreaterThanOrEqual(quote.details.required_power_w);
        expect(inverterPowerW * 12).toBeGreaterThanOrEqual(quote.size_w * 10);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('individual design', () => {
  test.each([
    [{ orientation: 'north' }, 'north_roof', 0],
    [{ annual_consumption_kwh: 200_000 }, 'pv_exceeds_50_kwp', 200_000],
    [{ annual_consumption_kwh: 50_000 }, 'pv_exceeds_50_kwp', 50_000],
    [{ annual_consumption_kwh: 40_000, has_storage: true }, 'power_exceeds_catalog', 40_000],
  ] as const)('is needed for %j because of %s', (overrides, reason, sizeW) => {
    expect(calculateTestQuote(overrides)).toMatchObject({
      individual_design_reason: reason,
      size_w: sizeW,
      items: [],
    });
  });
});

describe('battery grant', () => {
  test('names the smallest qualifying battery with its installed price after subsidy', () => {
    expect(calculateTestQuote({ has_storage: true }).details?.grant_battery).toMatchObject({
      product: { specs: { capacity_kwh: 13.8 } },
      subsidy_pln: 7230,
      price_after_subsidy_pln: 16_870,
    });
  });

  test('is paid, and no longer suggested, once that battery is chosen', () => {
    const quote = calculateTestQuote({
      has_storage: true,
      battery_id: getStarterProduct('battery', '13.8').id,
    });

    expect(quote).toMatchObject({ subsidy_pln: 7230, details: { grant_battery: null } });
  });

  test('is not suggested when no battery is large enough', () => {
    expect(
      calculateTestQuote({ annual_consumption_kwh: 12_000 }).details?.grant_battery,
    ).toBeNull();
  });

  test('is not suggested after the programme has ended', () => {
    expect(
      calculateTestQuote({}, buildContext({ today: '2027-10-02' })).details?.grant_battery,
    ).toBeNull();
  });
});

describe('with a heat pump', () => {
  const heatPump = calculateHeatPumpQuote(buildHeatPumpInputs(), buildContext());

  test('sizes the panels for the household and the heat pump', () => {
    expect(calculateTestQuote({ heat_pump: heatPump.inputs }).details).toMatchObject({
      annual_consumption_kwh: 12_048,
      required_power_w: 12_048,
    });
  });

  test('adds up both investments', () => {
    const quote = calculateTestQuote({ heat_pump: heatPump.inputs });

    expect(quote.details?.combined).toMatchObject({
      net_pln: expect.closeTo(quote.net_pln + heatPump.net_pln),
      annual_savings_pln: expect.closeTo(quote.annual_savings_pln + heatPump.annual_savings_pln),
    });
  });

  test('self-consumes less than a household of the same consumption, because it runs in winter', () => {
    const combinedKwh = calculateTestQuote({ heat_pump: heatPump.inputs }).details
      ?.self_consumed_kwh;
    const householdKwh =
      calculateTestQuote({ annual_consumption_kwh: 12_048 }).details?.self_consumed_kwh ?? 0;

    expect(combinedKwh).toBeLessThan(householdKwh);
  });

  test('applies a discount to the PV quote only', () => {
    const quote = calculateTestQuote(
      { heat_pump: heatPump.inputs },
      buildContext({ discountPln: 1000 }),
    );

    expect(quote.details?.combined?.heat_pump_net_pln).toBe(heatPump.net_pln);
  });

  test('needs an individual design when the heat pump does', () => {
    const quote = calculateTestQuote({ heat_pump: buildHeatPumpInputs({ heated_area_m2: 2000 }) });

    expect(quote.individual_design_reason).toBe('power_exceeds_catalog');
  });
});
