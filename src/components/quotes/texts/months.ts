import type { TFunction } from 'i18next';

/** The monthly chart's axis, from January to December. */
export function listMonthLabels(t: TFunction): string[] {
  return t('result.pv.monthLabels', { returnObjects: true });
}
