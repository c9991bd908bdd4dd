import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExportData } from '@/api/profile/privacy';
import { useRunAction } from '@/components/shared/use-run-action';
import { Section } from '@/ui/layout/section';
import { ListCard } from '@/ui/primitives/card';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';
import { useColors } from '@/ui/theme/theme';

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

export function ExportDataRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { mutateAsync, isPending } = useMutation({ mutationFn: useExportData() });
  const runAction = useRunAction();

  return (
    <ListRow
      leading={<IconTile icon="tray-arrow-down" />}
      title={t('privacy.export.action')}
      subtitle={t('privacy.export.hint')}
      trailing={isPending ? <ActivityIndicator color={colors.textMuted} aria-hidden /> : undefined}
      onPress={() => !isPending && runAction(mutateAsync)}
    />
  );
}
