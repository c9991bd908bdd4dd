import { DAYS_BY_MONTH, HOURS_PER_DAY } from '@/core/calendar';
import { getAt, sumBy } from '@/core/math';
import { DAYLIGHT_HOURS_BY_MONTH, splitHouseholdLoadByMonth } from '@/core/pv/day-profiles';
import { splitProductionByMonth } from '@/core/pv/production';

// These three factors are fitted to the self-sufficiency grid of HTW Berlin.
const DIRECT_USE_FACTOR = 0.92;
const BATTERY_EFFICIENCY = 0.85;
const BATTERY_USABLE_SHARE = 0.85;

/** How far a dull and a bright day's production lie from the month's mean, January first. */
const DAILY_VARIABILITY = [0.85, 0.8, 0.65, 0.5, 0.4, 0.35, 0.35, 0.35, 0.5, 0.65, 0.85, 0.85];

type Site = {
  annualProductionKwh: number;
  /** The household's consumption, without a heat pump. */
  annualConsumptionKwh: number;
  /** Added to the household's consumption and spread evenly over the day. */
  monthlyHeatPumpKwh?: readonly number[];
};

/** A dull, average or bright day of one month, before any battery. Energies are per day. */
export type TypicalDay = {
  dayCount: number;
  loadKwh: number;
  directUseKwh: number;
  surplusKwh: number;
};

/** Annual totals. Production equals self-consumed plus exported plus battery loss. */
export type EnergyBalance = {
  selfConsumedKwh: number;
  exportedKwh: number;
  importedKwh: number;
  batteryLossKwh: number;
};

export function listTypicalDays(site: Site): TypicalDay[] {
  const monthlyProductionKwh = splitProductionByMonth(site.annualProductionKwh);
  const monthlyHouseholdKwh = splitHouseholdLoadByMonth(site.annualConsumptionKwh);

  return DAYS_BY_MONTH.flatMap((monthDayCount, monthIndex) => {
    const meanProductionKwh = getAt(monthlyProductionKwh, monthIndex) / monthDayCount;
    const householdKwh = getAt(monthlyHouseholdKwh, monthIndex) / monthDayCount;
    const heatPumpKwh = (site.monthlyHeatPumpKwh?.[monthIndex] ?? 0) / monthDayCount;
    const variability = getAt(DAILY_VARIABILITY, monthIndex);
    const productionFactors = [1 - variability, 1, 1 + variability];

    return productionFactors.map((productionFactor) => {
      const productionKwh = meanProductionKwh * productionFactor;
      const directUseKwh = sumBy(getAt(DAYLIGHT_HOURS_BY_MONTH, monthIndex), (hour) =>
        estimateDirectUseKwh(
          productionKwh * hour.productionShare,
          householdKwh * hour.householdLoadShare + heatPumpKwh / HOURS_PER_DAY,
        ),
      );

      return {
        dayCount: monthDayCount / productionFactors.length,
        loadKwh: householdKwh + heatPumpKwh,
        directUseKwh,
        surplusKwh: productionKwh - directUseKwh,
      };
    });
  });
}

/** Less than the smaller of the two, because both fluctuate within the hour. */
function estimateDirectUseKwh(productionKwh: number, loadKwh: number): number {
  return loadKwh > 0 ? DIRECT_USE_FACTOR * loadKwh * (1 - Math.exp(-productionKwh / loadKwh)) : 0;
}

/** Sums the days with a battery that cycles at most once a day. */
export function sumEnergyBalance(
  days: readonly TypicalDay[],
  batteryCapacityKwh: number,
): EnergyBalance {
  const balance = { selfConsumedKwh: 0, exportedKwh: 0, importedKwh: 0, batteryLossKwh: 0 };

  for (const { dayCount, loadKwh, directUseKwh, surplusKwh } of days) {
    const remainingLoadKwh = loadKwh - directUseKwh;
    const dischargedKwh = Math.min(
      BATTERY_EFFICIENCY * surplusKwh,
      BATTERY_USABLE_SHARE * batteryCapacityKwh,
      remainingLoadKwh,
    );
    const chargedKwh = Math.min(dischargedKwh / BATTERY_EFFICIENCY, surplusKwh);

    balance.selfConsumedKwh += dayCount * (directUseKwh + dischargedKwh);
    balance.exportedKwh += dayCount * (surplusKwh - chargedKwh);
    balance.importedKwh += dayCount * (remainingLoadKwh - dischargedKwh);
    balance.batteryLossKwh += dayCount * (chargedKwh - dischargedKwh);
  }

  return balance;
}

export function estimateEnergyBalance({
  batteryCapacityKwh,
  ...site
}: Site & { batteryCapacityKwh: number }): EnergyBalance {
  return sumEnergyBalance(listTypicalDays(site), batteryCapacityKwh);
}

/** Returns the share of consumption that the panels cover, in whole percent. */
export function calculateSelfSufficiencyPercent(
  selfConsumedKwh: number,
  annualConsumptionKwh: number,
): number {
  return Math.round((100 * selfConsumedKwh) / annualConsumptionKwh);
}
