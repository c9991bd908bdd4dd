import { estimateHeatDemand } from '@/core/heat-pump/heat-demand';
import {
  calculateBivalentTemperatureC,
  calculateCop,
  estimateAnnualElectricityKwh,
  estimateMonthlyElectricityKwh,
  getRating,
} from '@/core/heat-pump/performance';
import { sumBy } from '@/core/math';
import { getStarterProduct } from '@/core/testing/catalog';
import { buildHeatPumpInputs } from '@/core/testing/inputs';

// 11.7 kW with COPs of 2.34, 3.90, 5.05 and 6.75 at 55 °C.
const rating = getRating(getStarterProduct('heat_pump', 'HM161HF'), 'radiators');
const demand = estimateHeatDemand(buildHeatPumpInputs());

test.each([
  [14, 6.75],
  [4.5, 4.475],
  [-7, 2.34],
  [-17, 1.755],
  [-30, 1],
])('the COP at %d °C is %d', (temperatureC, expected) => {
  expect(calculateCop(rating, temperatureC)).toBeCloseTo(expected, 6);
});

test('150 m² modernised in zone III needs 18,108 kWh of space heat', () => {
  expect(Math.round(demand.spaceHeatKwh)).toBe(18_108);
});

test('that space heat takes 5,279 kWh of electricity', () => {
  const spaceDemand = estimateHeatDemand(buildHeatPumpInputs({ hot_water_user_count: 0 }));

  expect(Math.round(estimateAnnualElectricityKwh(spaceDemand, rating))).toBe(5279);
});

test('hot water for four raises it to 7,048 kWh', () => {
  expect(Math.round(estimateAnnualElectricityKwh(demand, rating))).toBe(7048);
});

test('the months add up to the year', () => {
  const monthlyKwh = estimateMonthlyElectricityKwh(demand, rating);

  expect(Math.round(sumBy(monthlyKwh, (monthKwh) => monthKwh))).toBe(7048);
});

test('the backup heater supplies at a COP of 1 what the unit cannot', () => {
  const electricityKwh = estimateAnnualElectricityKwh(
    { ...demand, hotWaterHeatKwh: 0 },
    { ...rating, outputW: 0 },
  );

  expect(Math.round(electricityKwh)).toBe(18_108);
});

test('the backup heater helps from where the load without gains meets the derated output', () => {
  expect(calculateBivalentTemperatureC(demand, rating)).toBe(-17);
});

test('a much larger unit never needs the backup heater', () => {
  expect(calculateBivalentTemperatureC(demand, { ...rating, outputW: 30_000 })).toBeNull();
});
