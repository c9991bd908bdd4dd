import type * as i18nModule from './i18n';

const pluralRulesDescriptor = Object.getOwnPropertyDescriptor(Intl, 'PluralRules') ?? {};

/** Loads the translations on an engine without Intl.PluralRules, as Hermes is. */
function loadPolishWithoutPluralRules() {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.resetModules();

  return jest.requireActual<typeof i18nModule>('./i18n').i18n.getFixedT('pl');
}

afterEach(() => Object.defineProperty(Intl, 'PluralRules', pluralRulesDescriptor));

test.each([
  [0, '0\u00A0punktów'],
  [1, '1\u00A0punkt'],
  [2, '2\u00A0punkty'],
  [5, '5\u00A0punktów'],
  [12, '12\u00A0punktów'],
  [22, '22\u00A0punkty'],
])('inflects %i points in Polish without Intl.PluralRules', (count, expected) => {
  const t = loadPolishWithoutPluralRules();

  expect(t('rewards.points', { count })).toBe(expected);
});
