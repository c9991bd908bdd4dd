import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/api/preferences';
import { useSaveLanguage } from '@/api/profile/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import type { Language } from '@/ui/i18n/i18n';
import { Section } from '@/ui/layout/section';
import { ChipGroup, type ChipOption } from '@/ui/primitives/chip';
import { Text } from '@/ui/primitives/text';

// Each language is named in itself, so that a user can find it from the other one.
const LANGUAGE_OPTIONS: ChipOption<Language>[] = [
  { value: 'pl', label: 'Polski' },
  { value: 'en', label: 'English' },
];

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceSections(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const saveLanguage = useSaveLanguage();
  const runAction = useRunAction();

  function changeLanguage(language: Language): void {
    void runAction(() =>
      Promise.all([preferences.updatePreferences({ language }), saveLanguage(language)]),
    );
  }

  return (
    <>
      <Section title={t('profile.language.title')}>
        <ChipGroup
          accessibilityLabel={t('profile.language.title')}
          layout="wrap"
          options={LANGUAGE_OPTIONS}
          value={preferences.language}
          onChange={changeLanguage}
        />
        <Text variant="caption" color="textMuted">
          {t('profile.language.hint')}
        </Text>
      </Section>
      <Section title={t('profile.appearance.title')}>
        <ChipGroup
          accessibilityLabel={t('profile.appearance.title')}
          layout="wrap"
          options={APPEARANCES.map((value) => ({ value, label: t(`profile.appearance.${value}`) }))}
          value={preferences.appearance}
          onChange={(appearance) => runAction(() => preferences.updatePreferences({ appearance }))}
        />
      </Section>
    </>
  );
}
