import { MAX_TAX_RELIEF_BASE_PLN, TAX_RELIEF_PERCENT } from '@/core/pricing/tax-relief';
import type { CombinedInvestment, QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

import { formatPayback } from './key-figures';

export type ValueText = {
  label: string;
  value: string;
  caption?: string;
  valueColor?: 'success' | 'danger' | 'textMuted';
  isTotal?: boolean;
};

/** The gross cost and, if there is a subsidy, that and the cost after it. */
export function listTotals(snapshot: QuoteSnapshot, { t, formatMoney }: Localizer): ValueText[] {
  const gross = {
    label: t('result.equipment.gross'),
    value: formatMoney(snapshot.gross_pln),
    isTotal: true,
  };
  if (snapshot.subsidy_pln === 0) return [gross];

  return [
    gross,
    {
      label: t('result.subsidies.title'),
      value: formatMoney(-snapshot.subsidy_pln),
      valueColor: 'success',
    },
    {
      label: t('result.hero.costAfterSubsidy'),
      value: formatMoney(snapshot.net_pln),
      isTotal: true,
    },
  ];
}

export function describeTaxRelief(
  snapshot: QuoteSnapshot,
  { t, formatMoney, formatRoundedMoney }: Localizer,
): ValueText | null {
  if (snapshot.tax_relief_pln === 0) return null;

  return {
    label: t('result.equipment.taxRelief'),
    caption: t('result.equipment.taxReliefTerms', {
      percent: TAX_RELIEF_PERCENT,
      limit: formatMoney(MAX_TAX_RELIEF_BASE_PLN),
    }),
    value: formatRoundedMoney(snapshot.tax_relief_pln),
    valueColor: 'textMuted',
  };
}

/** The cost of a heat pump and of the PV installation `pv`, then their joint figures. */
export function describeCombinedInvestment(
  pv: QuoteSnapshot,
  combined: CombinedInvestment,
  localizer: Localizer,
): { parts: ValueText[]; totals: ValueText[] } {
  const { t, formatPower, formatRoundedMoney } = localizer;

  return {
    parts: [
      {
        label: `${t('quotes.type.heat_pump.name')}, ${formatPower(combined.heat_pump_size_w)}`,
        value: formatRoundedMoney(combined.heat_pump_net_pln),
      },
      {
        label: `${t('quotes.type.pv.name')}, ${formatPower(pv.size_w, 'kWp')}`,
        value: formatRoundedMoney(pv.net_pln),
      },
    ],
    totals: [
      {
        label: t('result.combined.cost'),
        value: formatRoundedMoney(combined.net_pln),
        isTotal: true,
      },
      {
        label: t('result.combined.savings'),
        value: formatRoundedMoney(combined.annual_savings_pln),
        valueColor: combined.annual_savings_pln > 0 ? 'success' : 'danger',
      },
      {
        label: t('result.combined.payback'),
        value: formatPayback(combined.payback_years, localizer),
      },
    ],
  };
}

/** The headline cost, and how a subsidy lowers it. */
export function describeCost(
  snapshot: QuoteSnapshot,
  { t, formatRoundedMoney }: Localizer,
): { label: string; value: string; gross: string; subsidy: string | null } {
  const hasSubsidy = snapshot.subsidy_pln > 0;
  const isCombined = snapshot.type === 'pv' && snapshot.inputs.heat_pump !== null;
  const costLabel = t(hasSubsidy ? 'result.hero.costAfterSubsidy' : 'result.hero.cost');

  return {
    label: isCombined ? t('result.hero.solarPart') : costLabel,
    value: formatRoundedMoney(snapshot.net_pln),
    gross: t('result.hero.gross', { amount: formatRoundedMoney(snapshot.gross_pln) }),
    subsidy: hasSubsidy
      ? t('result.hero.subsidy', { amount: formatRoundedMoney(-snapshot.subsidy_pln) })
      : null,
  };
}
