import type { TFunction } from 'i18next';

import { createDateFormatter, type DateFormatter } from './date-format';
import { i18n, type Language } from './i18n';
import { createNumberFormatter, type NumberFormatter } from './number-format';
import { useLanguage } from './use-language';

/** Texts and formats of one language, usable outside React too. */
export type Localizer = NumberFormatter & DateFormatter & { language: Language; t: TFunction };

function createLocalizer(language: Language): Localizer {
  return {
    language,
    t: i18n.getFixedT(language),
    ...createNumberFormatter(language),
    ...createDateFormatter(language),
  };
}

export const localizers: Record<Language, Localizer> = {
  pl: createLocalizer('pl'),
  en: createLocalizer('en'),
};

export function useLocalizer(): Localizer {
  return localizers[useLanguage()];
}
