import { estimateAnnualProductionKwh } from '@/core/pv/production';

test.each([
  ['south', 35, 5300],
  ['south', 0, 4505],
  ['south', 25, 5167.5],
  ['east', 35, 4240],
  ['west', 90, 2597],
] as const)('5 kWp facing %s at %d° produces %d kWh', (orientation, tiltDegrees, expected) => {
  expect(
    estimateAnnualProductionKwh({ installedPowerW: 5000, orientation, tiltDegrees }),
  ).toBeCloseTo(expected, 6);
});

test('has no estimate for a north roof', () => {
  expect(
    estimateAnnualProductionKwh({ installedPowerW: 5000, orientation: 'north', tiltDegrees: 35 }),
  ).toBeNull();
});
