import * as en from './en';
import * as pl from './pl';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function listBaseKeys(texts: object) {
  return [...new Set(flattenTexts(texts).map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
}

function listPlaceholders(texts: object) {
  const placeholders = flattenTexts(texts).flatMap(([key, text]) =>
    (text.match(/{{\w+/g) ?? []).map((name) => `${key.replace(PLURAL_SUFFIX, '')} ${name}`),
  );
  return [...new Set(placeholders)].sort();
}

test('both languages have every key', () => {
  expect(listBaseKeys(pl)).toEqual(listBaseKeys(en));
});

test('both languages use the same placeholders', () => {
  expect(listPlaceholders(pl)).toEqual(listPlaceholders(en));
});

test.each([
  ['en', en, ['one', 'other']],
  ['pl', pl, ['one', 'few', 'many', 'other']],
])('every plural in %s has all its forms', (_language, texts, forms) => {
  const keys = flattenTexts(texts).map(([key]) => key);

  const missingKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
    .filter((key) => !keys.includes(key));

  expect(missingKeys).toEqual([]);
});

test('no text uses a character that the font lacks', () => {
  const texts = [...flattenTexts(en), ...flattenTexts(pl)];

  expect(texts.filter(([, text]) => /[\u202F\u2713]/.test(text))).toEqual([]);
});
