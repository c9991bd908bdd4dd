import { DAYS_BY_MONTH } from '@/core/calendar';
import type { HeatPumpProduct } from '@/core/catalog/types';
import {
  BASE_TEMPERATURE_C,
  MIN_OUTDOOR_TEMPERATURE_C,
  type TemperatureBin,
} from '@/core/heat-pump/climate';
import type { HeatDemand } from '@/core/heat-pump/heat-demand';
import { distributeByWeight, getAt, interpolateLinearly, sumBy, type Point } from '@/core/math';
import type { Emitter } from '@/core/quotes/types';
import { toWatts, WATTS_PER_KW } from '@/core/units';

const INDOOR_TEMPERATURE_C = 20;
const HOT_WATER_COP = 2.6;
const BACKUP_HEATER_COP = 1;

/** EN 14825 rates output at −10 °C, and its coldest COP point is −7 °C. */
const RATED_OUTPUT_TEMPERATURE_C = -10;
const COLDEST_COP_TEMPERATURE_C = -7;

/** The relative loss of COP and of output per kelvin below those two temperatures. */
const DERATING_PER_K = 0.025;

/** A unit's certified figures at one water temperature. */
export type Rating = {
  outputW: number;
  scop: number;
  copPoints: readonly Point[];
};

/** Radiators need water at 55 °C and underfloor heating at 35 °C. */
export function getRatedOutputW(unit: HeatPumpProduct, emitter: Emitter): number {
  return toWatts(emitter === 'radiators' ? unit.specs.power_w55_kw : unit.power_kw);
}

export function getRating(unit: HeatPumpProduct, emitter: Emitter): Rating {
  const suffix = emitter === 'radiators' ? 'w55' : 'w35';

  return {
    outputW: getRatedOutputW(unit, emitter),
    scop: unit.specs[`scop_${suffix}`],
    copPoints: [
      [COLDEST_COP_TEMPERATURE_C, unit.specs[`cop_minus7_${suffix}`]],
      [2, unit.specs[`cop_plus2_${suffix}`]],
      [7, unit.specs[`cop_plus7_${suffix}`]],
      [12, unit.specs[`cop_plus12_${suffix}`]],
    ],
  };
}

function calculateDeratingFactor(temperatureC: number, thresholdC: number): number {
  return 1 - DERATING_PER_K * Math.max(thresholdC - temperatureC, 0);
}

export function calculateCop(rating: Rating, temperatureC: number): number {
  const certifiedCop = interpolateLinearly(rating.copPoints, temperatureC);
  const deratingFactor = calculateDeratingFactor(temperatureC, COLDEST_COP_TEMPERATURE_C);

  return Math.max(certifiedCop * deratingFactor, BACKUP_HEATER_COP);
}

function calculateInputPowerKw(demand: HeatDemand, rating: Rating, bin: TemperatureBin): number {
  const { temperatureC } = bin;
  const loadW =
    demand.heatLossWPerK * demand.calibrationFactor * (BASE_TEMPERATURE_C - temperatureC);
  const capacityW =
    rating.outputW * calculateDeratingFactor(temperatureC, RATED_OUTPUT_TEMPERATURE_C);

  const compressorHeatW = Math.min(loadW, capacityW);
  const compressorInputW = compressorHeatW / calculateCop(rating, temperatureC);
  const heaterInputW = (loadW - compressorHeatW) / BACKUP_HEATER_COP;

  return (compressorInputW + heaterInputW) / WATTS_PER_KW;
}

export function estimateAnnualElectricityKwh(demand: HeatDemand, rating: Rating): number {
  const spaceKwh = sumBy(
    demand.bins,
    (bin) => calculateInputPowerKw(demand, rating, bin) * bin.annualHours,
  );

  return spaceKwh + demand.hotWaterHeatKwh / HOT_WATER_COP;
}

export function estimateMonthlyElectricityKwh(demand: HeatDemand, rating: Rating): number[] {
  const operatingPoints = demand.bins.map((bin) => ({
    inputPowerKw: calculateInputPowerKw(demand, rating, bin),
    hoursByMonth: bin.hoursByMonth,
  }));

  return distributeByWeight(demand.hotWaterHeatKwh / HOT_WATER_COP, DAYS_BY_MONTH).map(
    (hotWaterKwh, monthIndex) =>
      hotWaterKwh +
      sumBy(operatingPoints, (point) => point.inputPowerKw * getAt(point.hoursByMonth, monthIndex)),
  );
}

/**
 * Returns the outdoor temperature at which the derated output equals the load of a night without
 * gains, or null when that is colder than the climate model reaches.
 */
export function calculateBivalentTemperatureC(demand: HeatDemand, rating: Rating): number | null {
  const ratedLoadW = demand.heatLossWPerK * (INDOOR_TEMPERATURE_C - RATED_OUTPUT_TEMPERATURE_C);
  const reserveLossWPerK = demand.heatLossWPerK + DERATING_PER_K * rating.outputW;
  const temperatureC =
    RATED_OUTPUT_TEMPERATURE_C - (rating.outputW - ratedLoadW) / reserveLossWPerK;

  return temperatureC < MIN_OUTDOOR_TEMPERATURE_C ? null : Math.round(temperatureC);
}
