import { calculatePercentGrosze, multiplyGrosze, toGrosze } from '@/core/money';

test('converts an amount that floating point stores too low', () => {
  expect(toGrosze(19.99)).toBe(1999);
});

test('rounds half a grosz of a line up', () => {
  expect(multiplyGrosze(50, 5.01)).toBe(251);
});

test('rounds half a grosz of a percentage up', () => {
  expect(calculatePercentGrosze(1005, 10)).toBe(101);
});
