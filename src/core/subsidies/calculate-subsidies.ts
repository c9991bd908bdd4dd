import type { SubsidyProgram, SubsidyRule } from '@/core/catalog/types';
import { sumBy } from '@/core/math';
import { calculatePercentGrosze, toGrosze, toPln } from '@/core/money';
import { sumLinesGrosze } from '@/core/pricing/lines';
import type { AppliedSubsidy, RejectedSubsidy } from '@/core/quotes/types';
import { findRejection } from '@/core/subsidies/eligibility';
import {
  listEligibleLines,
  sumBatteryCapacityWh,
  type QuoteDraft,
} from '@/core/subsidies/quote-draft';
import { WATTS_PER_KW } from '@/core/units';

export type Subsidies = {
  applied: AppliedSubsidy[];
  rejected: RejectedSubsidy[];
  totalGrosze: number;
};

type Grant = {
  program: SubsidyProgram;
  uncappedGrosze: number;
  amountGrosze: number;
};

/** A discount and a VAT surcharge are spread over the lines in proportion to their totals. */
function calculateBaseGrosze(rule: SubsidyRule, draft: QuoteDraft): number {
  const totalGrosze =
    rule.cost_basis === 'excluding_vat' ? draft.grossExcludingVatGrosze : draft.grossGrosze;
  if (!rule.eligible_categories?.length) {
    return totalGrosze;
  }

  const eligibleGrosze = sumLinesGrosze(listEligibleLines(draft.lines, rule.eligible_categories));
  return Math.round(totalGrosze * (eligibleGrosze / sumLinesGrosze(draft.lines)));
}

function calculateCapGrosze(rule: SubsidyRule, draft: QuoteDraft): number {
  if (typeof rule.cap_per_kwh_pln !== 'number') {
    return toGrosze(rule.cap_pln);
  }

  const capacityCapGrosze =
    (toGrosze(rule.cap_per_kwh_pln) * sumBatteryCapacityWh(draft)) / WATTS_PER_KW;
  return Math.min(toGrosze(rule.cap_pln), Math.round(capacityCapGrosze));
}

function calculateGrant(program: SubsidyProgram, draft: QuoteDraft): Grant {
  const { rule } = program;
  const uncappedGrosze = calculatePercentGrosze(calculateBaseGrosze(rule, draft), rule.percent);

  return {
    program,
    uncappedGrosze,
    amountGrosze: Math.min(uncappedGrosze, calculateCapGrosze(rule, draft)),
  };
}

/** Pays the largest grants first, so that any excess over gross comes off the smallest. */
function limitToGross(grants: readonly Grant[], grossGrosze: number): Grant[] {
  let remainingGrosze = grossGrosze;

  return [...grants]
    .sort((first, second) => second.amountGrosze - first.amountGrosze)
    .map((grant) => {
      const amountGrosze = Math.min(grant.amountGrosze, remainingGrosze);
      remainingGrosze -= amountGrosze;
      return { ...grant, amountGrosze };
    });
}

function toAppliedSubsidy({ program, uncappedGrosze, amountGrosze }: Grant): AppliedSubsidy {
  return {
    program_id: program.id,
    name: program.name,
    amount_pln: toPln(amountGrosze),
    percent: program.rule.percent,
    income_tier: program.rule.income_tier ?? null,
    is_capped: amountGrosze < uncappedGrosze,
    conditions: program.conditions,
  };
}

/** Gives one reason per programme name: that of the tier which came closest to qualifying. */
function explainRejections(
  programs: readonly SubsidyProgram[],
  draft: QuoteDraft,
): RejectedSubsidy[] {
  const closestByName = new Map<
    string,
    { subsidy: RejectedSubsidy; metRequirementCount: number }
  >();

  for (const program of programs) {
    const rejection = findRejection(program, draft);
    const closestCount = closestByName.get(program.name)?.metRequirementCount ?? -1;

    if (rejection && rejection.metRequirementCount > closestCount) {
      closestByName.set(program.name, {
        subsidy: { program_id: program.id, name: program.name, reason: rejection.reason, program },
        metRequirementCount: rejection.metRequirementCount,
      });
    }
  }

  return [...closestByName.values()].map(({ subsidy }) => subsidy);
}

export function calculateSubsidies(
  draft: QuoteDraft,
  programs: readonly SubsidyProgram[],
): Subsidies {
  const relevantPrograms = programs.filter(
    (program) => program.active && program.applies_to.includes(draft.type),
  );
  const qualifyingPrograms = relevantPrograms.filter((program) => !findRejection(program, draft));
  const qualifyingNames = new Set(qualifyingPrograms.map((program) => program.name));
  const otherPrograms = relevantPrograms.filter((program) => !qualifyingNames.has(program.name));

  const grants = limitToGross(
    qualifyingPrograms.map((program) => calculateGrant(program, draft)),
    draft.grossGrosze,
  );

  return {
    applied: grants.map(toAppliedSubsidy),
    rejected: explainRejections(otherPrograms, draft),
    totalGrosze: sumBy(grants, (grant) => grant.amountGrosze),
  };
}
