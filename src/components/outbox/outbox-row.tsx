import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAllPendingEntities } from '@/api/outbox/hooks';
import { ListRow } from '@/ui/primitives/list-row';
import { IconTile } from '@/ui/primitives/tile';

/** A menu row that opens the outbox. */
export function OutboxRow(): ReactElement {
  const { t } = useTranslation();
  const count = useAllPendingEntities().length;

  return (
    <ListRow
      leading={<IconTile icon="cloud-upload-outline" tone={count > 0 ? 'warning' : 'neutral'} />}
      title={t('outbox.title')}
      subtitle={count > 0 ? t('outbox.itemCount', { count }) : t('outbox.empty.title')}
      onPress={() => router.navigate('/outbox')}
    />
  );
}
