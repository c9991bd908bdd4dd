export const DAYS_BY_MONTH: readonly number[] = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
export const MONTHS_PER_YEAR = 12;
export const HOURS_PER_DAY = 24;

// Hermes on iOS lacks formatToParts, so the fixed MM/DD/YYYY order of en-US is split instead.
const WARSAW_DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Europe/Warsaw',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the Europe/Warsaw calendar date of `instant` as YYYY-MM-DD. */
export function getWarsawDate(instant: Date): string {
  const [month, day, year] = WARSAW_DATE_FORMAT.format(instant).split('/');

  return `${year}-${month}-${day}`;
}
