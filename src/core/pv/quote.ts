import { resolveEnergyPrices } from '@/core/catalog/energy-prices';
import { GRID_CO2_KG_PER_KWH } from '@/core/emissions';
import { roundToDecimals } from '@/core/math';
import { roundPln } from '@/core/money';
import { calculatePaybackYears } from '@/core/pricing/payback';
import { findGrantBattery } from '@/core/pv/battery-grant';
import { quoteCombinedHeatPump } from '@/core/pv/demand';
import { estimateEnergyBalance } from '@/core/pv/energy-balance';
import { calculateNetBilling } from '@/core/pv/net-billing';
import { splitProductionByMonth } from '@/core/pv/production';
import { explainMissingSystem, selectPvSystem } from '@/core/pv/selection';
import { buildIndividualDesign, buildPricedResult } from '@/core/quotes/result';
import type {
  CombinedInvestment,
  HeatPumpSnapshot,
  PvInputs,
  PvSnapshot,
  QuoteContext,
} from '@/core/quotes/types';

function combineInvestments(
  heatPump: HeatPumpSnapshot | null,
  pv: Pick<PvSnapshot, 'net_pln' | 'annual_savings_pln'>,
): CombinedInvestment | null {
  if (!heatPump?.details) {
    return null;
  }

  const netPln = roundPln(heatPump.net_pln + pv.net_pln);
  const annualSavingsPln = roundPln(heatPump.annual_savings_pln + pv.annual_savings_pln);
  return {
    heat_pump_size_w: heatPump.size_w,
    heat_pump_net_pln: heatPump.net_pln,
    heat_pump_savings_pln: heatPump.annual_savings_pln,
    heat_pump_electricity_kwh: heatPump.details.electricity_kwh,
    net_pln: netPln,
    annual_savings_pln: annualSavingsPln,
    payback_years: calculatePaybackYears(netPln, annualSavingsPln),
  };
}

export function calculatePvQuote(inputs: PvInputs, context: QuoteContext): PvSnapshot {
  const heatPump = quoteCombinedHeatPump(inputs, context);
  const request = {
    type: 'pv',
    inputs: { ...inputs, heat_pump: heatPump?.inputs ?? null },
  } as const;

  // Without a unit the heat pump's consumption is unknown, and so is the required peak power.
  if (heatPump?.individual_design_reason) {
    return { ...request, ...buildIndividualDesign(heatPump.individual_design_reason, 0, context) };
  }

  const selection = selectPvSystem(inputs, context);
  const { demand, products, system } = selection;
  const requiredPowerW = demand.requiredPowerW ?? 0;
  if (!system) {
    return {
      ...request,
      ...buildIndividualDesign(explainMissingSystem(inputs, selection), requiredPowerW, context),
    };
  }

  const { layout, battery } = system;
  const prices = resolveEnergyPrices(context);
  const balance = estimateEnergyBalance({
    annualProductionKwh: layout.annualProductionKwh,
    annualConsumptionKwh: inputs.annual_consumption_kwh,
    monthlyHeatPumpKwh: demand.monthlyHeatPumpKwh,
    batteryCapacityKwh: battery?.specs.capacity_kwh ?? 0,
  });
  const netBilling = calculateNetBilling(balance, prices);

  const result = buildPricedResult(
    {
      type: 'pv',
      sizeW: layout.installedPowerW,
      lines: system.lines,
      floorAreaM2: inputs.heat_pump?.heated_area_m2,
      hasTaxRelief: inputs.is_existing_house,
      estimateSavingsPln: (priceFactor) =>
        calculateNetBilling(balance, prices, priceFactor).savingsPln,
      co2AvoidedKg: (balance.selfConsumedKwh + balance.exportedKwh) * GRID_CO2_KG_PER_KWH,
    },
    context,
  );

  return {
    ...request,
    ...result,
    inputs: { ...request.inputs, panel_id: layout.product.id, battery_id: battery?.id ?? null },
    details: {
      required_power_w: requiredPowerW,
      panel_count: layout.panelCount,
      suggested_battery_kwh: roundToDecimals(selection.suggestedBatteryKwh, 2),
      annual_production_kwh: Math.round(layout.annualProductionKwh),
      annual_consumption_kwh: Math.round(demand.annualConsumptionKwh),
      monthly_production_kwh: splitProductionByMonth(layout.annualProductionKwh).map(Math.round),
      monthly_consumption_kwh: demand.monthlyConsumptionKwh.map(Math.round),
      self_consumed_kwh: Math.round(balance.selfConsumedKwh),
      exported_kwh: Math.round(balance.exportedKwh),
      self_consumption_savings_pln: netBilling.selfConsumptionSavingsPln,
      deposit_used_pln: netBilling.depositUsedPln,
      refund_pln: netBilling.refundPln,
      grant_battery: findGrantBattery(system, { inputs, products, context }),
      combined: combineInvestments(heatPump, result),
    },
  };
}
