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

const WARSAW_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Warsaw',
  hour: '2-digit',
  minute: '2-digit',
});

/** Returns the Europe/Warsaw wall-clock time of `instant` as HH:mm. */
export function getWarsawTime(instant: Date): string {
  return WARSAW_TIME_FORMAT.format(instant);
}

/** Returns the instant at which clocks in Warsaw show `time` (HH:mm) on `date` (YYYY-MM-DD). */
export function parseWarsawTime(date: string, time: string): Date {
  const summerInstant = new Date(`${date}T${time}:00+02:00`);

  return getWarsawTime(summerInstant) === time
    ? summerInstant
    : new Date(`${date}T${time}:00+01:00`);
}

/** Moves a YYYY-MM-DD `date`. A 29 February that the target year lacks becomes 1 March. */
export function addToDate(date: string, { years = 0, days = 0 }): string {
  const result = new Date(date);

  result.setUTCFullYear(result.getUTCFullYear() + years);
  result.setUTCDate(result.getUTCDate() + days);

  return getWarsawDate(result);
}
