import { buildOverridesSchema } from '@/core/wizard/energy-prices-form';

const schema = buildOverridesSchema(['wood_pln_per_m3', 'g11_pln_per_kwh']);

test('a blank price is no override', () => {
  expect(schema.parse({ wood_pln_per_m3: '', g11_pln_per_kwh: '1,1' })).toEqual({
    g11_pln_per_kwh: 1.1,
  });
});

test('free firewood is an override of zero', () => {
  expect(schema.parse({ wood_pln_per_m3: '0', g11_pln_per_kwh: '' })).toEqual({
    wood_pln_per_m3: 0,
  });
});
