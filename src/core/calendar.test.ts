import { getWarsawDate } from '@/core/calendar';

test.each([
  ['2026-12-31T22:59:59Z', '2026-12-31'],
  ['2026-12-31T23:00:00Z', '2027-01-01'],
  ['2027-07-04T21:59:59Z', '2027-07-04'],
  ['2027-07-04T22:00:00Z', '2027-07-05'],
])('the instant %s is on %s in Warsaw', (instant, expected) => {
  expect(getWarsawDate(new Date(instant))).toBe(expected);
});
