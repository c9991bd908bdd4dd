import type { Catalog, LocalizedText } from '@/core/catalog/types';
import { findMinBy } from '@/core/math';
import type { BuildingStandard, IncomeTier } from '@/core/quotes/types';
import { isAllowed } from '@/core/subsidies/eligibility';

export type IncomeTierTerms = {
  tier: IncomeTier;
  programName: string;
  incomeLimit: LocalizedText | null;
  percent: number;
  capPln: number;
};

const FUNDED_TIERS: readonly IncomeTier[] = ['basic', 'raised', 'highest'];

/**
 * Lists the tiers that a heat pump programme funds `today`; `above_limits` is never one of them.
 * A tier's terms can depend on the house: those for `buildingStandard` are preferred, then the best.
 */
export function listIncomeTiers(
  catalog: Catalog,
  today: string,
  buildingStandard?: BuildingStandard,
): IncomeTierTerms[] {
  const currentPrograms = catalog.subsidy_programs.filter(
    (program) =>
      program.active &&
      program.applies_to.includes('heat_pump') &&
      program.valid_from <= today &&
      today <= program.valid_to,
  );

  return FUNDED_TIERS.flatMap((tier) => {
    const tierPrograms = currentPrograms.filter(({ rule }) => rule.income_tier === tier);
    const program =
      tierPrograms.find(({ rule }) => isAllowed(rule.building_standards, buildingStandard)) ??
      findMinBy(tierPrograms, ({ rule }) => -rule.cap_pln);
    if (!program) {
      return [];
    }

    return {
      tier,
      programName: program.name,
      incomeLimit: program.income_limit,
      percent: program.rule.percent,
      capPln: program.rule.cap_pln,
    };
  });
}
