import { isAmbiguousDecimal, parseDecimal } from '@/core/input/decimal';

test.each([
  ['120', 120],
  ['120,5', 120.5],
  ['120.5', 120.5],
  [' 120,55 ', 120.55],
  ['120,', 120],
  [',5', 0.5],
  ['-3,5', -3.5],
  ['4 500', 4500],
  ['4\u00a0500', 4500],
  ['4\u202f500,25', 4500.25],
  ['1.200,50', 1200.5],
  ['1,200.50', 1200.5],
  ['1.200.000', 1_200_000],
  ['1,200,000', 1_200_000],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  '',
  ' ',
  ',',
  '-',
  'abc',
  '12,3,4',
  '1e3',
  '0x10',
  'Infinity',
  '34.900',
  '45 00',
  '5 m',
])('rejects %j', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test('rejects a number that overflows a double', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test.each([
  ['34.900', true],
  ['34,900', true],
  ['34.90', false],
  ['12,3,4', false],
])('reports the ambiguity of %j as %s', (text, expected) => {
  expect(isAmbiguousDecimal(text)).toBe(expected);
});
