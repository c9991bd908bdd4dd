import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { createDateFormatter, type DateFormatter } from './date-format';
import { i18n, type Language } from './i18n';
import { useNow } from './now';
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

function bindToTime(localizer: Localizer, now: Date): Localizer {
  return {
    ...localizer,
    formatDay: (value) => localizer.formatDay(value, now),
    formatDayTime: (value) => localizer.formatDayTime(value, now),
    formatAppointment: (value) => localizer.formatAppointment(value, now),
    formatAge: (value) => localizer.formatAge(value, now),
    formatElapsed: (value) => localizer.formatElapsed(value, now),
  };
}

/** Its relative formats change each minute, so that "Today" and "25 min ago" stay true. */
export function useLocalizer(): Localizer {
  const language = useLanguage();
  const now = useNow();

  return useMemo(() => bindToTime(localizers[language], now), [language, now]);
}
