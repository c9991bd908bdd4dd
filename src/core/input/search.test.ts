import { foldSearchText, matchesSearch } from '@/core/input/search';

test('folds case and every Polish diacritic', () => {
  expect(foldSearchText(' ZAŻÓŁĆ gęślą jaźń ')).toBe('zazolc gesla jazn');
});

test.each([
  ['Łódź', 'lodz', true],
  ['Lodz', 'ŁÓDŹ', true],
  ['Bielsko-Biała', 'biala  bielsko', true],
  ['Łódź', '', true],
  ['Łódź', 'lodz kaliska', false],
])('matching %j against %j gives %s', (text, query, expected) => {
  expect(matchesSearch(text, query)).toBe(expected);
});
