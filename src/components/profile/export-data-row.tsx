import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExportData } from '@/api/profile/privacy';
import { useRunAction } from '@/components/shared/use-run-action';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';
import { useColors } from '@/ui/theme/theme';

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
