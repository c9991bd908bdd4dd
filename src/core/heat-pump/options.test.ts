import * as fc from 'fast-check';

import { estimateHeatDemand } from '@/core/heat-pump/heat-demand';
import { listHeatPumpOptions } from '@/core/heat-pump/options';
import { heatPumpInputsArbitrary, PROPERTY_OPTIONS } from '@/core/testing/arbitraries';
import { buildContext } from '@/core/testing/catalog';
import { buildHeatPumpInputs } from '@/core/testing/inputs';
import { toWatts } from '@/core/units';

const context = buildContext();

function getBoschPowerKw(inputs: Parameters<typeof buildHeatPumpInputs>[0]) {
  const options = listHeatPumpOptions(buildHeatPumpInputs(inputs), context);

  return options.find(({ product }) => product.brand === 'Bosch')?.product.power_kw;
}

test("lists each brand's smallest sufficient unit by ascending power", () => {
  const options = listHeatPumpOptions(buildHeatPumpInputs(), context);

  expect(options.map(({ product }) => product.power_kw)).toEqual([
    11.7, 12, 12, 12, 12.1, 12.2, 12.42, 12.73,
  ]);
});

test.each([
  ['best_match', 'LG'],
  ['lowest_price', 'Samsung'],
  ['lowest_running_cost', 'LG'],
  ['quietest', 'Bosch'],
] as const)('gives the %s badge to %s alone', (badge, expected) => {
  const options = listHeatPumpOptions(buildHeatPumpInputs(), context);

  const brands = options
    .filter(({ badges }) => badges.includes(badge))
    .map(({ product }) => product.brand);
  expect(brands).toEqual([expected]);
});

test('underfloor heating accepts a unit whose output at 35 °C covers 14 kW', () => {
  expect(
    getBoschPowerKw({ heated_area_m2: 200, hot_water_user_count: 0, emitter: 'underfloor' }),
  ).toBe(15.21);
});

test('radiators skip that unit, because its output at 55 °C is 13.02 kW', () => {
  expect(
    getBoschPowerKw({ heated_area_m2: 200, hot_water_user_count: 0, emitter: 'radiators' }),
  ).toBe(17.99);
});

test('flags only the units above 1.5 times the requirement as oversized', () => {
  const inputs = buildHeatPumpInputs({
    heated_area_m2: 100,
    building_standard: 'new_build',
    hot_water_user_count: 0,
  });

  const oversizedOptions = listHeatPumpOptions(inputs, context).filter(
    (option) => option.isOversized,
  );

  expect(oversizedOptions.map(({ product }) => product.power_kw)).toEqual([9]);
});

test('no option is undersized', () => {
  fc.assert(
    fc.property(heatPumpInputsArbitrary, (inputs) => {
      const { requiredPowerW } = estimateHeatDemand(inputs);

      const undersizedOptions = listHeatPumpOptions(inputs, context).filter(
        ({ product, outputW }) => Math.min(toWatts(product.power_kw), outputW) < requiredPowerW,
      );

      expect(undersizedOptions).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
