import { addToDate, getWarsawDate, parseWarsawTime } from '@/core/calendar';

test.each([
  ['2026-12-31T22:59:59Z', '2026-12-31'],
  ['2026-12-31T23:00:00Z', '2027-01-01'],
  ['2027-07-04T21:59:59Z', '2027-07-04'],
  ['2027-07-04T22:00:00Z', '2027-07-05'],
])('the instant %s is on %s in Warsaw', (instant, expected) => {
  expect(getWarsawDate(new Date(instant))).toBe(expected);
});

test.each([
  ['2027-01-12', '09:00', '2027-01-12T08:00:00.000Z'],
  ['2027-07-12', '09:00', '2027-07-12T07:00:00.000Z'],
  ['2027-07-12', '00:30', '2027-07-11T22:30:00.000Z'],
  ['2027-03-28', '01:30', '2027-03-28T00:30:00.000Z'],
  ['2027-03-28', '03:30', '2027-03-28T01:30:00.000Z'],
  ['2027-10-31', '03:30', '2027-10-31T02:30:00.000Z'],
])('%s at %s in Warsaw is the instant %s', (date, time, expected) => {
  expect(parseWarsawTime(date, time).toISOString()).toBe(expected);
});

test.each([
  ['2026-12-31', { days: 1 }, '2027-01-01'],
  ['2026-05-14', { years: 5 }, '2031-05-14'],
  ['2028-02-29', { years: 2 }, '2030-03-01'],
])('%s plus %j is %s', (date, duration, expected) => {
  expect(addToDate(date, duration)).toBe(expected);
});
