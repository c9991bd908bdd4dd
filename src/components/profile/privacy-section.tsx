import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

import { ExportDataRow } from './export-data-row';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();

  return (
    <Section title={t('privacy.title')}>
      <ListCard>
        <ListRow
          leading={<IconTile icon="shield-check-outline" />}
          title={t('privacy.notice.title')}
          onPress={() => router.navigate('/privacy')}
        />
        <ExportDataRow />
        <ListRow
          leading={<IconTile icon="account-remove-outline" tone="danger" />}
          title={t('privacy.deletion.action')}
          titleColor="danger"
          onPress={() => router.navigate('/profile/delete')}
        />
      </ListCard>
    </Section>
  );
}
