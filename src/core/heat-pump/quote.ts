import { selectTanks } from '@/core/building/hot-water';
import { isExistingHouse } from '@/core/building/standards';
import { resolveEnergyPrices } from '@/core/catalog/energy-prices';
import { findLabor, listProducts } from '@/core/catalog/products';
import type { Catalog, HeatPumpProduct } from '@/core/catalog/types';
import { estimateHeatDemand, type HeatDemand } from '@/core/heat-pump/heat-demand';
import { selectHeatPump } from '@/core/heat-pump/options';
import {
  calculateBivalentTemperatureC,
  estimateAnnualElectricityKwh,
  estimateMonthlyElectricityKwh,
  getRating,
} from '@/core/heat-pump/performance';
import {
  calculateCo2AvoidedKg,
  calculateSavingsPln,
  compareHeatingCosts,
} from '@/core/heat-pump/savings';
import { isOversized } from '@/core/heat-pump/sizing';
import { priceLines, type LineRequest } from '@/core/pricing/lines';
import { buildIndividualDesign, buildPricedResult } from '@/core/quotes/result';
import type {
  HeatPumpInputs,
  HeatPumpSnapshot,
  IndividualDesignReason,
  QuoteContext,
} from '@/core/quotes/types';
import { toWatts } from '@/core/units';

const FUEL_USE_TOLERANCE_PERCENT = 25;

function listLineRequests(
  unit: HeatPumpProduct,
  inputs: HeatPumpInputs,
  catalog: Catalog,
): LineRequest[] {
  const userCount = inputs.hot_water_user_count;
  const tanks = userCount > 0 ? [selectTanks(catalog, userCount)] : [];

  return [
    { product: unit, quantity: 1 },
    ...tanks,
    { product: findLabor(catalog, 'heat_pump_installation'), quantity: 1 },
  ];
}

/** Null while last year's fuel use agrees with the model within the tolerance. */
function calculateFuelUseDeviationPercent({ calibrationFactor }: HeatDemand): number | null {
  const deviationPercent = (calibrationFactor - 1) * 100;

  return Math.abs(deviationPercent) > FUEL_USE_TOLERANCE_PERCENT
    ? Math.round(deviationPercent)
    : null;
}

function explainMissingUnit(catalog: Catalog): IndividualDesignReason {
  return listProducts(catalog, 'heat_pump').length > 0
    ? 'power_exceeds_catalog'
    : 'catalog_incomplete';
}

export function calculateHeatPumpQuote(
  inputs: HeatPumpInputs,
  context: QuoteContext,
): HeatPumpSnapshot {
  const demand = estimateHeatDemand(inputs);
  const sizeW = demand.requiredPowerW;
  const request = { type: 'heat_pump', inputs } as const;

  const unit = selectHeatPump(inputs, sizeW, context);
  if (!unit) {
    return {
      ...request,
      ...buildIndividualDesign(explainMissingUnit(context.catalog), sizeW, context),
    };
  }

  const lines = priceLines(listLineRequests(unit, inputs, context.catalog));
  if (!lines) {
    return { ...request, ...buildIndividualDesign('catalog_incomplete', sizeW, context) };
  }

  const prices = resolveEnergyPrices(context);
  const rating = getRating(unit, inputs.emitter);
  const fuelSwitch = {
    fuel: inputs.current_fuel,
    heatKwh: demand.spaceHeatKwh + demand.hotWaterHeatKwh,
    electricityKwh: estimateAnnualElectricityKwh(demand, rating),
  };
  const costs = compareHeatingCosts(fuelSwitch, prices, inputs.tariff);

  const result = buildPricedResult(
    {
      type: 'heat_pump',
      sizeW,
      lines,
      floorAreaM2: inputs.heated_area_m2,
      applicant: {
        incomeTier: inputs.income_tier,
        buildingStandard: inputs.building_standard,
        currentFuel: inputs.current_fuel,
      },
      hasTaxRelief: isExistingHouse(inputs.building_standard),
      estimateSavingsPln: (priceFactor) =>
        calculateSavingsPln(inputs.current_fuel, costs, priceFactor),
      co2AvoidedKg: calculateCo2AvoidedKg(fuelSwitch),
    },
    context,
  );

  return {
    ...request,
    ...result,
    inputs: { ...inputs, product_id: unit.id },
    details: {
      space_heat_kwh: Math.round(demand.spaceHeatKwh),
      hot_water_heat_kwh: Math.round(demand.hotWaterHeatKwh),
      electricity_kwh: Math.round(fuelSwitch.electricityKwh),
      current_cost_pln: costs.currentCostPln,
      heat_pump_cost_pln: costs.heatPumpCostPln,
      backup_heater_below_c: calculateBivalentTemperatureC(demand, rating),
      is_oversized: isOversized(toWatts(unit.power_kw), sizeW),
      fuel_use_deviation_percent: calculateFuelUseDeviationPercent(demand),
      g12w_savings_pln: compareHeatingCosts(fuelSwitch, prices, 'g12w').savingsPln,
    },
  };
}

/** Returns the electricity per month of the unit that `inputs` select; undefined without one. */
export function estimateHeatPumpLoadKwh(
  inputs: HeatPumpInputs,
  context: QuoteContext,
): number[] | undefined {
  const demand = estimateHeatDemand(inputs);
  const unit = selectHeatPump(inputs, demand.requiredPowerW, context);

  return unit && estimateMonthlyElectricityKwh(demand, getRating(unit, inputs.emitter));
}
