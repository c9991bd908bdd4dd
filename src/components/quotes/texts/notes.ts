import { BALANCE_YEAR_COUNT } from '@/core/pricing/payback';
import type { HeatPumpSnapshot, QuoteSnapshot } from '@/core/quotes/types';
import type { Localizer } from '@/ui/i18n/localizer';

/** What would shorten a long or absent payback; null when the payback is within the chart. */
export function describePaybackAdvice(
  snapshot: QuoteSnapshot,
  { t, formatRoundedMoney }: Localizer,
): string | null {
  const paysBackInTime = (snapshot.payback_years ?? Infinity) <= BALANCE_YEAR_COUNT;
  if (paysBackInTime || !snapshot.details) return null;

  if (snapshot.type === 'pv') {
    return t(
      snapshot.inputs.has_storage ? 'result.advice.smallerBattery' : 'result.advice.daytime',
    );
  }
  if (snapshot.type !== 'heat_pump') return null;

  const g12wGainPln = snapshot.details.g12w_savings_pln - snapshot.annual_savings_pln;
  return [
    g12wGainPln > 0 && t('result.advice.g12w', { amount: formatRoundedMoney(g12wGainPln) }),
    snapshot.inputs.emitter === 'radiators' && t('result.advice.underfloor'),
    t('result.advice.solar'),
  ]
    .filter(Boolean)
    .join(' ');
}

function listHeatPumpWarnings({ details }: HeatPumpSnapshot, { t }: Localizer): string[] {
  const warnings: string[] = [];
  const deviationPercent = details?.fuel_use_deviation_percent;

  if (details?.is_oversized) warnings.push(t('result.heatPump.oversized'));
  if (deviationPercent) {
    const direction = deviationPercent > 0 ? 'higher' : 'lower';
    warnings.push(
      t(`result.heatPump.fuelUse.${direction}`, { percent: Math.abs(deviationPercent) }),
    );
  }
  return warnings;
}

/** What a designer would point out about this quote. */
export function listWarnings(snapshot: QuoteSnapshot, localizer: Localizer): string[] {
  if (snapshot.type === 'heat_pump') return listHeatPumpWarnings(snapshot, localizer);

  const exceedsUnderfloorLimit =
    snapshot.type === 'heating' &&
    snapshot.details?.rooms.some((room) => room.exceeds_underfloor_limit);
  return exceedsUnderfloorLimit ? [localizer.t('result.heating.underfloorLimit')] : [];
}
