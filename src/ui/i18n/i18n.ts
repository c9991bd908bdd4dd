// Hermes has no Intl.PluralRules, and i18next reads it during initialisation.
import 'intl-pluralrules';

import { createInstance, type PostProcessorModule } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as pl from './pl';
import { bindOneLetterWords } from './polish-typography';

export type Language = 'pl' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

const polishTypography: PostProcessorModule = {
  type: 'postProcessor',
  name: 'polishTypography',
  process: (text, _key, { lng = i18n.language }) =>
    lng === 'pl' ? bindOneLetterWords(text) : text,
};

void i18n
  .use(initReactI18next)
  .use(polishTypography)
  .init({
    lng: 'pl',
    resources: { en: { translation: { ...en } }, pl: { translation: { ...pl } } },
    initAsync: false,
    postProcess: polishTypography.name,
    // React renders values as text. HTML output escapes at its own boundary.
    interpolation: { escapeValue: false },
  });
