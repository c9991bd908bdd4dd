import type { QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

export type KeyFigure = {
  label: string;
  value: string;
  caption: string;
  color?: 'success' | 'danger';
};

// No equipment lasts longer, so a larger upper end would be false precision.
const MAX_STATED_RANGE_YEARS = 30;

export function formatPayback(years: number | null, { t, formatNumber }: Localizer): string {
  if (years === null) return t('result.payback.notApplicable');

  const count = Math.round(years * 10) / 10;
  return t('result.payback.years', { count, years: formatNumber(count, 1) });
}

function describePaybackRange(snapshot: QuoteSnapshot, { t, formatNumber }: Localizer): string {
  const { payback_min_years: minYears, payback_max_years: maxYears } = snapshot;

  if (minYears === null) return t('result.payback.noSavings');
  if (snapshot.net_pln === 0) return t('result.payback.fullyFunded');

  const min = Math.floor(minYears);
  const max = Math.ceil(maxYears ?? Infinity);

  if (max > MAX_STATED_RANGE_YEARS) {
    const years = t('result.payback.years', { count: min, years: formatNumber(min) });
    return t('result.payback.openRange', { years });
  }

  const years = t('result.payback.years', { count: max, years: `${min}–${max}` });
  return t('result.payback.range', { years });
}

export function describePayback(snapshot: QuoteSnapshot, localizer: Localizer): KeyFigure {
  return {
    label: localizer.t('result.payback.label'),
    value: formatPayback(snapshot.payback_years, localizer),
    caption: describePaybackRange(snapshot, localizer),
  };
}

function describeSavings(
  savingsPln: number,
  caption: string,
  { t, formatRoundedMoney }: Localizer,
): KeyFigure {
  const isLoss = savingsPln < 0;

  return {
    label: t(isLoss ? 'result.savings.extraCost' : 'result.savings.label'),
    value: formatRoundedMoney(Math.abs(savingsPln)),
    caption,
    color: isLoss ? 'danger' : 'success',
  };
}

/** The annual savings or, for the types that save nothing, the figure that matters instead. */
export function describeAnnualFigure(snapshot: QuoteSnapshot, localizer: Localizer): KeyFigure {
  const { t, formatPower, formatQuantity, formatRoundedMoney } = localizer;

  switch (snapshot.type) {
    case 'heat_pump': {
      const comparison = t(`quotes.fuel.${snapshot.inputs.current_fuel}.comparison`);
      return describeSavings(snapshot.annual_savings_pln, comparison, localizer);
    }
    case 'pv':
      return describeSavings(snapshot.annual_savings_pln, t('result.savings.onBills'), localizer);
    case 'ac':
      return {
        label: t('result.ac.seasonCost'),
        value: formatRoundedMoney(snapshot.details?.season_cost_pln ?? 0),
        caption: formatQuantity(snapshot.details?.season_electricity_kwh ?? 0, 'kWh'),
      };
    case 'heating':
      return {
        label: t('wizard.size.heating'),
        value: formatPower(snapshot.size_w),
        caption: t('quotes.roomCount', { count: snapshot.inputs.rooms.length }),
      };
  }
}
