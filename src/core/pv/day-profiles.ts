import { DAYS_BY_MONTH, HOURS_PER_DAY } from '@/core/calendar';
import { distributeByWeight, getAt } from '@/core/math';

const SOLAR_NOON_HOUR = 12;
const DAY_LENGTHS_H = [8.2, 9.8, 11.8, 13.9, 15.7, 16.7, 16.2, 14.6, 12.6, 10.6, 8.7, 7.7];

// An assumed household profile: a day's weight by month, and an hour's weight from 0:00.
const DAILY_LOAD_WEIGHTS = [1.18, 1.14, 1.07, 0.99, 0.92, 0.86, 0.84, 0.86, 0.92, 1.0, 1.08, 1.16];
const HOURLY_LOAD_WEIGHTS = [
  2.6, 2.2, 2.1, 2.0, 2.1, 2.4, 3.5, 4.5, 4.6, 4.5, 4.4, 4.6, 4.9, 4.8, 4.4, 4.2, 4.4, 5.2, 6.2,
  6.6, 6.2, 5.4, 4.6, 3.6,
];

/** One hour's shares of the day's production and of the day's household load. */
type DaylightHour = {
  productionShare: number;
  householdLoadShare: number;
};

function listDaylightHours(dayLengthH: number): DaylightHour[] {
  const productionWeights = Array.from({ length: HOURS_PER_DAY }, (_, hour) => {
    const noonOffsetH = hour + 0.5 - SOLAR_NOON_HOUR;
    const isDaylight = Math.abs(noonOffsetH) < dayLengthH / 2;
    return isDaylight ? Math.cos((Math.PI * noonOffsetH) / dayLengthH) ** 2 : 0;
  });
  const loadShares = distributeByWeight(1, HOURLY_LOAD_WEIGHTS);

  return distributeByWeight(1, productionWeights)
    .map((productionShare, hour) => ({
      productionShare,
      householdLoadShare: getAt(loadShares, hour),
    }))
    .filter(({ productionShare }) => productionShare > 0);
}

export const DAYLIGHT_HOURS_BY_MONTH: readonly DaylightHour[][] =
  DAY_LENGTHS_H.map(listDaylightHours);

export function splitHouseholdLoadByMonth(annualConsumptionKwh: number): number[] {
  const monthlyWeights = DAILY_LOAD_WEIGHTS.map(
    (weight, monthIndex) => weight * getAt(DAYS_BY_MONTH, monthIndex),
  );

  return distributeByWeight(annualConsumptionKwh, monthlyWeights);
}
