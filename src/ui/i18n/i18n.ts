// Hermes has no Intl.PluralRules, and i18next reads it during initialisation.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as pl from './pl';

export type Language = 'pl' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'pl',
  resources: { en: { translation: { ...en } }, pl: { translation: { ...pl } } },
  initAsync: false,
  // React renders values as text. HTML output escapes at its own boundary.
  interpolation: { escapeValue: false },
});
