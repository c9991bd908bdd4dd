import { MONTHS_PER_YEAR } from '@/core/calendar';
import { BALANCE_YEAR_COUNT, calculateBalanceByYear } from '@/core/pricing/payback';
import type { QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

type Balance = {
  values: number[];
  finalBalancePln: number;
  finalBalanceText: string;
  marker?: { index: number; label: string };
  axisLabels: string[];
  description: string;
};

function calculatePaybackYear(calculatedOn: string, paybackYears: number): number {
  const date = new Date(calculatedOn);

  return Math.floor(date.getUTCFullYear() + date.getUTCMonth() / MONTHS_PER_YEAR + paybackYears);
}

/** The content of the balance chart; null for a quote without a payback. */
export function describeBalance(snapshot: QuoteSnapshot, localizer: Localizer): Balance | null {
  const { t, formatRoundedMoney } = localizer;
  if (snapshot.payback_years === null) return null;

  const values = calculateBalanceByYear(snapshot.net_pln, snapshot.annual_savings_pln);
  const finalBalancePln = values[BALANCE_YEAR_COUNT] ?? 0;
  const finalBalanceText = (finalBalancePln > 0 ? '+' : '') + formatRoundedMoney(finalBalancePln);

  const index = values.findIndex((balancePln) => balancePln >= 0);
  const year = calculatePaybackYear(snapshot.calculated_on, snapshot.payback_years);

  return {
    values,
    finalBalancePln,
    finalBalanceText,
    marker: index === -1 ? undefined : { index, label: t('result.balance.paidBack', { year }) },
    axisLabels: [
      t('common.today'),
      ...[BALANCE_YEAR_COUNT / 2, BALANCE_YEAR_COUNT].map((count) =>
        t('result.payback.years', { count, years: count }),
      ),
    ],
    description: t('result.balance.description', {
      start: formatRoundedMoney(-snapshot.net_pln),
      end: finalBalanceText,
      yearCount: BALANCE_YEAR_COUNT,
    }),
  };
}
