import { i18n } from './i18n';
import { bindOneLetterWords } from './polish-typography';

test.each([
  ['Poproś o nowy', 'Poproś o\u00A0nowy'],
  ['Z magazynem', 'Z\u00A0magazynem'],
  ['dziś i w nocy', 'dziś i\u00A0w\u00A0nocy'],
  ['pompa ciepła działa', 'pompa ciepła działa'],
])('binds the one-letter words of "%s"', (text, expected) => {
  expect(bindOneLetterWords(text)).toBe(expected);
});

test('a Polish translation has no-break spaces after one-letter words', () => {
  expect(i18n.getFixedT('pl')('accounts.link.requestNew')).toBe('Poproś o\u00A0nowy link');
});

test('an English translation keeps its spaces', () => {
  expect(i18n.getFixedT('en')('referrals.refer')).toBe('Refer a friend');
});
