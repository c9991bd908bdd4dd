import type { AppliedSubsidy, RejectedSubsidy } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

/** The terms behind an amount, such as "Basic level · 40%, capped". */
export function describeSubsidyTerms(
  { income_tier: tier, percent, is_capped: isCapped }: AppliedSubsidy,
  { t, formatNumber }: Localizer,
): string {
  const share = t(isCapped ? 'result.subsidies.cappedShare' : 'result.subsidies.share', {
    percent: formatNumber(percent, 2),
  });

  return tier ? `${t(`quotes.incomeTier.${tier}`)} · ${share}` : share;
}

/** Explains why a programme gives nothing for this quote. */
export function describeRejection(
  { reason, program }: RejectedSubsidy,
  { t, language, formatDate, formatQuantity }: Localizer,
): string {
  const { rule } = program;

  function joinNames(names: string[] = []): string {
    return names.join(', ').toLocaleLowerCase(language);
  }

  switch (reason) {
    case 'ended':
      return t('result.subsidies.ended', { date: formatDate(program.valid_to) });
    case 'not_started':
      return t('result.subsidies.notStarted', { date: formatDate(program.valid_from) });
    case 'income_tier':
      return t('result.subsidies.incomeTier');
    case 'building_standard':
      return t('result.subsidies.buildingStandard', {
        names: joinNames(rule.building_standards?.map((key) => t(`quotes.standard.${key}.name`))),
      });
    case 'current_fuel':
      return t('result.subsidies.currentFuel', {
        names: joinNames(rule.current_fuels?.map((key) => t(`quotes.fuel.${key}.name`))),
      });
    case 'no_eligible_equipment': {
      const categories = rule.eligible_categories?.length
        ? rule.eligible_categories
        : (['battery'] as const);
      return t('result.subsidies.noEligibleEquipment', {
        names: joinNames(categories.map((key) => t(`quotes.category.${key}`))),
      });
    }
    case 'battery_too_small': {
      const minimums = [
        rule.min_battery_kwh && formatQuantity(rule.min_battery_kwh, 'kWh', 2),
        rule.min_battery_kwh_per_kwp && formatQuantity(rule.min_battery_kwh_per_kwp, 'kWh/kWp', 2),
      ];
      return t('result.subsidies.batteryTooSmall', {
        minimums: minimums.filter(Boolean).join(t('result.subsidies.conjunction')),
      });
    }
  }
}
