import { DAYS_BY_MONTH, HOURS_PER_DAY } from '@/core/calendar';
import { distributeByWeight, getAt, sumBy } from '@/core/math';

export const MIN_OUTDOOR_TEMPERATURE_C = -30;
const MAX_OUTDOOR_TEMPERATURE_C = 40;
const TEMPERATURE_STANDARD_DEVIATION_K = 5;

/** Lower than the indoor temperature, because internal and solar gains cover the difference. */
export const BASE_TEMPERATURE_C = 15;

const BIN_TEMPERATURES_C = Array.from(
  { length: MAX_OUTDOOR_TEMPERATURE_C - MIN_OUTDOOR_TEMPERATURE_C + 1 },
  (_, index) => MIN_OUTDOOR_TEMPERATURE_C + index,
);

/** The time that the outdoor temperature spends in one 1 K interval. */
export type TemperatureBin = {
  temperatureC: number;
  hoursByMonth: number[];
  annualHours: number;
};

function distributeMonthHours(meanTemperatureC: number, monthIndex: number): number[] {
  const densities = BIN_TEMPERATURES_C.map((temperatureC) => {
    const standardScore = (temperatureC - meanTemperatureC) / TEMPERATURE_STANDARD_DEVIATION_K;
    return Math.exp(-(standardScore ** 2) / 2);
  });

  return distributeByWeight(getAt(DAYS_BY_MONTH, monthIndex) * HOURS_PER_DAY, densities);
}

/** Lists the bins below the base temperature, assuming a normal distribution in each month. */
export function listHeatingBins(monthlyMeanTemperaturesC: readonly number[]): TemperatureBin[] {
  const binHoursByMonth = monthlyMeanTemperaturesC.map(distributeMonthHours);

  return BIN_TEMPERATURES_C.filter((temperatureC) => temperatureC < BASE_TEMPERATURE_C).map(
    (temperatureC, binIndex) => {
      const hoursByMonth = binHoursByMonth.map((binHours) => getAt(binHours, binIndex));
      return { temperatureC, hoursByMonth, annualHours: sumBy(hoursByMonth, (hours) => hours) };
    },
  );
}

export function sumDegreeHours(bins: readonly TemperatureBin[]): number {
  return sumBy(bins, (bin) => bin.annualHours * (BASE_TEMPERATURE_C - bin.temperatureC));
}

/** Returns the heating degree-hours of a year in K·h. */
export function calculateDegreeHours(monthlyMeanTemperaturesC: readonly number[]): number {
  return sumDegreeHours(listHeatingBins(monthlyMeanTemperaturesC));
}
