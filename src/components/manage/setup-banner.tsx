import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '@/api/catalog';
import { Banner } from '@/ui/feedback/banner';

import { isSetupComplete } from './setup-status';

/** Sends staff of a new installation from their first tab to the setup. */
export function SetupBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();

  if (!catalog || isSetupComplete(catalog)) return null;

  return (
    <Banner
      icon="rocket-launch-outline"
      title={t('manage.setup.title')}
      message={t('manage.setup.banner')}
      action={{ label: t('manage.setup.start'), onPress: () => router.navigate('/manage') }}
    />
  );
}
