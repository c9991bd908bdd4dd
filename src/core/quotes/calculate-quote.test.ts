import type { Product } from '@/core/catalog/types';
import {
  calculateQuote,
  getDiscountPln,
  haveTotalsChanged,
  recalculateQuote,
} from '@/core/quotes/calculate-quote';
import type { QuoteRequest } from '@/core/quotes/types';
import { buildContext, buildContextWithProducts, getStarterProduct } from '@/core/testing/catalog';
import {
  buildAcInputs,
  buildHeatingInputs,
  buildHeatPumpInputs,
  buildPvInputs,
} from '@/core/testing/inputs';
import { listModels } from '@/core/testing/quotes';

const REQUESTS = {
  heatPump: { type: 'heat_pump', inputs: buildHeatPumpInputs() },
  pv: { type: 'pv', inputs: buildPvInputs({ has_storage: true }) },
  split: { type: 'ac', inputs: buildAcInputs([20]) },
  multiSplit: { type: 'ac', inputs: buildAcInputs([20, 20]) },
  heating: {
    type: 'heating',
    inputs: buildHeatingInputs({
      hot_water_user_count: 4,
      rooms: [
        { name: 'Bedroom', area_m2: 15, emitter: 'radiators' },
        { name: 'Kitchen', area_m2: 15, emitter: 'underfloor' },
      ],
    }),
  },
} satisfies Record<string, QuoteRequest>;

const INCOMPLETE = { individual_design_reason: 'catalog_incomplete', items: [] };

describe('an incomplete catalog is never priced', () => {
  test.each([
    ['heatPump', 'heat_pump_installation'],
    ['pv', 'pv_installation'],
    ['pv', 'panel_mounting'],
    ['pv', 'battery_installation'],
    ['split', 'split_installation'],
    ['multiSplit', 'multi_split_installation'],
    ['heating', 'radiator_installation'],
    ['heating', 'underfloor_installation'],
    ['heating', 'tank_installation'],
  ] as const)('%s without the labor %s', (name, task) => {
    const context = buildContextWithProducts((product) =>
      product.category === 'labor' && product.specs.task === task ? [] : product,
    );

    expect(calculateQuote(REQUESTS[name], context)).toMatchObject(INCOMPLETE);
  });

  test.each([
    ['heatPump', 'heat_pump', 'cop_plus2_w55'],
    ['heatPump', 'tank', 'volume_l'],
    ['pv', 'panel', 'area_m2'],
    ['pv', 'battery', 'capacity_kwh'],
    ['split', 'ac_indoor', 'seer'],
    ['heating', 'ufh', 'loop_count'],
  ] as const)('%s when every %s lacks %s', (name, category, specName) => {
    const context = buildContextWithProducts((product) =>
      product.category === category
        ? ({ ...product, specs: { ...product.specs, [specName]: undefined } } as Product)
        : product,
    );

    expect(calculateQuote(REQUESTS[name], context)).toMatchObject(INCOMPLETE);
  });

  test.each([{ price_pln: 0 }, { active: false }])(
    'any quote when every product has %j',
    (overrides) => {
      const context = buildContextWithProducts((product) => ({ ...product, ...overrides }));

      const quotes = Object.values(REQUESTS).map((request) => calculateQuote(request, context));

      expect(quotes).toMatchObject(Array(5).fill(INCOMPLETE));
    },
  );
});

test('ignores a product category that this version does not know', () => {
  const context = buildContextWithProducts((product) => [
    product,
    { ...product, category: 'wallbox' as string } as Product,
  ]);

  expect(calculateQuote(REQUESTS.heatPump, context).individual_design_reason).toBeNull();
});

describe('recalculateQuote', () => {
  const context = buildContext();
  const unit = getStarterProduct('heat_pump', 'HM161HF');
  const savedQuote = calculateQuote(
    REQUESTS.heatPump,
    buildContext({ discountPln: 500, energyPriceOverrides: { coal_pln_per_t: 2000 } }),
  );

  test('keeps the discount and the energy price overrides', () => {
    const quote = recalculateQuote(savedQuote, context);

    expect([getDiscountPln(quote), quote.energy_prices.coal_pln_per_t]).toEqual([500, 2000]);
  });

  test('removes the discount when it is changed to 0', () => {
    expect(recalculateQuote(savedQuote, context, { discountPln: 0 }).gross_pln).toBe(
      savedQuote.gross_pln + 500,
    );
  });

  test("returns to the catalog's energy prices when the overrides are cleared", () => {
    expect(
      recalculateQuote(savedQuote, context, { energyPriceOverrides: {} }).energy_prices
        .coal_pln_per_t,
    ).toBe(1600);
  });

  test('keeps the unit when its brand gains a smaller sufficient one', () => {
    const extendedContext = buildContextWithProducts((product) =>
      product.id === unit.id
        ? [product, { ...unit, id: 'new', model: 'New', power_kw: 11.6 }]
        : product,
    );

    expect(listModels(recalculateQuote(savedQuote, extendedContext), 'heat_pump')).toEqual([
      unit.model,
    ]);
  });

  test('replaces a unit that has left the catalog', () => {
    const reducedContext = buildContextWithProducts((product) =>
      product.id === unit.id ? [] : product,
    );

    expect(recalculateQuote(savedQuote, reducedContext).items[0]).toMatchObject({
      product: { power_kw: 12 },
    });
  });

  test('another day alone does not change the totals', () => {
    expect(
      haveTotalsChanged(
        savedQuote,
        recalculateQuote(savedQuote, buildContext({ today: '2027-02-01' })),
      ),
    ).toBe(false);
  });

  test('a new price changes the totals', () => {
    const repricedContext = buildContextWithProducts((product) => ({
      ...product,
      price_pln: product.price_pln + 1,
    }));

    expect(haveTotalsChanged(savedQuote, recalculateQuote(savedQuote, repricedContext))).toBe(true);
  });

  test('a new heat pump price changes the totals of a combined quote', () => {
    const inputs = buildPvInputs({ heat_pump: buildHeatPumpInputs() });
    const combinedQuote = calculateQuote({ type: 'pv', inputs }, buildContext());
    const repricedContext = buildContextWithProducts((product) =>
      product.category === 'heat_pump'
        ? { ...product, price_pln: product.price_pln + 1000 }
        : product,
    );

    expect(haveTotalsChanged(combinedQuote, recalculateQuote(combinedQuote, repricedContext))).toBe(
      true,
    );
  });

  test('the end of a programme changes the totals', () => {
    expect(
      haveTotalsChanged(
        savedQuote,
        recalculateQuote(savedQuote, buildContext({ today: '2031-01-01' })),
      ),
    ).toBe(true);
  });
});
