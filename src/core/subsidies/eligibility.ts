import type { SubsidyProgram, SubsidyRule } from '@/core/catalog/types';
import type { SubsidyRejectionReason } from '@/core/quotes/types';
import {
  listEligibleLines,
  sumBatteryCapacityWh,
  sumPanelPowerW,
  type QuoteDraft,
} from '@/core/subsidies/quote-draft';
import { toHundredths, toWatts } from '@/core/units';

type Requirement = {
  reason: SubsidyRejectionReason;
  isMet: (program: SubsidyProgram, draft: QuoteDraft) => boolean;
};

export type Rejection = {
  reason: SubsidyRejectionReason;
  /** How many requirements were met before this one failed. */
  metRequirementCount: number;
};

/** An absent or empty list places no restriction. */
export function isAllowed<Value>(
  allowedValues: readonly Value[] | null | undefined,
  value: Value | undefined,
): boolean {
  return !allowedValues?.length || (value !== undefined && allowedValues.includes(value));
}

export function isBatteryRule(rule: SubsidyRule): boolean {
  const categories = rule.eligible_categories ?? [];
  const coversOnlyBatteries = categories.length === 1 && categories.includes('battery');

  return (
    coversOnlyBatteries ||
    Boolean(rule.cap_per_kwh_pln || rule.min_battery_kwh || rule.min_battery_kwh_per_kwp)
  );
}

function hasEligibleEquipment({ rule }: SubsidyProgram, draft: QuoteDraft): boolean {
  if (isBatteryRule(rule) && sumBatteryCapacityWh(draft) === 0) {
    return false;
  }

  return (
    !rule.eligible_categories?.length ||
    listEligibleLines(draft.lines, rule.eligible_categories).length > 0
  );
}

function hasSufficientBattery({ rule }: SubsidyProgram, draft: QuoteDraft): boolean {
  const capacityWh = sumBatteryCapacityWh(draft);
  const proportionalMinWh =
    (toHundredths(rule.min_battery_kwh_per_kwp ?? 0) * sumPanelPowerW(draft)) / 100;

  return capacityWh >= toWatts(rule.min_battery_kwh ?? 0) && capacityWh >= proportionalMinWh;
}

// ISO dates compare correctly as strings. Both ends are inclusive.
const REQUIREMENTS: readonly Requirement[] = [
  { reason: 'ended', isMet: (program, { today }) => today <= program.valid_to },
  { reason: 'not_started', isMet: (program, { today }) => today >= program.valid_from },
  {
    reason: 'income_tier',
    isMet: ({ rule }, draft) => !rule.income_tier || rule.income_tier === draft.incomeTier,
  },
  {
    reason: 'building_standard',
    isMet: ({ rule }, draft) => isAllowed(rule.building_standards, draft.buildingStandard),
  },
  {
    reason: 'current_fuel',
    isMet: ({ rule }, draft) => isAllowed(rule.current_fuels, draft.currentFuel),
  },
  { reason: 'no_eligible_equipment', isMet: hasEligibleEquipment },
  { reason: 'battery_too_small', isMet: hasSufficientBattery },
];

/** Returns the first requirement of `program` that `draft` fails, or null when it qualifies. */
export function findRejection(program: SubsidyProgram, draft: QuoteDraft): Rejection | null {
  const requirement = REQUIREMENTS.find(({ isMet }) => !isMet(program, draft));

  return requirement
    ? { reason: requirement.reason, metRequirementCount: REQUIREMENTS.indexOf(requirement) }
    : null;
}
