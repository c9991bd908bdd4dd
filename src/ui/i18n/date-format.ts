import { getWarsawDate } from '@/core/calendar';

import { i18n, type Language } from './i18n';
import { LOCALES } from './number-format';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** An instant, or a calendar date such as `2027-01-10`, whose UTC midnight is that day in Warsaw. */
type DateValue = string | Date;

export type DateFormatter = {
  /** 14 May 2025 */
  formatDate: (value: DateValue) => string;
  /** 14 Sept 2025 */
  formatShortDate: (value: DateValue) => string;
  /** Monday, 11 January */
  formatWeekdayDate: (value: DateValue) => string;
  /** 09:00 */
  formatTime: (value: DateValue) => string;
  /** Today, Yesterday, 14 May, or 14 May 2025 in another year */
  formatDay: (value: DateValue, now?: Date) => string;
  /** Today, 09:00 */
  formatDayTime: (value: DateValue, now?: Date) => string;
  /** Tomorrow, 09:00; Tuesday, 09:00 within a week; 14 May, 09:00 otherwise */
  formatAppointment: (value: DateValue, now?: Date) => string;
  /** 25 min */
  formatAge: (value: DateValue, now?: Date) => string;
  /** 25 min ago */
  formatElapsed: (value: DateValue, now?: Date) => string;
};

function capitalizeText(text: string): string {
  return text.replace(/^./, (char) => char.toUpperCase());
}

/** Counts Warsaw calendar days, which last 23 or 25 hours when daylight saving time changes. */
function countDaysAhead(value: DateValue, now: Date): number {
  return (Date.parse(getWarsawDate(new Date(value))) - Date.parse(getWarsawDate(now))) / DAY_MS;
}

/** Visits happen in Poland, so every time is shown in Warsaw's zone wherever the phone is. */
export function createDateFormatter(language: Language): DateFormatter {
  const t = i18n.getFixedT(language);

  function createFormat(options: Intl.DateTimeFormatOptions): (value: DateValue) => string {
    let format: Intl.DateTimeFormat | undefined;

    return (value) => {
      format ??= new Intl.DateTimeFormat(LOCALES[language], {
        ...options,
        timeZone: 'Europe/Warsaw',
      });
      return format.format(new Date(value));
    };
  }

  const formatDate = createFormat({ day: 'numeric', month: 'long', year: 'numeric' });
  const formatShortDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatDayMonth = createFormat({ day: 'numeric', month: 'short' });
  const formatYear = createFormat({ year: 'numeric' });
  const formatWeekday = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const formatWeekdayName = createFormat({ weekday: 'long' });
  const formatTime = createFormat({ hour: '2-digit', minute: '2-digit' });

  function formatDay(value: DateValue, now = new Date()): string {
    const daysAhead = countDaysAhead(value, now);

    if (daysAhead === 0) return t('common.today');
    if (daysAhead === -1) return t('common.yesterday');
    return formatYear(value) === formatYear(now) ? formatDayMonth(value) : formatShortDate(value);
  }

  function formatAppointmentDay(value: DateValue, now = new Date()): string {
    const daysAhead = countDaysAhead(value, now);

    if (daysAhead === 1) return t('common.tomorrow');
    return daysAhead > 1 && daysAhead < 7
      ? capitalizeText(formatWeekdayName(value))
      : formatDay(value, now);
  }

  function formatAge(value: DateValue, now = new Date()): string {
    const elapsedMs = now.getTime() - new Date(value).getTime();

    if (elapsedMs < MINUTE_MS) return t('common.elapsed.now');
    if (elapsedMs < HOUR_MS) {
      return t('common.elapsed.minutes', { count: Math.floor(elapsedMs / MINUTE_MS) });
    }
    if (elapsedMs < DAY_MS) {
      return t('common.elapsed.hours', { count: Math.floor(elapsedMs / HOUR_MS) });
    }
    return t('common.elapsed.days', { count: Math.floor(elapsedMs / DAY_MS) });
  }

  function formatElapsed(value: DateValue, now = new Date()): string {
    const age = formatAge(value, now);

    return age === t('common.elapsed.now') ? age : t('common.elapsed.ago', { age });
  }

  return {
    formatDate,
    formatShortDate,
    formatWeekdayDate: (value) => capitalizeText(formatWeekday(value)),
    formatTime,
    formatDay,
    formatDayTime: (value, now) => `${formatDay(value, now)}, ${formatTime(value)}`,
    formatAppointment: (value, now) => `${formatAppointmentDay(value, now)}, ${formatTime(value)}`,
    formatAge,
    formatElapsed,
  };
}
