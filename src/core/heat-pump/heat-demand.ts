import { HEAT_FACTOR_W_PER_M2 } from '@/core/building/standards';
import { listHeatingBins, sumDegreeHours, type TemperatureBin } from '@/core/heat-pump/climate';
import { CLIMATE_BY_ZONE } from '@/core/heat-pump/climate-zones';
import { getUsefulKwhPerUnit } from '@/core/heat-pump/fuels';
import { calculateRequiredPowerW } from '@/core/heat-pump/sizing';
import type { ClimateZone, HeatPumpInputs } from '@/core/quotes/types';
import { WATTS_PER_KW } from '@/core/units';

/** The heat factors are taken as valid in zone III: 20 °C indoors at −20 °C outdoors. */
const DESIGN_TEMPERATURE_DIFFERENCE_K = 40;
const HOT_WATER_KWH_PER_USER = 1150;

// Computed once, because the bins cost more than the rest of a quote.
const HEATING_BINS_BY_ZONE: Record<ClimateZone, readonly TemperatureBin[]> = {
  I: listHeatingBins(CLIMATE_BY_ZONE.I.monthlyMeanTemperaturesC),
  II: listHeatingBins(CLIMATE_BY_ZONE.II.monthlyMeanTemperaturesC),
  III: listHeatingBins(CLIMATE_BY_ZONE.III.monthlyMeanTemperaturesC),
  IV: listHeatingBins(CLIMATE_BY_ZONE.IV.monthlyMeanTemperaturesC),
  V: listHeatingBins(CLIMATE_BY_ZONE.V.monthlyMeanTemperaturesC),
};

export type HeatDemand = {
  requiredPowerW: number;
  bins: readonly TemperatureBin[];
  /** From area and building standard alone. */
  heatLossWPerK: number;
  /** Last year's heat divided by the modelled heat; 1 when no fuel use is given. */
  calibrationFactor: number;
  spaceHeatKwh: number;
  hotWaterHeatKwh: number;
};

export function estimateHeatDemand(inputs: HeatPumpInputs): HeatDemand {
  const bins = HEATING_BINS_BY_ZONE[inputs.climate_zone];
  const designLoadW = inputs.heated_area_m2 * HEAT_FACTOR_W_PER_M2[inputs.building_standard];
  const heatLossWPerK = designLoadW / DESIGN_TEMPERATURE_DIFFERENCE_K;

  const spaceHeatKwh = (heatLossWPerK * sumDegreeHours(bins)) / WATTS_PER_KW;
  const hotWaterHeatKwh = inputs.hot_water_user_count * HOT_WATER_KWH_PER_USER;
  const modelledHeatKwh = spaceHeatKwh + hotWaterHeatKwh;
  const annualHeatKwh =
    inputs.annual_fuel_use === null
      ? modelledHeatKwh
      : inputs.annual_fuel_use * getUsefulKwhPerUnit(inputs.current_fuel);
  const calibrationFactor = annualHeatKwh / modelledHeatKwh;

  return {
    requiredPowerW: calculateRequiredPowerW({
      heatedAreaM2: inputs.heated_area_m2,
      buildingStandard: inputs.building_standard,
      hotWaterUserCount: inputs.hot_water_user_count,
    }),
    bins,
    heatLossWPerK,
    calibrationFactor,
    spaceHeatKwh: spaceHeatKwh * calibrationFactor,
    hotWaterHeatKwh: hotWaterHeatKwh * calibrationFactor,
  };
}
