import { buildQuote } from '@/api/testing/records';
import type { QuoteSnapshot } from '@/core/quotes/types';
import { localizers } from '@/ui/i18n/localizer';

import { describeAnnualFigure, describePayback, formatPayback } from './key-figures';

const { en, pl } = localizers;

function buildSnapshot(totals: Partial<Omit<QuoteSnapshot, 'type' | 'inputs' | 'details'>>) {
  return { ...buildQuote().snapshot, ...totals };
}

test('a missing payback reads "not applicable"', () => {
  expect(formatPayback(null, en)).toBe('Not applicable');
});

test('a payback of zero is a number', () => {
  expect(formatPayback(0, en)).toBe('0\u00A0years');
});

test.each([
  [1, '1\u00A0rok'],
  [2.98, '3\u00A0lata'],
  [12, '12\u00A0lat'],
  [10.5, '10,5\u00A0roku'],
])('declines %d years in Polish after rounding', (years, expected) => {
  expect(formatPayback(years, pl)).toBe(expected);
});

test('the likely range is rounded outwards', () => {
  const snapshot = buildSnapshot({ payback_min_years: 7.8, payback_max_years: 16.1 });

  expect(describePayback(snapshot, en).caption).toBe('likely 7–17\u00A0years');
});

test('the likely range is open when the worse case saves nothing', () => {
  const snapshot = buildSnapshot({ payback_min_years: 7.8, payback_max_years: null });

  expect(describePayback(snapshot, en).caption).toBe('7\u00A0years at best');
});

test('the likely range is open when the worse case outlasts the equipment', () => {
  const snapshot = buildSnapshot({ payback_min_years: 9.2, payback_max_years: 291.4 });

  expect(describePayback(snapshot, pl).caption).toBe('w\u00A0najlepszym razie 9\u00A0lat');
});

test('negative savings are shown as an extra cost', () => {
  const figure = describeAnnualFigure(buildSnapshot({ annual_savings_pln: -1464 }), en);

  expect(figure).toMatchObject({ label: 'Extra cost a year', value: '1,464\u00A0zł' });
});
