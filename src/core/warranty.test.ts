import { getWarranty } from './warranty';

test.each([
  ['before the installation', '2026-12-01', { isActive: true, remainingShare: 1 }],
  ['halfway', '2027-01-06', { isActive: true, remainingShare: 0.5 }],
  ['on its last day', '2027-01-11', { isActive: true, remainingShare: 0 }],
  ['a day later', '2027-01-12', { isActive: false, remainingShare: 0 }],
])('the warranty %s', (_name, today, expected) => {
  expect(getWarranty('2027-01-01', '2027-01-11', today)).toEqual(expected);
});
