import { calculateDegreeHours } from '@/core/heat-pump/climate';
import { CLIMATE_BY_ZONE, CLIMATE_ZONES } from '@/core/heat-pump/climate-zones';

test('zone III has 68,983 degree-hours', () => {
  const degreeHours = calculateDegreeHours(CLIMATE_BY_ZONE.III.monthlyMeanTemperaturesC);

  expect(Math.round(degreeHours)).toBe(68_983);
});

test('a year far below the base temperature has 8,760 hours times the difference', () => {
  expect(calculateDegreeHours(Array(12).fill(-8)) / 8760).toBeCloseTo(23, 3);
});

test('each zone has more degree-hours than the one before', () => {
  const degreeHours = CLIMATE_ZONES.map((zone) =>
    calculateDegreeHours(CLIMATE_BY_ZONE[zone].monthlyMeanTemperaturesC),
  );

  expect(degreeHours).toEqual([...degreeHours].sort((first, second) => first - second));
});
