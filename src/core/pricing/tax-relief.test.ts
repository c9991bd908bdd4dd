import { estimateTaxReliefGrosze } from '@/core/pricing/tax-relief';

test('is 12% of the net cost', () => {
  expect(estimateTaxReliefGrosze(3_000_000)).toBe(360_000);
});

test('counts at most 53,000 zł', () => {
  expect(estimateTaxReliefGrosze(8_000_000)).toBe(636_000);
});
