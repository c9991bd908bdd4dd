import {
  calculatePanelCount,
  calculateRequiredPeakPowerW,
  suggestBatteryKwh,
} from '@/core/pv/sizing';

test.each([
  [5100, 'south', 5100],
  [5100, 'east', 6000],
  [5100, 'west', 6000],
  [5550, 'south_east', 6000],
  [5550, 'south_west', 6000],
  [5100, 'north', null],
] as const)('%d kWh facing %s needs %j W', (annualConsumptionKwh, orientation, expected) => {
  expect(calculateRequiredPeakPowerW({ annualConsumptionKwh, orientation })).toBe(expected);
});

test.each([
  [6150, 15],
  [6150.01, 16],
])('%d kWh facing south needs %d panels of 410 W', (annualConsumptionKwh, expected) => {
  expect(
    calculatePanelCount({ annualConsumptionKwh, orientation: 'south', panelPowerW: 410 }),
  ).toBe(expected);
});

test.each([
  [5100, 5.1],
  [30_000, 20],
])('the battery suggested for %d W is %d kWh', (requiredPowerW, expected) => {
  expect(suggestBatteryKwh(requiredPowerW)).toBe(expected);
});
