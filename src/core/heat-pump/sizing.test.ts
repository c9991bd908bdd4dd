import * as fc from 'fast-check';

import { BUILDING_STANDARDS } from '@/core/building/standards';
import { calculateRequiredPowerW } from '@/core/heat-pump/sizing';
import { AREA_M2, HOT_WATER_USER_COUNT } from '@/core/limits';
import { generateDecimal, PROPERTY_OPTIONS } from '@/core/testing/arbitraries';

test.each([
  [150, 'modernised', 4, 11_500],
  [150, 'passive', 0, 2250],
  [150, 'new_build', 1, 6250],
  [2000, 'old', 4, 241_000],
  [120.55, 'modernised', 0, 8439],
] as const)(
  '%d m², %s, with %d users needs %d W',
  (heatedAreaM2, buildingStandard, hotWaterUserCount, expected) => {
    expect(calculateRequiredPowerW({ heatedAreaM2, buildingStandard, hotWaterUserCount })).toBe(
      expected,
    );
  },
);

test('better insulation never raises the required power', () => {
  fc.assert(
    fc.property(
      generateDecimal(AREA_M2),
      fc.integer(HOT_WATER_USER_COUNT),
      (heatedAreaM2, hotWaterUserCount) => {
        const powersW = BUILDING_STANDARDS.map((buildingStandard) =>
          calculateRequiredPowerW({ heatedAreaM2, buildingStandard, hotWaterUserCount }),
        );

        expect(powersW).toEqual([...powersW].sort((first, second) => first - second));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
