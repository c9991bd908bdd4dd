import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/api/connectivity';
import { useAllPendingEntities } from '@/api/outbox/hooks';
import { useProfile } from '@/api/profile/hooks';
import { Banner } from '@/ui/feedback/banner';

/** Reports refused items and a lost connection, and renders nothing while all is well. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useProfile();
  const isOnline = useIsOnline();
  const entities = useAllPendingEntities();
  const failedCount = entities.filter((entity) => entity.sync.status === 'failed').length;
  const viewAction = { label: t('outbox.view'), onPress: () => router.navigate('/outbox') };

  if (failedCount > 0) {
    return (
      <Banner
        tone="danger"
        title={isOnline ? undefined : t('outbox.offline')}
        message={t('outbox.failedCount', { count: failedCount })}
        action={viewAction}
      />
    );
  }

  if (isOnline) {
    return null;
  }

  const hasPending = entities.length > 0;

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={t('outbox.offline')}
      message={hasPending ? t('outbox.offlineWithPending') : t(`outbox.offlineMessage.${role}`)}
      action={hasPending ? viewAction : undefined}
    />
  );
}
